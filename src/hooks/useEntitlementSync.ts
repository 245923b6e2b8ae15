import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshEntitlement } from '../store/entitlementSlice';
import { useAppDispatch } from '../store/hooks';
import { useServices } from './useServices';

/** Refreshes the entitlement at launch, on return to the foreground and when the store reports a change. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  useEffect(() => {
    const refresh = (): void => void dispatch(refreshEntitlement());
    const unsubscribeFromBilling = billing.subscribeToChanges(refresh);
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refresh();
    });
    refresh();
    return () => {
      unsubscribeFromBilling();
      appStateSubscription.remove();
    };
  }, [billing, dispatch]);
}
