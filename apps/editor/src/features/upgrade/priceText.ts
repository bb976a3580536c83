import type { Product } from '@video-stamp/model';

/** The amount is in the currency's smallest unit, which is a cent of a dollar but a whole yen. */
export function priceText({ amount, currency }: Pick<Product, 'amount' | 'currency'>, language: string): string {
  const money = new Intl.NumberFormat(language, { style: 'currency', currency });
  return money.format(amount / 10 ** (money.resolvedOptions().maximumFractionDigits ?? 2));
}
