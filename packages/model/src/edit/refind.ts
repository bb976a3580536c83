import type { MediaInfo } from '../media';
import { NO_CLOCK_FIX } from '../time/clockFix';
import type { EditSpec } from './types';

type Known = { name: string; info: MediaInfo };

const factsOf = ({ name, info }: Known): string => {
  const { kind, bytes, width, height, capture } = info;
  const time = capture && [capture.moment.wallMs, capture.moment.zone, capture.moment.precision, capture.source];
  return JSON.stringify([kind, bytes, width, height, 'durationMs' in info && info.durationMs, time ?? name]);
};

/** Whether two files agree in size, shape, length and capture time. Without a time, their names must agree. */
export const isSameFile = (a: Known, b: Known): boolean => factsOf(a) === factsOf(b);

export type Pair<File> = { lost: File; found: File; same: boolean };

/**
 * Which picked file stands for which lost one: the same file, or else one of its name and kind. If one is lost and one
 * is picked, any file of its kind does.
 */
export function pairFiles<File extends Known>(lost: readonly File[], picked: readonly File[]): Pair<File>[] {
  const alone = lost.length === 1 && picked.length === 1;
  const standsIn = (a: File, b: File): boolean => a.info.kind === b.info.kind && (alone || a.name === b.name);
  const pairs = new Map<File, Pair<File>>();
  const unused = new Set(picked);
  for (const fits of [isSameFile, standsIn]) {
    for (const each of lost) {
      const found = pairs.has(each) ? undefined : [...unused].find((file) => fits(each, file));
      if (!found) continue;
      unused.delete(found);
      pairs.set(each, { lost: each, found, same: fits === isSameFile });
    }
  }
  return [...pairs.values()];
}

/** An edit whose stamps show each file's time, and none that was typed or frozen. */
export const withFileTimes = (edit: EditSpec): EditSpec => ({
  ...edit,
  overlays: edit.overlays.map((layer) =>
    layer.kind === 'timestamp'
      ? { ...layer, style: { ...layer.style, source: 'fileTime', customEpochMs: undefined } }
      : layer,
  ),
});

/** An edit without what it says about one file's time and length, so that another file shows its own. */
export const editForOtherFile = (edit: EditSpec): EditSpec => ({
  ...withFileTimes(edit),
  clock: NO_CLOCK_FIX,
  trimStartMs: 0,
  trimEndMs: undefined,
  frames: undefined,
});
