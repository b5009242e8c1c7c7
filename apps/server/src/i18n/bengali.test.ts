import { readBody } from '@bus/test/api-client';
import { runJobs } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { TODAY_RANGE } from '@bus/test/factories/money';
import { createNotification, listPushes } from '@bus/test/factories/notifications';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { decodePrintout, readQrCode, requestPrint } from '@bus/test/printing';
import { readWorkbook } from '@bus/test/read-workbook';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { beforeEach, expect, test } from 'vitest';
import { createDocumentContext } from '../modules/printing/documents/document-context';
import { buildTicketDocument } from '../modules/printing/documents/ticket-document';

const BENGALI_HEADERS = { 'accept-language': 'bn' };
const EXPECTED_NOTIFICATION = {
  title: 'ট্রিপে দেরি',
  body: 'Dhaka – Chattogram রুটের কোচ 301 (শনি 9 জানু, 11:30) 45 মিনিট দেরিতে চলছে।',
};

const server = setUpTestServer();

let company;
beforeEach(async () => {
  company = await createTestCompany();
});

test('a notification is rendered in the language of the request', async () => {
  await createNotification(company);

  const { items } = await readBody(company.agent.get('/v1/notifications', {}, BENGALI_HEADERS));

  expect(items).toMatchObject([EXPECTED_NOTIFICATION]);
});

test('a push is rendered in the language of its device', async () => {
  const pushToken = 'ExponentPushToken[bengali]';
  await readBody(company.agent.put('/v1/sessions/current/push-device', { pushToken, language: 'bn' }));

  await createNotification(company);
  await runJobs();

  expect(await listPushes(pushToken)).toMatchObject([EXPECTED_NOTIFICATION]);
});

test('a printed ticket differs by the language of the request', async () => {
  const ticket = await createSoldTicket(company);
  await readBody(requestPrint(company.agent, ticket));

  const englishCopy = await readBody(requestPrint(company.agent, ticket));
  const bengaliCopy = await readBody(requestPrint(company.agent, ticket, { headers: BENGALI_HEADERS }));

  expect(bengaliCopy.escposBase64).not.toBe(englishCopy.escposBase64);
});

test('a Bengali ticket has Bengali labels and Latin digits', async () => {
  const ticket = await createSoldTicket(company);
  const context = createDocumentContext({ actor: company.agent.session, clock: server.clock }, 'bn');

  const rowTexts = buildTicketDocument(context, ticket, 'original').map((block) => block.main?.text);

  expect(rowTexts).toEqual(expect.arrayContaining(['রবি 10 জানু 2027', '15:41', 'পরিশোধিত · ক্যাশ']));
});

test('a Bengali ticket has the PNR in its QR code', async () => {
  const ticket = await createSoldTicket(company);

  const printout = await readBody(requestPrint(company.agent, ticket, { headers: BENGALI_HEADERS }));

  expect(readQrCode(decodePrintout(printout))).toBe(ticket.pnr);
});

test.each([
  ['daily', 'দৈনিক বিক্রি'],
  ['date', 'তারিখ অনুযায়ী বিক্রি'],
  ['coach', 'কোচ অনুযায়ী বিক্রি'],
  ['counter', 'কাউন্টার অনুযায়ী বিক্রি'],
])('the %s export names its worksheet in the language of the request', async (kind, expectedName) => {
  const file = await readBody(
    company.agent.get('/v1/reports/export', { kind, ...TODAY_RANGE }, BENGALI_HEADERS),
  );

  expect(Object.keys(readWorkbook(file.base64))).toContain(expectedName);
});
