import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { Ledger } from '../payroll/ledger';
import { useAppStore } from '../store/hooks';
import { selectLedger } from '../store/selectors';

/**
 * For screens that the navigator shows only while a profile exists. A tab in the background catches up when it
 * is selected, so that a save renders only what is visible.
 */
export function useLedger(): Ledger {
  const store = useAppStore();
  const navigation = useNavigation();
  const routeKey = useRoute().key;

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = store.subscribe(() => {
        const state = navigation.getState();
        const isBackgroundTab = state?.type === 'tab' && state.routes[state.index]?.key !== routeKey;
        if (!isBackgroundTab) {
          onChange();
        }
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [store, navigation, routeKey],
  );

  return useSyncExternalStore(subscribe, () => selectLedger(store.getState()));
}
