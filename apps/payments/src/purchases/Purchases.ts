import { randomUUID } from 'node:crypto';
import {
  declineFor,
  NOT_BOUGHT,
  PRO_PRODUCT_ID,
  type EntitlementReply,
  type Product,
  type PurchaseReply,
  type PurchaseRequest,
  type RestoreRequest,
} from '@video-stamp/model';
import type { Charge, Processor } from '../processor/Processor';
import type { PurchaseRow, PurchaseStore } from '../storage/PurchaseStore';
import { newRestoreCode, tidyRestoreCode } from './restoreCode';
import { deviceHash, requestHash, restoreHash, seal, unseal } from './secrets';

type Receipt = { transactionId: string; purchasedAt: number; restoreCode: string };

const PRICE = { amount: 999, currency: 'USD' };

const receiptOf = (row: PurchaseRow, deviceId: string): Receipt => ({
  transactionId: String(row.transaction_id),
  purchasedAt: Number(row.settled_at),
  restoreCode: unseal(row.sealed_code, deviceId),
});

const replyOf = (row: PurchaseRow, deviceId: string): PurchaseReply =>
  row.status === 'approved' ? { status: 'approved', ...receiptOf(row, deviceId) } : declineFor(String(row.message));

/**
 * A purchase is stored as pending before it is charged, and its id is the processor's idempotency key. A device has
 * one live purchase, so its retries share one charge, on whichever instance and after whatever crash.
 */
export class Purchases {
  constructor(
    private readonly store: PurchaseStore,
    private readonly processor: Processor,
  ) {}

  product(): Product {
    return { productId: PRO_PRODUCT_ID, ...PRICE, sandbox: this.processor.sandbox };
  }

  async buy({ deviceId, card }: PurchaseRequest, idempotencyKey: string = randomUUID()): Promise<PurchaseReply> {
    const reference = requestHash(deviceId, idempotencyKey);
    // If the shared charge was declined for another request's card, this one goes round again for its own.
    for (;;) {
      const current = await this.current(deviceId);
      // Read second, so that a decline that this key has just had is never followed by a new charge.
      const answered = await this.store.settledBy(reference);
      if (answered) return replyOf(answered, deviceId);
      if (current?.status === 'approved') return replyOf(current, deviceId);
      if (current) {
        const { id: key, amount, currency } = current;
        await this.record(key, await this.processor.charge({ key, reference, amount, currency, card }));
      } else {
        await this.open(deviceId);
      }
    }
  }

  async entitlement(deviceId: string): Promise<EntitlementReply> {
    let current = await this.current(deviceId);
    // The server may have died between charging and recording, and the app need never send that request again.
    const charge = current?.status === 'pending' && (await this.processor.find(current.id));
    if (current && charge) {
      await this.record(current.id, charge);
      current = await this.current(deviceId);
    }
    return current?.status === 'approved' ? { isPro: true, ...receiptOf(current, deviceId) } : NOT_BOUGHT;
  }

  /** A wrong code changes nothing: the answer is what the device had. */
  async restore({ deviceId, restoreCode }: RestoreRequest): Promise<EntitlementReply> {
    const code = tidyRestoreCode(restoreCode);
    const purchase = await this.store.approvedWith(restoreHash(code));
    if (purchase) {
      const sealed_code = seal(code, deviceId);
      await this.store.addRestoration({ device_hash: deviceHash(deviceId), purchase_id: purchase.id, sealed_code });
    }
    return this.entitlement(deviceId);
  }

  /** What the device bought, else what it restored, else what it has begun to buy. */
  private async current(deviceId: string): Promise<PurchaseRow | undefined> {
    const device = deviceHash(deviceId);
    const own = await this.store.liveFor(device);
    return own?.status === 'approved' ? own : ((await this.store.restoredFor(device)) ?? own);
  }

  private open(deviceId: string): Promise<void> {
    const code = newRestoreCode();
    return this.store.open({
      id: randomUUID(),
      device_hash: deviceHash(deviceId),
      product_id: PRO_PRODUCT_ID,
      ...PRICE,
      restore_hash: restoreHash(code),
      sealed_code: seal(code, deviceId),
    });
  }

  private record(id: string, charge: Charge): Promise<void> {
    return this.store.settle(id, {
      status: charge.status,
      request_hash: charge.reference,
      brand: charge.brand,
      last4: charge.last4,
      transaction_id: charge.status === 'approved' ? charge.transactionId : null,
      message: charge.status === 'declined' ? charge.message : null,
    });
  }
}
