import { act, fireEvent, screen } from '@testing-library/react-native';

import { createOvertimeDay, createRecords } from '../../../dev/demo/recordBuilders';
import { createBackupFile, PASSPHRASE, POPULATED_RECORDS } from '../../../test/backupFiles';
import { enterText, press, renderApp } from '../../../test/renderApp';
import { failWrites } from '../../../test/testDatabase';
import { EMPTY_RECORDS } from '../../records/records';

const PHONE_RECORDS = createRecords({ days: [createOvertimeDay('2027-03-02', 3)] });

async function openBackupScreen(options = {}) {
  const app = await renderApp({ records: PHONE_RECORDS, pro: true, ...options });
  await press('Settings', 'tab');
  await press(/^Backup/);
  return app;
}

async function submitExport(passphrase = PASSPHRASE, repetition = passphrase) {
  await press(/^Create a backup/);
  await enterText('Passphrase', passphrase);
  await enterText('Repeat passphrase', repetition);
  // Unlike `press`, this does not wait for the export to finish.
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Encrypt and share' })));
}

async function chooseFile(app, file, size?) {
  app.services.files.queuePickedFile('Elegecen-2027-03-15.elegecen', file, size);
  await press(/^Restore a backup/);
  await press('Choose the backup file');
}

async function submitPassphrase(passphrase = PASSPHRASE) {
  await enterText('Passphrase', passphrase);
  await press('Open backup');
}

async function openConfirmation(app) {
  await chooseFile(app, await createBackupFile());
  await submitPassphrase();
  await screen.findByText('What the backup holds');
}

/** Reports 40% and then runs until it is aborted. */
function createPendingKeyDeriver() {
  const deriveKey = jest.fn((_input, { onProgress, signal }) => {
    onProgress(0.4);
    return new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('aborted'))),
    );
  });
  return { deriveKey };
}

test('shows the Paywall instead to a free user', async () => {
  await openBackupScreen({ pro: false });

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  expect(screen.queryByText('Create a backup')).toBeNull();
});

test('offers only a restore while there is no profile', async () => {
  await renderApp({ pro: true });

  await press('Restore from backup');

  expect(screen.getByText('Restore a backup')).toBeOnTheScreen();
  expect(screen.queryByText('Create a backup')).toBeNull();
});

