import { screen } from '@testing-library/react-native';

import { closeMonths, createOvertimeDay, createRecords } from '../../../dev/demo/recordBuilders';
import { openSettings } from '../../../test/openSettings';
import { enterText, press } from '../../../test/renderApp';
import { TEST_CONTEXT } from '../../../test/testContext';

const PATH = [/^Overtime multipliers/];

test('the Settings row shows the saved multipliers and standard hours', async () => {
  await openSettings(PATH);

  await enterText('Rest day multiplier', '2,25');
  await enterText('Monthly standard hours', '180');
  await press('Save');

  expect(await screen.findByText('×1.5 · ×2.25 · ×2 · 180 hours')).toBeOnTheScreen();
});

test('refuses fractional standard hours', async () => {
  await openSettings(PATH);

  await enterText('Monthly standard hours', '172,5');

  expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();
});

test('a new multiplier leaves a closed month unchanged', async () => {
  const records = closeMonths(
    createRecords({ days: [createOvertimeDay('2027-01-05', 3)] }),
    ['2027-01'],
    TEST_CONTEXT,
  );
  const app = await openSettings(PATH, { records });

  await enterText('Weekday multiplier', '2');
  await press('Save');

  expect(await app.readRecords()).toMatchObject({
    profile: { otMultWeekday: 2 },
    closedMonths: records.closedMonths,
  });
});

test('says that the holiday multiplier is unused under daily wages', async () => {
  await openSettings(PATH, { records: createRecords({ profile: { holidayPayMode: 'dailyWage' } }) });

  expect(screen.getByText(/^Not used, because/)).toBeOnTheScreen();
});

test('asks before discarding a typed multiplier', async () => {
  const app = await openSettings(PATH);
  app.services.dialogs.confirm.mockResolvedValue(false);

  await enterText('Weekday multiplier', '2');
  await press('Back');

  expect(screen.getByLabelText('Weekday multiplier')).toHaveDisplayValue('2');
});
