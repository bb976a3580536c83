import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { SandboxProcessor } from '../../apps/payments/src/processor/SandboxProcessor';
import { BAD, card, CVC, entitlementOf, GOOD } from './client';
import { startBackend } from './servers';
import type { Store } from './stores';

const DEVICE = 'device-5f1c9e0a7b';
const DECLINED = { status: 'declined', code: 'card-declined', message: 'Your card was declined.' };
const ORDER = { productId: 'pro_lifetime', deviceId: DEVICE, card: card() };

const approvedCharges = (store: Store) => store.rows('select * from sandbox_charges where message is null');

/** To the database this is a server that dies at that point. The error quotes the card, as a careless library's might. */
const dying = (when: 'before' | 'after') => ({
  createProcessor(db) {
    const sandbox = new SandboxProcessor(db);
    return {
      sandbox: true,
      find: (key) => sandbox.find(key),
      async charge(request) {
        if (when === 'after') await sandbox.charge(request);
        throw Object.assign(new Error(`Lost:\n    at ${JSON.stringify(request)}`), { request });
      },
    };
  },
});

/** What the backend must do on every kind of database. */
export function describeBackend(newStore: () => Promise<Store>) {
  async function setUp(settings = {}) {
    const store = await newStore();
    return { store, api: await startBackend(store, settings) };
  }

  describe('buying', () => {
    test('gives Pro to that device alone, at the stated price', async () => {
      const { store, api } = await setUp();
      const { amount, currency } = await (await fetch(`${api.url}product`)).json();
      expect(await api.entitlement(DEVICE)).toEqual({ isPro: false });
      const bought = await api.buy(DEVICE);
      expect(bought.status).toBe('approved');
      expect(Math.abs(bought.purchasedAt - Date.now())).toBeLessThan(60_000);
      expect(await api.entitlement(DEVICE)).toEqual(entitlementOf(bought));
      expect(await api.entitlement("' or '1'='1")).toEqual({ isPro: false });
      expect(await store.rows('select * from purchases')).toMatchObject([
        { amount, currency, brand: 'visa', last4: '4242' },
      ]);
    });

    test('an owner gets the first receipt again, with any card, any key or none', async () => {
      const { store, api } = await setUp();
      const bought = await api.buy(DEVICE);
      expect(await api.buy(DEVICE, BAD)).toEqual(bought);
      expect(await (await api.post('purchase', ORDER)).json()).toEqual(bought);
      expect(await store.rows('select * from sandbox_charges')).toHaveLength(1);
    });

    test('a decline is replayed for its key, and blocks no other key or device', async () => {
      const { api } = await setUp();
      expect(await api.buy(DEVICE, BAD, 'first')).toEqual(DECLINED);
      expect(await api.buy(DEVICE, GOOD, 'first')).toEqual(DECLINED);
      expect(await api.entitlement(DEVICE)).toEqual({ isPro: false });
      expect((await api.buy('another', GOOD, 'first')).status).toBe('approved');
      expect((await api.buy(DEVICE, GOOD, 'second')).status).toBe('approved');
      expect(await api.buy(DEVICE, BAD, 'first')).toEqual(DECLINED);
    });

    test('the sandbox declines an unlisted card and an expired one', async () => {
      const { api } = await setUp();
      expect((await api.buy(DEVICE, '4111111111111111')).message).toContain('only its test cards');
      const expired = await api.post('purchase', { ...ORDER, card: { ...card(), expYear: 2020 } });
      expect(await expired.json()).toEqual({
        status: 'declined',
        code: 'card-expired',
        message: 'Your card has expired.',
      });
    });

    test('good and bad cards sent at once to two instances make one charge', async () => {
      const { store, api } = await setUp();
      const instances = [api, await startBackend(store)];
      for (let round = 0; round < 5; round++) {
        const numbers = [BAD, BAD, BAD, GOOD, BAD, GOOD, GOOD, BAD];
        const replies = await Promise.all(
          numbers.flatMap((number, key) => instances.map((instance) => instance.buy(`d${round}`, number, `k${key}`))),
        );
        const owned = await api.entitlement(`d${round}`);
        replies.forEach((reply, index) => {
          if (numbers[index >> 1] === BAD && reply.status === 'declined') expect(reply).toEqual(DECLINED);
          else expect(entitlementOf(reply)).toEqual(owned);
        });
      }
      expect(await approvedCharges(store)).toHaveLength(5);
    });
  });

  describe('after a crash', () => {
    async function crash(when, number = GOOD) {
      const { store, api } = await setUp(dying(when));
      expect((await api.buy(DEVICE, number, 'lost')).message).toContain('Try again');
      return { store, api: await startBackend(store) };
    }

    test.each([
      ['before', 'lost'],
      ['after', 'lost'],
      ['after', 'new'],
    ])('%s the charge, a retry with the %s key makes one charge', async (when, key) => {
      const { store, api } = await crash(when);
      const { transactionId } = await api.buy(DEVICE, GOOD, key);
      expect(await approvedCharges(store)).toMatchObject([{ transaction_id: transactionId }]);
    });

    test.each([
      ['before', false],
      ['after', true],
    ])('%s the charge, with no retry, isPro is %s', async (when, isPro) => {
      const { api } = await crash(when);
      expect((await api.entitlement(DEVICE)).isPro).toBe(isPro);
    });

    test('a decline that was not recorded stays with its own key', async () => {
      const { api } = await crash('after', BAD);
      expect((await api.buy(DEVICE, GOOD, 'new')).status).toBe('approved');
      expect(await api.buy(DEVICE, BAD, 'lost')).toEqual(DECLINED);
    });
  });

  describe('restoring', () => {
    test('the code brings the purchase to a new device, which is then never charged', async () => {
      const { store, api } = await setUp();
      const bought = await api.buy(DEVICE);
      const typed = ` ${bought.restoreCode.toLowerCase().replaceAll('-', ' ')} `;
      expect(await api.restore('new', typed)).toEqual(entitlementOf(bought));
      expect(await api.restore('new', typed)).toEqual(entitlementOf(bought));
      expect(await api.entitlement('new')).toEqual(entitlementOf(bought));
      expect(await api.entitlement(DEVICE)).toEqual(entitlementOf(bought));
      expect(await api.buy('new')).toEqual(bought);
      expect(await approvedCharges(store)).toHaveLength(1);
    });

    test.each(['0000-0000-0000-0000', '%'])('the wrong code %s gives nothing and takes nothing', async (code) => {
      const { api } = await setUp();
      const bought = await api.buy(DEVICE);
      expect(await api.restore('new', code)).toEqual({ isPro: false });
      expect(await api.restore(DEVICE, code)).toEqual(entitlementOf(bought));
    });
  });

  describe('guards', () => {
    test('bad input is refused, and stores nothing', async () => {
      const { store, api } = await setUp();
      const refusals = [
        [{ ...ORDER, productId: 'other' }, 400, 'productId'],
        [{ ...ORDER, deviceId: '' }, 400, 'deviceId'],
        [{ ...ORDER, card: undefined }, 400, 'card'],
        [{ ...ORDER, card: { ...card(), expMonth: 13 } }, 400, 'card.expMonth'],
        [{ ...ORDER, card: { ...card(), cvc: '12' } }, 400, 'card.cvc'],
        ['null', 400, 'body'],
        ['{', 400, 'cannot be read'],
        [{ ...ORDER, padding: 'x'.repeat(5000) }, 413, 'too large'],
      ] as const;
      for (const [body, status, words] of refusals) {
        const response = await api.post('purchase', body);
        expect([response.status, (await response.json()).message]).toEqual([status, expect.stringContaining(words)]);
      }
      expect((await fetch(`${api.url}entitlement`)).status).toBe(400);
      expect((await api.post('restore', { deviceId: DEVICE })).status).toBe(400);
      expect(await store.rows('select * from purchases')).toEqual([]);
    });

    test('each route is rate-limited by itself', async () => {
      const { api } = await setUp({ rateLimit: 2 });
      for (const call of [
        () => api.post('purchase', ORDER),
        () => fetch(`${api.url}entitlement?deviceId=${DEVICE}`),
        () => api.post('restore', { deviceId: DEVICE, restoreCode: 'x' }),
      ]) {
        const responses = [await call(), await call(), await call()];
        expect(responses.map(({ status }) => status)).toEqual([200, 200, 429]);
        expect(Number(responses[2].headers.get('retry-after'))).toBeGreaterThan(0);
      }
    });

    test.each([
      [undefined, 429],
      ['127.0.0.1', 200],
    ])('with the trusted proxy %s, a second forwarded address gets %i', async (trustProxy, status) => {
      const { api } = await setUp({ rateLimit: 1, trustProxy });
      await api.post('purchase', ORDER, { 'x-forwarded-for': '192.0.2.1' });
      expect((await api.post('purchase', ORDER, { 'x-forwarded-for': '192.0.2.2' })).status).toBe(status);
    });
  });

  test('no card, device id or restore code is in a store, a log or an error', async () => {
    const { store, api } = await setUp();
    const broken = await startBackend(store, dying('after'));
    await api.buy(DEVICE, BAD, DEVICE);
    const { restoreCode, transactionId } = await api.buy(DEVICE);
    await api.entitlement(DEVICE);
    await api.restore(`${DEVICE}-2`, restoreCode);
    const refusals = await Promise.all([
      broken.post('purchase', { ...ORDER, deviceId: `${DEVICE}-3` }),
      api.post('purchase', `x${GOOD}`),
      api.post('purchase', { ...ORDER, card: { ...card(`${GOOD} `), [GOOD]: DEVICE } }),
      api.post('purchase', { ...ORDER, card: { ...card(), cvc: `${CVC}x` } }),
      api.post('purchase', ORDER, { 'content-type': `text/${GOOD}` }),
      fetch(`${api.url}entitlement?deviceId=${DEVICE}&deviceId=${GOOD}`),
      fetch(`${api.url}${GOOD}?deviceId=${DEVICE}`),
      fetch(`${api.url}%zz${GOOD}?deviceId=${DEVICE}`),
    ]);
    expect(refusals.map(({ status }) => status)).toEqual([500, 400, 400, 400, 415, 400, 404, 400]);

    const tables = ['purchases', 'restorations', 'sandbox_charges'].map((table) =>
      store.rows(`select * from ${table}`),
    );
    const rows = JSON.stringify(await Promise.all(tables));
    const errors = (await Promise.all(refusals.map((response) => response.text()))).join();
    const log = [...api.log, ...broken.log].join();
    const files = store.files();
    // The search can find what is there.
    expect(files.some((file) => file.includes(transactionId))).toBe(true);
    expect(log).toContain('"route":"/entitlement"');
    expect(log).toContain('"msg":"failed"');

    const hashes = ['md5', 'sha1', 'sha256'].map((name) => createHash(name).update(GOOD).digest('hex'));
    for (const secret of [GOOD, BAD, DEVICE, restoreCode, restoreCode.replaceAll('-', ''), ...hashes]) {
      expect(
        [rows, errors, log, ...files].some((place) => place.includes(secret)),
        secret,
      ).toBe(false);
    }
    // Four digits occur by chance in hashes and times, so the CVC is sought as a value.
    expect(rows + errors + log).not.toMatch(new RegExp(`["':]${CVC}x?\\\\?["',}]`));
  });

  test('the first stored format opens whole', async () => {
    const store = await newStore();
    await store.run(readFileSync(new URL('fixtures/database-1.sql', import.meta.url), 'utf8'));
    const api = await startBackend(store);
    const owned = {
      isPro: true,
      transactionId: 'sandbox_b4071d31-f044-4c7e-a354-95872b02eed7',
      purchasedAt: 1799230899977,
      restoreCode: '6V6S-9S44-6WBV-FYJ3',
    };
    expect(await api.entitlement('buyer')).toEqual(owned);
    expect(await api.entitlement('restorer')).toEqual(owned);
    expect(await api.restore('new', owned.restoreCode)).toEqual(owned);
    expect(await api.buy('buyer', GOOD, 'declined-key')).toEqual(DECLINED);
    expect((await api.entitlement('charged-before-a-crash')).isPro).toBe(true);
  });

  test('a database from a later version is refused', async () => {
    const { store } = await setUp();
    await store.run("insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')");
    await expect(startBackend(store)).rejects.toThrow('999-later');
  });
}
