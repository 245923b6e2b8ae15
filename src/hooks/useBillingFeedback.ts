import { showToast } from '../components/toast';
import { BillingError } from '../services/billing';
import { useHaptics } from './useHaptics';
import { useTranslator } from './useTranslator';

interface BillingFeedback {
  reportSuccess(message: string): void;
  /** Shows nothing for a cancelled or pending request, which is not an error. */
  reportFailure(error: unknown): void;
}

export function useBillingFeedback(): BillingFeedback {
  const { t } = useTranslator();
  const playHaptic = useHaptics();
  return {
    reportSuccess(message) {
      playHaptic('success');
      showToast({ type: 'success', message });
    },
    reportFailure(error) {
      const failure = error instanceof BillingError ? error.failure : 'refused';
      if (failure === 'unreachable' || failure === 'refused') {
        playHaptic('error');
        showToast({ type: 'error', message: t(`pro.failures.${failure}`) });
      }
    },
  };
}
