import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { Store } from './store.types';

type Loki = { saveDatabase(done: (error?: unknown) => void): void };

export const store: Store = {
  open: (options) =>
    new LokiJSAdapter({
      ...options,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: false },
    }),

  // LokiJS's own autosave runs every 500 ms, and a quicker reload would lose the write.
  flush: (database) =>
    new Promise((resolve, reject) => {
      const save = (loki: Loki): void => loki.saveDatabase((error) => (error ? reject(error) : resolve()));
      database.adapter.unsafeExecute({ loki: save }).catch(reject);
    }),
};
