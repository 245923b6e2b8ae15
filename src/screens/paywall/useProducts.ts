import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { Product } from '../../services/billing';
import { refreshEntitlement } from '../../store/entitlementSlice';
import { useAppDispatch } from '../../store/hooks';

interface ProductQuery {
  /** Undefined while loading, and empty when the store is unreachable or sells nothing to this account. */
  products: Product[] | undefined;
  reloadProducts(): void;
}

/** Also refreshes the entitlement, so that a user who already owns Pro is not asked to pay again. */
export function useProducts(): ProductQuery {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const [products, setProducts] = useState<Product[]>();
  const isLoading = products === undefined;

  useEffect(() => {
    if (isLoading) {
      void dispatch(refreshEntitlement());
      billing.getProducts().then(setProducts, () => setProducts([]));
    }
  }, [billing, dispatch, isLoading]);

  return { products, reloadProducts: () => setProducts(undefined) };
}
