import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs. Debian and Homebrew both keep it off PATH. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : [];
  const brew = spawnSync('brew', ['--prefix', 'postgresql'], { encoding: 'utf8' });
  const folders = [
    ...debian,
    ...(brew.status === 0 ? [join(brew.stdout.trim(), 'bin')] : []),
    ...(process.env.PATH?.split(delimiter) ?? []),
  ];
  return folders.find((folder) => existsSync(join(folder, 'initdb')));
}
