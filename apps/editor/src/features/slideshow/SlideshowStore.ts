import { moved, SLIDE_COUNT, toProblem, type SlideshowSettings } from '@video-stamp/model';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { Show, Slide } from '../../data/projects.types';
import type { AdoptionProgress } from '../../editing/adoptFiles';
import type { EditorStore } from '../../editing/EditorStore';
import { adoptPhotos } from '../../editing/slides/adoptPhotos';
import { leftOutTexts } from '../../editing/slides/leftOutTexts';
import type { SlidePlayhead } from '../../editing/slides/SlidePlayhead';
import { i18n, problemText } from '../../i18n';
import { picker } from '../../platform/picker';

/** Changes a slideshow's slides and settings. The slide that it works on is the one at the playhead. */
export class SlideshowStore {
  adding: AdoptionProgress | null = null;
  /** What went wrong when photos were last added. */
  news: string[] = [];
  private attempt = new AbortController();

  constructor(
    readonly editor: EditorStore,
    readonly playhead: SlidePlayhead,
  ) {
    makeAutoObservable<this, 'attempt'>(
      this,
      { editor: false, playhead: false, attempt: false, adding: observableRef, news: observableRef },
      { autoBind: true },
    );
  }

  get slides(): readonly Slide[] {
    return this.playhead.show.slides;
  }

  get settings(): SlideshowSettings {
    return this.playhead.show.settings;
  }

  get room(): number {
    return SLIDE_COUNT.max - this.slides.length;
  }

  get canRemove(): boolean {
    return this.slides.length > SLIDE_COUNT.min;
  }

  get allAlike(): boolean {
    return this.slides.every(({ durationMs }) => durationMs === this.playhead.slide.durationMs);
  }

  /** Part of a move, which the editor's `settle` ends. */
  adjust(change: Partial<SlideshowSettings>): void {
    this.editor.adjustShow({ slides: this.slides, settings: { ...this.settings, ...change } });
  }

  set(change: Partial<SlideshowSettings>): void {
    this.apply({ settings: { ...this.settings, ...change } });
  }

  /** Part of a move, which the editor's `settle` ends. */
  adjustDuration(durationMs: number): void {
    const { index } = this.playhead;
    this.playhead.goTo(index);
    const slides = this.slides.map((slide, each) => (each === index ? { ...slide, durationMs } : slide));
    this.editor.adjustShow({ slides, settings: this.settings });
  }

  shareDuration(): void {
    const { index, slide } = this.playhead;
    this.playhead.goTo(index);
    this.apply({ slides: this.slides.map((each) => ({ ...each, durationMs: slide.durationMs })) });
  }

  move(from: number, to: number): void {
    this.apply({ slides: moved(this.slides, from, to) });
    this.playhead.goTo(to);
  }

  remove(): void {
    if (!this.canRemove) return;
    const { index } = this.playhead;
    this.apply({ slides: this.slides.filter((_, each) => each !== index) });
    this.playhead.goTo(Math.min(index, this.slides.length - 1));
  }

  async add(from: 'fromLibrary' | 'fromFiles'): Promise<void> {
    const { signal } = (this.attempt = new AbortController());
    this.playhead.pause();
    this.tell([]);
    try {
      if (from === 'fromLibrary' && (await picker.requestAccess()) === 'denied')
        return this.tell([i18n.t('slideshow:denied')]);
      const picked = await picker[from]({ kinds: ['image'], limit: this.room });
      const onProgress = (progress: AdoptionProgress): void => void runInAction(() => (this.adding = progress));
      const adoption = await adoptPhotos(picked, {
        projectId: this.editor.project.id,
        room: this.room,
        signal,
        onProgress,
      });
      if (signal.aborted) return this.tell([]);
      this.append(adoption.slides);
      this.tell(leftOutTexts(adoption));
    } catch (error) {
      this.tell([problemText(toProblem(error))]);
    }
  }

  stopAdding(): void {
    this.attempt.abort();
  }

  tell(news: string[]): void {
    this.adding = null;
    this.news = news;
  }

  private append(added: Slide[]): void {
    if (added.length === 0) return;
    const { length } = this.slides;
    // An undo may have brought slides back meanwhile.
    this.apply({ slides: [...this.slides, ...added].slice(0, SLIDE_COUNT.max) });
    this.playhead.goTo(length);
  }

  private apply(change: Partial<Show>): void {
    this.editor.applyShow({ ...this.playhead.show, ...change });
  }
}
