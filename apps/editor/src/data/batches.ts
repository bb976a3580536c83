import type { Model } from '@nozbe/watermelondb';
import type { EditSpec } from '@video-stamp/model';
import { choiceColumns, exportColumns, fileColumns, readItem, type ItemColumns } from './batchColumns';
import type { BatchItem, ItemChoices, ItemExport, OpenedItem } from './batches.types';
import { batch, table, write, type Saving } from './database';
import { parseJson } from './parseJson';
import { editColumns, stateColumns, type ProjectColumns } from './projectColumns';
import type { ItemFile, ProjectSource } from './projects.types';

const itemRows = table<ItemColumns>('batch_items');
const projectRows = table<ProjectColumns>('projects');

export const isOpened = (item: BatchItem): item is OpenedItem => item.source !== null;

/** The rows of a new batch. For `batch`. */
export const prepareItems = (projectId: string, picked: readonly ItemFile[]): Model[] =>
  picked.map((file, order) =>
    itemRows.prepareInsert(`${projectId}-${order}`, {
      project_id: projectId,
      order,
      ...fileColumns(file),
      status: 'waiting',
    }),
  );

/** For `batch`. */
export const prepareItemRemoval = async (projectId: string): Promise<Model[]> =>
  (await itemRows.where('project_id', projectId)).map((row) => row.prepareDestroyPermanently());

/** The files of batch projects. Each write is on disk when it resolves, and does nothing to a deleted project. */
export const batches = {
  /** In the order in which they were picked. */
  items: async (projectId: string): Promise<BatchItem[]> =>
    (await itemRows.where('project_id', projectId))
      .map(({ columns }) => readItem(columns))
      .sort((a, b) => a.order - b.order),

  /** The sources of the files that opened. */
  sources: async (projectId: string): Promise<ProjectSource[]> =>
    (await batches.items(projectId)).filter(isOpened).map(({ source }) => source),

  /** Saves the shared edit and the choices that changed, by item id, and returns the project to draft. All or none. */
  async saveEdit(projectId: string, edit: EditSpec, changed: ReadonlyMap<string, ItemChoices>): Promise<void> {
    const columns = { ...editColumns(edit), ...stateColumns({ status: 'draft' }), updated_at: Date.now() };
    await write(async () => {
      const project = await projectRows.find(projectId);
      if (!project) return;
      const rows = changed.size > 0 ? await itemRows.where('project_id', projectId) : [];
      const updates = rows.flatMap((row) => {
        const choices = changed.get(row.id);
        return choices ? [row.prepareUpdate(() => row.assign(choiceColumns(choices)))] : [];
      });
      await batch([...updates, project.prepareUpdate(() => project.assign(columns))]);
    });
  },

  /** Changes the given fields of each item, by its id. All or none. */
  setExports: (changes: ReadonlyMap<string, Partial<ItemExport>>, saving?: Saving): Promise<void> =>
    write(async () => {
      const rows = await Promise.all([...changes.keys()].map(itemRows.find));
      await batch(
        rows.flatMap((row) => (row ? [row.prepareUpdate(() => row.assign(exportColumns(changes.get(row.id)!)))] : [])),
      );
    }, saving),

  /** Undefined until some are saved. */
  exportOptions: async (projectId: string): Promise<unknown> =>
    parseJson((await projectRows.find(projectId))?.columns.batch_export_json ?? null),

  async saveExportOptions(projectId: string, options: object): Promise<void> {
    const columns = { batch_export_json: JSON.stringify(options) };
    await write(async () => (await projectRows.find(projectId))?.update((row) => row.assign(columns)));
  },
};
