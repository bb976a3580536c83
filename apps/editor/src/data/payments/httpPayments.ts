import { readEntitlementReply, readProduct, readPurchaseReply, SECOND_MS } from '@video-stamp/model';
import { parseJson } from '../parseJson';
import { PaymentFailure, type PaymentService } from './PaymentService';

const TIMEOUT_MS = 15 * SECOND_MS;
const TOO_MANY_REQUESTS = 429;

type Answer = { ok: boolean; status: number; body: unknown };

/** The time limit covers the body too. */
async function exchange(url: string, init: RequestInit): Promise<Answer> {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), TIMEOUT_MS);
  try {
    // A redirect could carry the card to an address that was never checked.
    const response = await fetch(url, { ...init, redirect: 'error', credentials: 'omit', signal: limit.signal });
    return { ok: response.ok, status: response.status, body: parseJson(await response.text()) };
  } catch {
    throw new PaymentFailure(limit.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
  }
}

const post = (body: object, headers?: Record<string, string>): RequestInit => ({
  method: 'POST',
  headers: { 'Content-Type': 'application/json', ...headers },
  body: JSON.stringify(body),
});

export function httpPayments(address: () => string): PaymentService {
  async function ask<Reply>(route: string, read: (body: unknown) => Reply | null, init = {}): Promise<Reply> {
    const { ok, status, body } = await exchange(address() + route, init);
    const reply = ok ? read(body) : null;
    if (reply === null) throw new PaymentFailure(status === TOO_MANY_REQUESTS ? 'too-many-tries' : 'bad-reply');
    return reply;
  }

  return {
    product: () => ask('/product', readProduct),
    purchase: (request, key) => ask('/purchase', readPurchaseReply, post(request, { 'Idempotency-Key': key })),
    restore: (deviceId, restoreCode) =>
      restoreCode === undefined
        ? ask(`/entitlement?deviceId=${encodeURIComponent(deviceId)}`, readEntitlementReply)
        : ask('/restore', readEntitlementReply, post({ deviceId, restoreCode })),
  };
}
