import { createRecords } from '../dev/demo/recordBuilders';
import { toKurus } from '../src/payroll/money';
import { expect, fillField, openApp, tap, test } from './fixtures';

function createGrossRecords(lira) {
  return createRecords({ profile: { monthlyAmount: toKurus(lira) } });
}

async function logStatus(page, dayName, statusName) {
  await tap(page, dayName);
  await tap(page, statusName, 'radio');
  await tap(page, 'Kaydet');
  await expect(page.getByRole('button', { name: 'Kaydet' })).toBeHidden();
}

test('acceptance 2: 10 weekday overtime hours on a gross of 45,000 pay 3,000.00', async ({ page }) => {
  await openApp(page, { records: createGrossRecords(45_000) });

  await tap(page, '2 Mart');
  await tap(page, 'Mesai saati');
  await fillField(page, 'Mesai saati', '10');
  await tap(page, 'Kaydet');
  await tap(page, 'Hesapla ve bitir');

  await expect(page.getByTestId('line-overtimeWeekday')).toContainText('₺3.000,00');
});

test('acceptance 4: 2 sick days cut gross ÷ 30 × 2', async ({ page }) => {
  await openApp(page, { records: createGrossRecords(60_000) });

  await logStatus(page, '2 Mart', 'Raporlu');
  await logStatus(page, '3 Mart', 'Raporlu');
  await tap(page, 'Hesapla ve bitir');

  await expect(page.getByTestId('line-absenceCut')).toContainText('−₺4.000,00');
});

test('acceptance 5: the minimum wage bears no income tax or stamp duty', async ({ page }) => {
  await openApp(page, { records: createGrossRecords(42_966) });

  await tap(page, 'Hesapla ve bitir');
  await tap(page, 'Ayı bitir');

  await expect(page.getByRole('button', { name: 'Yeniden aç' })).toBeVisible();
  await expect(page.getByTestId('line-incomeTax')).toContainText('₺0,00');
  await expect(page.getByTestId('line-stampDuty')).toContainText('₺0,00');
});

test('entries survive a restart', async ({ page }) => {
  await openApp(page, { demo: 'salaryOnly' });
  await logStatus(page, '2 Mart', 'Yıllık izin');

  await page.reload();

  await expect(page.getByRole('button', { name: '2 Mart Salı, Yıllık izin' })).toBeVisible();
});

test('a day logged at 00:30 in Istanbul lands on that date', async ({ page }) => {
  await openApp(page, { demo: 'salaryOnly', now: '2027-03-31T21:30:00Z' });

  await logStatus(page, 'Bugün için kayıt ekle', 'Gelmedim');

  await expect(page.getByRole('button', { name: '1 Nisan Perşembe, Bugün, Gelmedim' })).toBeVisible();
});

test.describe(() => {
  // Playwright's own override would block the one that this test changes.
  test.use({ timezoneId: '' });

  test('a time zone change moves today and leaves entries on their dates', async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Istanbul' });
    await openApp(page, { demo: 'typical', now: '2027-03-21T22:00:00Z' });
    await expect(page.getByRole('button', { name: '22 Mart Pazartesi, Bugün' })).toBeVisible();

    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });

    await expect(page.getByRole('button', { name: '21 Mart Pazar, Bugün' })).toBeVisible();
    await expect(page.getByRole('button', { name: '22 Mart Pazartesi, Mesai 2,5 saat' })).toBeVisible();
  });
});

test('a swipe to the left shows the next month', async ({ page }) => {
  await openApp(page, { demo: 'typical' });

  await page.mouse.move(320, 320);
  await page.mouse.down();
  await page.mouse.move(80, 320, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('heading')).toHaveText(['Nisan 2027']);
});
