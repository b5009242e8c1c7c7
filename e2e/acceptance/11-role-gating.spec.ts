import { createCompanyWithTrip } from '@bus/test/factories/departures';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { expect } from '@playwright/test';
import { getText } from '../support/actions';
import { test } from '../support/fixtures';

test('an agent is refused the manifest, by the endpoint and by the screen', async ({ openApp }) => {
  const { company, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip });

  const response = await company.agent.get(`/v1/trips/${trip.id}/manifest`);
  const page = await openApp({ client: company.agent, url: `/trips/${trip.id}/manifest` });

  expect(response).toMatchObject({ status: 403, body: { code: 'PERMISSION_DENIED' } });
  await expect(getText(page, 'Not available for your role')).toBeVisible();
  await expect(getText(page, 'Nusrat Jahan')).toHaveCount(0);
});
