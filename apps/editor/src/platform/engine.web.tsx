import { connectWorker, toEngine, type Engine } from '@video-stamp/engine/client';
import { standIns } from './standIns.web';

/** Each build has its own, which the build writes into the page. */
const folder = document.querySelector<HTMLMetaElement>('meta[name="engine-folder"]')?.content;

let connection: Engine | null = connect();

/** When its worker dies or hangs, the next call starts another. */
function connect(): Engine {
  const worker = new Worker(`${folder}worker.js`);
  const assetsUrl = new URL(`${folder}assets/`, location.href).href;
  const connected = connectWorker(worker, { kind: 'opfs', assetsUrl }, () => {
    worker.terminate();
    connection = null;
  });
  const tellStandIns = (): void => worker.postMessage(standIns.all);
  standIns.onChange(tellStandIns);
  tellStandIns();
  return connected;
}

export const engine: Engine = toEngine((name, ...rest) => (connection ??= connect())[name](...rest));

/** The worker needs no view. */
export const EngineHost = (): null => null;
