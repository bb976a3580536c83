import { ProblemError, toEvenSize, type Size } from '@video-stamp/model';
import { canEncodeVideo, Quality } from 'mediabunny';

/** The long and short sides at which encoders commonly stop. */
const CEILINGS = [
  [Infinity, Infinity],
  [4096, 2304],
  [3840, 2160],
  [2560, 1440],
  [1920, 1080],
  [1280, 720],
] as const;

/** `size`, or the largest size of its shape that this device's encoder takes. */
export async function encodableSize(size: Size, bitrate: number): Promise<Size> {
  const { width, height } = size;
  for (const [long, short] of CEILINGS) {
    const scale = Math.min(1, long / Math.max(width, height), short / Math.min(width, height));
    const scaled = toEvenSize({ width: Math.round(width * scale), height: Math.round(height * scale) });
    if (await canEncodeVideo('avc', { ...scaled, quality: new Quality({ bitrate }) })) return scaled;
  }
  throw new ProblemError('encoder-failed', { detail: `H.264, ${width} × ${height}` });
}
