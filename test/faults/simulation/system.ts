import { expect } from 'vitest';
import { readBody } from '../../api-client';
import { START_TIME } from '../../clock';
import { createSignedInUser, createTestCompany } from '../../factories/companies';
import { createLayout } from '../../factories/network';
import { enablePaymentGateway } from '../../payment-gateway';
import { listInvariantViolations } from '../support/invariants';
import { CANCEL_RULES, createModel, LAYOUTS, SEGMENTS } from './model';
import { scheduleTrip } from './trip-actions';

const INITIAL_TRIP_COUNT = 3;

// The model tracks the status of each refund, so it does not distinguish refunded from cancelled.
const TICKETS_SQL = `
  select id, replace(status, 'refunded', 'cancelled') as status,
    seat_numbers as "seatNumbers", seat_fare_cents as "seatFareCents",
    array(select json_build_object('method', method, 'amountCents', amount_cents, 'status', status)
          from refund where ticket_id = ticket.id order by id) as refunds
  from ticket where company_id = $1 order by id`;

const ACCOUNTS_SQL = `
  select concat(user_id, ' ', method) as account, sum(amount_cents) as cents
  from ledger_entry where company_id = $1 and type in ('sale', 'refund', 'overpayment') group by account`;

async function createPricedLayout(company, layout) {
  const { id } = await createLayout(company, { name: layout.name, rowCount: layout.seatNumbers.length / 4 });
  const fares = SEGMENTS.map(({ fromIndex, toIndex }, segmentIndex) => ({
    fromStopId: company.stops[fromIndex].id,
    toStopId: company.stops[toIndex].id,
    layoutId: id,
    amountCents: layout.faresCents[segmentIndex],
  }));
  await readBody(company.admin.patch(`/v1/routes/${company.route.id}/fares`, { fares }));
  return { ...layout, id };
}

/** Creates a company with four sellers, and the model that mirrors it. */
export async function createSimulation(server) {
  server.clock.freezeAt(new Date(START_TIME));
  const company = await createTestCompany({ cancelRules: CANCEL_RULES });
  await enablePaymentGateway(company);
  const otherAgents = await Promise.all([createSignedInUser(company), createSignedInUser(company)]);
  const layouts = await Promise.all(LAYOUTS.map((layout) => createPricedLayout(company, layout)));
  const system = { company, layouts, clients: [company.agent, ...otherAgents, company.supervisor] };
  const model = createModel();
  while (model.trips.length < INITIAL_TRIP_COUNT) await scheduleTrip(model, system);
  return { model, real: system };
}

export async function assertDatabaseMatchesModel(server, company, model) {
  expect(await listInvariantViolations(server, company)).toEqual([]);

  const { rows: tickets } = await server.pool.query(TICKETS_SQL, [company.id]);
  expect(tickets).toEqual(
    model.tickets.map(({ id, status, seatNumbers, seatFareCents, refunds }) => ({
      id,
      status,
      seatNumbers,
      seatFareCents,
      refunds,
    })),
  );

  const { rows: accounts } = await server.pool.query(ACCOUNTS_SQL, [company.id]);
  expect(Object.fromEntries(accounts.map(({ account, cents }) => [account, cents]))).toEqual(
    model.centsByAccount,
  );
}
