import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  closeMonths,
  createAbsenceDay,
  createOvertimeDay,
  createRecords,
} from '../../../dev/demo/recordBuilders';
import { enterText, press, renderApp } from '../../../test/renderApp';
import { TEST_CONTEXT } from '../../../test/testContext';

const OVERTIME_RECORDS = createRecords({ days: [createOvertimeDay('2027-03-31', 3)] });

/** Opens a leave range from Tuesday 30 March with a long press on the calendar. */
async function openRange(records = createRecords()) {
  const app = await renderApp({ records });
  await act(async () => fireEvent(screen.getByRole('button', { name: /^Tuesday 30 March/ }), 'longPress'));
  return app;
}

test('opens from the day sheet with its date and status', async () => {
  const app = await renderApp({ records: createRecords() });

  await press('Log today');
  await press('Sick', 'radio');
  await press('Mark several days');
  await press('Mark days');

  expect((await app.readRecords()).days).toEqual([createAbsenceDay('2027-03-22', 'sick')]);
});

test('marks leave across a month end', async () => {
  const app = await openRange();

  await enterText('Last day', '2027-04-01');
  await press('Mark days');

  expect((await app.readRecords()).days).toEqual(
    ['2027-03-30', '2027-03-31', '2027-04-01'].map((date) => createAbsenceDay(date, 'leave')),
  );
});

test('says how many days it will mark and skip', async () => {
  await openRange();

  await press('2 weeks', 'radio');

  expect(screen.getByText('12 days will be marked')).toBeOnTheScreen();
  expect(screen.getByText('2 days will be skipped')).toBeOnTheScreen();
});

test('explains that Saturday uses leave in a five-day week', async () => {
  await openRange(createRecords({ profile: { weeklyWorkDayCount: 5 } }));

  await press('1 week', 'radio');

  expect(screen.getByText(/^Saturday is a work day in law/)).toBeOnTheScreen();
});

test('warns that it cannot skip the holidays of a year without tables', async () => {
  await openRange();

  await enterText('First day', '2028-01-01');

  expect(screen.getByText(/no public holidays for 2028/)).toBeOnTheScreen();
});

test('moves the last day along with a later first day', async () => {
  await openRange();

  await enterText('First day', '2027-04-05');

  expect(screen.getByLabelText('Last day')).toHaveDisplayValue('2027-04-05');
});

test('names the entries that it would replace, and keeps them on cancel', async () => {
  const app = await openRange(OVERTIME_RECORDS);
  app.services.dialogs.confirm.mockResolvedValue(false);

  await press('3 days', 'radio');
  await press('Mark days');

  expect(app.services.dialogs.confirm.mock.lastCall[0].message).toMatch(/31 March$/);
  expect(await app.readRecords()).toEqual(OVERTIME_RECORDS);
});

test('restores replaced entries with Undo', async () => {
  const app = await openRange(OVERTIME_RECORDS);

  await press('3 days', 'radio');
  await press('Mark days');
  expect((await app.readRecords()).days).toHaveLength(3);
  await press('Undo');

  expect(await app.readRecords()).toEqual(OVERTIME_RECORDS);
});

test('refuses a closed month by name until it is reopened', async () => {
  await openRange(closeMonths(createRecords(), ['2027-02'], TEST_CONTEXT));

  await enterText('First day', '2027-02-26');
  expect(screen.getByText(/^February 2027 is closed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark days' })).toBeNull();
  await press('Reopen month');

  expect(screen.getByRole('button', { name: 'Mark days' })).toBeEnabled();
});

test.each([
  ['Last day', '2027-03-29', /cannot be before the first day/],
  ['Last day', '2028-03-30', /up to 200 days/],
  ['First day', '2021-02-28', /before your start date, 1 March 2021/],
  ['First day', '2027-04-04', /only days off/],
])('refuses %s %s with a message', async (label, date, expectedMessage) => {
  await openRange();

  await enterText(label, date);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark days' })).toBeDisabled();
});
