import { listAnalyticsEvents } from '@bus/test/analytics';
import { nodeFetch } from '@bus/test/api-client';
import { createTestCompany } from '@bus/test/factories/companies';
import { createHold, createSoldTicket, getTicket } from '@bus/test/factories/tickets';
import { pressButton } from '@bus/test/mobile/actions';
import { createDeviceWithPrinter, listPrintedPages } from '@bus/test/mobile/printing';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { fillPassenger } from '@bus/test/mobile/sale-flow';
import { readQrCode } from '@bus/test/printing';
import { describe, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

setUpScreenTests();

async function renderTicket({ fetch, ...deviceOptions } = {}) {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company);
  const device = await createDeviceWithPrinter(deviceOptions);
  await renderApp({ client: company.agent, url: `/tickets/${ticket.id}`, device, fetch });
  return { company, ticket, device };
}

function waitUntilPrinted(device) {
  return waitFor(() => expect(listPrintedPages(device)).toHaveLength(1));
}

test('Print sends the ticket to the printer', async () => {
  const { ticket, device } = await renderTicket();

  await pressButton('Print');
  await waitUntilPrinted(device);

  expect(readQrCode(listPrintedPages(device)[0])).toBe(ticket.pnr);
});

test('after the original, the button prints a logged copy', async () => {
  await renderTicket();
  await pressButton('Print');

  await pressButton('Reprint');

  expect(await screen.findByText('Copy printed')).toBeOnTheScreen();
});

test.each([
  ['isSwitchedOff', 'Printer not found'],
  ['isOutOfPaper', 'Out of paper'],
  ['isBluetoothOff', 'Bluetooth is off'],
  ['isPermissionDenied', 'Bluetooth isn’t allowed'],
])('the fault %s shows "%s" and does not use up the original', async (fault, expectedTitle) => {
  const { company, ticket } = await renderTicket({ faults: { [fault]: true } });

  await pressButton('Print');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(await getTicket(company.agent, ticket)).toMatchObject({ status: 'sold', printCount: 0 });
});

test('a failure is reported to the server', async () => {
  const { company } = await renderTicket({ faults: { isSwitchedOff: true } });

  await pressButton('Print');

  await waitFor(async () =>
    expect((await listAnalyticsEvents(company)).at(-1)).toMatchObject({
      name: 'print_failed',
      reason: 'not_found',
    }),
  );
});

test('Retry after a failed write resends the same bytes', async () => {
  const { device } = await renderTicket({ faults: { isWriteFailing: true } });
  await pressButton('Print');
  await screen.findByText('Printing stopped');
  device.printerTransport.setFaults({ isWriteFailing: false });

  await pressButton('Retry');
  await waitUntilPrinted(device);

  const [failedWrite, retriedWrite] = device.printerTransport.getState().writes;
  expect(retriedWrite.bytes).toEqual(failedWrite.bytes);
});

test("a failed write appears in the ticket's history", async () => {
  await renderTicket({ faults: { isWriteFailing: true } });

  await pressButton('Print');
  await pressButton('Not now');

  expect(await screen.findByText('Printing failed')).toBeOnTheScreen();
});

test('Retry after a lost response does not count a second print', async () => {
  let isLosingResponses = true;
  const fetchWithLoss = async (request) => {
    const response = await nodeFetch(request);
    if (isLosingResponses && request.url.endsWith('/prints')) throw new Error('The response was lost');
    return response;
  };
  const { company, ticket, device } = await renderTicket({ fetch: fetchWithLoss });
  await pressButton('Print');
  await screen.findByText('Couldn’t print');
  isLosingResponses = false;

  await pressButton('Retry');
  await waitUntilPrinted(device);

  expect(await getTicket(company.agent, ticket)).toMatchObject({ printCount: 1 });
});

test('Turn on Bluetooth resumes the print', async () => {
  const { device } = await renderTicket({ faults: { isBluetoothOff: true } });
  await pressButton('Print');

  await pressButton('Turn on Bluetooth');

  await waitUntilPrinted(device);
});

test('a print without a printer resumes once one is chosen', async () => {
  const { device } = await renderTicket({ settings: { printer: null } });
  await pressButton('Print');
  await pressButton('Choose printer');

  await pressButton(/RPP02N/);

  await waitUntilPrinted(device);
});

test('low paper prints with a warning', async () => {
  await renderTicket({ faults: { isPaperLow: true } });

  await pressButton('Print');

  expect(await screen.findByText(/paper is running low/)).toBeOnTheScreen();
});

test('a failure after the agent has moved on is shown as a toast', async () => {
  const { device } = await renderTicket({ faults: { isStalled: true, isSwitchedOff: true } });
  await pressButton('Print');
  await pressButton('New sale');

  await act(() => device.printerTransport.setFaults({ isStalled: false }));

  expect(await screen.findByText('Printing failed: Printer not found')).toBeOnTheScreen();
});

test('Share passes the ticket image to the share sheet', async () => {
  const { ticket, device } = await renderTicket();

  await pressButton('Share ticket');

  await waitFor(() =>
    expect(device.fileSharing.sharedFiles).toMatchObject([
      { fileName: `ticket-${ticket.pnr}.png`, mimeType: 'image/png' },
    ]),
  );
});

describe('automatic printing', () => {
  async function issueTicket(buttonName, settings) {
    const company = await createTestCompany();
    const hold = await createHold(company);
    const device = await createDeviceWithPrinter({ settings });
    await renderApp({ client: company.agent, url: `/tickets/${hold.id}/checkout`, device });
    await fillPassenger();
    await pressButton(buttonName);
    return device;
  }

  test.each([/^Sell ·/, 'Book'])('prints once after %s', async (buttonName) => {
    const device = await issueTicket(buttonName, { isAutoPrintEnabled: true });

    await screen.findByRole('button', { name: 'Reprint' });

    expect(listPrintedPages(device)).toHaveLength(1);
  });

  test('does not print while it is turned off', async () => {
    const device = await issueTicket(/^Sell ·/, { isAutoPrintEnabled: false });

    await screen.findByRole('button', { name: 'Print' });

    expect(listPrintedPages(device)).toEqual([]);
  });

  test('does not print a ticket that is only opened', async () => {
    const { device } = await renderTicket({ settings: { isAutoPrintEnabled: true } });

    await screen.findByRole('button', { name: 'Print' });

    expect(listPrintedPages(device)).toEqual([]);
  });
});
