import { getSeatMapUrl } from '@bus/test/app-urls';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { pressButton } from '@bus/test/mobile/actions';
import { createRestrictedFetch } from '@bus/test/mobile/network';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { fillPassenger, renderCheckout } from '@bus/test/mobile/sale-flow';
import { createUnconnectedWebSocket } from '@bus/test/mobile/web-sockets';
import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import * as textModule from '../../ui/text';

// Every visible component contains a Text, so its calls show which components rendered.
const textSpy = jest.spyOn(textModule, 'Text');

setUpScreenTests();

async function listTextsRenderedBy(action) {
  textSpy.mockClear();
  await action();
  return textSpy.mock.calls.map(([props]) => props.children);
}

async function waitForCountdownTick() {
  const label = screen.getByLabelText(/^Hold ends in/).props['aria-label'];
  await waitFor(() => expect(screen.queryByLabelText(label)).toBeNull());
}

test('a seat tap re-renders only that seat and the summary', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  await renderApp({
    client: company.agent,
    url: getSeatMapUrl(await createTrip(company)),
    fetch: createRestrictedFetch(/seat-map$/),
    createWebSocket: createUnconnectedWebSocket,
  });
  await pressButton('Seat A1, Free');

  const renderedTexts = await listTextsRenderedBy(() => pressButton('Seat B2, Free'));

  expect(renderedTexts).toEqual(['B2', 'A1, B2', '৳1,000', 'Hold', 'Continue']);
});

test('a countdown re-renders only itself', async () => {
  await renderCheckout({ fetch: createRestrictedFetch(/^GET \/v1\/tickets\//) });
  await waitForCountdownTick();

  const renderedTexts = await listTextsRenderedBy(waitForCountdownTick);

  expect(renderedTexts.join(' ')).toMatch(/^(\d:\d\d ?)+$/);
});

test('a sale waits for one request a step: dashboard, seat map, hold and sell', async () => {
  const company = await createTestCompany();
  await createTrip(company, { hoursUntilDeparture: 3 });
  const fetch = createRestrictedFetch(/\/(dashboard|seat-map|sell|health)$|^POST \/v1\/tickets$/);
  await renderApp({ client: company.agent, fetch, createWebSocket: createUnconnectedWebSocket });

  for (const name of [/Chattogram/, 'Seat A1, Free', 'Continue']) await pressButton(name);
  await fillPassenger();
  await pressButton(/^Sell ·/);

  expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
});
