import { fillField, tap } from '../fixtures';
import { enterSalary } from '../onboardingSteps';

const FIRST_LAUNCH = { demo: 'empty' };
const ANSWERS = { amount: '67500' };

async function openOvertimeStep(page, translator) {
  await enterSalary(page, ANSWERS, translator);
  await tap(page, translator.t('common.continue'));
  await page.getByRole('heading', { name: translator.t('onboarding.overtime.title') }).waitFor();
}

async function openDetailsStep(page, translator) {
  await openOvertimeStep(page, translator);
  await tap(page, translator.t('common.continue'));
}

export const scenes = [
  { name: 'onboarding-welcome', options: FIRST_LAUNCH },
  {
    name: 'onboarding-salary-empty',
    options: FIRST_LAUNCH,
    prepare: (page, { t }) => tap(page, t('onboarding.start')),
  },
  {
    name: 'onboarding-salary-errors',
    options: FIRST_LAUNCH,
    async prepare(page, { t }) {
      await tap(page, t('onboarding.start'));
      await tap(page, t('common.continue'));
    },
  },
  {
    name: 'onboarding-start-date-missing',
    options: FIRST_LAUNCH,
    async prepare(page, { t }) {
      await tap(page, t('onboarding.start'));
      await fillField(page, t('profile.monthlyAmount'), ANSWERS.amount);
      await tap(page, t('common.continue'));
      await page.getByTestId('toast').waitFor();
    },
  },
  {
    name: 'onboarding-salary',
    options: FIRST_LAUNCH,
    prepare: (page, translator) => enterSalary(page, ANSWERS, translator),
  },
  {
    name: 'onboarding-below-minimum-wage',
    options: FIRST_LAUNCH,
    prepare: (page, translator) => enterSalary(page, { salaryType: 'net', amount: '30000' }, translator),
  },
  {
    name: 'onboarding-missing-tables',
    options: { ...FIRST_LAUNCH, now: '2028-01-05T10:00' },
    prepare: (page, translator) => enterSalary(page, ANSWERS, translator),
  },
  { name: 'onboarding-overtime', options: FIRST_LAUNCH, prepare: openOvertimeStep },
  {
    name: 'onboarding-overtime-invalid',
    options: FIRST_LAUNCH,
    async prepare(page, translator) {
      await openOvertimeStep(page, translator);
      await fillField(page, translator.t('profile.multipliers.rest'), '15');
    },
  },
  { name: 'onboarding-details', options: FIRST_LAUNCH, prepare: openDetailsStep },
  {
    name: 'onboarding-details-january',
    options: { ...FIRST_LAUNCH, now: '2027-01-12T10:00' },
    prepare: openDetailsStep,
  },
];
