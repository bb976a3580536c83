import { SECOND_MS, slideAt, totalMs } from '@video-stamp/model';
import { makeAutoObservable } from 'mobx';
import type { Show, Slide } from '../../data/projects.types';

const TICK_MS = SECOND_MS / 30;

/** Where the preview stands in a slideshow. It stays with its slide when that is moved or its length changes. */
export class SlidePlayhead {
  playing = false;
  private place = { id: '', index: 0, intoMs: 0 };
  private ticker: ReturnType<typeof setInterval> | undefined = undefined;

  constructor(private readonly present: () => Show) {
    makeAutoObservable<this, 'present' | 'ticker'>(this, { present: false, ticker: false }, { autoBind: true });
  }

  get show(): Show {
    return this.present();
  }

  /** If its slide has gone, the one that took its place. */
  get index(): number {
    const { slides } = this.show;
    const found = slides.findIndex(({ id }) => id === this.place.id);
    return found < 0 ? Math.min(this.place.index, slides.length - 1) : found;
  }

  get slide(): Slide {
    return this.show.slides[this.index]!;
  }

  get lengthMs(): number {
    return totalMs(this.durationsMs);
  }

  get atMs(): number {
    return totalMs(this.durationsMs.slice(0, this.index)) + Math.min(this.place.intoMs, this.slide.durationMs);
  }

  play(): void {
    this.seek(this.atMs < this.lengthMs ? this.atMs : 0);
    this.playing = true;
    const zero = performance.now() - this.atMs;
    this.ticker = setInterval(() => this.advance(performance.now() - zero), TICK_MS);
  }

  pause(): void {
    this.playing = false;
    clearInterval(this.ticker);
  }

  seek(atMs: number): void {
    this.pause();
    this.moveTo(atMs);
  }

  /** Goes to the start of a slide. */
  goTo(index: number): void {
    this.seek(totalMs(this.durationsMs.slice(0, index)));
  }

  private get durationsMs(): number[] {
    return this.show.slides.map(({ durationMs }) => durationMs);
  }

  private advance(atMs: number): void {
    this.moveTo(atMs);
    if (atMs >= this.lengthMs) this.pause();
  }

  private moveTo(atMs: number): void {
    const { index, intoMs } = slideAt(this.durationsMs, atMs);
    this.place = { id: this.show.slides[index]!.id, index, intoMs };
  }
}
