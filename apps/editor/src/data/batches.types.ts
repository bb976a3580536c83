import type { ItemAdjustments, Problem } from '@video-stamp/model';
import type { ItemFile, ProjectSource } from './projects.types';

/** How far the export of one file has got. */
export type ItemExport = Readonly<{
  status: 'waiting' | 'exporting' | 'done' | 'failed';
  outputName: string | null;
  outputUri: string | null;
  error: Problem | null;
  sourceSha256: string | null;
  outputSha256: string | null;
  delivered: boolean;
  /** What the export recorded, as JSON holds it. */
  record: unknown;
}>;

/** What the user has chosen for one file. */
export type ItemChoices = Readonly<{ leftOut: boolean; adjustments: ItemAdjustments | null }>;

export type BatchItem = ItemFile & ItemChoices & Readonly<{ id: string; order: number; export: ItemExport }>;

export type OpenedItem = BatchItem & { source: ProjectSource };
