import type { EditSpec, ExportOptions, Language, Notice } from '@video-stamp/model';
import { folderOf } from '../platform/pathParts';
import { batches } from './batches';
import type { ItemExport } from './batches.types';
import { table } from './database';
import { emptyExcept } from './emptyExcept';
import { parseJson } from './parseJson';
import { outputsFolder } from './paths';
import type { ProjectColumns } from './projectColumns';

/** What all of a batch's stored outputs were made with. */
export type Recipe = Readonly<{ edit: EditSpec; options: ExportOptions; isPro: boolean; language: Language }>;

export type Queue = Readonly<{
  recipe: Recipe;
  /** Still set at start-up if the app was killed during the export. */
  running: boolean;
  /** How many files were left when it last resumed, and how often it has resumed with just that many. */
  stall?: Readonly<{ left: number; times: number }>;
}>;

/** What is kept about a file that has been exported or has failed. */
export type ItemRecord = Readonly<{
  /** Differs if anything that is the file's own has changed since. */
  key: string;
  notices: readonly Notice[];
  /** Set before the file is handed to the gallery. If it is not `delivered` too, nobody knows whether it arrived. */
  offered?: boolean;
}>;

export const recordOf = ({ record }: ItemExport): ItemRecord | null => record as ItemRecord | null;

export const batchQueue = {
  find: async (projectId: string): Promise<Queue | undefined> =>
    (await batches.exportOptions(projectId)) as Queue | undefined,

  save: (projectId: string, queue: Queue): Promise<void> => batches.saveExportOptions(projectId, queue),

  /** The id of a batch whose export was cut off. */
  interrupted: async (): Promise<string | undefined> =>
    (await table<ProjectColumns>('projects').all()).find(
      ({ columns }) => (parseJson(columns.batch_export_json) as Queue | undefined)?.running,
    )?.id,

  /** Removes each output that no finished row names: one that was cut off, or that is out of date. */
  async tidy(projectId: string): Promise<void> {
    const results = (await batches.items(projectId)).map((item) => item.export);
    const recorded = results.flatMap(({ status, outputUri }) => (status === 'done' && outputUri) || []);
    await emptyExcept(outputsFolder(projectId), recorded.map(folderOf));
  },
};
