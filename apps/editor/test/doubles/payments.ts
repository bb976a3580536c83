import { declineFor, NOT_BOUGHT, PRO_PRODUCT_ID, sandboxCard } from '@video-stamp/model';
import type { PaymentService } from '../../src/data/payments/PaymentService';

export const RECEIPT = { transactionId: 'txn_1', purchasedAt: 1709647620000, restoreCode: 'ABCD-EFGH-JKMN-PQRS' };

const owners = new Set();

const standIn: PaymentService = {
  product: async () => ({ productId: PRO_PRODUCT_ID, amount: 999, currency: 'USD', sandbox: true }),

  async purchase({ deviceId, card }) {
    const listed = sandboxCard(card.number);
    if (!listed.approves) return declineFor(listed.message);
    owners.add(deviceId);
    return { status: 'approved', ...RECEIPT };
  },

  async restore(deviceId, code) {
    if (code === RECEIPT.restoreCode) owners.add(deviceId);
    return owners.has(deviceId) ? { isPro: true, ...RECEIPT } : NOT_BOUGHT;
  },
};

/** A `PaymentService` whose answers are fixed, and chosen by the card's number. */
export const payments = {
  product: jest.fn(standIn.product),
  purchase: jest.fn(standIn.purchase),
  restore: jest.fn(standIn.restore),
  owners,
};
