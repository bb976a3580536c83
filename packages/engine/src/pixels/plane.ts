/** Sample (x, y) of a plane is at `offset + y * stride + x * step`. */
export type Plane = { offset: number; stride: number; step: number };
