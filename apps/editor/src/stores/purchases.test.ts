import { Platform } from 'react-native';
import { payments, RECEIPT } from '../../test/doubles/payments';
import { keychain } from '../../test/doubles/secureStore';
import stored from '../../test/fixtures/vault-v1.json';
import { PaymentFailure } from '../data/payments/PaymentService';
import { vault } from '../platform/vault';
import { entitlementStore } from './entitlement';
import { purchases } from './purchases';

jest.mock('../data/payments', () => require('../../test/doubles/payments'));

const GOOD = { number: '4242424242424242', expMonth: 12, expYear: 2040, cvc: '987' };
const BAD = { ...GOOD, number: '4000000000000002' };

const keys = () => payments.purchase.mock.calls.map(([, key]) => key);
const timeOut = () => payments.purchase.mockRejectedValueOnce(new PaymentFailure('timeout'));
const loadFixture = () => Object.entries(stored).forEach(([key, value]) => keychain.set(key, value));

beforeEach(async () => {
  payments.owners.clear();
  keychain.clear();
  await entitlementStore.load();
});

test('a purchase is kept, and its card is not', async () => {
  expect(await purchases.buy(GOOD)).toEqual({ status: 'pro' });
  await entitlementStore.load();
  expect(entitlementStore.value).toMatchObject({ isPro: true, ...RECEIPT });
  expect([...keychain.values()].join()).not.toMatch(/42424242|"987"/);
});

test('the key is saved before sending, and used again after a timeout', async () => {
  let saved;
  payments.purchase.mockImplementationOnce(async () => {
    saved = keychain.get('purchaseAttempt');
    throw new PaymentFailure('timeout');
  });
  expect(await purchases.buy(GOOD)).toEqual({ status: 'failed', reason: 'timeout' });
  await purchases.buy(GOOD);
  expect(keys()).toEqual([JSON.parse(saved).key, JSON.parse(saved).key]);
});

test('a decline, or another card, gets a new key', async () => {
  expect(await purchases.buy(BAD)).toMatchObject({ status: 'declined', code: 'card-declined' });
  expect(entitlementStore.value.isPro).toBe(false);
  timeOut();
  await purchases.buy(BAD);
  await purchases.buy(GOOD);
  expect(new Set(keys()).size).toBe(3);
});

test('a purchase whose answer was lost is found, and nothing else is asked after', async () => {
  await purchases.settle();
  expect(payments.restore).not.toHaveBeenCalled();
  timeOut();
  await purchases.buy(GOOD);
  payments.owners.add(payments.purchase.mock.calls[0][0].deviceId);
  await purchases.settle();
  await purchases.settle();
  expect(entitlementStore.value.isPro).toBe(true);
  expect(payments.restore).toHaveBeenCalledTimes(1);
});

test('no answer and no failure takes Pro away', async () => {
  loadFixture();
  await entitlementStore.load();
  expect(await purchases.restore()).toEqual({ status: 'not-found' });
  payments.restore.mockRejectedValueOnce(new PaymentFailure('bad-reply'));
  await purchases.settle();
  await purchases.buy(BAD);
  expect(entitlementStore.value.isPro).toBe(true);
  expect(keychain.get('entitlement')).toBe(stored.entitlement);
});

test('the first stored format opens whole', async () => {
  loadFixture();
  await entitlementStore.load();
  expect(entitlementStore.value).toEqual(JSON.parse(stored.entitlement));
  await purchases.buy(GOOD);
  const deviceId = Platform.OS === 'ios' ? stored.deviceId : 'android-dd96dec43fb81c97';
  const { key } = JSON.parse(stored.purchaseAttempt);
  expect(payments.purchase).toHaveBeenCalledWith(expect.objectContaining({ deviceId }), key);
});

test.each(['{"isPro":tr', 'null', '[]', '{"isPro":"yes"}'])('the damaged entitlement %s is Free', async (text) => {
  keychain.set('entitlement', text);
  await entitlementStore.load();
  expect(entitlementStore.value).toEqual({ isPro: false });
});

test('a vault that cannot be read does not stop the start', async () => {
  jest.spyOn(vault, 'get').mockRejectedValueOnce(new Error('locked'));
  await expect(entitlementStore.load()).resolves.toBeUndefined();
});

test('nothing is sent if the key cannot be saved', async () => {
  jest.spyOn(vault, 'set').mockRejectedValueOnce(new Error('full'));
  expect(await purchases.buy(GOOD)).toEqual({ status: 'failed', reason: 'storage' });
  expect(payments.purchase).not.toHaveBeenCalled();
});

test('a purchase that cannot be written holds for now, and is found at the next start', async () => {
  timeOut();
  await purchases.buy(GOOD);
  jest.spyOn(vault, 'set').mockRejectedValueOnce(new Error('full'));
  await purchases.buy(GOOD);
  expect(entitlementStore).toMatchObject({ value: { isPro: true }, unsaved: true });
  await entitlementStore.load();
  await purchases.settle();
  expect(entitlementStore).toMatchObject({ value: { isPro: true }, unsaved: false });
});
