import { createAbsenceDay, createRecords } from '../../dev/demo/recordBuilders';
import { calculateLeaveBalance } from './leave';

const TODAY = '2027-03-22';

function calculateBalance(profile, leaveDates = [], date = TODAY) {
  const days = leaveDates.map((leaveDate) => createAbsenceDay(leaveDate, 'leave'));
  return calculateLeaveBalance(createRecords({ profile, days }), date, TODAY);
}

describe('entitlement', () => {
  test.each([
    ['before the employment start', '2027-06-01', 0],
    ['one day before the first anniversary', '2026-03-23', 0],
    ['on the first anniversary', '2026-03-22', 14],
    ['on the fifth anniversary', '2022-03-22', 14],
    ['one day before the sixth anniversary', '2021-03-23', 14],
    ['on the sixth anniversary', '2021-03-22', 20],
    ['one day before the fifteenth anniversary', '2012-03-23', 20],
    ['on the fifteenth anniversary', '2012-03-22', 26],
  ])('%s', (_, employmentStart, expectedDayCount) => {
    expect(calculateBalance({ employmentStart }).entitledDayCount).toBe(expectedDayCount);
  });

  test.each([
    ['one day before turning 19', '2008-02-02', 20],
    ['on turning 19', '2008-02-01', 14],
    ['one day before turning 50', '1977-02-02', 14],
    ['on turning 50', '1977-02-01', 20],
  ])('for an anniversary %s', (_, birthDate, expectedDayCount) => {
    expect(calculateBalance({ employmentStart: '2025-02-01', birthDate }).entitledDayCount).toBe(
      expectedDayCount,
    );
  });

  test('the age minimum does not apply in the first year', () => {
    expect(
      calculateBalance({ employmentStart: '2027-01-01', birthDate: '1970-01-01' }).entitledDayCount,
    ).toBe(0);
  });

  test('the age minimum does not lower 26 days', () => {
    expect(
      calculateBalance({ employmentStart: '2000-01-01', birthDate: '1970-01-01' }).entitledDayCount,
    ).toBe(26);
  });

  test('names the next anniversary and its days', () => {
    expect(calculateBalance({ employmentStart: '2021-09-15' })).toMatchObject({
      nextAnniversary: '2027-09-15',
      nextEntitledDayCount: 20,
    });
  });

  test('an employment start on 29 February has its anniversary on the last day of February', () => {
    expect(calculateBalance({ employmentStart: '2024-02-29' })).toMatchObject({
      firstDate: '2027-02-28',
      nextAnniversary: '2028-02-29',
    });
  });
});

describe('used days', () => {
  const profile = { employmentStart: '2021-03-01' };

  test.each([
    ['the day before the last anniversary', '2027-02-28', 0],
    ['the last anniversary', '2027-03-01', 1],
    ['the day before the next anniversary', '2028-02-29', 1],
    ['the next anniversary', '2028-03-01', 0],
  ])('with leave on %s', (_, leaveDate, expectedDayCount) => {
    expect(calculateBalance(profile, [leaveDate]).usedDayCount).toBe(expectedDayCount);
  });

  test('exclude leave before the employment start', () => {
    expect(calculateBalance({ employmentStart: '2027-02-01' }, ['2027-01-29']).usedDayCount).toBe(0);
  });

  test('exclude sick and missing days', () => {
    const days = [createAbsenceDay('2027-03-02', 'sick'), createAbsenceDay('2027-03-03', 'missing')];

    expect(calculateLeaveBalance(createRecords({ days }), TODAY, TODAY).usedDayCount).toBe(0);
  });

  test('include planned days', () => {
    expect(calculateBalance(profile, [TODAY, '2027-03-23'])).toMatchObject({
      usedDayCount: 2,
      plannedDayCount: 1,
    });
  });
});

describe('carried-over days', () => {
  const profile = { employmentStart: '2021-03-01', carriedOverLeaveDayCount: 4 };

  test('stay apart from the remaining days', () => {
    expect(calculateBalance(profile, [TODAY])).toMatchObject({
      remainingDayCount: 19,
      carriedOverDayCount: 4,
      availableDayCount: 23,
    });
  });

  test('do not apply to an earlier service year', () => {
    expect(calculateBalance(profile, [], '2026-12-31')).toMatchObject({
      carriedOverDayCount: null,
      availableDayCount: 14,
    });
  });
});
