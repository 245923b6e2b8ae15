import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createRecords } from '../../../dev/demo/recordBuilders';
import { installFakeTimers } from '../../../test/installFakeTimers';
import { press, renderApp } from '../../../test/renderApp';
import { PRODUCT_IDS } from '../../services/billing';

const BUY_YEARLY = /^Buy Yearly/;
const UNREACHABLE_MESSAGE = /^Could not reach the store/;

async function openPaywall() {
  await press('Settings', 'tab');
  await press(/Elegeçen Pro/);
}

async function renderPaywall({ outcome = 'success', pro = false } = {}) {
  const { services } = await renderApp({ records: createRecords(), pro });
  await openPaywall();
  services.billing.setOutcome(outcome);
  return services;
}

function expectActivePlan(plan) {
  expect(within(screen.getByTestId(`plan-${plan}`)).getByText('Active')).toBeOnTheScreen();
}

function expectPurchaseAvailable() {
  expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeEnabled();
}

afterEach(() => jest.useRealTimers());

describe('products', () => {
  test('offers the three plans at the store prices', async () => {
    await renderPaywall();

    const labels = screen
      .getAllByRole('button', { name: /^Buy/ })
      .map((button) => button.props.accessibilityLabel);

    expect(labels).toEqual(['Buy Yearly, ₺399,99', 'Buy Monthly, ₺49,99', 'Buy Lifetime, ₺899,99']);
  });

  test('shows placeholders while the prices load', async () => {
    const { services } = await renderApp({ records: createRecords() });
    services.billing.getProducts = () => new Promise(() => {});

    await openPaywall();

    expect(screen.getAllByLabelText('Loading prices')).toHaveLength(3);
  });

  test('loads the prices on retry after the store was unreachable', async () => {
    const { services } = await renderApp({ records: createRecords() });
    services.billing.setOutcome('offline');
    await openPaywall();
    services.billing.setOutcome('success');

    await press('Try again');

    expectPurchaseAvailable();
  });
});

describe('purchase outcomes', () => {
  test('success unlocks Pro', async () => {
    await renderPaywall();

    await press(BUY_YEARLY);

    expectActivePlan('yearly');
  });

  test('cancellation returns to the plans without a toast', async () => {
    await renderPaywall({ outcome: 'cancelled' });

    await press(BUY_YEARLY);

    expect(screen.queryByTestId('toast')).toBeNull();
    expectPurchaseAvailable();
  });

  test.each([
    ['offline', UNREACHABLE_MESSAGE],
    ['refused', /^The store refused the request/],
  ])('%s shows a toast and leaves the entitlement unchanged', async (outcome, expectedMessage) => {
    const { storage } = await renderPaywall({ outcome });
    const expectedEntitlement = await storage.getItem('entitlement');

    await press(BUY_YEARLY);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await storage.getItem('entitlement')).toBe(expectedEntitlement);
    expectPurchaseAvailable();
  });

  test('a pending purchase shows a notice and does not unlock Pro', async () => {
    await renderPaywall({ outcome: 'pending' });

    await press(BUY_YEARLY);

    expect(screen.getByText('Your payment is awaiting approval')).toBeOnTheScreen();
    expectPurchaseAvailable();
  });

  test('a pending purchase marks its plan', async () => {
    await renderPaywall({ outcome: 'pending' });

    await press(BUY_YEARLY);

    expect(within(screen.getByTestId('plan-yearly')).getByText('Awaiting approval')).toBeOnTheScreen();
  });

  test('a pending purchase unlocks Pro when it is approved', async () => {
    const { billing } = await renderPaywall({ outcome: 'pending' });
    await press(BUY_YEARLY);

    await act(async () => billing.completePurchase());

    expectActivePlan('yearly');
  });

  test('a double tap starts one purchase', async () => {
    const { billing } = await renderPaywall();
    const purchase = jest.spyOn(billing, 'purchase');
    const button = screen.getByRole('button', { name: BUY_YEARLY });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(purchase).toHaveBeenCalledTimes(1);
  });
});

describe('a slow purchase', () => {
  async function startSlowPurchase() {
    const services = await renderPaywall({ outcome: 'timeout' });
    installFakeTimers();
    await press(BUY_YEARLY);
    return services;
  }

  test('shows a spinner on its button', async () => {
    await startSlowPurchase();

    expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeBusy();
  });

  test('shows a toast when it times out', async () => {
    await startSlowPurchase();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await startSlowPurchase();

    await press('Cancel');

    expectPurchaseAvailable();
  });

  test('shows no toast when it times out after the wait was cancelled', async () => {
    await startSlowPurchase();
    await press('Cancel');

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('unlocks Pro when it succeeds after the wait was cancelled', async () => {
    const { billing } = await startSlowPurchase();
    await press('Cancel');

    await act(async () => billing.completePurchase());

    expectActivePlan('yearly');
  });
});

describe('restore', () => {
  test('unlocks the plan that the store account owns', async () => {
    const { billing } = await renderPaywall();
    billing.restore = async () => ({ productId: PRODUCT_IDS.lifetime, expiresAt: null });

    await press('Restore purchases');

    expectActivePlan('lifetime');
  });

  test('says when there is nothing to restore', async () => {
    await renderPaywall();

    await press('Restore purchases');

    expect(screen.getByText(/^No active purchase was found/)).toBeOnTheScreen();
  });

  test('keeps Pro when the store is unreachable', async () => {
    await renderPaywall({ pro: true, outcome: 'offline' });

    await press('Restore purchases');

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
    expectActivePlan('yearly');
  });
});

describe('a subscriber', () => {
  test('sees the end of the paid period', async () => {
    await renderPaywall({ pro: true });

    expect(screen.getByText('Period ends on 22 March 2028')).toBeOnTheScreen();
  });

  test('can change to the other subscription', async () => {
    await renderPaywall({ pro: true });

    await press(/^Buy Monthly/);

    expectActivePlan('monthly');
  });

  test('does not buy the lifetime plan after declining the double billing warning', async () => {
    const { dialogs } = await renderPaywall({ pro: true });
    dialogs.confirm.mockResolvedValueOnce(false);

    await press(/^Buy Lifetime/);

    expectActivePlan('yearly');
  });

  test('is offered no further plan after buying the lifetime plan', async () => {
    await renderPaywall({ pro: true });

    await press(/^Buy Lifetime/);

    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
  });

  test('is told to go online after the offline limit', async () => {
    const { services } = await renderApp({ records: createRecords(), pro: true });
    services.billing.setOutcome('offline');
    services.clock.now = new Date('2027-03-30T10:00');

    await openPaywall();

    expect(screen.getByText('Your Pro plan needs confirming')).toBeOnTheScreen();
  });
});

test.each([
  ['Terms of use', /renew for the same period/],
  ['Privacy', /sends usage metrics to Google/],
])('links to %s', async (title, expectedText) => {
  await renderPaywall();

  await press(title, 'link');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
