import { clamp } from '../geometry/shapes';
import { SECOND_MS } from '../units';
import { MUSIC_FADE_MS, type SlideshowSettings } from './settings';

export const totalMs = (durationsMs: readonly number[]): number => durationsMs.reduce((sum, each) => sum + each, 0);

/** The slide that is shown at `atMs`, and for how long it has been. The very end belongs to the last. */
export function slideAt(durationsMs: readonly number[], atMs: number): { index: number; intoMs: number } {
  let [index, intoMs] = [0, clamp(atMs, 0, totalMs(durationsMs))];
  while (index < durationsMs.length - 1 && intoMs >= durationsMs[index]!) intoMs -= durationsMs[index++]!;
  return { index, intoMs };
}

export const musicFadeMs = (lengthMs: number): number => Math.min(MUSIC_FADE_MS, lengthMs / 2);

/** The latest start that leaves some of the music to hear. */
export const latestMusicOffset = (musicMs: number): number =>
  Math.max(0, Math.floor(musicMs / SECOND_MS) - 1) * SECOND_MS;

/** How loud the music is at `atMs`, from 0 to 1. A fade ends with the slides, or with music that ends before them. */
export function musicVolume(settings: SlideshowSettings, lengthMs: number, musicMs: number, atMs: number): number {
  const endMs = settings.musicLoop ? lengthMs : Math.min(lengthMs, musicMs - settings.musicOffsetMs);
  return settings.fadeOut ? clamp((endMs - atMs) / musicFadeMs(lengthMs), 0, 1) : 1;
}
