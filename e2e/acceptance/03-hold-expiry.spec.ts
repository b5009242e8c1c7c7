import { getSeatMapUrl } from '@bus/test/app-urls';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { expect } from '@playwright/test';
import { getLabelled, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { selectSeats } from '../support/sale-flow';

test('a held seat shows free on a second device after 10 minutes', async ({ openApp }) => {
  const company = await createTestCompany();
  const url = getSeatMapUrl(await createTrip(company));
  const firstPage = await openApp({ client: company.agent, url });
  await selectSeats(firstPage, ['A1']);
  await pressButton(firstPage, 'Hold');
  const secondPage = await openApp({ client: company.supervisor, url });
  await expect(getLabelled(secondPage, 'Seat A1, Held')).toBeVisible();

  await advanceClock({ minutes: 10 });

  await expect(getLabelled(secondPage, 'Seat A1, Free')).toBeVisible();
});
