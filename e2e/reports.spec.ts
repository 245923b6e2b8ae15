import { readFile } from 'node:fs/promises';

import { createRecords } from '../dev/demo/recordBuilders';
import { expect, openApp, tap, test } from './fixtures';

test('acceptance 12: six years of service and five leave days show 20 entitled, 5 used and 15 remaining', async ({
  page,
}) => {
  await openApp(page, {
    records: createRecords({ profile: { employmentStart: '2021-03-22', birthDate: null } }),
  });
  for (const dayOfMonth of [22, 23, 24, 25, 26]) {
    await tap(page, `${dayOfMonth} Mart`);
    await tap(page, 'Yıllık izin', 'radio');
    await tap(page, 'Kaydet');
    await expect(page.getByRole('button', { name: 'Kaydet' })).toBeHidden();
  }

  await tap(page, 'Bilgiler', 'tab');

  await expect(page.getByLabel('Hak edilen: 20', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Kullanılan: 5', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Kalan: 15', { exact: true })).toBeVisible();
});

test('downloads the year as a CSV with the total that Reports shows', async ({ page }) => {
  await openApp(page, { demo: 'typical' });
  await tap(page, 'Yıllık özet', 'tab');
  await expect(page.getByTestId('report-total')).toContainText('₺164.223,96');
  await tap(page, 'Yılı dışa aktar');

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Excel tablosu')]);

  expect(download.suggestedFilename()).toBe('elegecen-2027.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFYıl;Ay;.*\r\n2027;Toplam;.*;164223,96;/s,
  );
});

test('shows the amount of a touched bar', async ({ page }) => {
  await openApp(page, { demo: 'typical' });
  await tap(page, 'Yıllık özet', 'tab');
  const februaryLabel = await page.getByTestId('chart').getByText('Ş', { exact: true }).boundingBox();

  await page.touchscreen.tap(februaryLabel.x + februaryLabel.width / 2, februaryLabel.y - 40);

  await expect(page.getByTestId('chart-tooltip')).toHaveText('Şubat ₺54.060,70');
});
