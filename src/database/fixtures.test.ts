import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestDatabase, readStoredRecords } from '../../test/testDatabase';
import { recordsSchema } from '../records/recordsSchema';
import { MIGRATIONS } from './migrate';

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../../test/fixtures/database', fileName));
}

describe.each(MIGRATIONS.map((_, index) => index + 1))('the populated database of version %d', (version) => {
  const openFixture = async () =>
    readStoredRecords(await createTestDatabase(readFixture(`version${version}.sqlite`)));

  test('opens with all of its records', async () => {
    expect(await openFixture()).toMatchObject(JSON.parse(readFixture(`version${version}.json`)));
  });

  test('opens as valid records of this release', async () => {
    const records = await openFixture();

    expect(recordsSchema.parse(records)).toEqual(records);
  });
});
