import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { DEMO_RECORDS } from '../../../dev/demo/demoRecords';
import { createRecords } from '../../../dev/demo/recordBuilders';
import { press, renderApp } from '../../../test/renderApp';
import { TEST_CONTEXT } from '../../../test/testContext';

const TYPICAL_RECORDS = DEMO_RECORDS.typical(TEST_CONTEXT);

async function returnToForegroundAt(app, time) {
  app.services.clock.now = new Date(time);
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
}

beforeEach(() => AppState.addEventListener.mockClear());

test('shows the estimate of the current month', async () => {
  await renderApp({ records: TYPICAL_RECORDS });

  expect(screen.getByTestId('month-net')).toHaveTextContent('₺56,102.56');
});

test('shows the tax bracket and when the next one begins', async () => {
  await renderApp({ records: TYPICAL_RECORDS });

  expect(screen.getByText('15% tax bracket')).toBeOnTheScreen();
  expect(screen.getByText('20% in May')).toBeOnTheScreen();
});

test.each([
  'Tuesday 2 March, Overtime 3 hours',
  'Tuesday 9 March, Ramadan Feast',
  'Friday 12 March, Leave',
  'Monday 22 March, Today, Overtime 2.5 hours',
])('labels the calendar day "%s"', async (name) => {
  await renderApp({ records: TYPICAL_RECORDS });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test("shows the month's counts", async () => {
  await renderApp({ records: TYPICAL_RECORDS });

  for (const label of ['Overtime: 18 h', 'Leave: 2', 'Sick: 1', 'Missing: 0']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('shows a closed month as closed', async () => {
  await renderApp({ records: TYPICAL_RECORDS });

  await press('Previous month');

  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

test('announces the new month to screen readers', async () => {
  await renderApp({ records: TYPICAL_RECORDS });

  await press('Next month');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('April 2027');
});

test('hides the prepared days of an adjacent month', async () => {
  const { services } = await renderApp({ records: TYPICAL_RECORDS });

  await services.runDeferredTasks();

  expect(screen.getByLabelText('Thursday 1 April', { includeHiddenElements: true })).not.toBeVisible();
});

test('shows the current entries in a month that was prepared before they were saved', async () => {
  const { services } = await renderApp({ records: TYPICAL_RECORDS });
  await services.runDeferredTasks();
  await press('Next month');
  await press('Thursday 1 April');
  await press('Leave', 'radio');
  await press('Save');
  await press('Previous month');

  await press('Next month');

  expect(screen.getByRole('button', { name: 'Thursday 1 April, Leave' })).toBeOnTheScreen();
});

test('returns to the current month with the shortcut', async () => {
  await renderApp({ records: TYPICAL_RECORDS });
  await press('Next month');

  await press('Back to this month');

  expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
});

test('leads from a month before employment to the first month', async () => {
  await renderApp({ records: createRecords({ profile: { employmentStart: '2027-05-10' } }) });

  await press('Go to your first month');

  expect(screen.getByRole('heading', { name: 'May 2027' })).toBeOnTheScreen();
});

test('moves today at midnight while the app is open', async () => {
  const app = await renderApp({ records: createRecords(), now: '2027-03-22T23:59' });

  app.services.clock.now = new Date('2027-03-23T00:00');

  expect(await screen.findByRole('button', { name: 'Tuesday 23 March, Today' })).toBeOnTheScreen();
});

test('blocks closing when a year without tables begins', async () => {
  const app = await renderApp({ records: createRecords(), now: '2027-12-31T23:59' });

  await returnToForegroundAt(app, '2028-01-01T00:01');

  expect(screen.getByText('Tax tables for 2028 are not available; update the app')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Calculate and Finish' })).toBeDisabled();
});

test('stays on a chosen month when the current month changes', async () => {
  const app = await renderApp({ records: createRecords(), now: '2027-03-31T23:59' });
  await press('Previous month');

  await returnToForegroundAt(app, '2027-04-01T00:01');

  expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
});

test('offers no entry for today before the employment start', async () => {
  await renderApp({ records: createRecords({ profile: { employmentStart: '2027-05-10' } }) });

  expect(screen.queryByRole('button', { name: 'Log today' })).not.toBeOnTheScreen();
});
