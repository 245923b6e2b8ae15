import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The steps after the welcome screen, in order. */
export const STEP_NAMES = ['SalaryStep', 'OvertimeStep', 'DetailsStep'] as const;
export type StepName = (typeof STEP_NAMES)[number];

export type OnboardingParamList = Record<'Welcome' | StepName, undefined>;
export type StepProps = NativeStackScreenProps<OnboardingParamList>;
