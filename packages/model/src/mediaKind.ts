import type { MediaKind } from './media';
import { ProblemError } from './problem';

const NOT_OF_KIND = { image: 'not-a-photo', video: 'not-a-video', gif: 'not-a-gif' } as const;

/** Refuses a file that is of none of the wanted kinds, and asks for the first of them. */
export function checkKind({ kind }: { kind: MediaKind }, wanted: readonly MediaKind[]): void {
  if (!wanted.includes(kind)) throw new ProblemError(NOT_OF_KIND[wanted[0]!]);
}
