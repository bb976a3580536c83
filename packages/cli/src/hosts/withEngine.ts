import { toEngine, type Engine } from '@video-stamp/engine/client';
import { startEngine, type EngineOptions, type RunningEngine } from './startEngine';

/** Lends `use` an engine whose browser starts when it is needed, and again after a crash. */
export async function withEngine(options: EngineOptions, use: (engine: Engine) => Promise<void>): Promise<void> {
  let started: Promise<RunningEngine> | undefined;
  const engine = toEngine(async (name, ...rest) => {
    // A browser that could not start is not tried again for every input: its error is thrown here.
    const seen = (started ??= startEngine(options));
    // Of the calls that find it stopped, only the first starts another.
    if (!(await seen).isRunning() && started === seen) started = startEngine(options);
    return (await started).engine[name](...rest);
  });
  try {
    await use(engine);
  } finally {
    (await started?.catch(() => undefined))?.close();
  }
}
