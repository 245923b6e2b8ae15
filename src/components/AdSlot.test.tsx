import { act, screen } from '@testing-library/react-native';

import { createRecords } from '../../dev/demo/recordBuilders';
import { createFakeAds } from '../../dev/fakeAds';
import { installFakeTimers } from '../../test/installFakeTimers';
import { renderApp } from '../../test/renderApp';

afterEach(() => jest.useRealTimers());

test('shows a free user a banner on Month', async () => {
  await renderApp({ records: createRecords() });

  expect(await screen.findByTestId('ad-slot')).toHaveTextContent('Advertisement');
});

test('requests no ad for a Pro user', async () => {
  const app = await renderApp({ records: createRecords(), pro: true });
  const loadBanner = jest.spyOn(app.services.ads, 'loadBanner');

  await app.restart();

  expect(loadBanner).not.toHaveBeenCalled();
  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

test.each(['failed', 'slow'])('stays collapsed when the ad is %s', async (outcome) => {
  installFakeTimers();
  await renderApp({ records: createRecords(), services: { ads: createFakeAds(outcome) } });

  await act(() => jest.advanceTimersByTimeAsync(11_000));

  expect(screen.queryByTestId('ad-slot')).toBeNull();
});
