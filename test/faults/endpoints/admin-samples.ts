import { randomBytes } from 'node:crypto';
import { readBody } from '../../api-client';
import { TOMORROW } from '../../clock';
import { TEST_PASSWORD } from '../../factories/companies';
import {
  buildLayoutInput,
  buildRouteStops,
  buildSeriesInput,
  createRoute,
  listItems,
} from '../../factories/network';
import {
  buildCancelRuleInput,
  buildName,
  buildRecordSample,
  buildSegment,
  createUnconfirmedDeposit,
} from './records';

/** Builds the samples that create, change and delete a record at `path`. */
function buildWriteSamples(path, buildInput) {
  const buildParts = async (company) => ({ body: await buildInput(company) });
  const createRecord = async (company) => readBody(company.admin.post(path, await buildInput(company)));
  return {
    [`POST ${path}`]: buildParts,
    [`PATCH ${path}/{id}`]: buildRecordSample(createRecord, buildParts),
    [`DELETE ${path}/{id}`]: buildRecordSample(createRecord),
  };
}

function createUnpricedRoute(company) {
  return createRoute(company, { name: buildName(), stops: company.stops });
}

function buildSegmentFare(company) {
  return { ...buildSegment(company), layoutId: company.layout.id, amountCents: 40_000 };
}

export const ADMIN_SAMPLES = {
  'POST /v1/deposits/{id}/confirm': buildRecordSample(
    createUnconfirmedDeposit,
    (_company, { amountCents }) => ({
      body: { amountCents },
    }),
  ),
  'GET /v1/setup-summary': () => ({}),
  'PATCH /v1/company': () => ({ body: { ticketFooter: 'Have a safe journey' } }),
  ...buildWriteSamples('/v1/cancel-rules', buildCancelRuleInput),
  ...buildWriteSamples('/v1/stops', () => ({
    name: buildName(),
    isBoardingPoint: true,
    isDroppingPoint: true,
  })),
  ...buildWriteSamples('/v1/counters', ({ stops }) => ({ name: buildName(), stopId: stops[0].id })),
  ...buildWriteSamples('/v1/coach-layouts', () => buildLayoutInput({ name: buildName(), rowCount: 1 })),

  'GET /v1/routes': () => ({}),
  'GET /v1/routes/{id}': ({ route }) => ({ params: { id: route.id } }),
  ...buildWriteSamples('/v1/routes', ({ stops }) => ({ name: buildName(), stops: buildRouteStops(stops) })),
  'POST /v1/routes': ({ stops, route }) => ({
    body: { name: buildName(), stops: buildRouteStops(stops.toReversed()), reverseFaresOfRouteId: route.id },
  }),

  'GET /v1/fares': ({ route }) => ({ query: { routeId: route.id } }),
  'GET /v1/fares/{id}': buildRecordSample(async (company) => (await listItems(company, '/v1/fares'))[0]),
  ...buildWriteSamples('/v1/fares', async (company) => ({
    ...buildSegmentFare(company),
    routeId: (await createUnpricedRoute(company)).id,
  })),
  'GET /v1/routes/{id}/fares': ({ route, layout, stops }) => ({
    params: { id: route.id },
    query: { layoutId: layout.id, fromStopId: stops[0].id },
  }),
  'PATCH /v1/routes/{id}/fares': buildRecordSample(createUnpricedRoute, (company) => ({
    body: { fares: [buildSegmentFare(company)] },
  })),

  'GET /v1/trips': () => ({}),
  'GET /v1/trips/{id}/schedule': ({ trip }) => ({ params: { id: trip.id } }),
  ...buildWriteSamples('/v1/trips', ({ route, layout }) => ({
    routeId: route.id,
    layoutId: layout.id,
    departAt: `${TOMORROW}T08:00:00+06:00`,
    coachNumber: '214',
  })),
  'POST /v1/trip-series': (company) => ({
    body: buildSeriesInput(company, { coachNumber: randomBytes(8).toString('hex') }),
  }),

  'GET /v1/roles': () => ({}),
  'GET /v1/roles/{id}': ({ roleIds }) => ({ params: { id: roleIds.agent } }),
  ...buildWriteSamples('/v1/roles', () => ({ name: buildName(), permissions: ['tickets.print'] })),

  'GET /v1/users': () => ({}),
  'GET /v1/users/{id}': ({ agent }) => ({ params: { id: agent.user.id } }),
  'POST /v1/users/{id}/reset-codes': ({ agent }) => ({ params: { id: agent.user.id } }),
  ...buildWriteSamples('/v1/users', ({ roleIds, counter }) => ({
    username: buildName(),
    displayName: 'Test User',
    password: TEST_PASSWORD,
    roleId: roleIds.agent,
    counterId: counter.id,
    refundLimitCents: 0,
    commissionRate: 0,
  })),
};
