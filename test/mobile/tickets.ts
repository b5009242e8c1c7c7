import { createTestCompany } from '../factories/companies';
import { createSoldTicket } from '../factories/tickets';
import { renderApp } from './render-app';

export function renderTicket(client, ticket, subpath = '') {
  return renderApp({ client, url: `/tickets/${ticket.id}${subpath}` });
}

/**
 * Opens a new ticket of 500.00 a seat, in a company whose only cancel rule is 10% from 24 hours.
 * Takes the options of `createSoldTicket`, the `role` that opens it, `agent` fields, and the app's `fetch`.
 */
export async function renderSoldTicket({ role = 'agent', agent, fetch, ...options } = {}) {
  const cancelRules = [{ minHoursBeforeDeparture: 24, feePercent: 10 }];
  const company = await createTestCompany({ fareCents: 50_000, cancelRules, agent });
  const ticket = await createSoldTicket(company, options);
  await renderApp({ client: company[role], url: `/tickets/${ticket.id}`, fetch });
  return { company, ticket };
}
