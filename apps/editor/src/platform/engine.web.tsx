import { connectWorker, type Engine } from '@video-stamp/engine/client';

export const engine: Engine = connectWorker(new Worker('/engine/worker.js'), {
  kind: 'opfs',
  assetsUrl: new URL('/engine/assets/', location.href).href,
});

/** The worker needs no view. */
export const EngineHost = (): null => null;
