import { Database, Model, Q } from '@nozbe/watermelondb';
import { store } from '../platform/store';
import { migrations, schema } from './schema';

type Columns = Record<string, string | number | boolean | null>;

/** A record whose columns are read and set as one plain object. */
export class Row<C extends Columns> extends Model {
  get columns(): C & { id: string } {
    return this._raw as unknown as C & { id: string };
  }

  /** Only inside `create` or `update`. */
  assign(columns: Partial<C>): void {
    for (const [name, value] of Object.entries(columns)) if (value !== undefined) this._setRaw(name, value);
  }
}

const modelClasses = Object.keys(schema.tables).map(
  (table) =>
    class extends Row<Columns> {
      static override table = table;
    },
);

// Claimed before the rows are read, so that no other copy of the app can change them afterwards. Start-up shows a refusal.
store.claim().catch(() => undefined);

const database = new Database({ adapter: store.open({ dbName: 'video-stamp', schema, migrations }), modelClasses });

export type Table<C extends Columns> = {
  all(): Promise<Row<C>[]>;
  find(id: string): Promise<Row<C> | undefined>;
  where(column: keyof C & string, value: string): Promise<Row<C>[]>;
  /** Only inside `write`. */
  insert(id: string, columns: Partial<C>): Promise<Row<C>>;
  /** For `batch`. */
  prepareInsert(id: string, columns: Partial<C>): Row<C>;
  /** The changes that turn `old` into `wanted`. For `batch`. */
  prepareReplace(old: Row<C>[], wanted: (C & { id: string })[]): Row<C>[];
  /** Calls back now and after each change. Returns how to stop. */
  watch(listener: (rows: Row<C>[]) => void): () => void;
};

export function table<C extends Columns>(name: string): Table<C> {
  const collection = database.get<Row<C>>(name);
  const filling =
    (id: string, columns: Partial<C>) =>
    (row: Row<C>): void => {
      row._raw.id = id;
      row.assign(columns);
    };
  return {
    all: () => collection.query().fetch(),
    find: async (id) => (await collection.query(Q.where('id', id)).fetch())[0],
    where: (column, value) => collection.query(Q.where(column, value)).fetch(),
    insert: (id, columns) => collection.create(filling(id, columns)),
    prepareInsert: (id, columns) => collection.prepareCreate(filling(id, columns)),
    prepareReplace: (old, wanted) => [
      ...old.filter((row) => !wanted.some(({ id }) => id === row.id)).map((row) => row.prepareDestroyPermanently()),
      ...wanted.map(({ id, ...rest }) => {
        const columns = rest as unknown as C;
        const row = old.find((each) => each.id === id);
        return row ? row.prepareUpdate(() => row.assign(columns)) : collection.prepareCreate(filling(id, columns));
      }),
    ],
    watch: (listener) =>
      collection.query().experimentalSubscribeWithColumns(Object.keys(collection.schema.columns), listener),
  };
}

/** Single JSON values by key, kept beside the tables. Change them only inside `write`. */
export const values = database.localStorage;

/** `soon` is for a change that does no harm if a kill loses it. */
export type Saving = 'now' | 'soon';

/** Runs `work` after every earlier write. Saved `now`, its changes are on disk when it resolves. */
export async function write<T>(work: () => Promise<T>, saving: Saving = 'now'): Promise<T> {
  await store.claim();
  const result = await database.write(work);
  if (saving === 'now') await store.flush(database);
  else store.flushSoon(database);
  return result;
}

/** Makes all of the prepared changes, or none. Only inside `write`. */
export const batch = (prepared: Model[]): Promise<void> => database.batch(prepared);
