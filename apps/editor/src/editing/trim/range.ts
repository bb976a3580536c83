export type Edge = 'start' | 'end';

/** A part of something, in any unit. It runs up to `end`, so frames 10 to 30 of a GIF are 9 to 30. */
export type Range = Readonly<Record<Edge, number>>;

export const EDGES = ['start', 'end'] as const;

/** The strip's height, and the width of a handle. */
export const STRIP = { height: 56, grip: 16 };
