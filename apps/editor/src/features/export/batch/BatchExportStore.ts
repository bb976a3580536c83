import type { CallOptions } from '@video-stamp/engine/client';
import {
  allowedOptions,
  DEFAULT_EXPORT,
  ProblemError,
  toProblem,
  type ExportOptions,
  type Problem,
} from '@video-stamp/model';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { Recipe } from '../../../data/batchQueue';
import { projects } from '../../../data/projects';
import type { Project } from '../../../data/projects.types';
import { currentLanguage } from '../../../i18n/language';
import { gallery } from '../../../platform/gallery';
import type { ExportedFile } from '../../../platform/gallery.types';
import { entitlementStore } from '../../../stores/entitlement';
import { failedState } from '../failedState';
import { timeLeftMeter } from '../timeLeft';
import { Batch } from './Batch';
import { saveToGallery, sendAll, sendReport, writeReport } from './delivery';
import { exportRows } from './exportRows';
import type { TaskRow } from './Row';

export type Activity = 'exporting' | 'packing' | 'saving';

/** A cancelled run still finishes its writes. The next one, also of a screen that was opened again, waits for that. */
let lastRun: Promise<void> = Promise.resolve();

export class BatchExportStore {
  /** It may need Pro, and then takes effect once that is bought. */
  wanted: ExportOptions;
  /** Shown when nothing is under way. */
  step: 'options' | 'result' = 'options';
  activity: Activity | null = null;
  progress = 0;
  leftMs: number | null = null;
  problem: Problem | null = null;
  denied = false;
  /** Whether the user is being asked about the files that are `tooLarge`. */
  asksToLower = false;
  private job: AbortController | null = null;

  private constructor(readonly batch: Batch) {
    this.wanted = batch.queue?.recipe.options ?? DEFAULT_EXPORT;
    makeAutoObservable<this, 'job'>(this, { batch: false, job: false, wanted: observableRef, problem: observableRef });
  }

  /** Shows the result of a batch that is finished, and resumes one that was cut off. `signal` cancels whatever runs. */
  static async open(project: Project, signal: AbortSignal): Promise<BatchExportStore> {
    await lastRun;
    const batch = await Batch.open(project);
    const store = new BatchExportStore(batch);
    signal.addEventListener('abort', () => store.cancel());
    if (!batch.queue || signal.aborted) return store;
    const isCurrent = batch.isMadeWith(store.lastRecipe) && !batch.rows.some(({ isStale }) => isStale);
    const isOver = project.state.status !== 'draft' && batch.having('waiting').length === 0;
    if (batch.queue.running)
      void (isCurrent ? store.run(store.lastRecipe, 'resume') : store.attempt(() => batch.end()));
    else if (isCurrent && isOver) store.show('result');
    return store;
  }

  get options(): ExportOptions {
    return allowedOptions(entitlementStore.value, this.wanted);
  }

  /** What Export would use now. */
  get recipe(): Recipe {
    const { isPro } = entitlementStore.value;
    return { edit: this.batch.project.edit, options: this.wanted, isPro, language: currentLanguage() };
  }

  /** A run goes on as it began, also if Pro has been bought or the language changed since. */
  private get lastRecipe(): Recipe {
    const { recipe } = this;
    const last = this.batch.queue?.recipe ?? recipe;
    return { ...last, edit: recipe.edit, isPro: last.isPro && recipe.isPro };
  }

  get unsaved(): TaskRow[] {
    return this.batch.tasks.filter(({ delivery }) => delivery === 'unsaved');
  }

  /** The videos that this device can encode only at a lower resolution. */
  get tooLarge(): TaskRow[] {
    return this.batch.having('failed').filter(({ problem }) => problem?.code === 'needs-lower-resolution');
  }

  choose(patch: Partial<ExportOptions>): void {
    this.wanted = { ...this.wanted, ...patch };
  }

  show(step: 'options' | 'result'): void {
    this.step = step;
  }

  start(): Promise<void> {
    return this.run(this.recipe, 'start');
  }

  retry({ allowLowerResolution = false } = {}): Promise<void> {
    return this.run(this.lastRecipe, 'retry', allowLowerResolution);
  }

  refuseToLower(): void {
    this.asksToLower = false;
  }

  cancel(): void {
    this.job?.abort();
    this.job = null;
    this.activity = null;
  }

