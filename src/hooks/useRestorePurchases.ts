import { useState } from 'react';

import { showToast } from '../components/toast';
import { restoreEntitlement } from '../store/entitlementSlice';
import { useAppDispatch } from '../store/hooks';
import { useBillingFeedback } from './useBillingFeedback';
import { useTranslator } from './useTranslator';

interface PurchaseRestoration {
  isRestoring: boolean;
  /** Tells the user the outcome in a toast, and never rejects. */
  restorePurchases(): Promise<void>;
}

export function useRestorePurchases(): PurchaseRestoration {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const { reportSuccess, reportFailure } = useBillingFeedback();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    try {
      if (await dispatch(restoreEntitlement())) {
        reportSuccess(t('pro.restored'));
      } else {
        showToast({ type: 'info', message: t('pro.nothingToRestore') });
      }
    } catch (error) {
      reportFailure(error);
    }
    setIsRestoring(false);
  }

  return { isRestoring, restorePurchases };
}
