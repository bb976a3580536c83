import type { Problem } from '@video-stamp/model';
import type { Engine, EngineCalls } from '../api';
import { createChannel, seal, unseal, type Channel } from './channel';
import { fileHandlers } from './fileHandlers';
import type { HostFiles } from './hostFiles';
import { createLoans } from './loans';
import { createPeer, type Calls, type Peer } from './peer';
import type { FileCalls, PageMessage } from './protocol';
import { toEngine } from './toEngine';
import { fromWire } from './wire';

export type BridgeOptions = {
  files: HostFiles;
  /** The WebView's `postMessage`. */
  send(message: string): void;
  /** Replaces the WebView, whose page no longer answers or whose worker has stopped or hangs. */
  restart(): void;
  /** The page can no longer be seen. */
  onHidden?(): void;
};

export type Bridge = {
  /** Calls wait until the page says that it is ready. */
  engine: Engine;
  /** Takes the `data` of each of the WebView's messages. */
  receive(message: string): void;
  /** The WebView is gone: running calls reject and lose their partial output, and later ones wait for a fresh page. */
  reset(reason?: Problem['code']): void;
};

const PING_MS = 1000;
/** Pings are counted, not seconds, so that time for which the app was suspended is not held against the page. */
const MOST_IDLE_PINGS = 30;

/** The life of one page. `outbox` holds what was said before it was ready. */
type Session = {
  page: string;
  peer: Peer<EngineCalls>;
  channel: Channel;
  outbox: string[] | null;
  running: number;
  hasStopped: boolean;
  timer?: ReturnType<typeof setTimeout>;
};

/** The app's side of the engine on a phone, where the engine runs in a WebView and only strings pass. */
export function createBridge({ files, send, restart, onHidden }: BridgeOptions): Bridge {
  const loans = createLoans((uri) => files.remove(uri));
  const deadPages = new Set<string>();

  function openSession(): Session {
    const post = (message: string): void => {
      if (opened.outbox) opened.outbox.push(message);
      else opened.channel.send(message);
      watch();
    };
    const opened: Session = {
      page: '',
      peer: createPeer<EngineCalls, FileCalls>(fileHandlers(files, loans), post, startAfresh),
      channel: createChannel((envelope) => send(seal({ ...envelope, page: opened.page })), hear),
      outbox: [],
      running: 0,
      hasStopped: false,
    };
    return opened;
  }

  let session = openSession();

  function reset(reason?: Problem['code']): void {
    if (session.timer !== undefined) clearTimeout(session.timer);
    deadPages.add(session.page);
    session.peer.close(reason);
    session = openSession();
  }

  function startAfresh(): void {
    reset();
    restart();
  }

  /** Pings for as long as the app waits for anything from the page. */
  function watch(): void {
    session.timer ??= setTimeout(() => {
      session.timer = undefined;
      if (session.running === 0 && session.channel.isSettled()) return;
      if (session.channel.ping() >= MOST_IDLE_PINGS) startAfresh();
      else watch();
    }, PING_MS);
  }

  function hear(text: string): void {
    const message = fromWire<PageMessage>(text);
    switch (message.type) {
      case 'ready':
        session.outbox?.forEach(session.channel.send);
        session.outbox = null;
        return;
      case 'stopped':
        session.hasStopped = true;
        return session.peer.close();
      case 'hidden':
        return onHidden?.();
      default:
        return session.peer.receive(message);
    }
  }

  function receive(text: string): void {
    const envelope = unseal(text);
    if (deadPages.has(envelope.page)) return;
    // A page that was reloaded knows nothing of the running calls.
    if (session.page && session.page !== envelope.page) reset();
    session.page = envelope.page;
    session.channel.receive(envelope);
  }

  const call: Calls<EngineCalls> = (...request) => {
    // Not before it is needed: a worker that cannot even start would be restarted without end.
    if (session.hasStopped) startAfresh();
    const calling = session;
    calling.running++;
    return calling.peer.call(...request).finally(() => calling.running--);
  };

  return { engine: loans.lendTo(toEngine(call)), receive, reset };
}
