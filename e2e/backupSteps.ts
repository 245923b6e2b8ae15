import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PASSPHRASE } from '../test/backupFiles';
import { fillField, tap } from './fixtures';

const FIXTURE_FILE = {
  name: 'Elegecen-2027-03-15.elegecen',
  mimeType: 'application/octet-stream',
  buffer: readFileSync(path.join(__dirname, '../test/fixtures/backup/version1.elegecen')),
};

export async function openBackupScreen(page, { t }) {
  await tap(page, t('common.tabs.settings'), 'tab');
  await tap(page, t('backup.title'));
}

export async function fillExportForm(page, { t }, passphrase = PASSPHRASE, repetition = passphrase) {
  await tap(page, t('backup.export.title'));
  await fillField(page, t('backup.passphrase.label'), passphrase);
  await fillField(page, t('backup.passphrase.repeatLabel'), repetition);
}

/** Submits the export form and returns the path of the downloaded file. */
export async function downloadBackup(page, { t }) {
  const download = page.waitForEvent('download');
  await tap(page, t('backup.export.submit'));
  return (await download).path();
}

export async function chooseBackupFile(page, { t }, file = FIXTURE_FILE) {
  await tap(page, t('backup.restore.title'));
  const fileChooser = page.waitForEvent('filechooser');
  await tap(page, t('backup.restore.chooseFile'));
  await (await fileChooser).setFiles(file);
}

export async function submitPassphrase(page, { t }, passphrase = PASSPHRASE) {
  await fillField(page, t('backup.passphrase.label'), passphrase);
  await tap(page, t('backup.restore.submit'));
}
