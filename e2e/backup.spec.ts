import { createTranslator } from '../src/locales/translator';
import { POPULATED_RECORDS } from '../test/backupFiles';
import {
  chooseBackupFile,
  downloadBackup,
  fillExportForm,
  openBackupScreen,
  submitPassphrase,
} from './backupSteps';
import { confirmDialog, expect, openApp, tap, test } from './fixtures';

const translator = createTranslator('tr');
const { t } = translator;

test('acceptance 10: after deleting all data, only the correct passphrase restores a backup', async ({
  page,
}) => {
  const overtimeDay = page.getByRole('button', { name: /^7 Mart Pazar.*6 saat/ });
  await openApp(page, { records: POPULATED_RECORDS, pro: 'yes' });
  await openBackupScreen(page, translator);
  await fillExportForm(page, translator, 'abcdefgh');
  const filePath = await downloadBackup(page, translator);
  await expect(page.getByText(t('backup.status.hasBackup.title'))).toBeVisible();
  await tap(page, t('common.back'));
  await tap(page, t('settings.deleteAll.title'));
  await confirmDialog(page);

  await tap(page, t('onboarding.restoreBackup'));
  await chooseBackupFile(page, translator, filePath);
  await submitPassphrase(page, translator, 'hgfedcba');
  await expect(page.getByText(t('backup.errors.wrongPassphrase'))).toBeVisible();

  // Onboarding after a reload shows that the database is still empty.
  await page.reload();
  await tap(page, t('onboarding.restoreBackup'));
  await chooseBackupFile(page, translator, filePath);
  await submitPassphrase(page, translator, 'abcdefgh');
  await tap(page, t('backup.restore.restore'));
  await expect(overtimeDay).toBeVisible();
  await page.reload();
  await expect(overtimeDay).toBeVisible();
});

test('updates the screen while the key is derived', async ({ page }) => {
  await openApp(page, { demo: 'salaryOnly', pro: 'yes' });
  await openBackupScreen(page, translator);
  await fillExportForm(page, translator);
  await page.evaluate(() => {
    window.progressValues = new Set();
    new MutationObserver(([{ target }]) => window.progressValues.add(target.ariaValueNow)).observe(
      document.body,
      {
        subtree: true,
        attributeFilter: ['aria-valuenow'],
      },
    );
  });

  await downloadBackup(page, translator);

  expect(
    await page.evaluate(() => [...window.progressValues].some((value) => value > 0 && value < 100)),
  ).toBe(true);
});
