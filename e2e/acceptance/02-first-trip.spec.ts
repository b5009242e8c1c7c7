import { createEmptyCompany, createSignedInUser } from '@bus/test/factories/companies';
import { readBody } from '@bus/test/api-client';
import { createLayout, createRoute, createStop, createTrip } from '@bus/test/factories/network';
import { expect } from '@playwright/test';
import { getText, pressButton, pressControl } from '../support/actions';
import { test } from '../support/fixtures';
import { chooseStop } from '../support/sale-flow';

test("an agent finds the company's first trip with 40 free seats from 500", async ({ openApp }) => {
  const company = await createEmptyCompany();
  const stops = [await createStop(company, { name: 'Dhaka' }), await createStop(company, { name: 'Sylhet' })];
  const route = await createRoute(company, {
    name: 'Dhaka – Sylhet',
    stops,
    fares: [{ fromIndex: 0, toIndex: 1, amountCents: 50_000 }],
  });
  const layout = await createLayout(company, { rowCount: 10 });
  await createTrip(company, { routeId: route.id, layoutId: layout.id, hoursUntilDeparture: 24 });
  const counter = await readBody(
    company.admin.post('/v1/counters', { name: 'Dhaka counter', stopId: stops[0].id }),
  );
  const page = await openApp({
    client: await createSignedInUser(company, { counterId: counter.id }),
    url: '/sell',
  });

  await chooseStop(page, 'To', 'Sylhet');
  await pressControl(page, 'radio', 'Sun 10 Jan');
  await pressButton(page, 'Search');

  await expect(getText(page, '1 trip · Sun 10 Jan')).toBeVisible();
  await expect(page.getByRole('button', { name: /from ৳500.*40 seats free/ })).toBeVisible();
});
