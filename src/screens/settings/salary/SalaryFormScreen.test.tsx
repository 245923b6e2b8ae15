import { screen } from '@testing-library/react-native';

import { closeMonths, createRecords } from '../../../../dev/demo/recordBuilders';
import { openSettings } from '../../../../test/openSettings';
import { enterText, press } from '../../../../test/renderApp';
import { TEST_CONTEXT } from '../../../../test/testContext';
import { toKurus } from '../../../payroll/money';

const HISTORY_PATH = [/^Salary and raises/];
const CHANGE_PATH = [...HISTORY_PATH, 'Change salary'];
const ENTRY_PATH = [...HISTORY_PATH, /^₺81,000\.00 gross/];

function createRaise(effectiveMonth, lira) {
  return { effectiveMonth, salaryType: 'gross' as const, monthlyAmount: toKurus(lira) };
}

const records = createRecords({ salaryChanges: [createRaise('2027-02', 81_000)] });

async function saveAmount(amount) {
  await enterText('Monthly salary', amount);
  await press('Save');
}

test('a raise starts in the chosen month and keeps the earlier salary', async () => {
  const app = await openSettings(CHANGE_PATH);

  await press('Next month');
  await saveAmount('75.000');

  expect(await app.readRecords()).toEqual(createRecords({ salaryChanges: [createRaise('2027-04', 75_000)] }));
});

test('the history shows a saved raise with its percentage', async () => {
  await openSettings(CHANGE_PATH);

  await saveAmount('81000');

  expect(await screen.findByText('From March 2027 · 20% raise')).toBeOnTheScreen();
});

test('a raise in the month of hire starts in the following month', async () => {
  await openSettings(CHANGE_PATH, { records: createRecords({ profile: { employmentStart: '2027-03-08' } }) });

  expect(screen.getByText('April 2027')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test("a correction without earlier raises changes the profile's salary", async () => {
  const app = await openSettings(CHANGE_PATH);

  await press(/^I entered it wrong/, 'radio');
  await press('Net', 'radio');
  await saveAmount('55000');

  expect(await app.readRecords()).toEqual(
    createRecords({ profile: { salaryType: 'net', monthlyAmount: toKurus(55_000) } }),
  );
});

test('a correction after a raise changes only that raise', async () => {
  const app = await openSettings(CHANGE_PATH, { records });

  await press(/^I entered it wrong/, 'radio');
  await saveAmount('82000');

  expect(await app.readRecords()).toEqual(createRecords({ salaryChanges: [createRaise('2027-02', 82_000)] }));
});

test('names the closed months that keep the old salary', async () => {
  await openSettings(ENTRY_PATH, { records: closeMonths(records, ['2027-01', '2027-02'], TEST_CONTEXT) });

  await enterText('Monthly salary', '82000');

  expect(screen.getByText(/^Closed months keep the old salary: February 2027\./)).toBeOnTheScreen();
});

test('says when a raise replaces the entry of the same month', async () => {
  await openSettings(CHANGE_PATH, { records });

  await press('Previous month');

  expect(screen.getByText(/already has a salary entry/)).toBeOnTheScreen();
});

test('moves an entry to another month', async () => {
  const app = await openSettings(ENTRY_PATH, { records });

  await press('Previous month');
  await press('Save');

  expect((await app.readRecords()).salaryChanges).toEqual([createRaise('2027-01', 81_000)]);
});

test('deletes an entry', async () => {
  const app = await openSettings([...ENTRY_PATH, 'Delete salary entry'], { records });

  expect((await app.readRecords()).salaryChanges).toEqual([]);
});

test('undo restores a deleted entry', async () => {
  const app = await openSettings([...ENTRY_PATH, 'Delete salary entry'], { records });

  await press('Undo');

  expect(await app.readRecords()).toEqual(records);
});

test('the first salary cannot be deleted', async () => {
  await openSettings([...HISTORY_PATH, /^₺67,500\.00 gross/], { records });

  expect(screen.getByRole('heading', { name: 'Correct salary' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete salary entry' })).toBeNull();
});

test('refuses an amount above the limit', async () => {
  await openSettings(CHANGE_PATH);

  await saveAmount('10.000.001');

  expect(screen.getByText('Must be between ₺0 and ₺10,000,000.')).toBeOnTheScreen();
});
