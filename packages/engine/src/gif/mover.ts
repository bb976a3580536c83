import {
  areaOf,
  framedRect,
  mapRect,
  overlap,
  turnMatrix,
  turnSize,
  type Framing,
  type Rect,
  type Size,
} from '@video-stamp/model';
import { bytesInTurn } from './codes';
import type { Origin } from './picture';
import type { Unpacked } from './unpacker';

/** A rectangle's worth of samples, row by row. */
export type Sheet<Samples> = { samples: Samples; rect: Rect };

/** A turn and a crop, which leave a picture of `size`. It `isStill` if every pixel stays where it is. */
export type Mover = {
  size: Size;
  isStill: boolean;
  /** What is left of a rectangle of the screen, and where. */
  land: (rect: Rect) => Rect;
  /** Fills an `area` of the picture. */
  move: <Samples extends Uint8Array | Int32Array>(from: Sheet<Samples>, to: Sheet<Samples>, area: Rect) => void;
  /** Its indices last until the next call but one. */
  originOf: (unpacked: Unpacked) => Origin;
};

export function moverFor(screen: Size, framing: Framing): Mover {
  const { rotation } = framing;
  const kept = framedRect(screen, framing);
  const matrix = turnMatrix(screen, rotation, turnSize(screen, rotation));
  const roomFor = bytesInTurn();

  function land(rect: Rect): Rect {
    const turned = mapRect(matrix, rect);
    return overlap({ ...turned, x: turned.x - kept.x, y: turned.y - kept.y }, kept);
  }

  function move<Samples extends Uint8Array | Int32Array>(from: Sheet<Samples>, to: Sheet<Samples>, area: Rect): void {
    const [a, b, c, d, e, f] = matrix;
    const stride = (a + c * from.rect.width) | 0;
    for (let y = area.y; y < area.y + area.height; y++) {
      // A turn is undone by its matrix's transpose.
      const [across, down] = [area.x + kept.x + 0.5 - e, y + kept.y + 0.5 - f];
      const [left, top] = [Math.floor(a * across + b * down), Math.floor(c * across + d * down)];
      let at = ((top - from.rect.y) * from.rect.width + left - from.rect.x) | 0;
      const start = (y - to.rect.y) * to.rect.width + area.x - to.rect.x;
      if (stride === 1) to.samples.set(from.samples.subarray(at, at + area.width), start);
      else for (let i = start; i < start + area.width; i++, at += stride) to.samples[i] = from.samples[at]!;
    }
  }

  function originOf({ frame, indices, count, coded }: Unpacked): Origin {
    const rect = land(frame.rect);
    if (rotation === 0 && areaOf(rect) === areaOf(frame.rect))
      return { frame, rect, indices, isIntact: count === indices.length, coded };
    const landed = roomFor(areaOf(rect));
    move({ samples: indices, rect: frame.rect }, { samples: landed, rect }, rect);
    return { frame, rect, indices: landed, isIntact: false };
  }

  return { size: kept, isStill: rotation === 0 && areaOf(kept) === areaOf(screen), land, move, originOf };
}
