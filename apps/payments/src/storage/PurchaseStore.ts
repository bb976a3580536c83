import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from './tables';

export type PurchaseRow = Selectable<Tables['purchases']>;

export type NewPurchase = Pick<
  PurchaseRow,
  'id' | 'device_hash' | 'product_id' | 'amount' | 'currency' | 'restore_hash' | 'sealed_code'
>;

export type Settlement = Pick<PurchaseRow, 'request_hash' | 'transaction_id' | 'message' | 'brand' | 'last4'> & {
  status: 'approved' | 'declined';
};

/** Each write is one statement that is harmless when repeated, so instances need no lock and a kill leaves none. */
export class PurchaseStore {
  constructor(private readonly db: Database) {}

  /** The device's own purchase, pending or approved. */
  liveFor(deviceHash: string): Promise<PurchaseRow | undefined> {
    return (
      this.db
        .selectFrom('purchases')
        .selectAll()
        .where('device_hash', '=', deviceHash)
        // A literal, since a partial index is not sure to be chosen for a bound value.
        .where('status', '!=', sql.lit('declined' as const))
        .executeTakeFirst()
    );
  }

  /** The purchase that the device restored, with the code as sealed for that device. */
  async restoredFor(deviceHash: string): Promise<PurchaseRow | undefined> {
    const row = await this.db
      .selectFrom('restorations')
      .innerJoin('purchases', 'purchases.id', 'restorations.purchase_id')
      .selectAll('purchases')
      .select('restorations.sealed_code as own_code')
      .where('restorations.device_hash', '=', deviceHash)
      .executeTakeFirst();
    return row && { ...row, sealed_code: row.own_code };
  }

  settledBy(requestHash: string): Promise<PurchaseRow | undefined> {
    return this.db
      .selectFrom('purchases')
      .selectAll()
      .where('request_hash', '=', requestHash)
      .orderBy('settled_at')
      .executeTakeFirst();
  }

  approvedWith(restoreHash: string): Promise<PurchaseRow | undefined> {
    return this.db
      .selectFrom('purchases')
      .selectAll()
      .where('restore_hash', '=', restoreHash)
      .where('status', '=', 'approved')
      .executeTakeFirst();
  }

  /** Does nothing if the device has a live purchase. */
  async open(purchase: NewPurchase): Promise<void> {
    await this.db
      .insertInto('purchases')
      .values({ ...purchase, status: 'pending', created_at: Date.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  /** Does nothing if the purchase is settled. */
  async settle(id: string, settlement: Settlement): Promise<void> {
    await this.db
      .updateTable('purchases')
      .set({ ...settlement, settled_at: Date.now() })
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .execute();
  }

  async addRestoration(restoration: Omit<Tables['restorations'], 'created_at'>): Promise<void> {
    await this.db
      .insertInto('restorations')
      .values({ ...restoration, created_at: Date.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
