import { clamp, frameStart, playedDelay, type GifInfo, type SourceMs, type Stretch } from '@video-stamp/model';
import { makeAutoObservable } from 'mobx';

/** Where the preview stands in a GIF, in frames counted from 0. It loops over those that the edit keeps. */
export class GifPlayhead {
  index = 0;
  playing = false;
  start = 0;
  end: number;
  private shownIndex = 0;
  private timer: ReturnType<typeof setTimeout> | undefined = undefined;

  constructor(readonly info: GifInfo) {
    this.end = info.delaysMs.length;
    makeAutoObservable<this, 'timer'>(this, { info: false, timer: false }, { autoBind: true });
  }

  /** The time of the frame on the stage, which a stamp must agree with. */
  get clockMs(): SourceMs {
    return frameStart(this.info.delaysMs, this.shownIndex);
  }

  /** When the kept frames start and end in the file. */
  get stretch(): Stretch {
    const { delaysMs } = this.info;
    return { start: frameStart(delaysMs, this.start), end: frameStart(delaysMs, this.end), speed: 1 };
  }

  get nextIndex(): number {
    return this.index + 1 < this.end ? this.index + 1 : this.start;
  }

  keep(start: number, end: number): void {
    [this.start, this.end] = [start, end];
    this.index = clamp(this.index, start, end - 1);
  }

  play(): void {
    this.pause();
    this.playing = this.end - this.start > 1;
    if (this.playing) this.holdFrom(performance.now());
  }

  pause(): void {
    this.playing = false;
    clearTimeout(this.timer);
  }

  /** Any frame can be looked at, so that an end can be shown before the range has followed it. */
  seek(index: number): void {
    this.pause();
    this.index = clamp(Math.floor(index), 0, this.info.delaysMs.length - 1);
  }

  frameShown(index: number): void {
    this.shownIndex = index;
  }

  /** Timers fire late, so a delay counts from when its frame was due. After a stall, it counts from now. */
  private holdFrom(dueMs: number): void {
    const now = performance.now();
    const until = Math.max(now, dueMs + playedDelay(this.info.delaysMs[this.index] ?? 0));
    this.timer = setTimeout(() => this.advance(until), until - now);
  }

  private advance(dueMs: number): void {
    this.index = Math.max(this.start, this.nextIndex);
    this.holdFrom(dueMs);
  }
}
