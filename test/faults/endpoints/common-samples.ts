import { randomUUID } from 'node:crypto';
import { readBody } from '../../api-client';
import { TODAY, TOMORROW } from '../../clock';
import { NEW_PASSWORD } from '../../factories/accounts';
import { createSignedInUser, createUser, TEST_PASSWORD } from '../../factories/companies';
import { createDeposit, TODAY_RANGE } from '../../factories/money';
import { buildTripEvent, createNotification, listNotifications } from '../../factories/notifications';
import { buildCancelRuleInput, buildRecordSample, buildSegment } from './records';

function buildAccount({ code }, username = 'agent') {
  return { companyCode: code, username };
}

function buildReportSample(fields) {
  return ({ counter }, { user }) => ({
    query: { ...TODAY_RANGE, agentId: user.id, counterId: counter.id, ...fields },
  });
}

/** For a request that ends its own session. */
async function createSameRoleToken(company, { user }) {
  return (await createSignedInUser(company, { roleId: user.roleId })).token;
}

export const PUBLIC_SAMPLES = {
  'GET /health': () => ({}),
  'GET /openapi.json': () => ({}),
  // Without a WebSocket upgrade. accept-socket.test.ts covers the socket's token and trip id.
  'GET /v1/trip-changes': () => ({ expectedErrorCode: 'VALIDATION_FAILED' }),
  // Without the gateway's signature, which no token replaces.
  'POST /v1/payment-callbacks/{companyCode}': ({ code }) => ({
    params: { companyCode: code },
    body: {},
    expectedErrorCode: 'UNAUTHENTICATED',
  }),
  'POST /v1/sessions': (company) => ({ body: { ...buildAccount(company), password: TEST_PASSWORD } }),
  'POST /v1/password/request-reset': (company) => ({ body: buildAccount(company, `user-${randomUUID()}`) }),
  'POST /v1/password/reset': async (company) => {
    const user = await createUser(company);
    const { code } = await readBody(company.admin.post(`/v1/users/${user.id}/reset-codes`));
    return { body: { ...buildAccount(company, user.username), code, newPassword: NEW_PASSWORD } };
  },
};

export const UNPRIVILEGED_SAMPLES = {
  'GET /v1/sessions/current': () => ({}),
  'DELETE /v1/sessions/current': async (company, client) => ({
    token: await createSameRoleToken(company, client),
  }),
  'PUT /v1/sessions/current/push-device': () => ({ body: { pushToken: 'ExponentPushToken[sample]' } }),
  'POST /v1/password/change': async (company, client) => ({
    token: await createSameRoleToken(company, client),
    body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD },
  }),
  'POST /v1/idempotency-keys/{key}/abort': () => ({ params: { key: 'unused-key' } }),

  'GET /v1/company': () => ({}),
  'GET /v1/cancel-rules': () => ({}),
  'GET /v1/cancel-rules/{id}': buildRecordSample(({ admin }) =>
    readBody(admin.post('/v1/cancel-rules', buildCancelRuleInput())),
  ),
  'GET /v1/counters': () => ({}),
  'GET /v1/counters/{id}': ({ counter }) => ({ params: { id: counter.id } }),
  'GET /v1/stops': () => ({}),
  'GET /v1/stops/{id}': ({ stops }) => ({ params: { id: stops[0].id } }),

  'GET /v1/trips/search': ({ stops }) => ({
    query: { originStopId: stops[0].id, destinationStopId: stops[2].id, date: TOMORROW },
  }),
  'GET /v1/trips/search-options': () => ({}),
  'GET /v1/trips/{id}': ({ trip }) => ({ params: { id: trip.id } }),
  'GET /v1/trips/{id}/segments': ({ trip }) => ({ params: { id: trip.id } }),
  'GET /v1/trips/{id}/seat-map': (company) => ({
    params: { id: company.trip.id },
    query: buildSegment(company),
  }),

  'GET /v1/tickets': () => ({ query: { query: 'Nusrat' } }),
  'GET /v1/tickets/{id}': ({ ticket }) => ({ params: { id: ticket.id } }),
  'GET /v1/offline/ticket-versions': () => ({}),
  'GET /v1/offline/tickets': ({ ticket }) => ({ query: { ids: ticket.id } }),

  'GET /v1/dashboard': () => ({}),
  'GET /v1/balance': (_company, { user }) => ({ query: { userId: user.id } }),
  'GET /v1/transactions': buildReportSample(),
  'GET /v1/reports/commission': (_company, { user }) => ({ query: { userId: user.id } }),
  'GET /v1/reports/daily': buildReportSample(),
  'GET /v1/reports/sales': buildReportSample({ groupBy: 'counter' }),
  'GET /v1/reports/export': buildReportSample({ kind: 'daily' }),
  'GET /v1/deposits/{id}': buildRecordSample((company, { user }) =>
    createDeposit(company, { userId: user.id }),
  ),

  'POST /v1/reports/daily/prints': (_company, { user }) => ({
    body: { paperWidthMm: 58, date: TODAY, agentId: user.id },
  }),
  'POST /v1/test-page/prints': () => ({ body: { paperWidthMm: 58 } }),
  'POST /v1/print-failures': ({ ticket }, { user }) => ({
    body: {
      reason: 'out_of_paper',
      printerKind: 'bluetooth',
      ticketId: user.permissions.includes('tickets.print') ? ticket.id : undefined,
    },
  }),

  'GET /v1/notifications': () => ({}),
  'GET /v1/notifications/unread-count': () => ({}),
  'POST /v1/notifications/read-all': () => ({}),
  'POST /v1/notifications/{id}/read': buildRecordSample(async (company, client) => {
    await createNotification(company, buildTripEvent(), { userIds: [client.user.id] });
    return (await listNotifications(client))[0];
  }),
};
