import { areaOf, type Rect, type Size } from '@video-stamp/model';
import type { Bytes } from '../context';
import { frameHead, headBytes, paletteBytes } from './blocks';
import { placeIn } from './colours';
import { DISPOSAL, type Disposal, type Gif } from './format';
import { indexFrame, roomFor, type IndexedFrame, type Room } from './indexFrame';
import { encodeLzw } from './lzwEncode';
import type { GifPicture, Origin } from './picture';
import {
  blankRaster,
  clearRect,
  coloursOf,
  copyRect,
  hasGaps,
  NOWHERE,
  ONE_PIXEL,
  union,
  wholeOf,
  type Raster,
} from './raster';
import { bandsOf, maySplice, spliceLzw } from './splice';

/** Stands where a pixel was drawn in a wrong colour. It equals no pixel, so the next frame draws that one again. */
const WRONG = 1;

type Head = Omit<Gif, 'frames' | 'xmp'>;

/** `known`, grown to hold every pixel of `within` that passes `test`. */
function grownBy(known: Rect, within: Rect, stride: number, test: (at: number) => boolean): Rect {
  const isEmpty = areaOf(known) === 0;
  let [left, right] = isEmpty ? [stride, 0] : [known.x, known.x + known.width];
  let [top, bottom] = isEmpty ? [within.y + within.height, 0] : [known.y, known.y + known.height];
  for (let y = within.y; y < within.y + within.height; y++) {
    for (let x = within.x; x < within.x + within.width; x++) {
      if (x >= left && x < right && y >= top && y < bottom) x = right - 1;
      else if (test(y * stride + x)) {
        [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
        [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
      }
    }
  }
  return right > left ? { x: left, y: top, width: right - left, height: bottom - top } : NOWHERE;
}

/** A frame's data in pieces. Only the runs of the source's codes in which an index has changed are coded anew. */
function dataOf({ indices, places, standIns }: IndexedFrame, colours: number, origin?: Origin): Uint8Array[] {
  if (origin?.surround) return origin.surround.encode(indices, colours, standIns);
  const coded = indices.length === origin?.indices.length ? origin.coded : undefined;
  if (!coded || !maySplice(coded.packed.data)) return [encodeLzw(indices, colours)];
  const bands = bandsOf(coded.runs, ({ from, to }) => placeIn(places, from) < placeIn(places, to));
  const filled = bands.map((band) => ({ ...band, indices: indices.subarray(band.from, band.to) }));
  return spliceLzw(coded, filled, colours, standIns);
}

/**
 * Turns whole pictures into frames that draw only what is needed. It works one picture behind, because a pixel can
 * become transparent only by the disposal of the frame before.
 */
export class Encoder {
  private readonly wanted: Raster;
  /** What a player shows before it draws `wanted`. The two are alike outside `stale`. */
  private readonly standing: Raster;
  private stale: Rect;
  /** Whether no picture so far has had a transparent pixel. */
  private isFilled = false;
  private pending?: { origin?: Origin; delayMs: number; isFirst: boolean };
  private readonly shared: Int32Array;
  private readonly sharedInUse = new Set<number>();
  private readonly room: Room;

  /** `size` is the pictures', which is less than the GIF's if they come with a surround. */
  constructor(
    private readonly gif: Head,
    size: Size = gif.size,
  ) {
    this.wanted = blankRaster(size);
    this.standing = blankRaster(size);
    this.stale = wholeOf(size);
    this.shared = coloursOf(gif.palette);
    this.room = roomFor(areaOf(size));
  }

  /** Its length never changes, but its palette holds only the colours of the frames so far. */
  head(): Bytes {
    return headBytes({
      ...this.gif,
      palette: paletteBytes(this.shared, this.sharedInUse, this.gif.palette.length / 3),
    });
  }

  /** Answers with the frame before this one, in pieces that last until the next call. */
  add(picture: GifPicture, delayMs: number): Uint8Array[] {
    const isFirst = !this.pending;
    const { staysFilled } = this;
    const pieces = isFirst ? [] : this.flush(picture);
    copyRect(this.wanted, picture.raster, isFirst ? this.stale : picture.changed);
    this.stale = union(this.stale, picture.changed);
    this.isFilled = isFirst
      ? !hasGaps(picture.raster, this.stale)
      : this.isFilled && (staysFilled || !hasGaps(picture.raster, picture.changed));
    this.pending = { origin: picture.origin, delayMs, isFirst };
    return pieces;
  }

  /** The last frame that was added. */
  flush(next?: GifPicture): Uint8Array[] {
    const { wanted, standing } = this;
    const { origin, delayMs } = this.pending!;
    const { rect, disposal } = this.layOut(next);
    // Some players clear to the background colour unless the frame has a transparent index.
    const needsTransparent = disposal === DISPOSAL.clear && next !== undefined && hasGaps(next.raster, rect);
    const indexed = indexFrame({ wanted, standing, rect, origin, needsTransparent }, this.room);
    this.dispose(rect, disposal, indexed);

    const { colours, used, transparent } = indexed.palette;
    const count = Math.max(transparent, used.at(-1) ?? 0) + 1;
    const isShared = count <= this.gif.palette.length / 3 && used.every((i) => colours[i] === this.shared[i]);
    if (isShared) for (const index of used) this.sharedInUse.add(index);
    const source = origin?.isIntact && indexed.places.length === 0 ? origin.frame : undefined;
    const head = frameHead({
      rect: origin?.surround ? origin.frame.rect : rect,
      disposal,
      delayMs,
      transparent,
      palette: isShared ? new Uint8Array() : paletteBytes(colours, used, count),
      interlaced: source?.interlaced ?? false,
    });
    if (source) return [head, source.data];
    return [head, ...dataOf(indexed, count, origin)];
  }

  /** Only a disposal can make a gap in the next picture. */
  private get staysFilled(): boolean {
    return this.isFilled && this.pending!.origin?.frame.disposal === DISPOSAL.keep;
  }

  private layOut(next?: GifPicture): { rect: Rect; disposal: Disposal } {
    const { origin, isFirst } = this.pending!;
    const { width, pixels: wanted } = this.wanted;
    const standing = this.standing.pixels;
    const own = origin?.rect ?? NOWHERE;
    const drawn = grownBy(isFirst ? this.stale : own, this.stale, width, (at) => wanted[at] !== standing[at]);
    const rect = areaOf(drawn) > 0 ? drawn : ONE_PIXEL;
    // Over more than its own rectangle, the source's disposal would leave the next frame more to draw, and so on.
    const disposal = origin && areaOf(rect) === areaOf(own) ? origin.frame.disposal : DISPOSAL.keep;
    if (!next || this.staysFilled || !hasGaps(next.raster, union(rect, next.changed))) return { rect, disposal };

    const after = next.raster.pixels;
    const vanishes = (at: number): boolean => after[at] === 0 && wanted[at] !== 0;
    const cleared = grownBy(rect, next.changed, width, vanishes);
    const left = disposal === DISPOSAL.restore ? standing : wanted;
    const isLeftOver = (at: number): boolean => after[at] === 0 && left[at] !== 0;
    const mustClear =
      areaOf(cleared) > areaOf(rect) ||
      (disposal !== DISPOSAL.clear && areaOf(grownBy(NOWHERE, rect, width, isLeftOver)) > 0);
    return mustClear ? { rect: cleared, disposal: DISPOSAL.clear } : { rect, disposal };
  }

  private dispose(rect: Rect, disposal: Disposal, { dulled }: IndexedFrame): void {
    const { standing } = this;
    this.stale = disposal === DISPOSAL.keep && dulled.length === 0 ? NOWHERE : rect;
    if (disposal === DISPOSAL.clear) clearRect(standing, rect);
    if (disposal !== DISPOSAL.keep) return;
    copyRect(standing, this.wanted, rect);
    for (const at of dulled)
      standing.pixels[(rect.y + Math.floor(at / rect.width)) * standing.width + rect.x + (at % rect.width)] = WRONG;
  }
}
