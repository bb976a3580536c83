import {
  DEFAULT_TIMESTAMP,
  deviceZone,
  fixClock,
  frameOf,
  plainStamp,
  readTypedTime,
  REPEATS,
  stampNotices,
  stampStart,
  toTypedTime,
  withOverlay,
  type CaptureTime,
  type ClockFix,
  type EditSpec,
  type Moment,
  type Notice,
  type StampStyle,
  type StampZone,
  type TimeSource,
  type TimestampLayer,
  type TypedTime,
  type TypedTimeReading,
} from '@video-stamp/model';
import { computedStruct, makeAutoObservable, observableRef } from 'mobx';
import type { EditorStore } from '../../editing/EditorStore';
import { settingsStore } from '../../stores/settings';
import { stampDefaults } from '../../tools';

const timeOf = ({ source, zone, customEpochMs }: StampStyle): string => `${source} ${zone} ${customEpochMs}`;

/** The timestamp of an edit, and the time being typed for it, which reaches the edit only while it is valid. */
export class TimestampStore {
  /** `over` is the edit's time when this was typed. Once undo or another source changes that, the draft is past. */
  private draft: { typed: TypedTime; over: string } | null = null;
  /** What the user last typed, to come back to after trying another source. */
  private lastTyped: TypedTime | null = null;

  constructor(readonly editor: EditorStore) {
    makeAutoObservable<this, 'draft' | 'lastTyped'>(
      this,
      {
        editor: false,
        draft: observableRef,
        lastTyped: false,
        // These are made anew at each change to the edit, though few change them.
        style: computedStruct,
        capture: computedStruct,
        start: computedStruct,
        typed: computedStruct,
        reading: computedStruct,
        notices: computedStruct,
      },
      { autoBind: true },
    );
  }

  /** Its place among the overlays. */
  get index(): number {
    return this.editor.indexOf('timestamp');
  }

  get layer(): TimestampLayer {
    const layer = this.editor.edit.overlays[this.index];
    return layer?.kind === 'timestamp' ? layer : DEFAULT_TIMESTAMP;
  }

  get style(): StampStyle {
    return this.layer.style;
  }

  /** The file's time. For a slide that has none, another slide's, since the stamp can still be used on that. */
  get asRead(): CaptureTime | null {
    const slides = this.editor.slidePlayhead?.show.slides ?? [];
    return this.editor.info.capture ?? slides.find(({ source }) => source.info.capture)?.source.info.capture ?? null;
  }

  /** Whether the slide at the playhead goes without the stamp that others get. */
  get skipsSlide(): boolean {
    return this.source === 'fileTime' && !this.editor.info.capture;
  }

  /** The file's time, with the user's corrections. */
  get capture(): CaptureTime | null {
    return fixClock(this.asRead, this.editor.edit.clock);
  }

  /** The time of the source's first frame, or null while there is none. */
  get start(): Moment | null {
    return stampStart(this.style, this.capture);
  }

  get source(): TimeSource {
    return this.liveDraft || !this.start ? 'custom' : this.style.source;
  }

  get typed(): TypedTime {
    return (
      this.liveDraft ?? (this.start ? toTypedTime(this.start, this.style.zone, deviceZone) : { date: '', time: '' })
    );
  }

  /** What the typed time comes to, or null while another source is chosen. */
  get reading(): TypedTimeReading | null {
    return this.source === 'custom' ? this.read(this.typed, this.style.zone) : null;
  }

  get notices(): Notice[] {
    return this.source === 'fileTime' && !this.skipsSlide ? stampNotices(this.style, this.capture, deviceZone) : [];
  }

  get hasTime(): boolean {
    return !(this.reading && 'fault' in this.reading);
  }

  /** Which of the two the stamp shows, if the clocks showed its time twice. */
  get repeat(): ClockFix['repeat'] {
    const { reading, notices, style } = this;
    if (reading && 'laterEpochMs' in reading) return style.customEpochMs === reading.laterEpochMs ? 'second' : 'first';
    return REPEATS.find((repeat) => notices.some(({ code }) => code === `time-in-${repeat}-repeat`));
  }

  switchRepeat(): void {
    const { reading, editor } = this;
    const repeat = this.repeat === 'first' ? 'second' : 'first';
    if (reading && 'epochMs' in reading)
      this.setStyle({ customEpochMs: repeat === 'first' ? reading.epochMs : reading.laterEpochMs });
    else editor.apply({ ...editor.edit, clock: { ...editor.edit.clock, repeat } });
  }

  /** One step to undo. */
  setStyle(change: Partial<StampStyle>): void {
    this.editor.apply(this.edited(change));
  }

  /** Part of a move, which the editor's `settle` ends. */
  adjustStyle(change: Partial<StampStyle>): void {
    this.editor.adjust(this.edited(change));
  }

  makePlain(): void {
    const { info, edit } = this.editor;
    this.editor.put(this.index, plainStamp(this.layer, stampDefaults(settingsStore.values), frameOf(info, edit)));
  }

  setSource(source: TimeSource): void {
    if (source === 'custom') {
      if (this.source !== 'custom') this.enter(this.lastTyped ?? this.typed, this.style.zone, this.setStyle);
      return;
    }
    this.draft = null;
    this.setStyle({ source, customEpochMs: source === 'now' ? Date.now() : undefined });
  }

  /** A typed time keeps its clock face, so it is read again in the new zone. Any other keeps its instant. */
  setZone(zone: StampZone): void {
    if (this.source === 'custom') this.enter(this.typed, zone, this.setStyle);
    else this.setStyle({ zone });
  }

  type(typed: TypedTime): void {
    this.lastTyped = typed;
    this.enter(typed, this.style.zone, this.adjustStyle);
  }

  private get liveDraft(): TypedTime | null {
    return this.draft?.over === timeOf(this.style) ? this.draft.typed : null;
  }

  private read(typed: TypedTime, zone: StampZone): TypedTimeReading {
    return readTypedTime(typed, zone, deviceZone, Date.now());
  }

  private enter(typed: TypedTime, zone: StampZone, change: (style: Partial<StampStyle>) => void): void {
    const reading = this.read(typed, zone);
    if ('fault' in reading) change({ zone });
    else {
      const keptSecond = reading.laterEpochMs === this.style.customEpochMs ? reading.laterEpochMs : undefined;
      change({ zone, source: 'custom', customEpochMs: keptSecond ?? reading.epochMs });
    }
    this.draft = { typed, over: timeOf(this.style) };
  }

  private edited(change: Partial<StampStyle>): EditSpec {
    const entries = Object.entries({ ...this.style, ...change }).filter(([, value]) => value !== undefined);
    return withOverlay(this.editor.edit, this.index, {
      ...this.layer,
      style: Object.fromEntries(entries) as StampStyle,
    });
  }
}
