import type { IncomingMessage, ServerResponse } from 'node:http';
import cors from '@fastify/cors';
import rateLimiter from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import type { Processor } from './processor/Processor';
import { SandboxProcessor } from './processor/SandboxProcessor';
import { Purchases } from './purchases/Purchases';
import { answerFailure, refuse } from './routes/failures';
import { routes } from './routes/routes';
import { openDatabase, type DatabaseLocation } from './storage/openDatabase';
import { PurchaseStore } from './storage/PurchaseStore';
import type { Database } from './storage/tables';

export type BackendSettings = Readonly<{
  database: DatabaseLocation;
  /** Requests a minute, per client address and route. 0 is no limit. */
  rateLimit: number;
  /** Gets lines of JSON. */
  log: { stream: { write(line: string): void }; level: 'info' | 'error' };
  prefix?: string;
  /** Lets pages of other origins call it. That is safe, since no cookie stands for the user. */
  crossOrigin?: boolean;
  /** The addresses of proxies whose `X-Forwarded-For` is believed, with commas between. */
  trustProxy?: string;
  createProcessor?(db: Database): Processor;
}>;

export type Backend = Readonly<{
  handle(request: IncomingMessage, response: ServerResponse): void;
  close(): Promise<void>;
}>;

const MAX_BODY_BYTES = 4096;

export async function createBackend(settings: BackendSettings): Promise<Backend> {
  const { rateLimit, prefix, createProcessor = (db): Processor => new SandboxProcessor(db) } = settings;
  const server = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustProxy ?? false,
    logger: settings.log,
    // Fastify's own lines hold the URL, and with it the device id.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: answerFailure,
  });
  server.setErrorHandler(answerFailure);
  server.setNotFoundHandler((_request, reply) => refuse(reply, 404));
  server.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  server.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'answered');
  });
  if (settings.crossOrigin) await server.register(cors, { origin: '*', exposedHeaders: ['retry-after'] });
  await server.register(rateLimiter, { global: false });

  const db = await openDatabase(settings.database);
  const purchases = new Purchases(new PurchaseStore(db), createProcessor(db));
  await server.register(routes, { prefix, purchases, rateLimit });
  await server.ready();
  return {
    handle: (request, response) => server.routing(request, response),
    async close(): Promise<void> {
      await server.close();
      await db.destroy();
    },
  };
}
