import { createTestCompany } from '@bus/test/factories/companies';
import { createSoldTicket, refundTicket } from '@bus/test/factories/tickets';
import { pressButton } from '@bus/test/mobile/actions';
import { createDeviceWithPrinter, listPrintedPages } from '@bus/test/mobile/printing';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';

setUpScreenTests();

test.each([
  ['Print refund receipt', (ticket) => `/tickets/${ticket.id}`],
  ['Print manifest', (ticket) => `/trips/${ticket.tripId}/manifest`],
  ['Print day’s summary', () => '/reports'],
])('"%s" sends its document to the printer', async (buttonName, getUrl) => {
  const company = await createTestCompany();
  const ticket = await refundTicket(company.agent, await createSoldTicket(company));
  const device = await createDeviceWithPrinter();
  await renderApp({ client: company.supervisor, url: getUrl(ticket), device });

  await pressButton(buttonName);

  await waitFor(() => expect(listPrintedPages(device)).toHaveLength(1));
});
