import type { Card } from '@video-stamp/model';

export type ChargeRequest = Readonly<{
  /** The idempotency key: however often it is sent, and with whatever card, it makes one charge. */
  key: string;
  /** Kept with the charge, and given back with it. */
  reference: string;
  amount: number;
  currency: string;
  card: Card;
}>;

export type Charge = Readonly<
  { reference: string; brand: string; last4: string } & (
    { status: 'approved'; transactionId: string } | { status: 'declined'; message: string }
  )
>;

/** Whatever takes the money. Nothing else reads the card. */
export type Processor = Readonly<{
  sandbox: boolean;
  /** Gives the first charge that was made with the key. It throws if the outcome is not known. */
  charge(request: ChargeRequest): Promise<Charge>;
  /** The charge that was made with the key, if any. */
  find(key: string): Promise<Charge | undefined>;
}>;
