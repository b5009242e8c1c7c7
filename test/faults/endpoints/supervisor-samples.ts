import { createCost } from '../../factories/departures';
import { buildDepositInput } from '../../factories/money';
import { createLayout } from '../../factories/network';
import { createSoldTicket } from '../../factories/tickets';
import {
  buildName,
  buildRecordSample,
  createDueRefund,
  createEmptyTrip,
  createUnconfirmedDeposit,
} from './records';

function createTripCost(company) {
  return createCost(company, company.trip);
}

function buildCostParts({ agent }) {
  return { body: { type: 'toll', amountCents: 5000, paidByUserId: agent.user.id } };
}

function buildDepositParts(company) {
  return { body: buildDepositInput(company, { counterId: company.counter.id }) };
}

export const SUPERVISOR_SAMPLES = {
  'POST /v1/refunds/{id}/approve': buildRecordSample(createDueRefund),
  'GET /v1/staff': () => ({}),
  'GET /v1/balances': () => ({}),
  'GET /v1/coach-layouts': () => ({}),
  'GET /v1/coach-layouts/{id}': ({ layout }) => ({ params: { id: layout.id } }),

  'GET /v1/trips/{id}/manifest': ({ trip }) => ({ params: { id: trip.id } }),
  'POST /v1/trips/{id}/manifest/prints': ({ trip }) => ({
    params: { id: trip.id },
    body: { paperWidthMm: 58 },
  }),
  'GET /v1/trips/{id}/waiting-tickets': ({ trip }) => ({ params: { id: trip.id } }),
  'POST /v1/trips/{id}/depart': buildRecordSample(createEmptyTrip, ({ stops }) => ({
    body: { stopId: stops[0].id },
  })),
  'POST /v1/trips/{id}/delay': buildRecordSample(createEmptyTrip, ({ stops }) => ({
    body: { stopId: stops[0].id, delayMinutes: 30 },
  })),
  'POST /v1/trips/{id}/cancel': buildRecordSample(createEmptyTrip, () => ({
    body: { reason: 'Engine failure' },
  })),
  'POST /v1/trips/{id}/block-seats': buildRecordSample(createEmptyTrip, ({ stops }) => ({
    body: { seatNumbers: ['A1'], reason: 'Broken seat', fromStopId: stops[0].id },
  })),
  'POST /v1/trips/{id}/unblock-seats': ({ trip }) => ({
    params: { id: trip.id },
    body: { seatNumbers: ['B1'] },
  }),
  'GET /v1/trips/{id}/coach-change': ({ trip, layout }) => ({
    params: { id: trip.id },
    query: { layoutId: layout.id },
  }),
  'POST /v1/trips/{id}/change-coach': async (company) => {
    const ticket = await createSoldTicket(company, { seatNumbers: ['J1'] });
    const layout = await createLayout(company, { name: buildName(), rowCount: 1 });
    const seatAssignments = [{ ticketId: ticket.id, seatNumber: 'J1', newSeatNumber: 'A1' }];
    return {
      params: { id: ticket.tripId },
      body: { layoutId: layout.id, coachNumber: '108', seatAssignments },
    };
  },

  'GET /v1/trips/{id}/costs': ({ trip }) => ({ params: { id: trip.id } }),
  'POST /v1/trips/{id}/costs': buildRecordSample(({ trip }) => trip, buildCostParts),
  'PATCH /v1/costs/{id}': buildRecordSample(createTripCost, buildCostParts),
  'DELETE /v1/costs/{id}': buildRecordSample(createTripCost),

  'GET /v1/deposits': () => ({}),
  'POST /v1/deposits': buildDepositParts,
  'PATCH /v1/deposits/{id}': buildRecordSample(createUnconfirmedDeposit, buildDepositParts),
  'DELETE /v1/deposits/{id}': buildRecordSample(createUnconfirmedDeposit),
};
