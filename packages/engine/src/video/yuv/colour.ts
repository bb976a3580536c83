import type { Size } from '@video-stamp/model';
import type { HdrTransfer } from './toneCurve';

/** A video's colour tags, with none left open: an encoder would label an open one BT.601. */
export type Colour = {
  primaries: VideoColorPrimaries;
  transfer: VideoTransferCharacteristics;
  matrix: VideoMatrixCoefficients;
  fullRange: boolean;
};

export const BT709: Colour = { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false };

/** Fills in what the file leaves open as players do: BT.709 for HD sizes, BT.601 below. */
export function completeColour(tags: VideoColorSpaceInit, { width, height }: Size): Colour {
  const isHd = width >= 1280 || height > 576;
  return {
    primaries: tags.primaries ?? 'bt709',
    transfer: tags.transfer ?? 'bt709',
    matrix: tags.matrix ?? (isHd ? 'bt709' : 'smpte170m'),
    fullRange: tags.fullRange ?? false,
  };
}

export const hdrTransferOf = ({ transfer }: Colour): HdrTransfer | undefined =>
  (['hlg', 'pq'] as const).find((name) => name === (transfer as string));

/** The shares of red and blue in luma. */
const LUMA_SHARES: Record<string, [number, number]> = { bt709: [0.2126, 0.0722], 'bt2020-ncl': [0.2627, 0.0593] };
const BT601_SHARES: [number, number] = [0.299, 0.114];

export const lumaShares = ({ matrix }: Colour): [red: number, blue: number] => LUMA_SHARES[matrix] ?? BT601_SHARES;

/** Weights of red, green and blue (0 to 255), and what to add. */
export type Weights = readonly [red: number, green: number, blue: number, base: number];

export function rgbToYuv(colour: Colour): Record<'y' | 'u' | 'v', Weights> {
  const { fullRange } = colour;
  const [red, blue] = lumaShares(colour);
  const green = 1 - red - blue;
  const [luma, chroma] = fullRange ? [1, 1] : [219 / 255, 224 / 255];
  const [u, v] = [chroma / (2 * (1 - blue)), chroma / (2 * (1 - red))];
  return {
    y: [red * luma, green * luma, blue * luma, fullRange ? 0 : 16],
    u: [-red * u, -green * u, (1 - blue) * u, 128],
    v: [(1 - red) * v, -green * v, -blue * v, 128],
  };
}
