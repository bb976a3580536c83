import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import open from 'open';
import sirv from 'sirv';
import { startBackend, type BackendFlags } from '../backend';
import { errorCode } from '../files/disk';
import { listenOnLoopback, loopbackUrl } from '../listen';
import { CliError, say } from '../messages';
import { APP_DIST } from '../paths';

/** A browser keeps projects per origin, so they are found again only if the port stays the same. */
export const DEFAULT_PORT = 4780;

const API = '/api';

export type ServeFlags = BackendFlags & { port: number; open: boolean };

export async function serve(flags: ServeFlags): Promise<void> {
  const index = join(APP_DIST, 'index.html');
  if (!existsSync(index)) throw new CliError('not-built', { path: index });
  const backend = await startBackend({
    database: { folder: flags.data },
    rateLimit: flags.rateLimit,
    prefix: API,
    log: { stream: process.stderr, level: 'error' },
  });
  // `dev` makes the browser ask again each time, so that an upgrade never mixes old files with new.
  const app = sirv(APP_DIST, { single: true, dev: true, etag: true });
  const server = createServer((request, response) =>
    (request.url?.startsWith(`${API}/`) ? backend.handle : app)(request, response),
  );
  const url = await listenOnLoopback(server, flags.port).catch((error: unknown) => {
    if (errorCode(error) !== 'EADDRINUSE') throw error;
    throw new CliError('port-in-use', { port: flags.port, url: loopbackUrl(flags.port) });
  });
  process.stdout.write(`${say('serving', { url })}\n`);
  // Where no browser can be opened, the address above is enough.
  if (flags.open) await open(url).catch(() => undefined);
}
