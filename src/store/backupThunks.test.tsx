import { createDecipheriv, createHash, pbkdf2Sync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { DEMO_RECORDS } from '../../dev/demo/demoRecords';
import { PASSPHRASE, POPULATED_BACKUP, POPULATED_RECORDS } from '../../test/backupFiles';
import { createTestServices } from '../../test/createTestServices';
import { recordsArbitrary } from '../../test/recordArbitraries';
import { TEST_CONTEXT } from '../../test/testContext';
import { createTestDatabase, readStoredRecords, storeRecords } from '../../test/testDatabase';
import { EMPTY_RECORDS } from '../records/records';
import { exportBackup, openBackup, pickBackup, restoreBackup, selectLastBackupDate } from './backupThunks';
import { createStore } from './createStore';
import { updateRecords } from './recordsSlice';
import { loadStoredState } from './startup';

const FIXTURE_DIRECTORY = join(__dirname, '../../test/fixtures/backup');
const OTHER_RECORDS = DEMO_RECORDS.typical(TEST_CONTEXT);

async function createPhone(records = EMPTY_RECORDS) {
  const database = await createTestDatabase();
  await storeRecords(database, records);
  const services = createTestServices({ database, pro: true });
  const store = createStore(services);
  await store.dispatch(loadStoredState());
  return { database, services, store };
}

async function exportFile({ store, services }, passphrase = PASSPHRASE) {
  await store.dispatch(exportBackup(passphrase, {}));
  return services.exporter.sharedFiles[0].content;
}

async function restoreFile({ store, services }, file, passphrase = PASSPHRASE) {
  services.files.queuePickedFile('backup.elegecen', file);
  const { container } = await store.dispatch(pickBackup());
  await store.dispatch(restoreBackup(await store.dispatch(openBackup(container, passphrase, {}))));
}

/** Follows docs/backup-format.md and uses no code of the app. */
function decryptWithNode(bytes, passphrase) {
  const file = Buffer.from(bytes);
  const key = pbkdf2Sync(
    passphrase.normalize('NFKC').trim(),
    file.subarray(14, 30),
    file.readUInt32BE(10),
    32,
    'sha256',
  );
  const decipher = createDecipheriv('aes-256-gcm', key, file.subarray(30, 42));
  decipher.setAAD(file.subarray(0, 42));
  decipher.setAuthTag(file.subarray(-48, -32));
  return JSON.parse(Buffer.concat([decipher.update(file.subarray(42, -48)), decipher.final()]).toString());
}

test("Node's crypto decrypts a backup from the documented format", async () => {
  const file = await exportFile(await createPhone(POPULATED_RECORDS), 'çok gizli İş');

  expect(decryptWithNode(file, 'çok gizli İş')).toEqual({
    createdAt: TEST_CONTEXT.timestamp,
    records: POPULATED_RECORDS,
  });
});

test('writes the documented magic bytes, version, iteration count and checksum', async () => {
  const file = Buffer.from(await exportFile(await createPhone(POPULATED_RECORDS)));

  expect([file.toString('ascii', 0, 8), file.readUInt16BE(8), file.readUInt32BE(10)]).toEqual([
    'ELEGECEN',
    1,
    600_000,
  ]);
  expect(file.toString('hex', file.length - 32)).toBe(
    createHash('sha256').update(file.subarray(0, -32)).digest('hex'),
  );
});

test('restores rows into every table of the database', async () => {
  const newPhone = await createPhone();
  await restoreFile(newPhone, await exportFile(await createPhone(POPULATED_RECORDS)));

  const tableNames = (
    await newPhone.database.query("SELECT name FROM sqlite_master WHERE type = 'table'", [])
  ).flat();
  const emptyTableNames = [];
  for (const name of tableNames) {
    if ((await newPhone.database.query(`SELECT 1 FROM "${name}"`, [])).length === 0) {
      emptyTableNames.push(name);
    }
  }
  expect(tableNames).toContain('label_mappings');
  expect(emptyTableNames).toEqual([]);
});

test('round-trips arbitrary records over the data of another phone', async () => {
  // The full iteration count adds nothing to this property and would dominate its run time.
  const deriveKey = async ({ password }) => new Uint8Array(createHash('sha256').update(password).digest());

  await fc.assert(
    fc.asyncProperty(
      recordsArbitrary,
      fc.string({ unit: 'grapheme', minLength: 8 }),
      async (records, passphrase) => {
        const [oldPhone, newPhone] = [await createPhone(records), await createPhone(OTHER_RECORDS)];
        oldPhone.services.keyDeriver = newPhone.services.keyDeriver = { deriveKey };

        await restoreFile(newPhone, await exportFile(oldPhone, passphrase), passphrase);

        expect(await readStoredRecords(newPhone.database)).toEqual(records);
      },
    ),
    { seed: 2027, numRuns: 40 },
  );
});

test('restores the version 1 fixture', async () => {
  const phone = await createPhone();

  await restoreFile(phone, readFileSync(join(FIXTURE_DIRECTORY, 'version1.elegecen')));

  const expectedBackup = JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, 'version1.json'), 'utf8'));
  expect(await readStoredRecords(phone.database)).toEqual(expectedBackup.records);
});

test('keeps the old records when any one statement of a restore fails', async () => {
  const { database, store } = await createPhone(OTHER_RECORDS);
  let failingIndex = 0;

  for (; ; failingIndex += 1) {
    let statementIndex = 0;
    database.beforeStatement = () => {
      if (statementIndex++ === failingIndex) {
        throw new Error('disk I/O error');
      }
    };
    const [{ status }] = await Promise.allSettled([store.dispatch(restoreBackup(POPULATED_BACKUP))]);
    database.beforeStatement = () => undefined;
    if (status === 'fulfilled') {
      break;
    }
    expect([await readStoredRecords(database), store.getState().records]).toEqual([
      OTHER_RECORDS,
      OTHER_RECORDS,
    ]);
  }

  expect(failingIndex).toBeGreaterThan(10);
  expect(await readStoredRecords(database)).toEqual(POPULATED_RECORDS);
});

test('refuses an oversized file without reading it', async () => {
  const { services, store } = await createPhone();
  const readBytes = jest.spyOn(services.files, 'readBytes');
  services.files.queuePickedFile('video.mp4', new Uint8Array(1), 2 ** 31);

  await expect(store.dispatch(pickBackup())).rejects.toMatchObject({ code: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test("takes the last backup date from a restored file's creation", async () => {
  const { store } = await createPhone();

  await store.dispatch(restoreBackup(POPULATED_BACKUP));

  expect(selectLastBackupDate(store.getState())).toBe('2027-03-15');
});

test('does not count the backup of an earlier profile as the last backup', async () => {
  const phone = await createPhone(POPULATED_RECORDS);
  await exportFile(phone);

  const profile = { ...POPULATED_RECORDS.profile, createdAt: TEST_CONTEXT.timestamp };
  await phone.store.dispatch(updateRecords(() => ({ ...EMPTY_RECORDS, profile })));

  expect(selectLastBackupDate(phone.store.getState())).toBeNull();
});

test('completes a restore when the last backup date cannot be stored', async () => {
  const { services, store } = await createPhone();
  services.storage.setItem = () => Promise.reject(new Error('storage is full'));

  await expect(store.dispatch(restoreBackup(POPULATED_BACKUP))).resolves.toBeUndefined();
});

test('clears the temporary files of an interrupted run at launch', async () => {
  const { services, store } = await createPhone();
  await services.files.writeTemporaryFile('backup.elegecen', 'leftover');

  await store.dispatch(loadStoredState());

  expect(services.files.contentByUri.size).toBe(0);
});
