import {
  closeMonths,
  createAbsenceDay,
  createOvertimeDay,
  createRecords,
} from '../../dev/demo/recordBuilders';
import { applyChanges } from '../../test/applyChanges';
import { TEST_CONTEXT } from '../../test/testContext';
import { applyDayRange, planDayRange, revertDayRange } from './dayRangeChanges';

/** 7 March is a Sunday, 8 March a half-day holiday, and 9 to 11 March are full holidays. */
function createPlan(records, range) {
  return planDayRange(records, TEST_CONTEXT.tables, {
    firstDate: '2027-03-06',
    lastDate: '2027-03-12',
    status: 'leave',
    ...range,
  });
}

function listDates(entries) {
  return entries.map((entry) => entry.date);
}

test('skips the weekly rest day and full holidays in a leave range, but not a half day', () => {
  expect(listDates(createPlan(createRecords()).entries)).toEqual(['2027-03-06', '2027-03-08', '2027-03-12']);
});

test("skips the profile's own weekly rest day", () => {
  const plan = createPlan(createRecords({ profile: { weeklyRestDay: 6 } }), { lastDate: '2027-03-07' });

  expect(plan.skippedDates).toEqual(['2027-03-06']);
});

test.each(['sick', 'missing'])('marks every day of a %s range', (status) => {
  expect(createPlan(createRecords(), { status }).entries).toHaveLength(7);
});

test('keeps the note of a replaced entry', () => {
  const records = createRecords({ days: [{ ...createOvertimeDay('2027-03-06', 3), note: 'Stocktaking' }] });

  expect(createPlan(records).entries[0]).toEqual({
    ...createAbsenceDay('2027-03-06', 'leave'),
    note: 'Stocktaking',
  });
});

test('does not count an entry of the same status as replaced', () => {
  const records = createRecords({
    days: [createAbsenceDay('2027-03-06', 'leave'), createAbsenceDay('2027-03-08', 'sick')],
  });

  expect(listDates(createPlan(records).replacedEntries)).toEqual(['2027-03-08']);
});

test('keeps the entry of a skipped day', () => {
  const restDayEntry = createOvertimeDay('2027-03-07', 6, 'rest');
  const records = createRecords({ days: [restDayEntry] });

  expect(applyChanges(records, applyDayRange(createPlan(records))).days).toContainEqual(restDayEntry);
});

test('reverts a range exactly', () => {
  const records = createRecords({
    days: [createOvertimeDay('2027-03-06', 3), createAbsenceDay('2027-03-08', 'leave')],
  });
  const plan = createPlan(records);

  expect(applyChanges(records, applyDayRange(plan), revertDayRange(plan))).toEqual(records);
});

test('refuses a range that reaches into a closed month', () => {
  const records = closeMonths(createRecords(), ['2027-03'], TEST_CONTEXT);
  const plan = createPlan(records, { firstDate: '2027-02-26' });

  expect(() => applyChanges(records, applyDayRange(plan))).toThrow(
    expect.objectContaining({ reason: 'monthClosed', month: '2027-03' }),
  );
});
