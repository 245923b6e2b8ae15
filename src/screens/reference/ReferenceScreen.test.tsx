import { screen } from '@testing-library/react-native';

import { createAbsenceDay, createRecords } from '../../../dev/demo/recordBuilders';
import { press, renderApp } from '../../../test/renderApp';
import { listDatesInRange } from '../../payroll/dates';

async function openTopic(topicName, fields = {}, options = {}) {
  await renderApp({ records: createRecords(fields), ...options });
  await press('Reference', 'tab');
  await press(topicName, 'radio');
}

test('shows the date on which leave starts in the first year', async () => {
  await openTopic('Leave', { profile: { employmentStart: '2027-02-10' } });

  expect(screen.getByText('10 February 2028')).toBeOnTheScreen();
});

test('offers no carried-over days in the first year', async () => {
  await openTopic('Leave', { profile: { employmentStart: '2027-02-10' } });

  expect(screen.queryByText('Carried over')).toBeNull();
});

test('adds carried-over days on their own row', async () => {
  await openTopic('Leave', { profile: { carriedOverLeaveDayCount: 4 } });

  expect(screen.getByLabelText('Remaining: 20')).toBeOnTheScreen();
  expect(screen.getByTestId('leave-available')).toHaveTextContent(/24 days/);
});

test('says when more leave is logged than is available', async () => {
  const days = listDatesInRange('2027-03-01', '2027-03-22').map((date) => createAbsenceDay(date, 'leave'));
  await openTopic('Leave', { days });

  expect(screen.getByText(/You logged 2 days more than your entitlement/)).toBeOnTheScreen();
});

test('marks the bracket of the current month', async () => {
  await openTopic('Tax');

  expect(screen.getByTestId('cumulative-base')).toHaveTextContent('₺172,125.00');
  expect(screen.getByTestId('own-tier')).toHaveTextContent('Up to ₺240,000Your bracket15%');
});

test('marks the December bracket of an earlier year', async () => {
  await openTopic('Tax');

  await press('Previous year');

  expect(screen.getByTestId('own-tier')).toHaveTextContent('₺400,000 – ₺1,500,000Your bracket27%');
});

test('marks no bracket before the employment start', async () => {
  await openTopic('Tax', { profile: { employmentStart: '2027-06-01' } });

  expect(screen.getByText('Up to ₺240,000')).toBeOnTheScreen();
  expect(screen.queryByTestId('own-tier')).toBeNull();
});

test('shows the net minimum wage', async () => {
  await openTopic('Wages');

  expect(screen.getByText('₺36,521.10')).toBeOnTheScreen();
});

test.each([
  ['2027-03-22T10:00', 'Derived'],
  ['2027-03-22T10:00', 'Not known yet'],
  ['2025-03-22T10:00', 'Unverified'],
])('on %s marks one figure as %s', async (now, statusLabel) => {
  await openTopic('Wages', {}, { now });

  expect(screen.getAllByText(statusLabel)).toHaveLength(1);
});

test('counts the days to the next holiday', async () => {
  await openTopic('Holidays');

  expect(screen.getByText('In 32 days')).toBeOnTheScreen();
  expect(screen.getByTestId('next-holiday')).toHaveTextContent(/National Sovereignty/);
});

test('marks a half-day holiday', async () => {
  await openTopic('Holidays');

  expect(screen.getByTestId('holiday-2027-10-28')).toHaveTextContent(/Thursday · half day/);
});

test('asks for an update in a year without tax tables', async () => {
  await openTopic('Tax');

  await press('Next year');

  expect(screen.getByText('Tax tables for 2028 are not available; update the app')).toBeOnTheScreen();
});

test('shows the three statements of the disclaimer', async () => {
  await openTopic('Leave');

  expect(screen.getByTestId('disclaimer')).toHaveTextContent(
    /for reference only.*Not legal or financial advice.*independent of any government body/,
  );
});
