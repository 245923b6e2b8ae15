import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';

import { showToast } from '../../components/toast';
import { useHaptics } from '../../hooks/useHaptics';
import { useTranslator } from '../../hooks/useTranslator';
import type { OnboardingValues } from './onboardingForm';
import type { OnboardingParamList, StepName } from './steps';

/** Returns a function that opens `nextStep` if the fields of `fieldNames` are valid, and shows their errors otherwise. */
export function useAdvanceStep(
  fieldNames: readonly (keyof OnboardingValues)[],
  nextStep: StepName,
): () => Promise<void> {
  const navigation = useNavigation<NavigationProp<OnboardingParamList>>();
  const { t } = useTranslator();
  const playHaptic = useHaptics();
  const { trigger, getFieldState } = useFormContext<OnboardingValues>();
  return async () => {
    if (await trigger(fieldNames, { shouldFocus: true })) {
      navigation.navigate(nextStep);
      return;
    }
    playHaptic('error');
    // A text field scrolls into view when it takes the focus. The date field takes none, and can be off screen.
    if (fieldNames.find((name) => getFieldState(name).invalid) === 'employmentStart') {
      showToast({ type: 'error', message: t('onboarding.salary.startDateRequired') });
    }
  };
}
