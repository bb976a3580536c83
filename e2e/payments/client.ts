import { randomUUID } from 'node:crypto';

export const GOOD = '4242424242424242';
export const BAD = '4000000000000002';
export const CVC = '7319';

export const card = (number = GOOD) => ({ number, expMonth: 12, expYear: 2099, cvc: CVC });

/** Calls the backend at `url` as the app does. */
export function client(url: string) {
  const post = (route: string, body: unknown, headers = {}) =>
    fetch(url + route, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  const json = async (response: Promise<Response>) => (await response).json();
  return {
    url,
    post,
    buy: (deviceId: string, number = GOOD, key: string = randomUUID()) =>
      json(post('purchase', { productId: 'pro_lifetime', deviceId, card: card(number) }, { 'idempotency-key': key })),
    entitlement: (deviceId: string) => json(fetch(`${url}entitlement?${new URLSearchParams({ deviceId })}`)),
    restore: (deviceId: string, restoreCode: string) => json(post('restore', { deviceId, restoreCode })),
  };
}

export const entitlementOf = ({ status: _status, ...receipt }) => ({ isPro: true, ...receipt });
