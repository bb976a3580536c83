import { toEngine, type Engine } from '@video-stamp/engine/client';
import { startEngine, type EngineOptions, type RunningEngine } from './startEngine';

/** Lends `use` an engine for calls made one at a time. Its browser starts when needed, and again after a crash. */
export async function withEngine(options: EngineOptions, use: (engine: Engine) => Promise<void>): Promise<void> {
  let started: Promise<RunningEngine> | undefined;
  const engine = toEngine(async (name, ...rest) => {
    // A browser that could not start is not tried again for every input: its error is thrown here.
    if (!started || !(await started).isRunning()) started = startEngine(options);
    return (await started).engine[name](...rest);
  });
  try {
    await use(engine);
  } finally {
    (await started?.catch(() => undefined))?.close();
  }
}
