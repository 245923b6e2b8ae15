import {
  chooseBackupFile,
  downloadBackup,
  fillExportForm,
  openBackupScreen,
  submitPassphrase,
} from '../backupSteps';
import { tap } from '../fixtures';

const PRO_OPTIONS = { demo: 'typical', pro: 'yes' };
const NEW_PHONE_OPTIONS = { demo: 'empty', pro: 'yes' };
const FOREIGN_FILE = { name: 'bordro.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };

const tapOn =
  (key) =>
  (page, { t }) =>
    tap(page, t(key));
const waitForText =
  (key) =>
  (page, { t }) =>
    page.getByText(t(key), { exact: true }).waitFor();

/** Holds the key derivation at its start by never serving its module. */
const suspendKeyDerivation = (page) => page.route(/KeyDerivationTask/, () => undefined);

function createScene(name, steps = [], options = PRO_OPTIONS) {
  const openScreen = options.demo === 'empty' ? tapOn('onboarding.restoreBackup') : openBackupScreen;
  return {
    name,
    options,
    async prepare(page, translator) {
      for (const performStep of [openScreen, ...steps]) {
        await performStep(page, translator);
      }
    },
  };
}

const CONFIRMATION_STEPS = [chooseBackupFile, submitPassphrase, waitForText('backup.restore.contentsTitle')];

export const scenes = [
  createScene('backup'),
  createScene('backup-locked', [], { demo: 'typical' }),
  createScene('backup-new-phone', [], NEW_PHONE_OPTIONS),
  createScene('backup-export', [tapOn('backup.export.title')]),
  createScene('backup-export-invalid', [
    (page, translator) => fillExportForm(page, translator, 'abc', 'abd'),
    tapOn('backup.export.submit'),
  ]),
  createScene('backup-export-progress', [
    suspendKeyDerivation,
    fillExportForm,
    tapOn('backup.export.submit'),
  ]),
  createScene('backup-export-done', [
    fillExportForm,
    downloadBackup,
    waitForText('backup.status.hasBackup.title'),
  ]),
  createScene('backup-restore', [tapOn('backup.restore.title')]),
  createScene('backup-restore-foreign-file', [
    (page, translator) => chooseBackupFile(page, translator, FOREIGN_FILE),
    waitForText('backup.errors.notBackup'),
  ]),
  createScene('backup-restore-passphrase', [chooseBackupFile, waitForText('backup.restore.changeFile')]),
  createScene('backup-restore-progress', [suspendKeyDerivation, chooseBackupFile, submitPassphrase]),
  createScene('backup-restore-wrong-passphrase', [
    chooseBackupFile,
    (page, translator) => submitPassphrase(page, translator, 'hgfedcba'),
    waitForText('backup.errors.wrongPassphrase'),
  ]),
  createScene('backup-confirmation', CONFIRMATION_STEPS),
  createScene('backup-confirmation-new-phone', CONFIRMATION_STEPS, NEW_PHONE_OPTIONS),
];
