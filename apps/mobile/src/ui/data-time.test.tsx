import { createFakeDevice } from '@bus/dev-mobile/src/fake-device';
import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { i18n } from '../i18n/i18n';
import { createAppStore } from '../root/store';
import { networkChanged } from '../state/connection-slice';
import { measureServerClock, serverClockMeasured } from '../state/server-clock-slice';
import { DataTimeProvider } from './data-time';
import { QueryView } from './query-view';
import { StatusBanner } from './status-banner';

/** Renders the banner above one query for each of `cacheTimes`. */
async function renderBanner({ cacheTimes, hasNetwork = false }) {
  const store = createAppStore(createFakeDevice());
  store.dispatch(serverClockMeasured(measureServerClock('2027-01-09T09:41:00+06:00')));
  store.dispatch(networkChanged(hasNetwork));
  const buildQuery = (cacheTime) => ({
    currentData: { cachedAtMs: Date.parse(cacheTime) },
    fulfilledTimeStamp: Date.now(),
    isFetching: false,
  });
  await render(
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <DataTimeProvider>
          <StatusBanner />
          {cacheTimes.map((cacheTime) => (
            <QueryView key={cacheTime} query={buildQuery(cacheTime)}>
              {() => null}
            </QueryView>
          ))}
        </DataTimeProvider>
      </I18nextProvider>
    </Provider>,
  );
}

test("the banner shows the time of the screen's oldest data", async () => {
  await renderBanner({ cacheTimes: ['2027-01-09T09:30:00+06:00', '2027-01-09T00:12:00+06:00'] });

  expect(await screen.findByText('as of 00:12')).toBeOnTheScreen();
});

test('data from an earlier business date shows that date', async () => {
  await renderBanner({ cacheTimes: ['2027-01-08T23:59:00+06:00'] });

  expect(await screen.findByText('as of 8 Jan, 23:59')).toBeOnTheScreen();
});

test('cached data stays marked while the app is online', async () => {
  await renderBanner({ cacheTimes: ['2027-01-09T09:12:00+06:00'], hasNetwork: true });

  expect(await screen.findByText('Saved copy')).toBeOnTheScreen();
  expect(screen.getByText('as of 09:12')).toBeOnTheScreen();
});
