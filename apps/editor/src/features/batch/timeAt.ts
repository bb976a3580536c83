import { fixClock, stampsOf, stampStart, type Moment, type StampZone } from '@video-stamp/model';
import type { BatchStore } from '../../editing/batch/BatchStore';

/** The time that a file's stamp starts at, and the zone that it is shown in. */
export function timeAt(batch: BatchStore, index: number): { start: Moment | null; zone: StampZone } {
  const edit = batch.editAt(index);
  const style = stampsOf(edit)[0]?.style;
  const capture = fixClock(batch.files[index]!.source.info.capture, edit.clock);
  return { start: style ? stampStart(style, capture) : null, zone: style?.zone ?? 'recorded' };
}
