import { ProblemError, toProblem, type Problem } from '@video-stamp/model';
import type { CallOptions } from '../api';
import { watchSilence } from './silence';
import { toWire } from './wire';

export type CallTable = Record<string, { request: unknown; result: unknown }>;

export type Calls<Table extends CallTable> = <Name extends keyof Table & string>(
  name: Name,
  request: Table[Name]['request'],
  options?: CallOptions,
) => Promise<Table[Name]['result']>;

export type Handlers<Table extends CallTable> = {
  [Name in keyof Table]: (
    request: Table[Name]['request'],
    options: Required<CallOptions>,
  ) => Promise<Table[Name]['result']>;
};

export type PeerMessage =
  | { type: 'call'; id: number; name: string; request: unknown }
  | { type: 'abort'; id: number }
  | { type: 'working' }
  | { type: 'progress'; id: number; fraction: number }
  | { type: 'result'; id: number; result?: unknown }
  | { type: 'problem'; id: number; problem: Problem };

export type Peer<Remote extends CallTable> = {
  call: Calls<Remote>;
  receive(message: PeerMessage): void;
  /** The other end is gone: calls reject, by default with `engine-stopped`, and nothing more is sent. */
  close(reason?: Problem['code']): void;
};

/** How long an aborted call may take to clear up. A worker that is deep in a decoder cannot hear the abort. */
const ABORT_GRACE_MS = 700;

type Pending = { resolve(result: unknown): void; reject(error: Error): void; options: CallOptions };

/** One end of a channel of strings on which both ends call each other. `onHung` says that the other has gone silent. */
export function createPeer<Remote extends CallTable, Local extends CallTable>(
  handlers: Handlers<Local>,
  send: (message: string) => void,
  onHung?: () => void,
): Peer<Remote> {
  const pending = new Map<number, Pending>();
  const serving = new Map<number, AbortController>();
  const silence = onHung && watchSilence(onHung);
  let nextId = 0;
  let closed = false;

  function post(message: PeerMessage): void {
    if (!closed) send(toWire(message));
  }

  const call: Calls<Remote> = async (name, request, options = {}) => {
    if (options.signal?.aborted) throw new ProblemError('cancelled');
    if (closed) throw new ProblemError('engine-stopped');
    const id = nextId++;
    let grace: ReturnType<typeof setTimeout> | undefined;
    const abort = (): void => {
      post({ type: 'abort', id });
      grace = setTimeout(() => pending.get(id)?.reject(new ProblemError('cancelled')), ABORT_GRACE_MS);
    };
    options.signal?.addEventListener('abort', abort);
    try {
      return await new Promise((resolve, reject) => {
        pending.set(id, { resolve, reject, options });
        silence?.setWaiting(true);
        post({ type: 'call', id, name, request });
      });
    } catch (error) {
      throw options.signal?.aborted ? new ProblemError('cancelled') : error;
    } finally {
      pending.delete(id);
      silence?.setWaiting(pending.size > 0);
      options.signal?.removeEventListener('abort', abort);
      if (grace !== undefined) clearTimeout(grace);
    }
  };

  async function serve(id: number, name: keyof Local, request: unknown): Promise<void> {
    const controller = new AbortController();
    serving.set(id, controller);
    const onProgress = (fraction: number): void => post({ type: 'progress', id, fraction });
    try {
      post({ type: 'result', id, result: await handlers[name](request, { signal: controller.signal, onProgress }) });
    } catch (error) {
      post({ type: 'problem', id, problem: toProblem(error) });
    } finally {
      serving.delete(id);
    }
  }

  function receive(message: PeerMessage): void {
    if (closed) return;
    silence?.heard();
    switch (message.type) {
      case 'working':
        return;
      case 'call':
        return void serve(message.id, message.name, message.request);
      case 'abort':
        return serving.get(message.id)?.abort();
      case 'progress':
        return pending.get(message.id)?.options.onProgress?.(message.fraction);
      case 'result':
        return pending.get(message.id)?.resolve(message.result);
      case 'problem':
        return pending.get(message.id)?.reject(new ProblemError(message.problem.code, message.problem.values));
    }
  }

  function close(reason: Problem['code'] = 'engine-stopped'): void {
    closed = true;
    pending.forEach(({ reject }) => reject(new ProblemError(reason)));
  }

  return { call, receive, close };
}
