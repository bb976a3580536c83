import { isSameOutputName, type Problem } from '@video-stamp/model';
import { compareShallow, computed, makeObservable, observableRef, runInAction } from 'mobx';
import { batches } from '../../../data/batches';
import type { BatchItem, ItemExport } from '../../../data/batches.types';
import { recordOf } from '../../../data/batchQueue';
import type { Saving } from '../../../data/database';
import type { Task } from './tasks';

export const WAITING: ItemExport = {
  status: 'waiting',
  outputName: null,
  outputUri: null,
  error: null,
  sourceSha256: null,
  outputSha256: null,
  delivered: false,
  record: null,
};

/** What the list shows of a file at one moment. */
export type Line = Readonly<{ row: Row; phase: Row['phase']; percent: number; stored: ItemExport }>;

/** One file in the queue. */
export class Row {
  stored: ItemExport;
  /** Null unless it is being exported now. */
  progress: number | null = null;
  isSaving = false;

  /** A file that is left out or could not be opened has no task. */
  constructor(
    readonly item: BatchItem,
    readonly task: Task | null,
  ) {
    this.stored = item.export;
    makeObservable(this, {
      stored: observableRef,
      progress: observableRef,
      isSaving: observableRef,
      line: computed({ equals: compareShallow }),
    });
  }

  get status(): 'waiting' | 'done' | 'failed' | 'left-out' {
    if (!this.item.source) return 'failed';
    if (!this.task) return 'left-out';
    return this.stored.status === 'exporting' ? 'waiting' : this.stored.status;
  }

  /** The same object until the file changes, so that the list draws only those that did. */
  get line(): Line {
    return { row: this, phase: this.phase, percent: Math.floor((this.progress ?? 0) * 100), stored: this.stored };
  }

  get phase(): Row['status'] | 'running' | 'unsure' {
    if (this.progress !== null) return 'running';
    return this.delivery === 'unsure' ? 'unsure' : this.status;
  }

  get problem(): Problem | null {
    return this.item.problem ?? this.stored.error;
  }

  /** Whether the file itself has changed since it was exported, or has been left out. */
  get isStale(): boolean {
    const { stored, task } = this;
    if (stored.status === 'waiting') return false;
    // A file that takes a lost one's place may change what its namesakes are called.
    return !task || recordOf(stored)?.key !== task.key || !isSameOutputName(stored.outputName ?? task.name, task.name);
  }

  /** `unsure`: the app was killed while the gallery was taking it. */
  get delivery(): 'saved' | 'unsure' | 'unsaved' | null {
    if (this.status !== 'done') return null;
    if (this.stored.delivered) return 'saved';
    return recordOf(this.stored)?.offered && !this.isSaving ? 'unsure' : 'unsaved';
  }
}

export type TaskRow = Row & { task: Task };

/** Writes one change to each row. A row shows it only once it is stored. */
export async function record(rows: readonly Row[], change: Partial<ItemExport>, saving?: Saving): Promise<void> {
  if (rows.length === 0) return;
  await batches.setExports(new Map(rows.map(({ item }) => [item.id, change])), saving);
  runInAction(() => rows.forEach((row) => (row.stored = { ...row.stored, ...change })));
}
