import type { CallOptions } from '@video-stamp/engine/client';
import { OUTPUT_TYPES } from '@video-stamp/model';
import { runInAction } from 'mobx';
import { recordOf } from '../../../data/batchQueue';
import { batchReportPath, batchZipPath } from '../../../data/paths';
import type { Project } from '../../../data/projects.types';
import { files } from '../../../platform/files';
import { gallery } from '../../../platform/gallery';
import type { ExportedFile } from '../../../platform/gallery.types';
import { reportOf } from './report';
import { record, type Row, type TaskRow } from './Row';

/**
 * Saves one output to the gallery, at most once. The gallery cannot be asked what it holds, so the offer is recorded
 * first: a kill then leaves the file `unsure`, and only the user has it saved again.
 */
export async function saveToGallery(row: TaskRow): Promise<void> {
  const offer = (offered: boolean): Promise<void> => record([row], { record: { ...recordOf(row.stored), offered } });
  const { output } = row.task;
  const file = { path: row.stored.outputUri ?? output.uri, mimeType: OUTPUT_TYPES[output.format] };
  runInAction(() => (row.isSaving = true));
  try {
    await offer(true);
    const outcome = await gallery.save(file).catch(async (error: unknown) => {
      await offer(false);
      throw error;
    });
    await (outcome === 'saved' ? record([row], { delivered: true }) : offer(false));
  } finally {
    runInAction(() => (row.isSaving = false));
  }
}

export async function writeReport(
  project: Project,
  rows: readonly Row[],
  keepLocation: boolean,
): Promise<ExportedFile> {
  const path = batchReportPath(project.id, project.createdAt);
  await files.write(path, reportOf(project, rows, keepLocation), 'utf8');
  return { path, mimeType: 'text/csv' };
}

/** A browser that cannot share a file downloads it. */
export async function sendReport(report: ExportedFile): Promise<void> {
  if (gallery.destination === 'gallery' || (await gallery.canShare(report))) await gallery.share(report);
  else await gallery.save(report);
}

/** Every output and the report: through the share sheet on a phone, as one downloaded ZIP in a browser. */
export async function sendAll(
  project: Project,
  rows: readonly Row[],
  report: ExportedFile,
  options: Required<CallOptions>,
): Promise<void> {
  const done = rows.filter(({ status }) => status === 'done');
  const paths = [...done.flatMap(({ stored }) => stored.outputUri ?? []), report.path];
  const { together } = gallery;
  if (together.by === 'share') return together.share(paths);
  const path = batchZipPath(project.id, project.createdAt);
  await together.pack(paths, path, options);
  // Recorded first, so that a reload cannot start the download twice.
  await record(done, { delivered: true });
  await gallery.save({ path, mimeType: 'application/zip' });
}
