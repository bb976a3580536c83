import { createServer as createHttpServer, type RequestListener, type Server } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { BlockList, isIPv6 } from 'node:net';

/** In PEM. */
export type Tls = Readonly<{ cert: Buffer; key: Buffer }>;

/** A client that sends this slowly is only holding a socket. */
const TIMEOUTS = { requestTimeout: 30_000, headersTimeout: 30_000 };

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

/** Cards cross in the clear without TLS, so only this machine may then reach the server. */
export const needsTls = (host: string): boolean =>
  host !== 'localhost' && !loopback.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');

export const createServer = (handle: RequestListener, tls?: Tls): Server =>
  tls ? createHttpsServer({ ...TIMEOUTS, ...tls }, handle) : createHttpServer(TIMEOUTS, handle);
