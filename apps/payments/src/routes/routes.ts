import type { FastifyPluginAsync } from 'fastify';
import type { Purchases } from '../purchases/Purchases';
import { entitlementQuery, purchaseBody, purchaseHeaders, read, restoreBody } from './requests';

type Options = { purchases: Purchases; rateLimit: number };

export const routes: FastifyPluginAsync<Options> = async (server, { purchases, rateLimit }) => {
  // Each route counts for itself, so a run of declined cards never blocks a restore.
  const limited = { config: { rateLimit: rateLimit > 0 && { max: rateLimit, timeWindow: '1 minute' } } };

  server.get('/product', async () => purchases.product());

  server.post('/purchase', limited, async ({ body, headers }) =>
    purchases.buy(read(purchaseBody, body), read(purchaseHeaders, headers)['idempotency-key']),
  );

  server.get('/entitlement', limited, async ({ query }) =>
    purchases.entitlement(read(entitlementQuery, query).deviceId),
  );

  server.post('/restore', limited, async ({ body }) => purchases.restore(read(restoreBody, body)));
};