  /** Saves to the gallery what is not there. */
  save(rows: readonly TaskRow[] = this.unsaved): Promise<void> {
    return this.perform('saving', async ({ signal, onProgress }) => {
      if (!(await this.askToSave())) return;
      for (const [index, row] of rows.entries()) {
        if (signal.aborted) return;
        if (row.delivery !== 'saved') await saveToGallery(row);
        onProgress((index + 1) / rows.length);
      }
    });
  }

  sendAll(): Promise<void> {
    const send = async (options: Required<CallOptions>): Promise<void> =>
      sendAll(this.batch.project, this.batch.rows, await this.report(), options);
    return this.perform(gallery.together.by === 'zip' ? 'packing' : null, send);
  }

  sendReport(): Promise<void> {
    this.problem = null;
    return this.attempt(async () => sendReport(await this.report()));
  }

  private run(recipe: Recipe, mode: 'start' | 'retry' | 'resume', allowLowerResolution = false): Promise<void> {
    this.asksToLower = false;
    const { batch } = this;
    const { id } = batch.project;
    return this.perform('exporting', async ({ signal, onProgress }, begin) => {
      const saves = gallery.together.by === 'share' && (await this.askToSave());
      const save = async (row: TaskRow): Promise<void> => {
        if (saves) await this.attempt(() => saveToGallery(row));
      };
      this.show('options');
      try {
        await batch.begin(recipe, mode === 'resume' ? 'resume' : 'anew');
        await projects.setState(id, { status: 'exporting' });
        for (const row of this.unsaved) if (!signal.aborted) await save(row);
        const waiting = batch.having('waiting');
        const before = 1 - waiting.length / batch.tasks.length;
        onProgress(before);
        await exportRows(waiting, recipe, {
          signal,
          allowLowerResolution,
          // A file whose record is lost is made again in the same place. After a kill, though, each record tells
          // which file is to blame for the next.
          saving: mode === 'resume' ? 'now' : 'soon',
          onProgress: (fraction) => onProgress(before + fraction * (1 - before)),
          onDone: save,
        });
        if (signal.aborted) throw new ProblemError('cancelled');
        await this.finish();
      } catch (error) {
        await batch.end();
        await projects.setState(id, { status: 'draft' });
        throw error;
      }
      const isNews = mode === 'start' ? batch.having('done').length > 0 : this.unsaved.length > 0;
      try {
        if (gallery.together.by === 'zip' && isNews)
          await sendAll(batch.project, batch.rows, await this.report(), begin('packing'));
      } finally {
        await batch.end();
      }
    });
  }

  /** A batch with a file to retry is not done. */
  private async finish(): Promise<void> {
    const { path } = await this.report();
    const problem = this.batch.having('failed')[0]?.problem;
    await projects.setState(
      this.batch.project.id,
      problem ? failedState(problem) : { status: 'done', outputUri: path },
    );
    this.show('result');
    runInAction(() => (this.asksToLower = this.tooLarge.length > 0));
  }

  private report(): Promise<ExportedFile> {
    return writeReport(this.batch.project, this.batch.rows, this.lastRecipe.options.keepLocation);
  }

  private async askToSave(): Promise<boolean> {
    const allowed = await gallery.maySave();
    runInAction(() => (this.denied = !allowed));
    return allowed;
  }

  /** Runs one piece of work at a time. `begin` starts its next part, whose progress counts from nothing. */
  private perform(
    activity: Activity | null,
    work: (options: Required<CallOptions>, begin: (activity: Activity) => Required<CallOptions>) => Promise<void>,
  ): Promise<void> {
    if (this.activity) return lastRun;
    const job = (this.job = new AbortController());
    const { signal } = job;
    const tell = (news: Partial<Pick<BatchExportStore, 'activity' | 'progress' | 'leftMs'>>): void =>
      runInAction(() => void (this.job === job && Object.assign(this, news)));
    const begin = (next: Activity | null): Required<CallOptions> => {
      const timeLeftAt = timeLeftMeter();
      tell({ activity: next, progress: 0, leftMs: null });
      const onProgress = (progress: number): void => {
        tell({ progress, leftMs: timeLeftAt(progress) });
      };
      return { signal, onProgress };
    };
    this.problem = null;
    const options = begin(activity);
    const performing = lastRun.then(async () => {
      if (!signal.aborted) await this.attempt(() => work(options, begin), signal);
      tell({ activity: null });
    });
    // A share sheet may stay open for as long as the user likes, and on Android may never report back.
    if (activity) lastRun = performing;
    return performing;
  }

  private async attempt(work: () => Promise<void>, signal?: AbortSignal): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (!signal?.aborted) runInAction(() => (this.problem = toProblem(error)));
    }
  }
}
