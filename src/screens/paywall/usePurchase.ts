import { useRef, useState } from 'react';

import { useBillingFeedback } from '../../hooks/useBillingFeedback';
import { useConfirm } from '../../hooks/useConfirm';
import { useTranslator } from '../../hooks/useTranslator';
import { BillingError, type Plan, PRODUCT_IDS } from '../../services/billing';
import { purchaseProduct, selectIsPro } from '../../store/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface PurchaseFlow {
  /** The plan whose purchase the user is waiting for. */
  awaitedPlan: Plan | null;
  /** The latest plan whose purchase the store deferred until its payment is approved. */
  pendingPlan: Plan | null;
  buyPlan(plan: Plan): Promise<void>;
  /** Stops waiting. The store request cannot be aborted, so it still unlocks Pro if it succeeds. */
  cancelWait(): void;
}

export function usePurchase(): PurchaseFlow {
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const { t } = useTranslator();
  const confirm = useConfirm();
  const { reportSuccess, reportFailure } = useBillingFeedback();
  const [awaitedPlan, setAwaitedPlan] = useState<Plan | null>(null);
  const [pendingPlan, setPendingPlan] = useState<Plan | null>(null);
  const awaitedRequest = useRef<Promise<unknown>>(null);

  function cancelWait(): void {
    awaitedRequest.current = null;
    setAwaitedPlan(null);
  }

  function confirmLifetimeUpgrade(): Promise<boolean> {
    return confirm({
      title: t('pro.lifetimeWarning.title'),
      message: t('pro.lifetimeWarning.message'),
      confirmLabel: t('common.continue'),
    });
  }

  async function buyPlan(plan: Plan): Promise<void> {
    if (isPro && plan === 'lifetime' && !(await confirmLifetimeUpgrade())) return;
    if (awaitedRequest.current !== null) return;

    const request = dispatch(purchaseProduct(PRODUCT_IDS[plan]));
    awaitedRequest.current = request;
    setAwaitedPlan(plan);
    try {
      const { productId } = await request;
      reportSuccess(t(productId === PRODUCT_IDS[plan] ? 'pro.purchased' : 'pro.planChangeScheduled'));
    } catch (error) {
      if (error instanceof BillingError && error.failure === 'pending') setPendingPlan(plan);
      if (awaitedRequest.current === request) reportFailure(error);
    }
    if (awaitedRequest.current === request) cancelWait();
  }

  return { awaitedPlan, pendingPlan, buyPlan, cancelWait };
}
