import type { Engine, EngineCalls } from '../api';
import { createPeer, type PeerMessage } from './peer';
import type { StartMessage, WorkerFiles } from './protocol';
import { toEngine } from './toEngine';
import { fromWire } from './wire';

/** A `Worker` that runs `dist/worker.js`, or a relay to one. An `error` event means that it is dead. */
export type WorkerLike = {
  postMessage(message: string): void;
  addEventListener(type: 'message', listener: (event: { data: string }) => void): void;
  addEventListener(type: 'error', listener: () => void): void;
};

/** `onLost` must end a worker that has died or hangs. Its calls reject, and so does every later one. */
export function connectWorker(worker: WorkerLike, files: WorkerFiles, onLost: () => void): Engine {
  const peer = createPeer<EngineCalls, Record<never, never>>({}, (message) => worker.postMessage(message), lose);

  function lose(): void {
    peer.close();
    onLost();
  }

  worker.addEventListener('message', ({ data }) => peer.receive(fromWire<PeerMessage>(data)));
  worker.addEventListener('error', lose);
  worker.postMessage(JSON.stringify({ type: 'start', files } satisfies StartMessage));
  return toEngine(peer.call);
}
