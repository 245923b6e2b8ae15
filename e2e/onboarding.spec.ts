import { expect, fillField, openApp, tap, test } from './fixtures';
import { completeOnboarding } from './onboardingSteps';

test('acceptance 1: a fresh install shows onboarding, then the current month with an estimate', async ({
  page,
}) => {
  await openApp(page, { demo: 'empty' });
  await expect(page.getByRole('button', { name: 'Başlayalım' })).toBeVisible();

  await completeOnboarding(page, { amount: '40.000' });

  await expect(page.getByRole('heading', { name: 'Mart 2027' })).toBeVisible();
  await expect(page.getByText('Açık', { exact: true })).toBeVisible();
  // The minimum wage exemptions cover both taxes, which leaves the 15% of contributions.
  await expect(page.getByTestId('month-net')).toHaveText('₺34.000,00');
});

test('acceptance 3: holiday overtime uses the multiplier changed in Settings', async ({ page }) => {
  await openApp(page, { demo: 'empty' });
  await completeOnboarding(page, { amount: '45.000' });

  await tap(page, 'Ayarlar', 'tab');
  await tap(page, 'Mesai katsayıları');
  await fillField(page, 'Resmî tatil katsayısı', '2,5');
  await tap(page, 'Kaydet');
  await tap(page, 'Bu ay', 'tab');
  await tap(page, '9 Mart Salı');
  await tap(page, 'Mesai saati');
  await fillField(page, 'Mesai saati', '8');
  await tap(page, 'Kaydet');
  await tap(page, 'Hesapla ve bitir');

  // 8 × (45,000 ÷ 225) × 2.5
  await expect(page.getByTestId('line-overtimeHoliday')).toContainText('₺4.000,00');
});

test('acceptance 6: a net salary closes at exactly that net', async ({ page }) => {
  await openApp(page, { demo: 'empty' });
  await completeOnboarding(page, { salaryType: 'net', amount: '30.000' });

  await tap(page, 'Hesapla ve bitir');
  await tap(page, 'Ayı bitir');

  await expect(page.getByRole('button', { name: 'Yeniden aç' })).toBeVisible();
  await expect(page.getByTestId('result-net')).toHaveText('₺30.000,00');
});
