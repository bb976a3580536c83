import type { Model } from '@nozbe/watermelondb';
import { isSameFile, tidyAdjustments } from '@video-stamp/model';
import { files } from '../platform/files';
import { choiceColumns, exportColumns, fileColumns, readItem, type ItemColumns } from './batchColumns';
import { table } from './database';
import type { ProjectSource } from './projects.types';

const rows = table<ItemColumns>('batch_items');

const NOT_EXPORTED = exportColumns({ status: 'waiting', error: null, sourceSha256: null, delivered: false });

/** Puts sources in the place of those at the given paths. A different file gets no time that was set for the lost one. */
export async function prepareItemSources(id: string, found: ReadonlyMap<string, ProjectSource>): Promise<Model[]> {
  return (await rows.where('project_id', id)).flatMap((row) => {
    const { source: lost, leftOut, adjustments: own } = readItem(row.columns);
    const source = lost && found.get(lost.uri);
    if (!source) return [];
    const afresh = {
      ...choiceColumns({ leftOut, adjustments: tidyAdjustments({ layers: own?.layers }) }),
      ...NOT_EXPORTED,
    };
    const columns = { ...fileColumns({ name: source.name, source }), ...(!isSameFile(lost, source) && afresh) };
    return [row.prepareUpdate(() => row.assign(columns))];
  });
}

/** The sources whose export is safe, by path and marked as removed. One that failed or was left out is not among them. */
export async function exportedItemSources(id: string): Promise<Map<string, ProjectSource>> {
  const exported = new Map<string, ProjectSource>();
  for (const { columns } of await rows.where('project_id', id)) {
    const { source, leftOut, export: result } = readItem(columns);
    if (!source || source.removed || leftOut || result.status !== 'done') continue;
    if (result.outputUri && (await files.exists(result.outputUri)))
      exported.set(source.uri, { ...source, removed: true });
  }
  return exported;
}
