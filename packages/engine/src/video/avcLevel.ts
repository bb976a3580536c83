import type { Size } from '@video-stamp/model';

/** From table A-1 of H.264: the level, macroblocks a second, macroblocks a frame, and megabits a second. */
const LEVELS = [
  [30, 40_500, 1_620, 10],
  [31, 108_000, 3_600, 14],
  [32, 216_000, 5_120, 20],
  [40, 245_760, 8_192, 20],
  [42, 522_240, 8_704, 50],
  [50, 589_824, 22_080, 135],
  [51, 983_040, 36_864, 240],
  [52, 2_073_600, 36_864, 240],
  [60, 4_177_920, 139_264, 240],
] as const;

/** The lowest level that holds this video, as the last two digits of a codec string. */
export function avcLevel({ width, height }: Size, frameRate: number, bitrate: number): string {
  const [across, down] = [Math.ceil(width / 16), Math.ceil(height / 16)];
  const [level] = LEVELS.find(
    ([, perSecond, perFrame, megabits]) =>
      across * down <= perFrame &&
      Math.max(across, down) ** 2 <= 8 * perFrame &&
      across * down * frameRate <= perSecond &&
      bitrate <= megabits * 1e6,
  ) ?? [62];
  return level.toString(16);
}
