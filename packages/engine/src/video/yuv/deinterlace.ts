import type { YuvPicture } from './picture';

/** Differences up to this are noise. */
const NOISE = 5;

/** With no earlier picture to show what moves, only stronger teeth than this are taken for combing. */
const CLEAR_TOOTH = 10;

/** How much better a frame's own fields must fit each other than those of the frame before, to be one exposure. */
const PROGRESSIVE_FIT = 1.5;

type Rows = { offset: number; width: number; count: number };

/** Every plane as rows of bytes. Samples are only compared with those above and below, so NV12's may stay mixed. */
function rowsOf({ width, height, format }: YuvPicture): Rows[] {
  const [area, count] = [width * height, height / 2];
  const chroma =
    format === 'NV12'
      ? [{ offset: area, width, count }]
      : [area, area * 1.25].map((offset) => ({ offset, width: width / 2, count }));
  return [{ offset: 0, width, count: height }, ...chroma];
}

/** Whether what moves has both fields from one instant. Null if nothing moves. It looks at a sample of the luma. */
function isOneExposure(now: Uint8Array, before: Uint8Array, { width, height }: YuvPicture): boolean | null {
  let [own, withOldBottom, withOldTop] = [0, 0, 0];
  for (let y = 1; y < height - 1; y += 4) {
    for (let at = y * width, end = at + width; at < end; at += 3) {
      const top = now[at - width]! + now[at + width]!;
      const oldTop = before[at - width]! + before[at + width]!;
      const bottom = 2 * now[at]!;
      const oldBottom = 2 * before[at]!;
      if (Math.abs(top - oldTop) <= 2 * NOISE && Math.abs(bottom - oldBottom) <= 2 * NOISE) continue;
      own += Math.abs(top - bottom);
      withOldBottom += Math.abs(top - oldBottom);
      withOldTop += Math.abs(oldTop - bottom);
    }
  }
  return withOldBottom + withOldTop === 0 ? null : Math.min(withOldBottom, withOldTop) > own * PROGRESSIVE_FIT;
}

/** Replaces each sample of the bottom field that sticks out from the top field, where the picture has changed. */
function mendMoving(target: Uint8Array, before: Uint8Array, { offset, width, count }: Rows): void {
  for (let y = 1; y < count; y += 2) {
    const down = y + 1 < count ? width : -width;
    for (let at = offset + y * width, end = at + width; at < end; at++) {
      const above = target[at - width]!;
      const below = target[at + down]!;
      const own = target[at]!;
      if ((own - above) * (own - below) <= NOISE) continue;
      if (
        Math.abs(own - before[at]!) > NOISE ||
        Math.abs(above - before[at - width]!) > NOISE ||
        Math.abs(below - before[at + down]!) > NOISE
      ) {
        target[at] = (above + below + 1) >> 1;
      }
    }
  }
}

/** The same for a picture on its own, where a tooth is told from a thin line by the next tooth. */
function mendTeeth(target: Uint8Array, now: Uint8Array, { offset, width, count }: Rows): void {
  const least = CLEAR_TOOTH ** 2;
  for (let y = 1; y < count; y += 2) {
    const down = y + 1 < count ? width : -width;
    const [twoUp, twoDown] = [y > 1 ? -2 * width : 0, y + 2 < count ? 2 * width : 0];
    for (let at = offset + y * width, end = at + width; at < end; at++) {
      const above = now[at - width]!;
      const below = now[at + down]!;
      const own = now[at]!;
      if ((own - above) * (own - below) <= least) continue;
      if ((own - above) * (now[at + twoUp]! - above) > least || (own - below) * (now[at + twoDown]! - below) > least) {
        target[at] = (above + below + 1) >> 1;
      }
    }
  }
}

/** Takes the combing out of a clip's pictures, in place. It keeps the top field, whichever was shot first. */
export class Deinterlacer {
  private now: Uint8Array | undefined;
  private before: Uint8Array | undefined;
  private timestamp: number | undefined;
  private wasOneExposure = true;
  private isProgressive = false;

  /** Pictures come in order. One that is read again has the same `timestamp`, and gets the same result. */
  apply(picture: YuvPicture, timestamp: number): void {
    if (timestamp !== this.timestamp) this.advance(picture, timestamp);
    if (this.isProgressive) return;
    for (const rows of rowsOf(picture)) {
      if (this.before) mendMoving(picture.data, this.before, rows);
      else mendTeeth(picture.data, this.now!, rows);
    }
  }

  private advance(picture: YuvPicture, timestamp: number): void {
    const now = this.before ?? new Uint8Array(picture.data.length);
    now.set(picture.data);
    [this.before, this.now, this.timestamp] = [this.now, now, timestamp];
    const verdict = this.before ? isOneExposure(now, this.before, picture) : null;
    // One frame proves nothing: after a change of scene, an interlaced one also fits itself best.
    this.isProgressive = verdict === true && this.wasOneExposure;
    this.wasOneExposure = verdict ?? this.wasOneExposure;
  }
}
