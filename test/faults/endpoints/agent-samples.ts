import { TOMORROW } from '../../clock';
import { buildHoldInput, buildPassengers, getSeatMap } from '../../factories/tickets';
import { getTrip } from '../../factories/departures';
import {
  buildName,
  buildRecordSample,
  createCancelledSale,
  createCharge,
  createDueRefund,
  createEmptyTrip,
  createOwnHold,
  createSale,
} from './records';

export const AGENT_SAMPLES = {
  'POST /v1/tickets': async (company) => ({
    body: await buildHoldInput(company.agent, await createEmptyTrip(company)),
  }),
  'POST /v1/tickets/{id}/release': buildRecordSample(createOwnHold),
  'POST /v1/tickets/{id}/book': buildRecordSample(createOwnHold, (_company, hold) => ({
    body: { passengers: buildPassengers(hold) },
  })),
  'POST /v1/tickets/{id}/sell': buildRecordSample(createOwnHold, (_company, hold) => ({
    body: { passengers: buildPassengers(hold), payment: { method: 'card', reference: buildName() } },
  })),
  'POST /v1/payments/{id}/charge': buildRecordSample(createCharge, () => ({ body: {} })),
  'POST /v1/payments/{id}/poll': buildRecordSample(createCharge),
  'POST /v1/passengers/lookup': () => ({ body: { phone: '01700000123' } }),
  'PATCH /v1/tickets/{id}/passengers/{seatNumber}': ({ ticket }) => ({
    params: { id: ticket.id, seatNumber: 'A1' },
    body: { name: 'Nusrat Akter' },
  }),
  'POST /v1/tickets/{id}/change-seat': buildRecordSample(createSale, async ({ agent }, { tripId }) => {
    const { seatMapVersion } = await getSeatMap(agent, await getTrip(agent, { id: tripId }));
    return { body: { seatNumber: 'A1', newSeatNumber: 'A2', seatMapVersion } };
  }),

  'POST /v1/tickets/{id}/cancellation-quote': ({ ticket }) => ({ params: { id: ticket.id }, body: {} }),
  'POST /v1/tickets/{id}/cancel': buildRecordSample(createSale, () => ({ body: {} })),
  'POST /v1/tickets/{id}/refund': buildRecordSample(createSale, () => ({ body: { method: 'cash' } })),
  'GET /v1/refunds/due': () => ({}),
  'POST /v1/refunds/{id}/pay': buildRecordSample(createDueRefund, () => ({ body: { method: 'cash' } })),
  'GET /v1/tickets/{id}/reschedule-quote': async (company, client) => ({
    params: { id: company.ticket.id },
    query: { heldTicketId: (await createOwnHold(company, client)).id },
  }),
  'POST /v1/tickets/{id}/reschedule': buildRecordSample(createSale, async (company, _ticket, client) => ({
    body: { heldTicketId: (await createOwnHold(company, client)).id, payment: { method: 'cash' } },
  })),

  'POST /v1/tickets/{id}/prints': ({ ticket }) => ({ params: { id: ticket.id }, body: { paperWidthMm: 58 } }),
  'POST /v1/tickets/{id}/shares': ({ ticket }) => ({ params: { id: ticket.id } }),
  'POST /v1/tickets/{id}/refund-receipt/prints': buildRecordSample(createCancelledSale, () => ({
    body: { paperWidthMm: 58 },
  })),

  'GET /v1/departures': ({ stops }) => ({ query: { date: TOMORROW, stopId: stops[0].id } }),
  'GET /v1/trips/{id}/boarding-list': ({ trip, stops }) => ({
    params: { id: trip.id },
    query: { stopId: stops[0].id },
  }),
  'POST /v1/trips/{id}/start-boarding': buildRecordSample(createEmptyTrip, ({ stops }) => ({
    body: { stopId: stops[0].id },
  })),
  'POST /v1/trips/{id}/board': async (company) => {
    const { tripId, pnr } = await createSale(company);
    return { params: { id: tripId }, body: { pnr } };
  },
  'POST /v1/tickets/{id}/undo-boarding': ({ ticket }) => ({
    params: { id: ticket.id },
    body: { seatNumbers: ['A1'] },
  }),
};
