import type { Product } from '@video-stamp/model';
import { useEffect, useState } from 'react';
import { payments } from '../../data/payments';
import { failureOf } from '../../stores/purchases';

export type ProductState = { status: 'loading' } | { status: 'known'; product: Product } | ReturnType<typeof failureOf>;

/** The product as the backend gives it, and a way to ask again. */
export function useProduct(): [ProductState, () => void] {
  const [state, setState] = useState<ProductState>({ status: 'loading' });
  const loading = state.status === 'loading';
  useEffect(() => {
    if (!loading) return;
    void payments
      .product()
      .then((product): ProductState => ({ status: 'known', product }), failureOf)
      .then(setState);
  }, [loading]);
  return [state, () => setState({ status: 'loading' })];
}
