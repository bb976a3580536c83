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

export function connectWorker(worker: WorkerLike, files: WorkerFiles): Engine {
  const peer = createPeer<EngineCalls, Record<never, never>>({}, (message) => worker.postMessage(message));
  worker.addEventListener('message', ({ data }) => peer.receive(fromWire<PeerMessage>(data)));
  worker.addEventListener('error', () => peer.close());
  worker.postMessage(JSON.stringify({ type: 'start', files } satisfies StartMessage));
  return toEngine(peer.call);
}
