import { guardOutputs } from '../files/outputs';
import type { HostName } from '../hosts/table';
import { withEngine } from '../hosts/withEngine';
import { readJobs } from '../jobs/readJobs';
import { pathsReadBy, renderJob } from '../jobs/renderJob';
import { wordNotice } from '../messages';
import { startProgress } from './progress';
import { report } from './report';

export type RenderFlags = { host: HostName; force?: boolean; allowModified?: boolean };

export async function render(jobsPath: string, { host, force = false, allowModified }: RenderFlags): Promise<void> {
  const jobs = await readJobs(jobsPath).catch(async (error: Error) => {
    await report(() => Promise.reject(error));
    return [];
  });
  const outputs = guardOutputs(jobs.flatMap(pathsReadBy), force);
  await withEngine({ host }, async (engine) => {
    for (const [index, job] of jobs.entries()) {
      await report(async () => {
        const progress = startProgress(`[${index + 1}/${jobs.length}]`);
        const options = { allowModified, onProgress: progress.show };
        const { outputUri, notices } = await renderJob(engine, job, outputs, options).finally(progress.clear);
        return { output: outputUri, warnings: notices.map(wordNotice) };
      });
    }
  });
}
