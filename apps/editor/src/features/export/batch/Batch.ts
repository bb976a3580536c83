import { allowedOptions, parseEdit, ProblemError } from '@video-stamp/model';
import { computed, makeObservable, observableRef, runInAction } from 'mobx';
import { batches } from '../../../data/batches';
import { batchQueue, type Queue, type Recipe } from '../../../data/batchQueue';
import type { Project } from '../../../data/projects.types';
import { files } from '../../../platform/files';
import { failure } from './exportRows';
import { record, Row, WAITING, type TaskRow } from './Row';
import { tasksOf } from './tasks';

/** After so many resumes that finished nothing, the next file is taken to be what kills the app. */
const MOST_STALLS = 2;

// The edit is parsed again, so that a default which an update adds does not count as a change.
const effectOf = ({ edit, options, isPro, language }: Recipe): string =>
  JSON.stringify([parseEdit(edit), allowedOptions({ isPro }, options), isPro, language]);

/** A batch's files and what is stored of their export. It keeps outputs of two recipes from being mixed. */
export class Batch {
  readonly tasks: readonly TaskRow[];

  private constructor(
    readonly project: Project,
    readonly rows: readonly Row[],
    public queue: Queue | undefined,
  ) {
    this.tasks = rows.filter((row): row is TaskRow => row.task !== null);
    makeObservable(this, { queue: observableRef, settled: computed });
  }

  static async open(project: Project): Promise<Batch> {
    const items = await batches.items(project.id);
    const tasks = tasksOf(project, items);
    const rows = await Promise.all(
      items.map(async (item, index) => {
        const { status, outputUri } = item.export;
        const isLost = status === 'waiting' || (outputUri !== null && !(await files.exists(outputUri)));
        return new Row(isLost ? { ...item, export: WAITING } : item, tasks[index] ?? null);
      }),
    );
    return new Batch(project, rows, await batchQueue.find(project.id));
  }

  get settled(): number {
    return this.tasks.length - this.having('waiting').length;
  }

  having(status: Row['status']): TaskRow[] {
    return this.tasks.filter((row) => row.status === status);
  }

  isMadeWith(recipe: Recipe): boolean {
    return this.queue !== undefined && effectOf(this.queue.recipe) === effectOf(recipe);
  }

  /** The rows whose stored result is not what this recipe would give. */
  staleFor(recipe: Recipe): Row[] {
    const same = this.isMadeWith(recipe);
    return this.rows.filter((row) => row.stored.status !== 'waiting' && (!same || row.isStale));
  }

  /** Whether exporting would throw away an output that cannot be made again, since its original is gone. */
  private async wouldLose(recipe: Recipe): Promise<boolean> {
    for (const { status, item, task } of this.staleFor(recipe)) {
      if (status !== 'done') continue;
      if (item.source?.removed || (task && !(await files.exists(task.source.uri)))) return true;
    }
    return false;
  }

  /** The stale rows go before the new recipe is stored, so that a kill in between cannot pass them off as its own. */
  async begin(recipe: Recipe, mode: 'anew' | 'resume'): Promise<void> {
    if (await this.wouldLose(recipe)) throw new ProblemError('source-missing');
    await record([...new Set([...this.staleFor(recipe), ...(mode === 'anew' ? this.having('failed') : [])])], WAITING);
    await batchQueue.tidy(this.project.id);
    await this.store({ recipe, running: true, stall: mode === 'resume' ? await this.countStall() : undefined });
  }

  async end(): Promise<void> {
    if (this.queue?.running) await this.store({ recipe: this.queue.recipe, running: false });
  }

  private async countStall(): Promise<Queue['stall']> {
    const waiting = this.having('waiting');
    const [next] = waiting;
    const times = this.queue?.stall?.left === waiting.length ? this.queue.stall.times : 0;
    if (next && times >= MOST_STALLS) await record([next], failure(next, new ProblemError('engine-stopped')));
    return { left: waiting.length, times: times + 1 };
  }

  private async store(queue: Queue): Promise<void> {
    await batchQueue.save(this.project.id, queue);
    runInAction(() => (this.queue = queue));
  }
}
