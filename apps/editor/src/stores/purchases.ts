import { PRO_PRODUCT_ID, type Card, type Decline, type EntitlementReply } from '@video-stamp/model';
import { randomUUID } from 'expo-crypto';
import { payments } from '../data/payments';
import { openAttempt } from '../data/payments/openAttempt';
import { PaymentFailure, type FailureReason } from '../data/payments/PaymentService';
import { deviceId } from '../platform/deviceId';
import { entitlementStore } from './entitlement';

export type Outcome =
  { status: 'pro' } | Decline | { status: 'not-found' } | { status: 'failed'; reason: FailureReason };

/** Whatever the service did not raise came from the vault. */
export const failureOf = (error: unknown): Extract<Outcome, { status: 'failed' }> => ({
  status: 'failed',
  reason: error instanceof PaymentFailure ? error.reason : 'storage',
});

/** The only writer of the entitlement, so no answer and no failure takes Pro away. */
async function grant(reply: Omit<EntitlementReply, 'isPro'>): Promise<Outcome> {
  await entitlementStore.save({ ...entitlementStore.value, ...reply, isPro: true, lastVerifiedAt: Date.now() });
  // An attempt that stays open makes the next start ask again.
  if (!entitlementStore.unsaved) await openAttempt.close();
  return { status: 'pro' };
}

/** Another card is another attempt, or it would be given the first card's decline. A device is charged once anyway. */
async function idempotencyKey({ number }: Card): Promise<string> {
  const lastFour = number.slice(-4);
  const open = await openAttempt.read();
  if (open?.lastFour === lastFour) return open.key;
  const key = randomUUID();
  await openAttempt.write({ key, lastFour });
  return key;
}

async function buy(card: Card): Promise<Outcome> {
  const request = { productId: PRO_PRODUCT_ID, deviceId: await deviceId(), card };
  const reply = await payments.purchase(request, await idempotencyKey(card));
  if (reply.status === 'declined') {
    await openAttempt.close();
    return reply;
  }
  const { transactionId, purchasedAt, restoreCode } = reply;
  return grant({ transactionId, purchasedAt, restoreCode });
}

async function restore(code?: string): Promise<Outcome> {
  const reply = await payments.restore(await deviceId(), code);
  return reply.isPro ? grant(reply) : { status: 'not-found' };
}

/** No call rejects. */
export const purchases = {
  buy: (card: Card): Promise<Outcome> => buy(card).catch(failureOf),

  restore: (code?: string): Promise<Outcome> => restore(code).catch(failureOf),

  /** Finds a purchase whose answer never came. Without one, it stays off the network. */
  async settle(): Promise<void> {
    if (await openAttempt.read()) await purchases.restore();
  },
};
