import { DEMO_RECORDS } from '../../dev/demo/demoRecords';
import { createOvertimeDay, createRecords } from '../../dev/demo/recordBuilders';
import { createSyntheticTables } from '../../dev/demo/syntheticTables';
import { TEST_CONTEXT } from '../../test/testContext';
import { createTestDatabase, failStatement, readStoredRecords, storeRecords } from '../../test/testDatabase';
import { toDateKey } from '../payroll/dates';
import { EMPTY_RECORDS, putRows } from '../records/records';
import { RecordRepository } from './RecordRepository';

async function openRepository(records = createRecords()) {
  const database = await createTestDatabase();
  await storeRecords(database, records);
  const repository = new RecordRepository(async () => database);
  await repository.load();
  return { database, repository };
}

function addDay(repository, day) {
  return repository.update((records) => ({ records: putRows(records, 'days', [day]) }));
}

test('reads back ten years of records unchanged', async () => {
  const records = DEMO_RECORDS.tenYears({ ...TEST_CONTEXT, tables: createSyntheticTables() });

  const { database } = await openRepository(records);

  expect(await readStoredRecords(database)).toEqual(records);
});

test('stores SQL syntax in a note as text', async () => {
  const { database, repository } = await openRepository();
  const day = { ...createOvertimeDay('2027-03-02', 1), note: "'); DROP TABLE days; -- İş 🌙" };

  await addDay(repository, day);

  expect((await readStoredRecords(database)).days).toEqual([day]);
});

test.each(['{"a": [1]}', 'null', '007', 'a "quote", a \\ and a\nline break', 'a\u0000b'])(
  'reads back the note %j unchanged',
  async (note) => {
    const { database, repository } = await openRepository();
    const day = { ...createOvertimeDay('2027-03-02', 1), note };

    await addDay(repository, day);

    expect((await readStoredRecords(database)).days).toEqual([day]);
  },
);

test('reads back every valid number of hours unchanged', async () => {
  const days = Array.from({ length: 2_400 }, (_, index) =>
    createOvertimeDay(toDateKey(new Date(2020, 0, index + 1)), (index + 1) / 100),
  );

  const { database } = await openRepository(createRecords({ days }));

  expect((await readStoredRecords(database)).days).toEqual(days);
});

test('reads rows in key order, whatever the order of their insertion', async () => {
  const { database, repository } = await openRepository();
  const days = ['2027-03-01', '2027-03-02'].map((date) => createOvertimeDay(date, 1));

  await addDay(repository, days[1]);
  await addDay(repository, days[0]);

  expect((await readStoredRecords(database)).days).toEqual(days);
});

test('applies overlapping updates one after the other', async () => {
  const { database, repository } = await openRepository();
  const days = ['2027-03-01', '2027-03-02', '2027-03-03'].map((date) => createOvertimeDay(date, 1));

  await Promise.all(days.map((day) => addDay(repository, day)));

  expect((await readStoredRecords(database)).days).toEqual(days);
});

test('continues from the saved records after a failed update', async () => {
  const { database, repository } = await openRepository();
  failStatement(database, 2);
  await expect(addDay(repository, createOvertimeDay('2027-03-01', 1))).rejects.toThrow();

  const { records } = await addDay(repository, createOvertimeDay('2027-03-02', 2));

  expect(records.days).toEqual([createOvertimeDay('2027-03-02', 2)]);
  expect(await readStoredRecords(database)).toEqual(records);
});

test('writes only the rows that changed', async () => {
  const { database, repository } = await openRepository(DEMO_RECORDS.typical(TEST_CONTEXT));
  const statements = [];
  database.beforeStatement = (statement) => statements.push(statement);

  await addDay(repository, createOvertimeDay('2027-03-25', 1));

  expect(statements.filter((statement) => /^(insert|delete)/.test(statement))).toEqual([
    expect.stringMatching(/^insert into "days"/),
  ]);
});

test.each([
  ['hours above 24', { otHours: 24.5 }],
  ['overtime on a sick day', { status: 'sick' }],
  ['an unknown status', { status: 'absent' }],
  ['a malformed date', { date: '2.3.2027' }],
])('has a constraint against %s', async (_description, fields) => {
  const { repository } = await openRepository();

  const error = await addDay(repository, { ...createOvertimeDay('2027-03-02', 1), ...fields }).catch(
    (reason) => reason,
  );

  expect(String(error.cause ?? error)).toMatch(/CHECK constraint failed/);
});

test('loads on a second attempt after the database failed to open', async () => {
  const openConnection = jest
    .fn(createTestDatabase)
    .mockRejectedValueOnce(new Error('unable to open database file'));
  const repository = new RecordRepository(openConnection);
  await expect(repository.load()).rejects.toThrow('unable to open');

  expect(await repository.load()).toEqual(EMPTY_RECORDS);
});
