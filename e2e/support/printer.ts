import { pressButton, pressControl } from './actions';

/** Chooses the fake Bluetooth printer. The page must be on Printer settings, without a printer. */
async function chooseBluetoothPrinter(page) {
  await pressButton(page, 'Find printers');
  await pressButton(page, /^RPP02N/);
  await page.getByRole('button', { name: 'Print test page' }).waitFor();
}

/** `labels` name the controls of the fake printer's panel. A page load resets them. */
export async function togglePrinterFaults(page, ...labels) {
  await page.keyboard.press('Alt+KeyP');
  for (const label of labels) await pressControl(page, 'checkbox', label);
  await pressButton(page, 'Close panel');
}

/** Opens a ticket in the app with the fake Bluetooth printer chosen, and returns the page. */
export async function openTicketWithPrinter(openApp, client, ticket) {
  const page = await openApp({ client, url: '/printer' });
  await chooseBluetoothPrinter(page);
  await page.goto(`/tickets/${ticket.id}`);
  await page.getByRole('button', { name: 'Print', exact: true }).waitFor();
  return page;
}
