import type { Database, DatabaseAdapter } from '@nozbe/watermelondb';

export type StoreOptions = Pick<DatabaseAdapter, 'schema' | 'migrations'> & { dbName: string };

/** Where WatermelonDB keeps its rows. */
export type Store = {
  open(options: StoreOptions): DatabaseAdapter;
  /** Rejects if another running copy of the app is using the rows and files. */
  claim(): Promise<void>;
  /** Resolves when every finished write is on disk. */
  flush(database: Database): Promise<void>;
  /** Puts them there within moments, together with the writes that follow. */
  flushSoon(database: Database): void;
};
