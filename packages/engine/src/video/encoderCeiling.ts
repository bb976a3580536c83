import { toEvenSize, type Size } from '@video-stamp/model';
import { canEncodeVideo, Quality } from 'mediabunny';
import { alignedSize } from './encodePadding';

type Ceiling = readonly [long: number, short: number];

/** The sides at which encoders commonly stop. */
const CEILINGS: Ceiling[] = [
  [4096, 2304],
  [3840, 2160],
  [2560, 1440],
  [1920, 1080],
];
/** These need the user's consent. */
const LOW_CEILINGS: Ceiling[] = [
  [1280, 720],
  [854, 480],
];

function under({ width, height }: Size, [long, short]: Ceiling): Size {
  const scale = Math.min(1, long / Math.max(width, height), short / Math.min(width, height));
  return toEvenSize({ width: Math.round(width * scale), height: Math.round(height * scale) });
}

/** `size`, or the largest size of its shape that this device's encoder says it takes, down to 1080p. */
export async function encodableSize(size: Size, bitrate: number): Promise<Size> {
  const takes = (tried: Size): Promise<boolean> =>
    canEncodeVideo('avc', { ...tried, quality: new Quality({ bitrate }) });
  let scaled = toEvenSize(size);
  for (const ceiling of CEILINGS) {
    if ((await takes(scaled)) || (await takes(alignedSize(scaled)))) break;
    scaled = under(size, ceiling);
  }
  return scaled;
}

/** What to try when the encoder fails at `size`. */
export const lowerSizes = (size: Size): Size[] =>
  [...CEILINGS.slice(-1), ...LOW_CEILINGS]
    .map((ceiling) => under(size, ceiling))
    .filter(({ width }) => width < size.width);
