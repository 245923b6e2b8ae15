import { screen } from '@testing-library/react-native';

import { createProfile, createRecords } from '../../../../dev/demo/recordBuilders';
import { openSettings } from '../../../../test/openSettings';
import { enterText, press } from '../../../../test/renderApp';

function openRule(rowName, options?) {
  return openSettings([/^Workplace rules/, rowName], options);
}

test.each([
  [/^Weekly rest day/, /^Tuesday/, { weeklyRestDay: 2 }],
  [/^Working week/, /^5 days/, { weeklyWorkDayCount: 5 }],
  [/^Retirement/, /^I am retired/, { isRetired: true }],
  [/^Disability allowance/, /^2nd degree/, { disabilityDegree: 2 }],
  [/^Public holiday pay/, /^One daily wage/, { holidayPayMode: 'dailyWage' }],
  [/^Sick days/, /^The first two/, { sickPayMode: 'firstTwoDaysPaid' }],
  [/^Missing days/, /^The days in that month/, { absenceDayBasis: 'calendar' }],
  [/^Overtime on net pay/, /^My net salary/, { netContractBasis: 'net' }],
  [/^Tax exemption/, /^From my first month/, { exemptionBasis: 'hireMonth' }],
  [/^Pension/, /^3%/, { pensionRate: 0.03 }],
] as const)('saves the rule %s', async (rowName, optionName, expectedFields) => {
  const app = await openRule(rowName);

  await press(optionName, 'radio');
  await press('Save');

  expect((await app.readRecords()).profile).toEqual(createProfile(expectedFields));
});

test("shows each option's effect on the user's salary", async () => {
  await openRule(/^Public holiday pay/);

  // One daily wage of 2,250, less 15% contributions, 15% income tax and stamp duty.
  expect(screen.getByRole('radio', { name: /^One daily wage/ })).toHaveTextContent(
    /You take home ₺1,608\.5\d more/,
  );
});

test('shows the gross in the examples of a net salary', async () => {
  await openRule(/^Retirement/, { records: createRecords({ profile: { salaryType: 'net' } }) });

  expect(screen.getAllByText(/^Same net, from a gross of/)).toHaveLength(2);
});

test('saves a rule in a year without tables', async () => {
  const app = await openRule(/^Sick days/, { now: '2028-01-05T10:00' });

  await press('None are deducted', 'radio');
  await press('Save');

  expect((await app.readRecords()).profile.sickPayMode).toBe('paid');
});

test('saves a typed pension rate as a fraction', async () => {
  const app = await openRule(/^Pension/);

  await enterText('Contribution rate', '%4,1');
  await press('Save');

  expect((await app.readRecords()).profile.pensionRate).toBe(0.041);
});

test('reads an empty pension rate as zero', async () => {
  const app = await openRule(/^Pension/, { records: createRecords({ profile: { pensionRate: 0.03 } }) });

  await enterText('Contribution rate', '');
  await press('Save');

  expect((await app.readRecords()).profile.pensionRate).toBe(0);
});

test('shows the contribution of a typed pension rate', async () => {
  await openRule(/^Pension/);

  await enterText('Contribution rate', '3');

  expect(screen.getByText('−₺2,025.00')).toBeOnTheScreen();
});

test('refuses a pension rate above 100%', async () => {
  await openRule(/^Pension/);

  await enterText('Contribution rate', '300');

  expect(screen.getByText('Must be between 0 and 100.')).toBeOnTheScreen();
});
