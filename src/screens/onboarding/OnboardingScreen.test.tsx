import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createProfile } from '../../../dev/demo/recordBuilders';
import { enterText, press, renderApp } from '../../../test/renderApp';
import { failWrites } from '../../../test/testDatabase';
import { toKurus } from '../../payroll/money';

async function enterSalary({ amount = '67,500', startDate = '2021-03-01' } = {}) {
  await press('Get started');
  await enterText('Monthly salary', amount);
  await enterText('Start date', startDate);
}

async function openDetailsStep(answers?) {
  await enterSalary(answers);
  await press('Continue');
  await press('Continue');
}

afterEach(() => jest.restoreAllMocks());

describe('salary step', () => {
  test('a salary and a start date are enough to create a profile with the defaults', async () => {
    const app = await renderApp();

    await openDetailsStep();
    await press('Save and start');

    expect((await app.readRecords()).profile).toEqual(
      createProfile({ createdAt: app.services.getNow().toISOString() }),
    );
  });

  test('requires the salary and the start date', async () => {
    await renderApp();

    await press('Get started');
    await press('Continue');

    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
  });

  test('names a missing start date in a toast, since its field can be off screen', async () => {
    await renderApp();

    await press('Get started');
    await enterText('Monthly salary', '67500');
    await press('Continue');

    expect(await screen.findByTestId('toast')).toHaveTextContent(/Choose your start date too/);
  });

  test('refuses a start date more than a year ahead', async () => {
    await renderApp();

    await enterSalary({ startDate: '2031-03-01' });

    expect(screen.getByText('Must be between 1 January 1930 and 22 March 2028.')).toBeOnTheScreen();
  });

  test('previews the net of a gross salary', async () => {
    await renderApp();

    await enterSalary({ amount: '67 500 TL' });

    expect(screen.getByTestId('salary-preview')).toHaveTextContent('₺54,060.70');
  });

  test('previews the gross of a net salary', async () => {
    await renderApp();

    await enterSalary({ amount: '54.060,70' });
    await press('Net', 'radio');

    expect(screen.getByTestId('salary-preview')).toHaveTextContent(/^₺67,(499\.99|500\.00)$/);
  });

  test('previews a full month in the month of hire', async () => {
    await renderApp();

    await enterSalary({ startDate: '2027-03-15' });

    expect(screen.getByTestId('salary-preview')).toHaveTextContent('₺54,060.70');
  });

  test('shows a notice for a salary below the minimum wage', async () => {
    await renderApp();

    await enterSalary({ amount: '40000' });

    expect(screen.getByText(/below the gross minimum wage \(₺42,966\.00\)/)).toBeOnTheScreen();
  });

  test('replaces the preview in a year without tables', async () => {
    await renderApp({ now: '2028-04-05T10:00' });

    await enterSalary();

    expect(screen.getByText('Tax tables for 2028 are not available; update the app')).toBeOnTheScreen();
  });
});

describe('overtime step', () => {
  test('shows the hourly value of a typed multiplier', async () => {
    await renderApp();
    await enterSalary({ amount: '45000' });
    await press('Continue');

    await enterText('Holiday multiplier', '2,5');

    expect(screen.getByText('₺500.00/h gross')).toBeOnTheScreen();
  });

  test('stays on the step while a multiplier is out of range', async () => {
    await renderApp();
    await enterSalary();
    await press('Continue');

    await enterText('Weekday multiplier', '15');
    await press('Continue');

    expect(screen.getByText('Must be between 0 and 10.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
  });

  test('the Android back button returns to the previous step with its answers', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp();
    await enterSalary();
    await press('Continue');

    await act(async () => addListener.mock.calls.forEach(([, handleBackPress]) => handleBackPress()));

    expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Monthly salary')).toHaveDisplayValue('67,500');
  });
});

describe('details step', () => {
  test('saves the retiree status and the birth date', async () => {
    const app = await renderApp();
    await openDetailsStep();

    await act(async () => fireEvent(screen.getByRole('switch'), 'valueChange', true));
    await enterText('Date of birth', '1968-05-19');
    await press('Save and start');

    expect((await app.readRecords()).profile).toMatchObject({ isRetired: true, birthDate: '1968-05-19' });
  });

  test('refuses a birth date after the start date', async () => {
    await renderApp();
    await openDetailsStep();

    await enterText('Date of birth', '2022-05-19');
    await press('Save and start');

    expect(screen.getByText('Your date of birth must be before your start date.')).toBeOnTheScreen();
  });

  test("stores a payslip's cumulative base under the following month", async () => {
    const app = await renderApp({ now: '2027-09-15T10:00' });
    await openDetailsStep();

    await press('Previous month');
    await enterText('Cumulative tax base', '420.500,25');
    await press('Save and start');

    expect((await app.readRecords()).openingTaxBases).toEqual([
      { month: '2027-08', amount: toKurus(420_500.25) },
    ]);
  });

  test('asks for no cumulative base in January', async () => {
    await renderApp({ now: '2027-01-12T10:00' });

    await openDetailsStep();

    expect(screen.getByText(/your tax base starts at zero/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Cumulative tax base')).toBeNull();
  });

  test('offers no December payslip', async () => {
    await renderApp({ now: '2027-12-20T10:00' });

    await openDetailsStep();

    expect(screen.getByText('November 2027')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test("marks a payslip before the start date as the previous job's", async () => {
    await renderApp();

    await openDetailsStep({ startDate: '2027-03-08' });

    expect(screen.getByText(/from your previous job/)).toBeOnTheScreen();
  });

  test('drops a cumulative base that a changed start date rules out', async () => {
    const app = await renderApp();
    await openDetailsStep();
    await enterText('Cumulative tax base', '120000');

    await press('Back');
    await press('Back');
    await enterText('Start date', '2027-06-01');
    await press('Continue');
    await press('Continue');
    await press('Save and start');

    expect(await app.readRecords()).toMatchObject({
      profile: { employmentStart: '2027-06-01' },
      openingTaxBases: [],
    });
  });

  test('finishes in a year without tables', async () => {
    await renderApp({ now: '2028-04-05T10:00' });

    await openDetailsStep();
    await press('Save and start');

    expect(await screen.findByRole('heading', { name: 'April 2028' })).toBeOnTheScreen();
  });

  test('a failed save shows an error and keeps the answers', async () => {
    const app = await renderApp();
    await openDetailsStep();
    await enterText('Cumulative tax base', '120000');
    failWrites(app.database);

    await press('Save and start');

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Cumulative tax base')).toHaveDisplayValue('120000');
  });
});

describe('welcome step', () => {
  test('opens the backup screen for a Pro user', async () => {
    await renderApp({ pro: true });

    await press('Restore from backup');

    expect(await screen.findByRole('heading', { name: 'Backup' })).toBeOnTheScreen();
  });

  test('restores purchases', async () => {
    await renderApp({ pro: true });

    await press('Restore purchases');

    expect(await screen.findByText('Pro is restored')).toBeOnTheScreen();
  });
});
