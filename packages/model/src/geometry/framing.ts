import { turnBack, turnSize, type Rotation } from './orientation';
import { clamp, type Rect, type Size } from './shapes';

/** A part of a picture, in fractions of it. */
export type Region = Readonly<{ x: number; y: number; w: number; h: number }>;

export const WHOLE: Region = { x: 0, y: 0, w: 1, h: 1 };

/** The upright picture is turned first. `crop` is a part of the turned picture. */
export type Framing = Readonly<{ rotation: Rotation; crop?: Region }>;

export const ROTATIONS = [0, 90, 180, 270] as const;

export const addRotations = (a: Rotation, b: Rotation): Rotation => ((a + b) % 360) as Rotation;

/** A region in whole blocks of `block` pixels: at least one, and inside the picture. Its size does not depend on where it is. */
export function regionRect({ x, y, w, h }: Region, picture: Size, block: number = 1): Rect {
  const along = (start: number, length: number, pixels: number): [number, number] => {
    const blocks = Math.max(1, Math.floor(pixels / block));
    const kept = clamp(Math.round(length * blocks), 1, blocks);
    return [block * clamp(Math.round(start * blocks), 0, blocks - kept), block * kept];
  };
  const [[left, width], [top, height]] = [along(x, w, picture.width), along(y, h, picture.height)];
  return { x: left, y: top, width, height };
}

/** What an edit keeps of an upright picture, in pixels of that picture once it is turned. */
export const framedRect = (upright: Size, { rotation, crop = WHOLE }: Framing, block: number = 1): Rect =>
  regionRect(crop, turnSize(upright, rotation), block);

export function framedSize(upright: Size, framing: Framing, block: number = 1): Size {
  const { width, height } = framedRect(upright, framing, block);
  return { width, height };
}

/** Where a region lies once its picture is turned. */
export function turnRegion(region: Region, rotation: Rotation): Region {
  const { x, y, w, h } = region;
  return rotation === 0
    ? region
    : turnRegion({ x: Math.round((1 - y - h) * 1e12) / 1e12 + 0, y: x, w: h, h: w }, (rotation - 90) as Rotation);
}

export const turnBetween = (from: Framing, to: Framing): Rotation => addRotations(turnBack(from.rotation), to.rotation);

/** Where a part of one frame lies on another frame of the same picture. It may lie outside it. */
export function reframeRegion({ x, y, w, h }: Region, from: Framing, to: Framing): Region {
  const [before, after] = [from.crop ?? WHOLE, to.crop ?? WHOLE];
  const whole = { x: before.x + x * before.w, y: before.y + y * before.h, w: w * before.w, h: h * before.h };
  const turned = turnRegion(whole, turnBetween(from, to));
  return {
    x: (turned.x - after.x) / after.w,
    y: (turned.y - after.y) / after.h,
    w: turned.w / after.w,
    h: turned.h / after.h,
  };
}
