import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, openSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'libsql';
import pg from 'pg';
import { afterAll, beforeAll, vi } from 'vitest';
import type { DatabaseLocation } from '../../apps/payments/src/storage/openDatabase';
import { findPostgres } from '../../scripts/postgres';
import { scratch } from '../support/tools';

/** An empty database, read without the backend's query layer. */
export type Store = {
  location: DatabaseLocation;
  flags: string[];
  run(script: string): Promise<unknown>;
  rows(query: string): Promise<Record<string, unknown>[]>;
  /** Every byte that the database has put on disk, its journal and its own log among them. */
  files(): Buffer[];
};

const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name)));

export async function sqliteStore(): Promise<Store> {
  const file = scratch('payments.db');
  const folder = dirname(file);
  const withDatabase = async (use) => {
    const database = new Sqlite(file, { timeout: 10_000 });
    try {
      return use(database);
    } finally {
      database.close();
    }
  };
  return {
    location: { folder },
    flags: ['--data', folder],
    run: (script) => withDatabase((database) => database.exec(script)),
    rows: (query) => withDatabase((database) => database.prepare(query).all()),
    files: () => filesIn(folder),
  };
}

/** Runs a PostgreSQL server of its own for this test file, on a private socket. */
export function usePostgres(): () => Promise<Store> {
  let folder: string;
  let server;
  const urlOf = (name: string) => `postgres://postgres@/${name}?host=${folder}`;

  async function query(name: string, text: string) {
    const connection = new pg.Client(urlOf(name));
    await connection.connect();
    return (await connection.query(text).finally(() => connection.end())).rows;
  }

  beforeAll(async () => {
    const bin = findPostgres();
    // Not in the run's own temporary folder, which another user cannot enter and whose path is long for a socket.
    folder = mkdtempSync('/tmp/video-stamp-pg-');
    // PostgreSQL refuses to run as root.
    const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
    const user = process.getuid() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
    if (user) chownSync(folder, user.uid, user.gid);
    const options = { ...user, cwd: folder };
    execFileSync(
      join(bin, 'initdb'),
      ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N'],
      options,
    );
    const log = openSync(join(folder, 'log'), 'a');
    const flags = ['-D', 'data', '-k', folder, '-h', '', '-p', '5432', '-F', '-c', 'log_statement=all'];
    server = spawn(join(bin, 'postgres'), flags, { ...options, stdio: ['ignore', log, log] });
    await vi.waitFor(() => query('postgres', 'select 1'), { timeout: 60_000, interval: 100 });
  });

  afterAll(async () => {
    if (server?.kill('SIGINT')) await once(server, 'exit');
    rmSync(folder, { recursive: true, force: true });
  });

  return async () => {
    const name = `test_${randomUUID().slice(0, 8)}`;
    await query('postgres', `create database ${name}`);
    return {
      location: { url: urlOf(name) },
      flags: ['--database-url', urlOf(name)],
      run: (script) => query(name, script),
      rows: (text) => query(name, text),
      files: () => filesIn(folder),
    };
  };
}
