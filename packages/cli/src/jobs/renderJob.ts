import { extname } from 'node:path';
import { inputsOf, type CallOptions, type Engine } from '@video-stamp/engine/client';
import { OUTPUT_TYPES, parseJobFile, type OutputFormat, type RenderResult } from '@video-stamp/model';
import type { Outputs } from '../files/outputs';
import { sourceFile } from '../files/source';
import { CliError } from '../messages';

export type JobOptions = CallOptions & { allowModified?: boolean };

/** Every file that a job reads. It is not validated first, since a job with a mistake still has sources to protect. */
export function pathsReadBy(job: unknown): string[] {
  const sources = [(job as { sources?: unknown } | null)?.sources].flat();
  return [...sources.filter((source) => typeof source === 'string'), ...inputsOf(job)];
}

function formatOf(path: string): OutputFormat {
  const formats = Object.keys(OUTPUT_TYPES) as OutputFormat[];
  const extension = extname(path).slice(1).toLowerCase().replace('jpeg', 'jpg');
  const format = formats.find((known) => known === extension);
  if (!format) throw new CliError('unknown-extension', { path, extensions: `.${formats.join(', .')}` });
  return format;
}

/** Renders a job as people write it. The result's `outputUri` is the job's `output`, as it was written. */
export async function renderJob(
  engine: Engine,
  written: unknown,
  outputs: Outputs,
  { allowModified = false, ...options }: JobOptions,
): Promise<RenderResult> {
  const { sources: paths, output, ...job } = parseJobFile(written, Date.now());
  const format = formatOf(output);
  const [first, ...others] = paths;
  const sources = await Promise.all([sourceFile(first), ...others.map(sourceFile)]);
  const result = await outputs.write(output, (uri) =>
    engine.render({ ...job, sources, output: { uri, format }, allowModified }, options),
  );
  return { ...result, outputUri: output };
}
