import { useNavigation, useRoute } from '@react-navigation/native';
import { startTransition, useCallback, useState, useSyncExternalStore } from 'react';

import type { Ledger } from '../payroll/ledger';
import { useAppStore } from '../store/hooks';
import { selectLedger } from '../store/selectors';
import { useServices } from './useServices';

/**
 * For screens that the navigator shows only while a profile exists. A save renders only what is visible: a tab
 * in the background updates after the screen has settled, or when it is selected.
 */
export function useLedger(): Ledger {
  const store = useAppStore();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const { deferTask } = useServices();
  const [, setBackgroundRecords] = useState(store.getState().records);

  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelDeferredRender: (() => void) | undefined;
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = store.subscribe(() => {
        const state = navigation.getState();
        const isBackgroundTab = state?.type === 'tab' && state.routes[state.index]?.key !== routeKey;
        cancelDeferredRender?.();
        if (isBackgroundTab) {
          // `onChange` would render synchronously; a state update can be a transition.
          cancelDeferredRender = deferTask(() =>
            startTransition(() => setBackgroundRecords(store.getState().records)),
          );
        } else {
          onChange();
        }
      });
      return () => {
        cancelDeferredRender?.();
        removeFocusListener();
        removeStoreListener();
      };
    },
    [store, navigation, routeKey, deferTask],
  );

  return useSyncExternalStore(subscribe, () => selectLedger(store.getState()));
}
