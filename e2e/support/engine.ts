import type { Engine } from '@video-stamp/engine/client';
import type { RenderResult } from '@video-stamp/model';
import { guardOutputs } from '../../packages/cli/src/files/outputs';
import { startEngine as startHost, type EngineOptions } from '../../packages/cli/src/hosts/startEngine';
import { pathsReadBy, renderJob, type JobOptions } from '../../packages/cli/src/jobs/renderJob';

export { sourceFile } from '../../packages/cli/src/files/source';
export type { HostName } from '../../packages/cli/src/hosts/table';

export type TestEngine = {
  /** Its URIs are absolute paths. */
  engine: Engine;
  /** The browser's process, which leads the group of all its others. */
  pid: number;
  /** Renders one job as `video-stamp render --force` does. The engine's failures reject with a `ProblemError`. */
  render(job: unknown, options?: JobOptions): Promise<RenderResult>;
  close(): Promise<void>;
};

/** Starts the built engine (`npm run build -w @video-stamp/engine`) in a browser of its own. */
export async function startEngine(options: EngineOptions = {}): Promise<TestEngine> {
  const { engine, pid, close } = await startHost(options);
  return {
    engine,
    pid: pid as number,
    render: (job, jobOptions = {}) => renderJob(engine, job, guardOutputs(pathsReadBy(job), true), jobOptions),
    close: () => Promise.resolve(close()),
  };
}
