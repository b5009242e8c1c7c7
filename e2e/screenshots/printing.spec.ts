import { createTestCompany } from '@bus/test/factories/companies';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { openTicketWithPrinter, togglePrinterFaults } from '../support/printer';
import { captureScreen, failRequests } from '../support/screenshots';

const SEAT_NUMBERS = ['A1', 'A2', 'A3', 'A4', 'B1', 'B2', 'B3', 'B4', 'C1', 'C2'];
const NAMES = [
  'মোছাম্মৎ লক্ষ্মী রানী চক্রবর্ত্তী',
  'श्रीमती प्रियंका त्रिपाठी',
  'محمد عبد الرحمن بن عبد العزيز الهاشمي',
  'สมศักดิ์ ตั้งวงศ์ประเสริฐ',
  'Mosammat Rahima Begum Chowdhury Talukder Bhuiyan Majumder Al',
];

test('printer settings and search', async ({ openApp }) => {
  const page = await openApp({ client: (await createTestCompany()).agent });
  await pressButton(page, 'Printer settings');
  await captureScreen(page, 'printer--empty');

  await togglePrinterFaults(page, 'Stalled', 'Permission denied', 'Bluetooth off', 'Switched off');
  await pressButton(page, 'Find printers');
  await captureScreen(page, 'printer-search--searching');
  await togglePrinterFaults(page, 'Stalled');
  await captureScreen(page, 'printer-search--denied');
  await pressButton(page, 'Open Settings');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'printer-search--bluetooth-off');
  await pressButton(page, 'Turn on Bluetooth');
  await captureScreen(page, 'printer-search--empty');

  await togglePrinterFaults(page, 'Switched off');
  await pressButton(page, 'Search again');
  await captureScreen(page, 'printer-search--default', { isMainScreen: true });
  await togglePrinterFaults(page, 'Stalled', 'Switched off');
  await pressButton(page, /^RPP02N/);
  await captureScreen(page, 'printer-search--pairing');
  await togglePrinterFaults(page, 'Stalled', 'Switched off');
  await captureScreen(page, 'printer-search--pairing-failed');

  await pressButton(page, /^RPP02N/);
  await captureScreen(page, 'printer--default', { isMainScreen: true });
  await togglePrinterFaults(page, 'Stalled');
  await pressButton(page, 'Print test page');
  await captureScreen(page, 'printer--printing');
});

test('print failures', async ({ openApp }) => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { seatNumbers: ['C1', 'C2'] });
  const page = await openApp({ client: company.agent, url: `/tickets/${ticket.id}` });
  await pressButton(page, 'Print');
  await captureScreen(page, 'print--no-printer');

  await failRequests(page, '**/prints');
  await pressButton(page, 'Choose printer');
  await pressButton(page, /^RPP02N/);
  await getText(page, 'Couldn’t print').waitFor();
  await captureScreen(page, 'print--error');
  await page.unroute('**/prints');

  const faults = [
    ['Permission denied', 'Bluetooth isn’t allowed', 'denied'],
    ['Bluetooth off', 'Bluetooth is off', 'bluetooth-off'],
    ['Switched off', 'Printer not found', 'not-found'],
    ['No paper', 'Out of paper', 'out-of-paper'],
    ['Write fails', 'Printing stopped', 'write-failed'],
  ];
  for (const [label, title, state] of faults) {
    await togglePrinterFaults(page, label);
    await pressButton(page, /^(Retry|Turn on Bluetooth)$/);
    await getText(page, title).waitFor();
    await captureScreen(page, `print--${state}`, { isMainScreen: state === 'denied' });
    await togglePrinterFaults(page, label);
  }

  await togglePrinterFaults(page, 'Stalled');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'print--printing');
  await togglePrinterFaults(page, 'Stalled');
  await getText(page, 'Reprint').waitFor();
  await captureScreen(page, 'print--printed');
});

test('the paper of a 10-seat ticket in five scripts', async ({ openApp }) => {
  const company = await createTestCompany();
  const passengers = SEAT_NUMBERS.map((seatNumber, index) => ({
    seatNumber,
    name: NAMES[index % NAMES.length],
    phone: '01750000123',
    gender: 'other',
  }));
  const ticket = await createSoldTicket(company, { seatNumbers: SEAT_NUMBERS, passengers });
  const page = await openTicketWithPrinter(openApp, company.agent, ticket);
  await pressButton(page, 'Print');

  await page.setViewportSize({ width: 1100, height: 1700 });
  await page.getByRole('img', { name: 'Printed paper' }).waitFor();
  await page.screenshot({ path: 'screenshots/paper--extreme--light.png' });
});
