import { effortOf, ProblemError, runBatch, toProblem } from '@video-stamp/model';
import { runInAction } from 'mobx';
import type { ItemExport } from '../../../data/batches.types';
import type { ItemRecord, Recipe } from '../../../data/batchQueue';
import type { Saving } from '../../../data/database';
import { withSecondChance } from '../../../editing/withSecondChance';
import { engine } from '../../../platform/engine';
import { files } from '../../../platform/files';
import { selfTestStore } from '../../../stores/selfTest';
import { record, WAITING, type TaskRow } from './Row';
import { jobOf } from './tasks';

type Options = {
  signal: AbortSignal;
  allowLowerResolution: boolean;
  saving: Saving;
  onProgress(fraction: number): void;
  /** Called once a file's export is recorded. */
  onDone(row: TaskRow): Promise<void>;
};

/** Exports each row and records how it went. When the app leaves the screen it rejects, and the rest still wait. */
export async function exportRows(
  rows: readonly TaskRow[],
  recipe: Recipe,
  { signal, allowLowerResolution, saving, onProgress, onDone }: Options,
): Promise<void> {
  const effort = ({ task }: TaskRow): number => effortOf(task.source.info);
  const total = rows.reduce((sum, row) => sum + effort(row), 0);
  let spent = 0;
  const advance = (row: TaskRow, to: number | null): void =>
    runInAction(() => {
      spent += effort(row) * ((to ?? 1) - (row.progress ?? 0));
      row.progress = to;
      if (!signal.aborted) onProgress(Math.min(1, spent / total));
    });

  /** Never throws for a bad file, so that its hash is reported too. */
  async function work(row: TaskRow): Promise<ItemExport> {
    const { source, name, output, key } = row.task;
    const hashOf = (uri: string): Promise<string> => withSecondChance(() => engine.sha256({ uri }, { signal }));
    let sourceSha256: string | null = null;
    advance(row, 0);
    try {
      sourceSha256 = await hashOf(source.uri);
      const job = selfTestStore.withPaths({ ...jobOf(row.task, recipe), allowLowerResolution });
      const { notices } = await withSecondChance(() =>
        engine.render(job, {
          signal,
          onProgress: (fraction) => row.progress !== null && advance(row, fraction),
        }),
      );
      return {
        ...WAITING,
        status: 'done',
        outputName: name,
        outputUri: output.uri,
        sourceSha256,
        outputSha256: await hashOf(output.uri),
        record: { key, notices } satisfies ItemRecord,
      };
    } catch (error) {
      await files.remove(output.uri);
      if (signal.aborted) throw error;
      return { ...failure(row, error), sourceSha256 };
    }
  }

  try {
    await runBatch(rows, {
      signal,
      infoOf: ({ task }) => task.source.info,
      work,
      async onSettled(row, outcome) {
        const result = outcome.status === 'done' ? outcome.result : failure(row, outcome.error);
        if (result.error?.code === 'interrupted') throw new ProblemError('interrupted');
        await record([row], result, saving);
        if (row.status === 'done') await onDone(row);
        advance(row, null);
      },
    });
  } finally {
    runInAction(() => rows.forEach((row) => (row.progress = null)));
  }
}

export const failure = ({ task }: TaskRow, error: unknown): ItemExport => ({
  ...WAITING,
  status: 'failed',
  error: toProblem(error),
  record: { key: task.key, notices: [] } satisfies ItemRecord,
});
