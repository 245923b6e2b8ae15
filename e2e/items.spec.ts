import { createRecords } from '../dev/demo/recordBuilders';
import { toKurus } from '../src/payroll/money';
import { expect, openApp, tap, test } from './fixtures';
import { enterEarning, finishMonth, reopenMonth, saveForm } from './itemSteps';

test("acceptance 7: a 20,000 bonus in a reopened January raises closed February's income tax", async ({
  page,
}) => {
  const records = createRecords({ profile: { monthlyAmount: toKurus(135_000) } });
  await openApp(page, { records, now: '2027-02-26T10:00' });
  await tap(page, 'Önceki ay');
  await finishMonth(page);
  await tap(page, 'Tamam');
  await tap(page, 'Sonraki ay');
  await finishMonth(page);
  await expect(page.getByTestId('line-incomeTax')).toContainText('₺11.734,33');
  await tap(page, 'Tamam');

  await tap(page, 'Önceki ay');
  await reopenMonth(page);
  await enterEarning(page, 'İkramiye', '20.000');
  await saveForm(page);

  await expect(page.getByTestId('toast')).toContainText('yeniden hesaplanan aylar: Şubat 2027');
  await tap(page, /^Geri$/);
  await tap(page, 'Sonraki ay');
  await tap(page, 'Hesabı gör');
  await expect(page.getByTestId('line-incomeTax')).toContainText('₺12.059,33');
});
