import { afterAll, beforeAll } from 'vitest';
import { startEngine, type TestEngine } from './engine';
import { scratch } from './tools';

/** One engine for a test file, or for the `describe` block that calls this. */
export function useEngine(options: Parameters<typeof startEngine>[0] = {}) {
  let running: TestEngine;
  beforeAll(async () => {
    running = await startEngine(options);
  });
  afterAll(() => running.close());
  return {
    get engine() {
      return running.engine;
    },
    render: (...args: Parameters<TestEngine['render']>) => running.render(...args),
    /** Exports a source with these overlays and returns the new file's path. `job` adds fields to the job. */
    async stamp(source: string, overlays: object[], { name = 'out.mp4', ...job }: Record<string, unknown> = {}) {
      const output = scratch(name as string);
      await running.render({ sources: [source], output, edit: { overlays }, ...job });
      return output;
    },
  };
}
