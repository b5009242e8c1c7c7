import { readBody } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createHold } from '@bus/test/factories/tickets';
import { pressButton, pressControl } from '@bus/test/mobile/actions';
import { setUpScreenTests } from '@bus/test/mobile/render-app';
import { fillPassenger, renderCheckout } from '@bus/test/mobile/sale-flow';
import { renderTicket } from '@bus/test/mobile/tickets';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

setUpScreenTests();

function setLayoutFare({ admin, route, layout, stops }, amountCents) {
  const segment = { fromStopId: stops[0].id, toStopId: stops.at(-1).id };
  return readBody(
    admin.post('/v1/fares', { ...segment, routeId: route.id, layoutId: layout.id, amountCents }),
  );
}

test('an expired hold whose seat was taken leads back to the seat map', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  const hold = await createHold(company, { trip });
  await advanceClock({ minutes: 10 });
  await createHold(company, { trip, client: company.supervisor });
  await renderTicket(company.agent, hold, '/checkout');

  await pressButton('Hold seats again');
  await pressButton('Pick seats again');

  expect(await screen.findByLabelText('Seat A2, Free')).toBeOnTheScreen();
});

test('cash that no longer covers the fare of a new hold is refused with its cause', async () => {
  const { company } = await renderCheckout({ fareCents: 50_000 });
  await fillPassenger();
  await pressControl('radio', '৳1,000');
  await setLayoutFare(company, 120_000);
  await advanceClock({ minutes: 10 });
  await pressButton('Sell · ৳500');

  await pressButton('Hold seats again');
  await pressButton('Sell · ৳1,200');

  expect(await screen.findByText('That is less than the total.')).toBeOnTheScreen();
});
