import Joi from 'joi';
import { PRO_PRODUCT_ID, type Entitlement, type EntitlementReply, type Product, type PurchaseReply } from './contract';
import { DECLINE_CODES } from './declines';

const text = Joi.string().max(500);
/** The greatest value is the last that a `Date` holds. */
const instant = Joi.number().min(0).max(8.64e15);

const product = Joi.object<Product>({
  productId: Joi.valid(PRO_PRODUCT_ID).required(),
  amount: Joi.number().integer().min(0).required(),
  currency: Joi.string()
    .pattern(/^[A-Za-z]{3}$/)
    .required(),
  sandbox: Joi.boolean().required(),
});

const purchase = Joi.alternatives<PurchaseReply>(
  Joi.object({
    status: Joi.valid('approved').required(),
    transactionId: text.required(),
    // A buyer has paid by now, so a receipt that lacks these must not cost them Pro.
    purchasedAt: instant,
    restoreCode: text,
  }),
  Joi.object({
    status: Joi.valid('declined').required(),
    // A later backend may have more codes, and its decline must still be shown.
    code: Joi.any().when(Joi.invalid(...DECLINE_CODES), { then: Joi.any().strip() }),
    message: text.required(),
  }),
);

const entitlement = Joi.object<Entitlement>({
  isPro: Joi.boolean().required(),
  transactionId: text,
  purchasedAt: instant,
  lastVerifiedAt: instant,
  restoreCode: text,
});

const entitlementReply = entitlement.keys({ transactionId: text.when('isPro', { is: true, then: Joi.required() }) });

/** Gives null for anything else. Unknown fields are dropped, so that a backend may add some and none is stored. */
const reader =
  <Value>(schema: Joi.AnySchema<Value>) =>
  (data: unknown): Value | null => {
    const result = schema.required().validate(data, { convert: false, stripUnknown: true });
    return result.error ? null : result.value;
  };

export const readProduct = reader<Product>(product);
export const readPurchaseReply = reader<PurchaseReply>(purchase);
export const readEntitlementReply = reader<EntitlementReply>(entitlementReply);
export const readEntitlement = reader<Entitlement>(entitlement);
