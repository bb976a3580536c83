import type { Engine, EngineCalls } from '../api';
import { fileHandlers } from './fileHandlers';
import type { HostFiles } from './hostFiles';
import { createLoans } from './loans';
import { createPeer, type Peer } from './peer';
import type { FileCalls, PageMessage } from './protocol';
import { toEngine } from './toEngine';
import { fromWire } from './wire';

export type BridgeOptions = {
  files: HostFiles;
  /** The WebView's `postMessage`. */
  send(message: string): void;
};

export type Bridge = {
  /** Calls wait until the page says that it is ready. */
  engine: Engine;
  /** Takes the `data` of each of the WebView's messages. */
  receive(message: string): void;
  /** The WebView died: running calls reject and lose their partial output, and later ones wait for a fresh page. */
  reset(): void;
};

/** The life of one page. `outbox` holds what was said before it was ready. */
type Session = { peer: Peer<EngineCalls>; outbox: string[] | null };

/** The app's side of the engine on a phone, where the engine runs in a WebView and only strings pass. */
export function createBridge({ files, send }: BridgeOptions): Bridge {
  const loans = createLoans((uri) => files.remove(uri));

  function openSession(): Session {
    const post = (message: string): void => (opened.outbox ? void opened.outbox.push(message) : send(message));
    const opened: Session = { peer: createPeer<EngineCalls, FileCalls>(fileHandlers(files, loans), post), outbox: [] };
    return opened;
  }

  let session = openSession();

  function reset(): void {
    session.peer.close();
    session = openSession();
  }

  function pageIsReady(): void {
    // A second `ready` comes from a page that was reloaded, and it knows nothing of the running calls.
    if (!session.outbox) reset();
    const waiting = session.outbox ?? [];
    session.outbox = null;
    waiting.forEach((message) => send(message));
  }

  function receive(text: string): void {
    const message = fromWire<PageMessage>(text);
    if (message.type === 'ready') return pageIsReady();
    if (message.type === 'stopped') {
      session.outbox = null;
      return session.peer.close();
    }
    // Until the fresh page is ready, a message can only be a late one from the dead page.
    if (!session.outbox) session.peer.receive(message);
  }

  return { engine: loans.lendTo(toEngine((...call) => session.peer.call(...call))), receive, reset };
}
