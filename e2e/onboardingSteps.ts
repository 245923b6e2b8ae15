import { createTranslator } from '../src/locales/translator';
import { fillField, tap } from './fixtures';

const TURKISH = createTranslator('tr');

/** Goes from the welcome screen to the salary step and fills it in. */
export async function enterSalary(page, answers, { t } = TURKISH) {
  const { amount, salaryType = 'gross', startDate = '2021-03-01' } = answers;
  await tap(page, t('onboarding.start'));
  await tap(page, t(`payroll.amountTypes.${salaryType}`), 'radio');
  await fillField(page, t('profile.monthlyAmount'), amount);
  await fillField(page, t('profile.employmentStart'), startDate);
}

/**
 * Goes from the welcome screen to the Month screen. `answers` holds `amount` and optionally `salaryType`,
 * `startDate`, and `cumulativeBase` from the previous month's payslip. Amounts are typed text.
 */
export async function completeOnboarding(page, answers, translator = TURKISH) {
  const { t } = translator;
  await enterSalary(page, answers, translator);
  await tap(page, t('common.continue'));
  await page.getByRole('heading', { name: t('onboarding.overtime.title') }).waitFor();
  await tap(page, t('common.continue'));
  if (answers.cumulativeBase !== undefined) {
    await fillField(page, t('profile.cumulativeBase'), answers.cumulativeBase);
  }
  await tap(page, t('onboarding.finish'));
  await page.getByRole('tablist').waitFor();
}
