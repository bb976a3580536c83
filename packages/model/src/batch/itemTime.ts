import { stampsOf } from '../edit/overlays';
import type { EditSpec } from '../edit/types';
import type { CaptureTime } from '../time/capture';

export type TimeDoubt = 'missing' | 'estimated';

/** Why a person should look at a file's time before it is stamped. Every fallback counts as an estimate. */
export function timeDoubt(edit: EditSpec, capture: CaptureTime | null): TimeDoubt | null {
  if (!stampsOf(edit).some(({ style }) => style.source === 'fileTime')) return null;
  if (!capture) return 'missing';
  return capture.source === 'embedded' || capture.source === 'corrected' ? null : 'estimated';
}
