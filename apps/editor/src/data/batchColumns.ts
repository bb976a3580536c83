import type { ItemAdjustments, Problem } from '@video-stamp/model';
import type { BatchItem, ItemChoices, ItemExport } from './batches.types';
import { parseJson } from './parseJson';
import type { ItemFile, ProjectSource } from './projects.types';

export type ItemColumns = {
  project_id: string;
  order: number;
  name: string;
  source_json: string | null;
  problem_json: string | null;
  left_out: boolean;
  adjustments_json: string | null;
  status: ItemExport['status'];
  output_name: string | null;
  output_uri: string | null;
  error_msg: string | null;
  source_sha256: string | null;
  output_sha256: string | null;
  delivered: boolean;
  record_json: string | null;
};

/** Undefined leaves a column as it is. */
const toJson = (value: unknown): string | null | undefined =>
  value === null || value === undefined ? value : JSON.stringify(value);

export const fileColumns = ({ name, source, problem }: ItemFile): Partial<ItemColumns> => ({
  name,
  source_json: toJson(source),
  problem_json: toJson(problem ?? null),
});

export const choiceColumns = ({ leftOut, adjustments }: ItemChoices): Partial<ItemColumns> => ({
  left_out: leftOut,
  adjustments_json: toJson(adjustments),
});

export const exportColumns = (change: Partial<ItemExport>): Partial<ItemColumns> => ({
  status: change.status,
  output_name: change.outputName,
  output_uri: change.outputUri,
  error_msg: toJson(change.error),
  source_sha256: change.sourceSha256,
  output_sha256: change.outputSha256,
  delivered: change.delivered,
  record_json: toJson(change.record),
});

/** Throws for a damaged source or damaged adjustments, without which the file could get a wrong time. */
export const readItem = (columns: ItemColumns & { id: string }): BatchItem => ({
  id: columns.id,
  order: columns.order,
  name: columns.name,
  ...(columns.source_json
    ? { source: JSON.parse(columns.source_json) as ProjectSource }
    : { source: null, problem: JSON.parse(columns.problem_json ?? '') as Problem }),
  leftOut: columns.left_out,
  adjustments: JSON.parse(columns.adjustments_json ?? 'null') as ItemAdjustments | null,
  export: {
    status: columns.status,
    outputName: columns.output_name,
    outputUri: columns.output_uri,
    error: (parseJson(columns.error_msg) as Problem | undefined) ?? null,
    sourceSha256: columns.source_sha256,
    outputSha256: columns.output_sha256,
    delivered: columns.delivered,
    record: parseJson(columns.record_json) ?? null,
  },
});
