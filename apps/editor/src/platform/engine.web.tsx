import { connectWorker, toEngine, type Engine } from '@video-stamp/engine/client';

let connection: Engine | null = connect();

/** When its worker dies, the next call starts another. */
function connect(): Engine {
  const worker = new Worker('/engine/worker.js');
  worker.addEventListener('error', () => {
    worker.terminate();
    connection = null;
  });
  return connectWorker(worker, { kind: 'opfs', assetsUrl: new URL('/engine/assets/', location.href).href });
}

export const engine: Engine = toEngine((name, ...rest) => (connection ??= connect())[name](...rest));

/** The worker needs no view. */
export const EngineHost = (): null => null;
