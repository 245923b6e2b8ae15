import { screen } from '@testing-library/react-native';

import {
  createAbsenceDay,
  createOvertimeDay,
  createRecords,
  closeMonths,
} from '../../../dev/demo/recordBuilders';
import { enterText, press, renderApp } from '../../../test/renderApp';
import { TEST_CONTEXT } from '../../../test/testContext';
import { failWrites } from '../../../test/testDatabase';

test('logs overtime in three taps', async () => {
  const app = await renderApp({ records: createRecords() });

  await press(/^Tuesday 2 March/);
  await press('3', 'radio');
  await press('Save');

  expect((await app.readRecords()).days).toEqual([createOvertimeDay('2027-03-02', 3)]);
});

test.each([
  [/^Tuesday 2 March/, 'Weekday'],
  [/^Sunday 7 March/, 'Rest day'],
  [/^Tuesday 9 March/, 'Holiday'],
])('preselects the overtime type on %s', async (dayName, typeName) => {
  await renderApp({ records: createRecords() });

  await press(dayName);

  expect(screen.getByRole('radio', { name: new RegExp(`^${typeName}`) })).toBeChecked();
});

test('accepts exact hours typed with a comma', async () => {
  const app = await renderApp({ records: createRecords() });

  await press('Log today');
  await press(/^Overtime hours/);
  await enterText('Overtime hours', '0,53');
  await press('Save');

  expect((await app.readRecords()).days).toEqual([createOvertimeDay('2027-03-22', 0.53)]);
});

test('refuses more than 24 hours with a message at the field', async () => {
  await renderApp({ records: createRecords() });

  await press('Log today');
  await press(/^Overtime hours/);
  await enterText('Overtime hours', '25');

  expect(screen.getByRole('alert')).toHaveTextContent('Must be between 0 and 24.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('shows what the entry adds to net pay', async () => {
  await renderApp({ records: createRecords() });

  await press('Log today');
  await press('2.5', 'radio');

  expect(screen.getByTestId('day-effect')).toHaveTextContent(/\+₺804\.2\d/);
});

test('drops overtime when the status is no longer worked', async () => {
  const app = await renderApp({ records: createRecords({ days: [createOvertimeDay('2027-03-22', 3)] }) });

  await press('Log today');
  await press('Sick', 'radio');
  await press('Save');

  expect((await app.readRecords()).days).toEqual([createAbsenceDay('2027-03-22', 'sick')]);
});

test('saves nothing when the sheet is dismissed', async () => {
  const app = await renderApp({ records: createRecords() });

  await press('Log today');
  await press('3', 'radio');
  await press('Close');

  expect((await app.readRecords()).days).toEqual([]);
});

test('asks before discarding a typed note', async () => {
  const app = await renderApp({ records: createRecords() });
  app.services.dialogs.confirm.mockResolvedValue(false);

  await press('Log today');
  await enterText('Note', 'Stocktaking');
  await press('Close');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stocktaking');
});

test('restores a deleted day with Undo', async () => {
  const days = [createOvertimeDay('2027-03-22', 3)];
  const app = await renderApp({ records: createRecords({ days }) });

  await press('Log today');
  await press('Delete entry');
  expect((await app.readRecords()).days).toEqual([]);
  await press('Undo');

  expect((await app.readRecords()).days).toEqual(days);
});

test('shows a failed write and keeps what was typed', async () => {
  const app = await renderApp({ records: createRecords() });
  failWrites(app.database);

  await press('Log today');
  await enterText('Note', 'Stocktaking');
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stocktaking');
});

test('edits a day of a closed month only after the month is reopened', async () => {
  await renderApp({ records: closeMonths(createRecords(), ['2027-03'], TEST_CONTEXT) });

  await press('Log today');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await press('Reopen month');

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
