import { createTestCompany } from '@bus/test/factories/companies';
import { pressButton, pressControl } from '@bus/test/mobile/actions';
import { createDeviceWithPrinter, listPrintedPages } from '@bus/test/mobile/printing';
import { renderApp, setUpScreenTests } from '@bus/test/mobile/render-app';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

setUpScreenTests();

const WITHOUT_PRINTER = { printer: null };

async function renderSettings(deviceOptions) {
  const company = await createTestCompany();
  return renderApp({
    client: company.agent,
    url: '/printer',
    device: await createDeviceWithPrinter(deviceOptions),
  });
}

test('the dashboard leads to the settings, where a new device has no printer', async () => {
  await renderApp({ client: (await createTestCompany()).agent });

  await pressButton('Printer settings');

  expect(await screen.findByText('No printer chosen')).toBeOnTheScreen();
});

test('the settings survive a restart', async () => {
  const device = await renderSettings({ settings: WITHOUT_PRINTER });
  await pressButton('Find printers');
  await pressButton(/Built-in printer/);
  await pressControl('checkbox', 'Print automatically');
  await pressControl('radio', '80 mm');

  await screen.unmount();
  await renderApp({ url: '/printer', device });

  expect(await screen.findByText('Built-in printer')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '80 mm' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Print automatically' })).toBeChecked();
});

test('the test page has the chosen paper width', async () => {
  const device = await renderSettings();
  await pressControl('radio', '80 mm');

  await pressButton('Print test page');

  await waitFor(() => expect(listPrintedPages(device)[0]?.width).toBe(576));
});

test('a forgotten printer is no longer chosen', async () => {
  await renderSettings();

  await pressButton('Forget this printer');

  expect(await screen.findByText('No printer chosen')).toBeOnTheScreen();
});

test.each([
  ['isStalled', 'Looking for printers'],
  ['isSwitchedOff', 'No printers found'],
  ['isBluetoothOff', 'Bluetooth is off'],
])('a search with the fault %s shows "%s"', async (fault, expectedTitle) => {
  await renderSettings({ settings: WITHOUT_PRINTER, faults: { [fault]: true } });

  await pressButton('Find printers');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a denied permission can be granted in Settings', async () => {
  await renderSettings({ settings: WITHOUT_PRINTER, faults: { isPermissionDenied: true } });
  await pressButton('Find printers');

  await pressButton('Open Settings');
  await pressButton('Retry');

  expect(await screen.findByText('RPP02N')).toBeOnTheScreen();
});

test('a failed pairing says so', async () => {
  const device = await renderSettings({ settings: WITHOUT_PRINTER });
  await pressButton('Find printers');
  await screen.findByText('RPP02N');
  device.printerTransport.setFaults({ isSwitchedOff: true });

  await pressButton(/RPP02N/);

  expect(await screen.findByText(/^Couldn’t pair with RPP02N/)).toBeOnTheScreen();
});