describe('export', () => {
  test('shows the date of the last backup, also after a restart', async () => {
    const app = await openBackupScreen();
    await submitExport();
    await screen.findByText('22 March 2027');

    await app.restart();
    await press('Settings', 'tab');
    await press(/^Backup/);

    expect(screen.getByText('22 March 2027')).toBeOnTheScreen();
  });

  test.each([
    ['a short passphrase', 'abcdefg', 'abcdefg', 'The passphrase must have at least 8 characters.'],
    [
      'a passphrase padded with spaces',
      'abc     ',
      'abc     ',
      'The passphrase must have at least 8 characters.',
    ],
    ['a different repetition', 'abcdefgh', 'abcdefgH', 'The passphrases do not match.'],
  ])('refuses %s', async (_title, passphrase, repetition, message) => {
    const app = await openBackupScreen();

    await submitExport(passphrase, repetition);

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(app.services.exporter.sharedFiles).toEqual([]);
  });

  test('explains that later records are not in the last backup', async () => {
    await openBackupScreen();

    await submitExport();

    expect(await screen.findByText(/^Records that you add later are not in it/)).toBeOnTheScreen();
  });

  test('reveals the passphrase on request', async () => {
    await openBackupScreen();
    await press(/^Create a backup/);

    fireEvent.press(screen.getAllByRole('button', { name: 'Show passphrase' })[0]);

    expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', false);
  });

  test('uses the keyboard without smart punctuation for the passphrase', async () => {
    await openBackupScreen();

    await press(/^Create a backup/);

    expect(screen.getByLabelText('Passphrase')).toHaveProp('keyboardType', 'ascii-capable');
  });

  test('shows the progress of the key derivation', async () => {
    await openBackupScreen({ services: { keyDeriver: createPendingKeyDeriver() } });

    await submitExport();

    expect(
      await screen.findByRole('progressbar', { name: 'Encrypting your backup' }),
    ).toHaveAccessibilityValue({ now: 40 });
  });

  test('returns to the filled form without an error when cancelled', async () => {
    await openBackupScreen({ services: { keyDeriver: createPendingKeyDeriver() } });
    await submitExport();

    await press('Cancel');

    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('aborts the key derivation when the user goes back', async () => {
    const keyDeriver = createPendingKeyDeriver();
    await openBackupScreen({ services: { keyDeriver } });
    await submitExport();

    await press('Back');

    expect(keyDeriver.deriveKey.mock.calls[0][1].signal.aborted).toBe(true);
  });

  test('starts once on a double tap', async () => {
    const keyDeriver = createPendingKeyDeriver();
    await openBackupScreen({ services: { keyDeriver } });
    await submitExport(PASSPHRASE, 'mistyped');
    await enterText('Repeat passphrase', PASSPHRASE);
    const button = screen.getByRole('button', { name: 'Encrypt and share' });

    await act(async () => [button, button].forEach((element) => fireEvent.press(element)));

    expect(keyDeriver.deriveKey).toHaveBeenCalledTimes(1);
  });

  test('reports a failed share and records no backup', async () => {
    await openBackupScreen({
      services: { exporter: { shareFile: () => Promise.reject(new Error('disk is full')) } },
    });

    await submitExport();

    expect(await screen.findByText(/^Could not create the backup/)).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  const changeByte = (offset) => async () =>
    (await createBackupFile()).map((byte, index) => (index === offset ? byte + 1 : byte));

  test.each([
    ['a foreign file', async () => Buffer.from('%PDF-1.7'), /^This file is not an Elegeçen backup/],
    [
      'a truncated file',
      async () => (await createBackupFile()).slice(0, 500),
      /^The backup file is incomplete/,
    ],
    ['an altered file', changeByte(100), /has been altered/],
    ['a newer format', changeByte(9), /newer version of the app/],
    ['a file over 20 MB', async () => new Uint8Array(20 * 1024 * 1024 + 1), /^The file is over 20 MB/],
    [
      'an absurd iteration count',
      () => createBackupFile(undefined, { iterationCount: 4e9 }),
      /encryption settings/,
    ],
  ])(
    'names the cause for %s before asking for a passphrase, and leaves no file',
    async (_title, createFile, message) => {
      const app = await openBackupScreen();

      await chooseFile(app, await createFile());

      expect(screen.getByRole('alert')).toHaveTextContent(message);
      expect(screen.queryByLabelText('Passphrase')).toBeNull();
      expect(app.services.files.contentByUri.size).toBe(0);
    },
  );

  test('shows no error when the picker is cancelled', async () => {
    await openBackupScreen();
    await press(/^Restore a backup/);

    await press('Choose the backup file');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps the records when the content is invalid', async () => {
    const app = await openBackupScreen();
    await chooseFile(app, await createBackupFile(Buffer.from('{"records":{}}')));

    await submitPassphrase();

    expect(await screen.findByText(/^The records in this backup could not be read/)).toBeOnTheScreen();
    expect(await app.readRecords()).toEqual(PHONE_RECORDS);
  });

  test('shows what the file holds beside what the phone holds', async () => {
    await openConfirmation(await openBackupScreen());

    expect(screen.getByText('Backup of 15 March 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Logged days: In backup 3, On phone 1')).toBeOnTheScreen();
  });

  test('replaces all records after the confirmation and opens Month', async () => {
    const app = await openBackupScreen();
    await openConfirmation(app);

    await press('Replace all data');

    expect(await screen.findByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
    expect(await app.readRecords()).toEqual(POPULATED_RECORDS);
  });

  test('keeps the records when the confirmation is declined', async () => {
    const app = await openBackupScreen();
    app.services.dialogs.confirm.mockResolvedValue(false);
    await openConfirmation(app);

    await press('Replace all data');

    expect(await app.readRecords()).toEqual(PHONE_RECORDS);
  });

  test('reports a failed write and keeps the records', async () => {
    const app = await openBackupScreen();
    await openConfirmation(app);
    failWrites(app.database);

    await press('Replace all data');

    expect(await screen.findByRole('alert')).toHaveTextContent(/your records are unchanged/);
    expect(await app.readRecords()).toEqual(PHONE_RECORDS);
  });
});

test('acceptance 10: after deleting all data, only the correct passphrase restores a backup', async () => {
  const app = await openBackupScreen({ records: POPULATED_RECORDS });
  await submitExport('abcdefgh');
  await screen.findByText('Last backup');
  await press('Back');
  await press(/^Delete all data/);
  await press('Restore from backup');
  await chooseFile(app, app.services.exporter.sharedFiles[0].content);

  await submitPassphrase('hgfedcba');
  await screen.findByText(/^Wrong passphrase/);
  expect(await app.readRecords()).toEqual(EMPTY_RECORDS);

  await submitPassphrase('abcdefgh');
  await screen.findByText('What the backup holds');
  await press('Restore my records');
  expect(await screen.findByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
  expect(await app.readRecords()).toEqual(POPULATED_RECORDS);
});
