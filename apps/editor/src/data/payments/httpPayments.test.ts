import { backendAddress } from './backendAddress';
import { httpPayments } from './httpPayments';

const fetched = jest.fn();
const service = httpPayments(() => 'https://pay.test');
const answer = (status, body) => fetched.mockResolvedValue({ ok: status < 300, status, text: async () => body });

beforeAll(() => Object.defineProperty(globalThis, 'fetch', { value: fetched }));
afterEach(() => jest.useRealTimers());

test.each([
  [undefined, 'http://127.0.0.1:4780', 'http://127.0.0.1:4780/api'],
  ['', 'https://app.test', 'https://app.test/api'],
  ['https://pay.test/v1/', undefined, 'https://pay.test/v1'],
  ['http://localhost:1', undefined, 'http://localhost:1'],
  ['http://[::1]:1', undefined, 'http://[::1]:1'],
])('the setting %j on the page %j is %j', (setting, page, address) => {
  expect(backendAddress(setting, page)).toBe(address);
});

test.each([
  [undefined, undefined, 'no-backend'],
  ['pay.test', undefined, 'no-backend'],
  [undefined, 'http://app.test', 'insecure-backend'],
  ['http://pay.test', 'https://app.test', 'insecure-backend'],
  ['http://127.0.0.1.pay.test', undefined, 'insecure-backend'],
  ['http://localhost@pay.test', undefined, 'insecure-backend'],
])('the setting %j on the page %j sends nothing', async (setting, page, reason) => {
  await expect(httpPayments(() => backendAddress(setting, page)).product()).rejects.toMatchObject({ reason });
  expect(fetched).not.toHaveBeenCalled();
});

test.each([
  [200, '<html>Sign in to the Wi-Fi</html>', 'bad-reply'],
  [200, '', 'bad-reply'],
  [200, '{"isPro":"true","status":"approved"}', 'bad-reply'],
  [200, '{"isPro":true,"status":"declined"}', 'bad-reply'],
  [500, '{"isPro":false,"status":"declined","message":"No"}', 'bad-reply'],
  [429, '{}', 'too-many-tries'],
])('%i %s is no answer', async (status, body, reason) => {
  answer(status, body);
  for (const call of [service.product, () => service.purchase({}, 'key'), () => service.restore('device')])
    await expect(call()).rejects.toMatchObject({ reason });
});

test('fields that the app does not know are dropped', async () => {
  answer(200, '{"isPro":true,"transactionId":"t","card":"4242"}');
  expect(await service.restore('a&b')).toEqual({ isPro: true, transactionId: 't' });
  expect(fetched.mock.calls[0][0]).toBe('https://pay.test/entitlement?deviceId=a%26b');
});

test('an approval needs only its transaction', async () => {
  answer(200, '{"transactionId":"t","status":"approved"}');
  expect(await service.purchase({}, 'key')).toEqual({ status: 'approved', transactionId: 't' });
});

test('a network error is passed on without its text', async () => {
  fetched.mockRejectedValue(new Error('4242424242424242'));
  const error = await service.purchase({}, 'key').catch((thrown) => thrown);
  expect([error.message, error.cause]).toEqual(['offline', undefined]);
});

test('a reply whose body stalls times out at 15 s', async () => {
  jest.useFakeTimers();
  fetched.mockImplementation(async (_, { signal }) => ({
    text: () => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  }));
  const failed = jest.fn();
  service.purchase({}, 'key').catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls[0][0].reason).toBe('timeout');
});
