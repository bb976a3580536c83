import { ProblemError, type Notice, type RenderJob } from '@video-stamp/model';

export async function renderGif(job: RenderJob): Promise<{ bytes: number; notices: Notice[] }> {
  throw new ProblemError('wrong-output-format', { format: job.output.format.toUpperCase() });
}
