import { connectWorker, toEngine, type Engine } from '@video-stamp/engine/client';

/** Each build has its own, which the build writes into the page. */
const folder = document.querySelector<HTMLMetaElement>('meta[name="engine-folder"]')?.content;

let connection: Engine | null = connect();

/** When its worker dies, the next call starts another. */
function connect(): Engine {
  const worker = new Worker(`${folder}worker.js`);
  worker.addEventListener('error', () => {
    worker.terminate();
    connection = null;
  });
  return connectWorker(worker, { kind: 'opfs', assetsUrl: new URL(`${folder}assets/`, location.href).href });
}

export const engine: Engine = toEngine((name, ...rest) => (connection ??= connect())[name](...rest));

/** The worker needs no view. */
export const EngineHost = (): null => null;
