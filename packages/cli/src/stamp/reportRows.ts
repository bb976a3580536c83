import { basename } from 'node:path';
import type { Engine } from '@video-stamp/engine/client';
import type { EditSpec, ReportRow } from '@video-stamp/model';
import { sourceFile } from '../files/source';
import { wordError } from '../messages';
import type { Settled } from './stampFiles';

/** A row is named by its path, until `withShortNames`. */
export async function reportRow(
  { path, details, outcome }: Settled,
  edit: EditSpec,
  engine: Engine,
): Promise<ReportRow> {
  const hash = async (file: string): Promise<string> => engine.sha256({ uri: (await sourceFile(file)).uri });
  const row = { name: path, edit, capture: details?.capture, location: details?.location };
  if (outcome.status === 'failed') {
    // A file that is missing or may not be read has no hash, and its error says so.
    const sourceSha256 = await hash(path).catch(() => undefined);
    return { ...row, status: 'failed', sourceSha256, remarks: [wordError(outcome.error)] };
  }
  const { output, warnings } = outcome.result;
  const remarks = [...warnings];
  const hashOrRemark = (file: string): Promise<string | undefined> =>
    hash(file).catch((error: unknown) => {
      process.exitCode = 1;
      remarks.push(wordError(error));
      return undefined;
    });
  const [sourceSha256, outputSha256] = await Promise.all([path, output].map(hashOrRemark));
  return { ...row, status: 'done', output: basename(output), sourceSha256, outputSha256, remarks };
}

/** Only namesakes keep their folders. */
export function withShortNames(rows: ReportRow[]): ReportRow[] {
  const counts = new Map<string, number>();
  for (const { name } of rows) counts.set(basename(name), (counts.get(basename(name)) ?? 0) + 1);
  return rows.map((row) => (counts.get(basename(row.name)) === 1 ? { ...row, name: basename(row.name) } : row));
}
