import { screen } from '@testing-library/react-native';

import { closeMonths, createRecords } from '../../../../dev/demo/recordBuilders';
import { openSettings } from '../../../../test/openSettings';
import { enterText, press } from '../../../../test/renderApp';
import { TEST_CONTEXT } from '../../../../test/testContext';
import { toKurus } from '../../../payroll/money';

const LIST_PATH = [/^Tax base/];
const FORM_PATH = [...LIST_PATH, 'Add tax base'];
const openingTaxBases = [{ month: '2027-03', amount: toKurus(130_000) }];
const records = createRecords({ openingTaxBases });

async function saveBase(amount) {
  await enterText('Cumulative tax base', amount);
  await press('Save');
}

test("stores the previous month's payslip as this month's opening base", async () => {
  const app = await openSettings(FORM_PATH);

  await saveBase('130.000');

  expect((await app.readRecords()).openingTaxBases).toEqual(openingTaxBases);
});

test('lists a saved base under the month of its payslip', async () => {
  await openSettings(FORM_PATH);

  await saveBase('130.000');

  expect(await screen.findByText('February 2027 payslip')).toBeOnTheScreen();
});

test('refuses a December payslip', async () => {
  const app = await openSettings(FORM_PATH, { now: '2027-01-12T10:00' });

  await press('Previous month');
  await saveBase('700000');

  expect(screen.getByText(/^A December payslip is not needed/)).toBeOnTheScreen();
  expect((await app.readRecords()).openingTaxBases).toEqual([]);
});

test('names the closed months that a new base recalculates', async () => {
  await openSettings(FORM_PATH, { records: closeMonths(createRecords(), ['2027-03'], TEST_CONTEXT) });

  await saveBase('300000');

  expect(await screen.findByText('The tax base changed; recalculated: March 2027')).toBeOnTheScreen();
});

test('says when a base replaces the one of the same month', async () => {
  await openSettings(FORM_PATH, { records });

  expect(screen.getByText(/^You entered ₺130,000\.00 for this month/)).toBeOnTheScreen();
});

test('marks a base before the start date as unused', async () => {
  await openSettings(LIST_PATH, {
    records: createRecords({ openingTaxBases, profile: { employmentStart: '2027-05-01' } }),
  });

  expect(screen.getByText(/before your start date, not used/)).toBeOnTheScreen();
});

test('deletes a base', async () => {
  const app = await openSettings([...LIST_PATH, 'Delete the February 2027 tax base'], { records });

  expect((await app.readRecords()).openingTaxBases).toEqual([]);
});

test('undo restores a deleted base', async () => {
  const app = await openSettings([...LIST_PATH, 'Delete the February 2027 tax base'], { records });

  await press('Undo');

  expect(await app.readRecords()).toEqual(records);
});
