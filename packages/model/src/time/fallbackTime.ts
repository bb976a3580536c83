import type { SourceFile } from '../media';
import type { CaptureTime } from './capture';
import { instant, type Moment } from './moment';
import { timeInName } from './nameTime';

/** What is known of a file from the outside. */
export type FileClues = Pick<SourceFile, 'name' | 'libraryMs' | 'modifiedMs'>;

export const fromName = (moment: Moment): CaptureTime => ({ moment, source: 'name', doubts: ['time-from-name'] });

const isSet = (epochMs: number | undefined): epochMs is number => epochMs !== undefined && epochMs > 0;

/** The best guess for a file that holds no time. */
export function fallbackTime({ name, libraryMs, modifiedMs }: FileClues): CaptureTime | null {
  const named = timeInName(name);
  if (named) return fromName(named);
  if (isSet(libraryMs))
    return { moment: instant(Math.floor(libraryMs)), source: 'library', doubts: ['time-from-library'] };
  if (isSet(modifiedMs))
    return { moment: instant(Math.floor(modifiedMs)), source: 'modified', doubts: ['time-from-modified'] };
  return null;
}
