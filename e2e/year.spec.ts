import { createTranslator } from '../src/locales/translator';
import { sumBy } from '../src/payroll/money';
import { enterDateRange } from './dateRangeSteps';
import { expect, fillField, openApp, tap, test } from './fixtures';
import { enterEarning, finishMonth, reopenMonth, saveForm } from './itemSteps';
import { completeOnboarding } from './onboardingSteps';

/** Returns the first amount in `text` that has kuruş digits, in kuruş. */
function parseFirstAmount(text) {
  return Number(/₺([\d.]+,\d\d)/.exec(text)[1].replace(/\D/g, ''));
}

async function readAmount(page, testId) {
  return parseFirstAmount(await page.getByTestId(testId).innerText());
}

/** Closes the month that the Month screen shows, after checking its salary and meal pay. */
async function checkAndFinishMonth(page, { basePay, mealPay }) {
  await finishMonth(page);
  await expect(page.getByTestId('line-basePay')).toContainText(basePay);
  await expect(page.getByTestId('line-meal')).toContainText(mealPay);
}

test('a year from a first use in September has report totals that equal the sum of its months', async ({
  page,
}) => {
  test.slow();
  const resultNets = {};

  await test.step('September: onboarding with a cumulative base, and recurring meal pay', async () => {
    await openApp(page, { demo: 'empty', now: '2027-09-30T10:00' });
    await completeOnboarding(page, { amount: '80.000', cumulativeBase: '600.000' });
    await enterEarning(page, 'Yemek', '300');
    await tap(page, 'Günlük', 'radio');
    await tap(page, 'Her ay tekrarla', 'switch');
    await saveForm(page);
    await tap(page, /^Geri$/);
    // 26 days worked. The meal pay is exempt, so the tax base is 85% of the salary.
    await checkAndFinishMonth(page, { basePay: '₺80.000,00', mealPay: '₺7.800,00' });
    await expect(page.getByTestId('line-cumulativeBaseEnd')).toContainText('₺668.000,00');
    resultNets['2027-09'] = await readAmount(page, 'result-net');
  });

  await test.step('October: a raise, and leave across the month end', async () => {
    await openApp(page, { now: '2027-10-25T10:00' });
    await tap(page, 'Ayarlar', 'tab');
    await tap(page, 'Maaş ve zamlar');
    await tap(page, 'Maaşı değiştir');
    await fillField(page, 'Aylık maaş', '92.000');
    await saveForm(page);
    await tap(page, /^Geri$/);
    await tap(page, 'Bu ay', 'tab');
    await enterDateRange(page, createTranslator('tr'), '2027-10-27', '2027-11-02');
    await expect(page.getByText('2 gün atlanacak')).toBeVisible();
    await saveForm(page, 'İşaretle');
    // 25 work days, less 3 of leave.
    await checkAndFinishMonth(page, { basePay: '₺92.000,00', mealPay: '₺6.600,00' });
  });

  await test.step('November: the raise, the meal pay and the leave carry on', async () => {
    await openApp(page, { now: '2027-11-30T10:00' });
    // 26 work days, less 2 of leave.
    await checkAndFinishMonth(page, { basePay: '₺92.000,00', mealPay: '₺7.200,00' });
    await tap(page, 'Tamam');
  });

  await test.step('November: a late premium in the reopened October recalculates November', async () => {
    await tap(page, 'Önceki ay');
    await reopenMonth(page);
    await enterEarning(page, 'Prim', '15.000');
    await saveForm(page);
    await expect(page.getByTestId('toast')).toContainText('yeniden hesaplanan aylar: Kasım 2027');
    await tap(page, /^Geri$/);
    await finishMonth(page);
    resultNets['2027-10'] = await readAmount(page, 'result-net');
    await tap(page, 'Tamam');
    await tap(page, 'Sonraki ay');
    await tap(page, 'Hesabı gör');
    // 668,000, plus 85% of two salaries and the premium.
    await expect(page.getByTestId('line-cumulativeBaseEnd')).toContainText('₺837.150,00');
    resultNets['2027-11'] = await readAmount(page, 'result-net');
  });

  await test.step("December: the report agrees with the months' results and with its own rows", async () => {
    await openApp(page, { now: '2027-12-31T10:00' });
    await tap(page, 'Yıllık özet', 'tab');
    const rows = page.getByTestId(/^report-month-/);
    await expect(rows).toHaveCount(12);
    for (const [month, net] of Object.entries(resultNets)) {
      expect(await readAmount(page, `report-month-${month}`)).toBe(net);
    }
    const rowTotal = sumBy(await rows.allInnerTexts(), parseFirstAmount);
    expect(await readAmount(page, 'report-total')).toBe(rowTotal);
    expect(await readAmount(page, 'report-net')).toBe(rowTotal);
  });
});
