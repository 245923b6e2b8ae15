import { expect, openApp, tap, test } from './fixtures';

test('touching the forecast chart shows the month under the finger and why it changes', async ({ page }) => {
  await openApp(page, { demo: 'salaryOnly', pro: 'yes' });
  await tap(page, 'Yıllık özet', 'tab');
  await tap(page, 'Maaş tahmini');
  const chart = page.getByRole('img', { name: /^Aylara göre tahmini net/ });

  await chart.getByText('O', { exact: true }).click();

  await expect(chart.getByTestId('chart-tooltip')).toHaveText('Ocak 2028 ₺54.060,70');
  await expect(page.getByTestId('forecast-selection')).toContainText('matrah sıfırlanıyor');
});
