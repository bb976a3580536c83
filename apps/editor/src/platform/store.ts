import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { Store } from './store.types';

export const store: Store = {
  // The JSI binding needs hand-edited native projects, and a few small rows gain nothing from it.
  open: (options) => new SQLiteAdapter({ ...options, jsi: false }),
  // A phone runs one copy of an app.
  claim: async () => {},
  // SQLite has committed a write by the time that it resolves.
  flush: async () => {},
  flushSoon: () => undefined,
};
