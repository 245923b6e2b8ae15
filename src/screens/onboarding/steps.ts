/** The steps after the welcome screen, in order. */
export const STEP_NAMES = ['SalaryStep', 'OvertimeStep', 'DetailsStep'] as const;
export type StepName = (typeof STEP_NAMES)[number];

export type OnboardingParamList = Record<'Welcome' | StepName, undefined>;
