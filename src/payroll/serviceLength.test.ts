import { getServiceCompletionDate, measureServiceLength, splitServiceLength } from './serviceLength';

test('counts a single day when the job ends on its first day', () => {
  expect(measureServiceLength('2026-05-04', '2026-05-04')).toEqual({
    totalDayCount: 1,
    completedMonthCount: 0,
    remainingDayCount: 1,
  });
});

test('counts a leap day as a day of service', () => {
  expect(measureServiceLength('2024-01-01', '2024-12-31').totalDayCount).toBe(366);
});

test.each([
  ['the day before a month is complete', '2026-03-15', '2026-04-13', 0, 30],
  ['the day before the same day number', '2026-03-15', '2026-04-14', 1, 0],
  ['the same day number', '2026-03-15', '2026-04-15', 1, 1],
  ['the last day of the year', '2026-01-01', '2026-12-31', 12, 0],
  ['the day before a clamped month is complete', '2026-08-31', '2027-02-26', 5, 27],
  ['the day before a clamped month end', '2026-08-31', '2027-02-27', 6, 0],
  ['28 February of a leap year', '2023-08-31', '2024-02-28', 6, 0],
  ['27 February of a leap year', '2023-08-31', '2024-02-27', 5, 28],
  ['a year after a start on a leap day', '2024-02-29', '2025-02-27', 12, 0],
  ['365 days that span a leap day', '2023-03-01', '2024-02-28', 11, 28],
])('counts the completed months on %s', (_, startDate, endDate, completedMonthCount, remainingDayCount) => {
  expect(measureServiceLength(startDate, endDate)).toMatchObject({ completedMonthCount, remainingDayCount });
});

test('refuses an end date before the start date', () => {
  expect(() => measureServiceLength('2026-05-04', '2026-05-03')).toThrow(RangeError);
});

test('completes a year that starts on a leap day on 27 February', () => {
  expect(getServiceCompletionDate('2024-02-29', 12)).toBe('2025-02-27');
});

test('splits the service into years, months and days', () => {
  const service = measureServiceLength('2019-03-15', '2026-10-29');

  expect(splitServiceLength(service)).toEqual({ years: 7, months: 7, days: 15 });
});
