import { areaOf } from '@video-stamp/model';
import { bytesInTurn, unpack, type Coded } from './codes';
import type { Frame } from './format';
import { decodeLzw } from './lzw';

/**
 * `indices` fill the frame's rectangle from the top down, though its data may have held only a smaller `count`. `coded`
 * is that data if it gives just these indices, in this order.
 */
export type Unpacked = { frame: Frame; indices: Uint8Array; count: number; coded?: Coded };

const INTERLACED_PASSES = [
  [0, 8],
  [4, 8],
  [2, 4],
  [1, 2],
] as const;

/** A frame's rows in the order in which they are stored. */
export function storedRows({ rect: { height }, interlaced }: Frame): number[] {
  const rows: number[] = [];
  for (const [first, step] of interlaced ? INTERLACED_PASSES : [[0, 1] as const])
    for (let y = first; y < height; y += step) rows.push(y);
  return rows;
}

/** Decodes frames. Each lasts until the next but one, since a frame is encoded only after the next has been played. */
export function unpacker(): (frame: Frame) => Unpacked {
  const [codes, pixels] = [bytesInTurn(), bytesInTurn()];
  return (frame) => {
    const { width } = frame.rect;
    const area = areaOf(frame.rect);
    const { indices: stored, coded } = decodeLzw(unpack(frame.data, codes), area, 0, pixels);
    const count = stored.length;
    if (!frame.interlaced && count === area) return { frame, indices: stored, count, coded };
    const indices = new Uint8Array(area);
    storedRows(frame).forEach((y, n) => indices.set(stored.subarray(n * width, (n + 1) * width), y * width));
    return { frame, indices, count };
  };
}
