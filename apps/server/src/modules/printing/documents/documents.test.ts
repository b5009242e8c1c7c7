import { formatPnr } from '@bus/contract';
import { readBody } from '@bus/test/api-client';
import { TODAY } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { cancelTicket, createBooking, createSoldTicket, refundTicket } from '@bus/test/factories/tickets';
import { decodePrintout } from '@bus/test/printing';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildDailySummaryDocument } from './daily-summary-document';
import { createDocumentContext } from './document-context';
import { buildManifestDocument } from './manifest-document';
import { buildRefundReceiptDocument } from './refund-receipt-document';
import { buildTicketDocument } from './ticket-document';

const server = setUpTestServer();

let company;
let context;
beforeEach(async () => {
  company = await createTestCompany({ cancelRules: [{ minHoursBeforeDeparture: 24, feePercent: 10 }] });
  context = createDocumentContext({ actor: company.agent.session, clock: server.clock }, 'en');
});

/** Returns the visible text of each block. */
function listLines(blocks) {
  return blocks.map((block) => {
    if (block.type === 'banner') return block.text;
    const spans = [block.span, block.leading, block.main, block.trailing];
    return spans.flatMap((span) => span?.text || []).join(' ');
  });
}

describe('the ticket', () => {
  test('has the PNR, trip, seats, names, points and fare', async () => {
    const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });

    expect(listLines(buildTicketDocument(context, ticket, 'original'))).toEqual(
      expect.arrayContaining([
        formatPnr(ticket.pnr),
        'Dhaka – Chattogram · AC · Coach 301',
        'Sun 10 Jan 2027 Seats',
        '15:41 A1, A2',
        'A1 Nusrat Jahan',
        'From Dhaka Sayedabad',
        'To Chattogram',
        'Paid · Cash ৳1,000',
      ]),
    );
  });

  test('says COPY only on a copy', async () => {
    const ticket = await createSoldTicket(company);

    expect(listLines(buildTicketDocument(context, ticket, 'copy'))).toContain('COPY');
    expect(listLines(buildTicketDocument(context, ticket, 'original'))).not.toContain('COPY');
  });

  test('of a booking says UNPAID with its expiry', async () => {
    const booking = await createBooking(company);

    expect(listLines(buildTicketDocument(context, booking, 'original'))).toEqual(
      expect.arrayContaining(['UNPAID', 'Pay by Sun 10 Jan, 13:41', 'To pay ৳500']),
    );
  });

  test('leaves out a cancelled seat and its fare', async () => {
    const soldTicket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });
    const ticket = await cancelTicket(company.agent, soldTicket, { seatNumbers: ['A1'] });

    expect(listLines(buildTicketDocument(context, ticket, 'copy'))).toEqual(
      expect.arrayContaining(['15:41 A2', 'Paid · Cash ৳500']),
    );
  });
});

describe('the refund receipt', () => {
  const requestReceipt = ({ id }) =>
    company.agent.post(`/v1/tickets/${id}/refund-receipt/prints`, { paperWidthMm: 58 });

  test('has the fee and the amount paid out', async () => {
    const soldTicket = await createSoldTicket(company);
    const ticket = await refundTicket(company.agent, soldTicket);

    expect(listLines(buildRefundReceiptDocument(context, ticket))).toEqual(
      expect.arrayContaining(['Cancellation fee ৳50', 'Paid out · Cash ৳450', 'Refunded ৳450']),
    );
  });

  test('does not count a refund that is due as paid', async () => {
    const soldTicket = await createSoldTicket(company);
    const ticket = await cancelTicket(company.agent, soldTicket);

    expect(listLines(buildRefundReceiptDocument(context, ticket))).toEqual(
      expect.arrayContaining(['Refunded ৳0', 'Still due ৳450']),
    );
  });

  test('prints for a refunded ticket', async () => {
    const ticket = await createSoldTicket(company);
    await refundTicket(company.agent, ticket);

    expect(decodePrintout(await readBody(requestReceipt(ticket))).width).toBe(384);
  });

  test('is refused for a ticket without refunds', async () => {
    const response = await requestReceipt(await createSoldTicket(company));

    expect(response).toMatchObject({ status: 409, body: { code: 'INVALID_TICKET_STATUS' } });
  });
});

describe('the manifest', () => {
  const requestManifest = (client, { id }) =>
    client.post(`/v1/trips/${id}/manifest/prints`, { paperWidthMm: 80 });

  test('lists each passenger under their boarding stop', async () => {
    const trip = await createTrip(company);
    await createSoldTicket(company, {
      trip,
      seatNumbers: ['A1'],
      fromIndex: 1,
      passenger: { name: 'Rahim' },
    });
    await createSoldTicket(company, { trip, seatNumbers: ['B1'], passenger: { name: 'Karim' } });
    const manifest = await readBody(company.supervisor.get(`/v1/trips/${trip.id}/manifest`));

    const lines = listLines(buildManifestDocument(context, manifest));

    const expectedLines = ['Dhaka Sayedabad (1) 15:41', 'B1 Karim', 'Cumilla (1) 17:56', 'A1 Rahim'];
    expect(lines.filter((line) => expectedLines.includes(line))).toEqual(expectedLines);
  });

  test('prints for a supervisor', async () => {
    const printout = await readBody(requestManifest(company.supervisor, await createTrip(company)));

    expect(decodePrintout(printout).width).toBe(576);
  });

  test('is refused to an agent', async () => {
    expect((await requestManifest(company.agent, await createTrip(company))).status).toBe(403);
  });
});

describe("the day's summary", () => {
  const requestSummary = (fields) =>
    company.agent.post('/v1/reports/daily/prints', { paperWidthMm: 58, date: TODAY, ...fields });

  test('has the figures of the daily report', async () => {
    await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });
    const report = await readBody(company.agent.get('/v1/reports/daily', { fromDate: TODAY, toDate: TODAY }));

    expect(listLines(buildDailySummaryDocument(context, report))).toEqual(
      expect.arrayContaining(['Tickets sold 1', 'Gross sales ৳1,000', 'Cash ৳1,000', 'Commission ৳50']),
    );
  });

  test('prints for an agent', async () => {
    expect(decodePrintout(await readBody(requestSummary())).width).toBe(384);
  });

  test('of another user is refused to an agent', async () => {
    expect((await requestSummary({ agentId: company.supervisor.user.id })).status).toBe(403);
  });
});

test('the test page prints for a user without a counter', async () => {
  const printout = await readBody(company.admin.post('/v1/test-page/prints', { paperWidthMm: 80 }));

  expect(decodePrintout(printout).width).toBe(576);
});
