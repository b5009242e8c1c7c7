import { randomUUID } from 'node:crypto';
import { anonymousClient, readBody } from '../api-client';

const SAMPLE_TRIP = {
  routeName: 'Dhaka – Chattogram',
  coachNumber: '301',
  departAt: '2027-01-09T05:30:00Z',
};

/** Builds a 45-minute delay of `trip`, unless `fields` say otherwise. */
export function buildTripEvent(fields, trip = { id: randomUUID(), ...SAMPLE_TRIP }) {
  const { id: tripId, routeName, coachNumber, departAt } = trip;
  return { kind: 'trip_delayed', tripId, routeName, coachNumber, departAt, delayMinutes: 45, ...fields };
}

/** Builds an approved refund on `ticket`, unless `fields` say otherwise. */
export function buildTicketEvent(fields, ticket = { id: randomUUID(), pnr: 'K7M3QX9A' }) {
  const { id: ticketId, pnr } = ticket;
  return {
    kind: 'refund_approved',
    ticketId,
    pnr,
    amountCents: 810_000,
    approverName: 'Shirin Akter',
    ...fields,
  };
}

/** Builds a confirmed deposit, unless `fields` say otherwise. */
export function buildDepositEvent(fields) {
  return {
    kind: 'deposit_confirmed',
    depositId: randomUUID(),
    amountCents: 2_500_000,
    counterName: 'Sayedabad counter',
    confirmerName: 'Kamal Uddin',
    ...fields,
  };
}

/** Notifies the company's agent, unless `recipients` are given. */
export async function createNotification(
  company,
  event = buildTripEvent(),
  recipients = { userIds: [company.agent.user.id] },
) {
  await readBody(anonymousClient.post('/dev/notifications', { companyId: company.id, event, recipients }));
}

export async function listNotifications(client) {
  return (await readBody(client.get('/v1/notifications'))).items;
}

export async function getUnreadCount(client) {
  return (await readBody(client.get('/v1/notifications/unread-count'))).unreadCount;
}

/** Registers a device for the session of `client`, and returns its push token. */
export async function registerPushDevice(client, pushToken = `ExponentPushToken[${randomUUID()}]`) {
  await readBody(client.put('/v1/sessions/current/push-device', { pushToken }));
  return pushToken;
}

/** Lists the messages that the fake notifier recorded for `pushToken`. */
export async function listPushes(pushToken) {
  const messages = await readBody(anonymousClient.get('/dev/pushes'));
  return messages.filter((message) => message.pushToken === pushToken);
}
