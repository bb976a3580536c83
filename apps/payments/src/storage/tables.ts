import type { ColumnType, Kysely } from 'kysely';

/** PostgreSQL's driver reads a 64-bit integer as text. */
type EpochMs = ColumnType<number | string, number, number>;

/** One row per attempt to buy. A device has at most one that is not declined. */
type PurchaseTable = {
  id: string;
  device_hash: string;
  product_id: string;
  amount: number;
  currency: string;
  status: 'pending' | 'approved' | 'declined';
  created_at: EpochMs;
  restore_hash: string;
  sealed_code: string;
  request_hash: string | null;
  transaction_id: string | null;
  message: string | null;
  brand: string | null;
  last4: string | null;
  settled_at: EpochMs | null;
};

/** A device that got another device's purchase with its restore code. */
type RestorationTable = { device_hash: string; purchase_id: string; sealed_code: string; created_at: EpochMs };

/** The sandbox's own books, which stand for a bank's. `message` is null for an approved charge. */
type SandboxChargeTable = {
  charge_key: string;
  reference: string;
  transaction_id: string;
  message: string | null;
  brand: string;
  last4: string;
};

export type Tables = { purchases: PurchaseTable; restorations: RestorationTable; sandbox_charges: SandboxChargeTable };

export type Database = Kysely<Tables>;
