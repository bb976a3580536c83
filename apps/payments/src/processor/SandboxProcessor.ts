import { randomUUID } from 'node:crypto';
import { DECLINES, sandboxCard, type Card } from '@video-stamp/model';
import cardValidator from 'card-validator';
import type { Database } from '../storage/tables';
import type { Charge, ChargeRequest, Processor } from './Processor';

/** A card lasts until its month has ended everywhere, which is at UTC-12. */
const hasExpired = ({ expYear, expMonth }: Card): boolean => Date.now() >= Date.UTC(expYear, expMonth, 1, 12);

/** Null if the card is approved. */
function declineMessage(card: Card): string | null {
  const known = sandboxCard(card.number);
  if (!known) return DECLINES['not-a-test-card'];
  if (hasExpired(card)) return DECLINES['card-expired'];
  return known.approves ? null : known.message;
}

/** Takes the listed test cards, and no money. Like a bank, it keeps books that outlive a crash of its caller. */
export class SandboxProcessor implements Processor {
  readonly sandbox = true;

  constructor(private readonly db: Database) {}

  async charge({ key, reference, card }: ChargeRequest): Promise<Charge> {
    await this.db
      .insertInto('sandbox_charges')
      .values({
        charge_key: key,
        reference,
        transaction_id: `sandbox_${randomUUID()}`,
        message: declineMessage(card),
        brand: cardValidator.number(card.number).card?.type ?? 'unknown',
        last4: card.number.slice(-4),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const charge = await this.find(key);
    if (!charge) throw new Error('The charge was not recorded.');
    return charge;
  }

  async find(key: string): Promise<Charge | undefined> {
    const row = await this.db
      .selectFrom('sandbox_charges')
      .selectAll()
      .where('charge_key', '=', key)
      .executeTakeFirst();
    if (!row) return undefined;
    const { reference, brand, last4, message, transaction_id: transactionId } = row;
    return message === null
      ? { reference, brand, last4, status: 'approved', transactionId }
      : { reference, brand, last4, status: 'declined', message };
  }
}
