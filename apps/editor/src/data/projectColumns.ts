import { parseEdit, type EditSpec, type Problem } from '@video-stamp/model';
import type { Project, ProjectSource, ProjectState, ProjectType } from './projects.types';

export const EXPORTING_AGAIN = 'exporting-again';

export type ProjectColumns = {
  type: ProjectType;
  source_uris: string;
  source_details_json: string;
  media_kind: string;
  status: ProjectState['status'] | typeof EXPORTING_AGAIN;
  edit_json: string;
  output_uri: string | null;
  error_msg: string | null;
  created_at: number;
  updated_at: number;
  batch_size: number | null;
  batch_export_json: string | null;
};

export const sourceColumns = (sources: Project['sources']): Partial<ProjectColumns> => ({
  source_uris: JSON.stringify(sources.map(({ uri }) => uri)),
  source_details_json: JSON.stringify(sources.map((source) => ({ ...source, uri: undefined }))),
  media_kind: sources[0].info.kind,
});

/** Throws for an edit that could not be read back. */
export const editColumns = (edit: EditSpec): Partial<ProjectColumns> => ({
  edit_json: JSON.stringify(parseEdit(edit)),
});

export const stateColumns = (state: ProjectState): Partial<ProjectColumns> => ({
  status: state.status === 'exporting' && state.again ? EXPORTING_AGAIN : state.status,
  error_msg: state.status === 'failed' ? JSON.stringify(state.problem) : null,
  ...(state.status === 'done' && { output_uri: state.outputUri }),
});

function readState({ status, output_uri, error_msg }: ProjectColumns): ProjectState {
  if (status === 'done' && output_uri) return { status, outputUri: output_uri };
  if (status === 'failed' && error_msg) return { status, problem: JSON.parse(error_msg) as Problem };
  if (status === EXPORTING_AGAIN) return { status: 'exporting', again: true };
  return { status: status === 'exporting' ? status : 'draft' };
}

export function readSources(columns: ProjectColumns): Project['sources'] {
  const details = JSON.parse(columns.source_details_json) as Omit<ProjectSource, 'uri'>[];
  const [first, ...rest] = (JSON.parse(columns.source_uris) as string[]).map((uri, index) => {
    const detail = details[index];
    if (!detail?.info) throw new Error(`Nothing is known about ${uri}`);
    return { ...detail, uri };
  });
  if (!first) throw new Error('A project has no source');
  return [first, ...rest];
}

/** Throws for a row that is damaged, or that a later version of the app wrote. */
export const readProject = (columns: ProjectColumns & { id: string }): Project => ({
  id: columns.id,
  type: columns.type,
  sources: readSources(columns),
  edit: parseEdit(JSON.parse(columns.edit_json)),
  ...(columns.batch_size ? { batchSize: columns.batch_size } : {}),
  state: readState(columns),
  createdAt: columns.created_at,
  updatedAt: columns.updated_at,
});
