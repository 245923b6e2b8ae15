import { screen } from '@testing-library/react-native';

import { closeMonths, createRecords } from '../../../dev/demo/recordBuilders';
import { openSettings } from '../../../test/openSettings';
import { enterText, press } from '../../../test/renderApp';
import { TEST_CONTEXT } from '../../../test/testContext';

const PATH = [/^Profile/];
const records = closeMonths(
  createRecords({ profile: { employmentStart: '2027-01-01' } }),
  ['2027-01', '2027-02'],
  TEST_CONTEXT,
);

async function saveStartDate(date) {
  await enterText('Start date', date);
  await press('Save');
}

test('saves the birth date and carried-over leave without a confirmation', async () => {
  const app = await openSettings(PATH);

  await enterText('Date of birth', '1975-04-23');
  await enterText('Carried-over leave', '6');
  await press('Save');

  expect((await app.readRecords()).profile).toMatchObject({
    birthDate: '1975-04-23',
    carriedOverLeaveDayCount: 6,
  });
  expect(app.services.dialogs.confirm).not.toHaveBeenCalled();
});

test('reads empty carried-over leave as zero', async () => {
  const app = await openSettings(PATH, {
    records: createRecords({ profile: { carriedOverLeaveDayCount: 4 } }),
  });

  await enterText('Carried-over leave', '');
  await press('Save');

  expect((await app.readRecords()).profile.carriedOverLeaveDayCount).toBe(0);
});

test('the start date confirmation names the affected, excluded and recalculated months', async () => {
  const app = await openSettings(PATH, { records });

  await saveStartDate('2027-02-01');

  expect(app.services.dialogs.confirm.mock.calls[0][0].message.split('\n\n')).toEqual([
    'Affected months: January 2027, February 2027. Nothing is deleted.',
    'These closed months stay in Reports but no longer count towards your tax base or annual leave: January 2027.',
    'The tax of these closed months is recalculated: February 2027.',
  ]);
});

test('the start date confirmation names a long range by its ends', async () => {
  const app = await openSettings(PATH);

  await saveStartDate('2020-03-01');

  expect(app.services.dialogs.confirm.mock.calls[0][0].message).toBe(
    'Affected months: March 2020 – March 2021 (13 months). Nothing is deleted.',
  );
});

test('a later start date deletes no closed month', async () => {
  const app = await openSettings(PATH, { records });

  await saveStartDate('2027-02-01');

  expect(await app.readRecords()).toMatchObject({
    profile: { employmentStart: '2027-02-01' },
    closedMonths: [{ month: '2027-01' }, { month: '2027-02' }],
  });
});

test('a cancelled confirmation saves nothing and keeps the form open', async () => {
  const app = await openSettings(PATH, { records });
  app.services.dialogs.confirm.mockResolvedValue(false);

  await saveStartDate('2027-02-01');

  expect(await app.readRecords()).toEqual(records);
  expect(screen.getByText('1 February 2027')).toBeOnTheScreen();
});
