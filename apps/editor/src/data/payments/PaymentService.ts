import type { EntitlementReply, Product, PurchaseReply, PurchaseRequest } from '@video-stamp/model';

/** Every call either answers or rejects with a `PaymentFailure`. */
export type PaymentService = {
  product(): Promise<Product>;
  purchase(request: PurchaseRequest, idempotencyKey: string): Promise<PurchaseReply>;
  /** What this device has bought or, given a code, the purchase that the code belongs to. */
  restore(deviceId: string, restoreCode?: string): Promise<EntitlementReply>;
};

export type FailureReason =
  'offline' | 'timeout' | 'too-many-tries' | 'bad-reply' | 'no-backend' | 'insecure-backend' | 'storage';

/** It carries no cause, since a request's error may quote the card or the device's id. */
export class PaymentFailure extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason) {
    super(reason);
    this.reason = reason;
  }
}
