import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ProductId, Purchase } from '../services/billing';
import type { AppState, AppThunk } from './createStore';
import { applyOfflineLimit, createEntitlement, type Entitlement } from './entitlement';

const STORAGE_KEY = 'entitlement';

interface EntitlementState {
  /** Null until the store has answered once on this installation. */
  current: Entitlement | null;
  /** Increases on every update, so that a slow query cannot overwrite a later purchase or query. */
  revision: number;
}

const initialState: EntitlementState = { current: null, revision: 0 };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    setEntitlement: (state, action: PayloadAction<Entitlement | null>) => ({
      current: action.payload,
      revision: state.revision + 1,
    }),
  },
});

const { setEntitlement } = entitlementSlice.actions;

export const selectEntitlement = (state: AppState): Entitlement | null => state.entitlement.current;
export const selectIsPro = (state: AppState): boolean => state.entitlement.current?.isPro ?? false;

function saveEntitlement(entitlement: Entitlement | null): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    dispatch(setEntitlement(entitlement));
    // A failed write must not fail a purchase: the next store query rebuilds the cache.
    services.storage.setItem(STORAGE_KEY, JSON.stringify(entitlement)).catch(() => undefined);
  };
}

/** Reads the cached entitlement without contacting the store. Rejects if the cache is unreadable. */
export function loadEntitlement(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const json = await services.storage.getItem(STORAGE_KEY);
    const cached = JSON.parse(json ?? 'null') as Entitlement | null;
    dispatch(setEntitlement(cached && applyOfflineLimit(cached, services.getNow())));
  };
}

/** Applies the offline limit, then replaces the entitlement with the store's answer, if there is one. */
export function refreshEntitlement(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const cached = selectEntitlement(getState());
    dispatch(saveEntitlement(cached && applyOfflineLimit(cached, services.getNow())));

    const { revision } = getState().entitlement;
    const purchase = await services.billing.currentEntitlement().catch(() => undefined);
    if (purchase !== undefined && getState().entitlement.revision === revision) {
      dispatch(saveEntitlement(createEntitlement(purchase, services.getNow())));
    }
  };
}

/** Rejects with a `BillingError` and leaves the entitlement unchanged unless the purchase completes. */
export function purchaseProduct(productId: ProductId): AppThunk<Promise<Purchase>> {
  return async (dispatch, _getState, { services }) => {
    const purchase = await services.billing.purchase(productId);
    dispatch(saveEntitlement(createEntitlement(purchase, services.getNow())));
    return purchase;
  };
}

/** Resolves to null if the store account has no active purchase. Rejects with a `BillingError`. */
export function restoreEntitlement(): AppThunk<Promise<Purchase | null>> {
  return async (dispatch, _getState, { services }) => {
    const purchase = await services.billing.restore();
    dispatch(saveEntitlement(createEntitlement(purchase, services.getNow())));
    return purchase;
  };
}
