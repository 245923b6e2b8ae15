import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';

import type { OnboardingValues } from './onboardingForm';
import type { OnboardingParamList, StepName } from './steps';

/** Returns a function that opens `nextStep` if the fields of `fieldNames` are valid, and shows their errors otherwise. */
export function useAdvanceStep(
  fieldNames: readonly (keyof OnboardingValues)[],
  nextStep: StepName,
): () => Promise<void> {
  const navigation = useNavigation<NavigationProp<OnboardingParamList>>();
  const { trigger } = useFormContext<OnboardingValues>();
  return async () => {
    if (await trigger(fieldNames, { shouldFocus: true })) {
      navigation.navigate(nextStep);
    }
  };
}
