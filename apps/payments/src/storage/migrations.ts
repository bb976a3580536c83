import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import type { Database } from './tables';

/** For SQLite and PostgreSQL alike. They run in the order of their names; a released one is never changed. */
const MIGRATIONS: Record<string, Migration> = {
  '001-purchases': {
    async up({ schema }: Kysely<unknown>): Promise<void> {
      await schema
        .createTable('purchases')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('device_hash', 'text', (column) => column.notNull())
        .addColumn('product_id', 'text', (column) => column.notNull())
        .addColumn('amount', 'integer', (column) => column.notNull())
        .addColumn('currency', 'text', (column) => column.notNull())
        .addColumn('status', 'text', (column) => column.notNull())
        .addColumn('created_at', 'bigint', (column) => column.notNull())
        .addColumn('restore_hash', 'text', (column) => column.notNull().unique())
        .addColumn('sealed_code', 'text', (column) => column.notNull())
        .addColumn('request_hash', 'text')
        .addColumn('transaction_id', 'text')
        .addColumn('message', 'text')
        .addColumn('brand', 'text')
        .addColumn('last4', 'text')
        .addColumn('settled_at', 'bigint')
        .execute();
      await schema
        .createIndex('one_purchase_per_device')
        .on('purchases')
        .column('device_hash')
        .unique()
        .where(sql.ref('status'), '!=', 'declined')
        .execute();
      await schema.createIndex('purchases_by_request').on('purchases').column('request_hash').execute();
      await schema
        .createTable('restorations')
        .addColumn('device_hash', 'text', (column) => column.primaryKey())
        .addColumn('purchase_id', 'text', (column) => column.notNull().references('purchases.id'))
        .addColumn('sealed_code', 'text', (column) => column.notNull())
        .addColumn('created_at', 'bigint', (column) => column.notNull())
        .execute();
      await schema
        .createTable('sandbox_charges')
        .addColumn('charge_key', 'text', (column) => column.primaryKey())
        .addColumn('reference', 'text', (column) => column.notNull())
        .addColumn('transaction_id', 'text', (column) => column.notNull())
        .addColumn('message', 'text')
        .addColumn('brand', 'text', (column) => column.notNull())
        .addColumn('last4', 'text', (column) => column.notNull())
        .execute();
    },
  },
};

export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
