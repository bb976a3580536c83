import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import type { Tls } from '@video-stamp/payments';
import { loadPayments, startBackend, type BackendFlags } from '../backend';
import { CliError, say } from '../messages';

export const DEFAULT_PAYMENTS_PORT = 4790;

export type PaymentsFlags = BackendFlags & {
  port: number;
  host: string;
  databaseUrl?: string;
  tlsCert?: string;
  tlsKey?: string;
  trustProxy?: string;
};

const readPem = (path: string): Promise<Buffer> =>
  readFile(path).catch((error: Error) => {
    throw new CliError('cannot-read', { path, detail: error.message });
  });

async function readTls({ tlsCert, tlsKey }: PaymentsFlags): Promise<Tls | undefined> {
  if (tlsCert === undefined && tlsKey === undefined) return undefined;
  if (tlsCert === undefined || tlsKey === undefined) throw new CliError('half-of-tls');
  return { cert: await readPem(tlsCert), key: await readPem(tlsKey) };
}

export async function payments(flags: PaymentsFlags): Promise<void> {
  const { port, host } = flags;
  const { createServer, needsTls } = await loadPayments();
  const tls = await readTls(flags);
  if (!tls && needsTls(host)) throw new CliError('needs-tls', { host });
  const backend = await startBackend({
    database: flags.databaseUrl ? { url: flags.databaseUrl } : { folder: flags.data },
    rateLimit: flags.rateLimit,
    trustProxy: flags.trustProxy,
    crossOrigin: true,
    log: { stream: process.stderr, level: 'info' },
  });
  let server: Server;
  try {
    server = createServer(backend.handle, tls);
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    await backend.close();
    throw new CliError('cannot-listen', { host, port, detail: (error as Error).message });
  }
  const origin = `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}`;
  const url = `${origin}:${(server.address() as AddressInfo).port}/`;
  process.stdout.write(`${say('serving-payments', { url })}\n`);
}
