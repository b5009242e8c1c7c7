import { listAnalyticsEvents } from '@bus/test/analytics';
import { readBody } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createSignedInUser, createTestCompany } from '@bus/test/factories/companies';
import {
  cancelTicket,
  createBooking,
  createHold,
  createSoldTicket,
  getTicket,
  requestSale,
} from '@bus/test/factories/tickets';
import { decodePrintout, readQrCode, requestPrint } from '@bus/test/printing';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import jsQR from 'jsqr';
import { beforeEach, describe, expect, test } from 'vitest';

const server = setUpTestServer();

let company;
let ticket;
beforeEach(async () => {
  company = await createTestCompany();
  ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });
});

async function listEventTypes() {
  return (await getTicket(company.agent, ticket)).history.map((event) => event.type);
}

describe('the printout', () => {
  test.each([
    [58, 384],
    [80, 576],
  ])('for %i mm paper is %i dots wide', async (paperWidthMm, expectedWidth) => {
    const printout = await readBody(requestPrint(company.agent, ticket, { paperWidthMm }));

    expect(decodePrintout(printout).width).toBe(expectedWidth);
  });

  test.each([58, 80])('for %i mm paper has the PNR in its QR code', async (paperWidthMm) => {
    const printout = await readBody(requestPrint(company.agent, ticket, { paperWidthMm }));

    expect(readQrCode(decodePrintout(printout))).toBe(ticket.pnr);
  });

  test('of two seats on 58 mm paper is at most 45 KB, also with the longest footer', async () => {
    const ticketFooter = 'Arrive 15 minutes early. '.repeat(8);
    await readBody(company.admin.patch('/v1/company', { ticketFooter }));

    const { escposBase64 } = await readBody(requestPrint(company.agent, ticket));

    expect(Buffer.byteLength(escposBase64, 'base64')).toBeLessThanOrEqual(45_000);
  });

  test('is sent compressed', async () => {
    const response = await requestPrint(company.agent, ticket, { headers: { 'accept-encoding': 'gzip' } });

    expect(response.headers.get('content-encoding')).toBe('gzip');
  });
});

describe('counting prints', () => {
  test('the first print is the original, and the second is a copy', async () => {
    const first = await readBody(requestPrint(company.agent, ticket));
    const second = await readBody(requestPrint(company.agent, ticket));

    expect([first.isCopy, second.isCopy]).toEqual([false, true]);
  });

  test('each print increments printCount and is logged', async () => {
    await requestPrint(company.agent, ticket);
    await requestPrint(company.supervisor, ticket);

    const { printCount, history } = await getTicket(company.agent, ticket);
    expect(printCount).toBe(2);
    expect(history.slice(-2)).toMatchObject([
      { type: 'printed', userName: 'Arif Hossain' },
      { type: 'reprinted', userName: 'Shirin Akter' },
    ]);
  });

  test('concurrent prints produce exactly one original', async () => {
    const printouts = await Promise.all(
      [1, 2, 3, 4].map(() => readBody(requestPrint(company.agent, ticket))),
    );

    expect(printouts.filter((printout) => !printout.isCopy)).toHaveLength(1);
  });

  test('a repeated Idempotency-Key returns the same bytes and counts once', async () => {
    const headers = { 'idempotency-key': 'print-1' };
    const first = await readBody(requestPrint(company.agent, ticket, { headers }));
    await advanceClock({ minutes: 5 });

    const second = await readBody(requestPrint(company.agent, ticket, { headers }));

    expect(second).toEqual(first);
    expect(await getTicket(company.agent, ticket)).toMatchObject({ printCount: 1 });
  });

  test('the first print after a printed booking is paid is an original', async () => {
    const booking = await createBooking(company);
    await requestPrint(company.agent, booking);
    await requestSale(company.agent, booking);

    const printout = await readBody(requestPrint(company.agent, booking));

    expect(printout.isCopy).toBe(false);
  });

  test('a print does not wait for the trip lock', async () => {
    const response = await server.db.transaction().execute(async (db) => {
      await db.selectFrom('trip').select('id').where('id', '=', ticket.tripId).forNoKeyUpdate().execute();
      return requestPrint(company.agent, ticket);
    });

    expect(response.status).toBe(201);
  });
});

describe.each(['prints', 'shares'])('POST /tickets/:id/%s', (resource) => {
  const requestDocument = (client, { id }) =>
    client.post(`/v1/tickets/${id}/${resource}`, { paperWidthMm: 58 });

  test('refuses a hold', async () => {
    const response = await requestDocument(company.agent, await createHold(company));

    expect(response).toMatchObject({ status: 409, body: { code: 'INVALID_TICKET_STATUS' } });
  });

  test('refuses a cancelled ticket', async () => {
    await cancelTicket(company.agent, ticket);

    const response = await requestDocument(company.agent, ticket);

    expect(response).toMatchObject({ status: 409, body: { code: 'INVALID_TICKET_STATUS' } });
  });

  test("does not find another company's ticket", async () => {
    const otherCompany = await createTestCompany();

    expect((await requestDocument(otherCompany.agent, ticket)).status).toBe(404);
  });

  test('requires tickets.print', async () => {
    const role = await readBody(
      company.admin.post('/v1/roles', { name: 'Seller', permissions: ['tickets.sell'] }),
    );
    const seller = await createSignedInUser(company, { roleId: role.id });

    expect((await requestDocument(seller, ticket)).status).toBe(403);
  });
});

test('an unsupported paper width is refused', async () => {
  const response = await requestPrint(company.agent, ticket, { paperWidthMm: 76 });

  expect(response).toMatchObject({ status: 400, body: { details: { fields: [{ field: 'paperWidthMm' }] } } });
});

describe('sharing', () => {
  test('the image has the PNR in its QR code', async () => {
    const { base64 } = await readBody(company.agent.post(`/v1/tickets/${ticket.id}/shares`));

    const image = await loadImage(Buffer.from(base64, 'base64'));
    const context = createCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    expect(jsQR(data, image.width, image.height).data).toBe(ticket.pnr);
  });

  test('is logged', async () => {
    await company.agent.post(`/v1/tickets/${ticket.id}/shares`);

    expect(await listEventTypes()).toContain('shared');
  });

  test('does not use up the original', async () => {
    await company.agent.post(`/v1/tickets/${ticket.id}/shares`);

    expect(await readBody(requestPrint(company.agent, ticket))).toMatchObject({ isCopy: false });
  });
});

describe('a reported failure', () => {
  const failure = { reason: 'write_failed', printerKind: 'bluetooth' };

  test('is tracked as print_failed', async () => {
    await company.agent.post('/v1/print-failures', failure);

    expect((await listAnalyticsEvents(company)).at(-1)).toMatchObject({ name: 'print_failed', ...failure });
  });

  test('is logged in the history of the ticket that it names', async () => {
    await company.agent.post('/v1/print-failures', { ...failure, ticketId: ticket.id });

    expect(await listEventTypes()).toContain('print_failed');
  });

  test('does not allow a second original', async () => {
    await requestPrint(company.agent, ticket);
    await company.agent.post('/v1/print-failures', { ...failure, ticketId: ticket.id });

    expect(await readBody(requestPrint(company.agent, ticket))).toMatchObject({ isCopy: true });
  });

  test("cannot name another company's ticket", async () => {
    const otherCompany = await createTestCompany();

    const response = await otherCompany.agent.post('/v1/print-failures', { ...failure, ticketId: ticket.id });

    expect(response.status).toBe(404);
  });
});
