import {
  deviceZone,
  fixClock,
  NO_CLOCK_FIX,
  readTypedShift,
  shiftToShow,
  toTypedShift,
  toTypedTime,
  type CaptureTime,
  type ClockFix,
  type Moment,
  type ShiftReading,
  type StampZone,
  type TypedShift,
  type TypedTime,
} from '@video-stamp/model';
import { makeAutoObservable, observableRef } from 'mobx';
import type { EditorStore } from '../../editing/EditorStore';

type Draft = { time?: TypedTime; amount?: TypedShift; reading: ShiftReading };

/** A correction of the camera's clock while it is being made. The true time and the amount each follow the other. */
export class ClockForm {
  draft: Draft | null = null;
  /** What the edit goes back to while the draft is refused, so that half of a typed number never stays. */
  private readonly firstShiftMs: number;

  constructor(
    private readonly editor: EditorStore,
    private readonly capture: CaptureTime,
    private readonly zone: StampZone,
  ) {
    this.firstShiftMs = editor.edit.clock.shiftMs;
    makeAutoObservable<this, 'editor' | 'capture'>(
      this,
      { editor: false, capture: false, draft: observableRef },
      { autoBind: true },
    );
  }

  get fix(): ClockFix {
    return this.editor.edit.clock;
  }

  get time(): TypedTime {
    return this.draft?.time ?? toTypedTime(this.momentAfter(this.fix.shiftMs), this.zone, deviceZone);
  }

  get amount(): TypedShift {
    return this.draft?.amount ?? toTypedShift(this.fix.shiftMs);
  }

  typeTime(time: TypedTime): void {
    this.enter({ time, reading: shiftToShow(time, this.momentAfter(0), this.zone, deviceZone, Date.now()) });
  }

  typeAmount(amount: TypedShift): void {
    this.enter({ amount, reading: readTypedShift(amount, this.momentAfter(0), Date.now()) });
  }

  /** A true time that was just typed stays true, so the shift is worked out again. */
  setZone(zone: ClockFix['zone']): void {
    this.change({ ...this.fix, zone });
    if (this.draft?.time) this.typeTime(this.draft.time);
  }

  reset(): void {
    this.draft = null;
    this.change(NO_CLOCK_FIX);
  }

  private momentAfter(shiftMs: number): Moment {
    return fixClock(this.capture, { ...this.fix, shiftMs }).moment;
  }

  private enter(draft: Draft): void {
    this.draft = draft;
    this.change({ ...this.fix, shiftMs: 'fault' in draft.reading ? this.firstShiftMs : draft.reading.shiftMs });
  }

  private change(clock: ClockFix): void {
    this.editor.adjust({ ...this.editor.edit, clock });
  }
}
