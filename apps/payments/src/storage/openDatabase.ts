import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, PostgresDialect, sql, SqliteDialect } from 'kysely';
import Sqlite from 'libsql';
import pg from 'pg';
import { migrate } from './migrations';
import type { Database, Tables } from './tables';

/** SQLite in a folder, or PostgreSQL at a URL. */
export type DatabaseLocation = { folder: string } | { url: string };

/** Less than the 15 s after which the app gives up. */
const WAIT_MS = 10_000;

function connectSqlite(folder: string): Database {
  const file = join(folder, 'payments.db');
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  // SQLite would make the file readable by all. It gives its journal files the mode of this one.
  if (!existsSync(file)) appendFileSync(file, '', { mode: 0o600 });
  const database = new Sqlite(file, { timeout: WAIT_MS });
  // With `full`, a purchase that was answered survives a power cut too.
  database.exec('pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on');
  return new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
}

/** Kysely's migrator takes no transaction on SQLite, so a kill or a second server could leave half a schema. */
async function migrateSqlite(db: Database): Promise<void> {
  await sql`begin immediate`.execute(db);
  try {
    await migrate(db);
  } catch (error) {
    await sql`rollback`.execute(db);
    throw error;
  }
  await sql`commit`.execute(db);
}

function connectPostgres(url: string): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: WAIT_MS, statement_timeout: WAIT_MS });
  // A dropped connection is replaced by the pool, and fails only its own query. Unheard, it would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** Makes the database or brings it up to date. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const db = 'url' in location ? connectPostgres(location.url) : connectSqlite(location.folder);
  try {
    await ('url' in location ? migrate(db) : migrateSqlite(db));
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
