import fc from 'fast-check';
import { expect } from 'vitest';

const RECENT_TICKET_COUNT = 4;

/** The random values of one step. An action reads those that it needs, and each index wraps around its list. */
export const stepArbitrary = fc.record({
  targetIndex: fc.nat(11),
  optionIndex: fc.nat(11),
  userIndex: fc.nat(11),
  seatCount: fc.integer({ min: 1, max: 3 }),
  channel: fc.constantFrom('cash', 'card', 'qr', 'gateway', 'gateway'),
  // An unfiltered step ignores status and ownership, like a user whose screen is out of date.
  isUnfiltered: fc.nat(5).map((value) => value === 5),
});

export function pickItem(items, index) {
  return items[index % items.length];
}

/** Picks one of the latest tickets that satisfy `isSuitable`, or undefined if there is none. */
export function pickTicket(model, step, isSuitable) {
  const tickets = step.isUnfiltered
    ? model.tickets
    : model.tickets.filter(isSuitable).slice(-RECENT_TICKET_COUNT);
  return pickItem(tickets.toReversed(), step.targetIndex);
}

/** Picks the owner of a hold, and otherwise any user. */
export function pickClient({ clients }, step, ticket) {
  if (ticket?.status !== 'held' || step.isUnfiltered) return pickItem(clients, step.userIndex);
  return clients.find((client) => client.user.id === ticket.ownerId);
}

/** Asserts that the server accepts `request` exactly if `isAllowed`. Resolves to the body, or null after a refusal. */
export async function expectDecision(isAllowed, request) {
  const { status, body } = await request;
  const message = `The model ${isAllowed ? 'allows' : 'refuses'} the request, received ${body.code ?? status}`;
  expect(status, message).toBeOneOf(isAllowed ? [200, 201] : [403, 409]);
  return isAllowed ? body : null;
}
