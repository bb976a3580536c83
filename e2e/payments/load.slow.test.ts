import { expect, test } from 'vitest';
import { BAD, entitlementOf, GOOD } from './client';
import { startCommand } from './servers';
import { sqliteStore, usePostgres } from './stores';

const DEVICES = 2000;
const AT_ONCE = 16;
const KILL_AT = [500, 1000, 1500];

test.each([
  ['SQLite', sqliteStore],
  ['PostgreSQL', usePostgres()],
])('on %s, two servers that are killed midway lose and double nothing', async (_name, newStore) => {
  const store = await newStore();
  const start = () => startCommand(...store.flags, '--rate-limit', '0');
  // Together, so that they race to migrate too.
  const servers = [start(), start()];
  const receipts = [];
  let [next, cutOff] = [0, 0];

  async function buy(at: number, device: number, number: string, key: string) {
    for (;;) {
      const server = servers[at];
      try {
        return await (await server).buy(`device-${device}`, number, key);
      } catch (error) {
        if (server === servers[at]) throw error;
        cutOff++;
      }
    }
  }

  async function shop() {
    for (let device; (device = next++) < DEVICES;) {
      if (KILL_AT.includes(device)) {
        servers.forEach((server, at) => (servers[at] = server.then(({ kill }) => kill()).then(start)));
      }
      if (device % 10 === 0) expect((await buy(0, device, BAD, 'bad')).status).toBe('declined');
      const replies = await Promise.all([
        buy(0, device, GOOD, 'a'),
        buy(1, device, GOOD, 'a'),
        buy(1, device, GOOD, 'b'),
      ]);
      expect(replies[0].status).toBe('approved');
      expect(replies).toEqual([replies[0], replies[0], replies[0]]);
      receipts[device] = replies[0];
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, shop));
  expect(cutOff).toBeGreaterThan(0);

  await Promise.all(servers.map(async (server) => (await server).kill()));
  const last = await start();
  for (const [device, receipt] of receipts.entries()) {
    expect(await last.entitlement(`device-${device}`)).toEqual(entitlementOf(receipt));
  }
  const given = receipts.map(({ transactionId }) => transactionId).sort();
  const ids = async (from: string) =>
    (await store.rows(`select transaction_id from ${from}`)).map((row) => row.transaction_id).sort();
  expect(new Set(given).size).toBe(DEVICES);
  expect(await ids('sandbox_charges where message is null')).toEqual(given);
  expect(await ids("purchases where status = 'approved'")).toEqual(given);
  expect(await store.rows("select id from purchases where status = 'declined'")).toHaveLength(DEVICES / 10);
});
