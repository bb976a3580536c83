import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { ProblemError } from '@video-stamp/model';
import { claimSoleTab } from './soleTab.web';
import type { Store } from './store.types';

type Loki = { saveDatabase(done: (error?: unknown) => void): void };

/** LokiJS passes on IndexedDB's event, whose target has the error. */
function toError(failure: unknown): unknown {
  const cause = (failure as { target?: { error?: Error } }).target?.error;
  return cause?.name === 'QuotaExceededError' ? new ProblemError('no-space', undefined, { cause }) : (cause ?? failure);
}

/** LokiJS writes a hundred rows out for each that changes, which is too much for every file of a batch. */
const SOON_MS = 2000;
let isDue = false;

export const store: Store = {
  open: (options) =>
    new LokiJSAdapter({
      ...options,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: false },
    }),

  // Each tab holds the whole database in memory, so a second one would save over the first one's projects.
  claim: claimSoleTab,

  // LokiJS's own autosave runs every 500 ms, and a quicker reload would lose the write.
  flush: (database) =>
    new Promise((resolve, reject) => {
      const save = (loki: Loki): void => loki.saveDatabase((error) => (error ? reject(toError(error)) : resolve()));
      database.adapter.unsafeExecute({ loki: save }).catch(reject);
    }),

  flushSoon(database) {
    if (isDue) return;
    isDue = true;
    setTimeout(() => {
      isDue = false;
      // The next write that waits for the disk meets the failure.
      store.flush(database).catch(() => undefined);
    }, SOON_MS);
  },
};
