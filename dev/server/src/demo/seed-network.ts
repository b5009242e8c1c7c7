import type { CoachLayout, Counter, LayoutCell, Page, Role, Route, Stop } from '@bus/contract';
import type { DemoClient } from './demo-client';
import {
  DEMO_CANCEL_RULES,
  DEMO_COUNTERS,
  DEMO_LAYOUTS,
  DEMO_PASSWORD,
  DEMO_ROUTES,
  DEMO_USERS,
} from './demo-network';

const BASE_FARE_CENTS_PER_MINUTE = 205;
const AC_FARE_CENTS_PER_MINUTE = 272;
const FARE_STEP_CENTS = 1000;

export function findIdByName(records: { id: string; name: string }[], name: string): string | undefined {
  return records.find((record) => record.name === name)?.id;
}

function buildCells(rowCount: number, rowPattern: string): LayoutCell[] {
  const rowLetters = 'ABCDEFGHIJ'.slice(0, rowCount).split('');
  return rowLetters.flatMap((letter) =>
    rowPattern
      .split('')
      .map((digit): LayoutCell =>
        digit === ' ' ? { type: 'aisle', seatNumber: null } : { type: 'seat', seatNumber: letter + digit },
      ),
  );
}

/** Prices every pair of stops by its duration, with a higher fare for the AC layout. */
async function seedFares(admin: DemoClient, route: Route, acLayoutId: string | undefined): Promise<void> {
  for (const [fromIndex, fromStop] of route.stops.entries()) {
    for (const toStop of route.stops.slice(fromIndex + 1)) {
      const segment = { routeId: route.id, fromStopId: fromStop.stopId, toStopId: toStop.stopId };
      const calculateFareCents = (centsPerMinute: number): number =>
        Math.round(((toStop.offsetMinutes - fromStop.offsetMinutes) * centsPerMinute) / FARE_STEP_CENTS) *
        FARE_STEP_CENTS;
      await admin.post('/v1/fares', {
        ...segment,
        amountCents: calculateFareCents(BASE_FARE_CENTS_PER_MINUTE),
      });
      await admin.post('/v1/fares', {
        ...segment,
        amountCents: calculateFareCents(AC_FARE_CENTS_PER_MINUTE),
        layoutId: acLayoutId,
      });
    }
  }
}

async function seedStaff(admin: DemoClient, stops: Stop[]): Promise<void> {
  const { items: roles } = await admin.get<Page<Role>>('/v1/roles');
  const counters = await Promise.all(
    DEMO_COUNTERS.map(({ name, stopName }) =>
      admin.post<Counter>('/v1/counters', { name, stopId: findIdByName(stops, stopName) }),
    ),
  );
  for (const { roleName, counterName, ...user } of DEMO_USERS) {
    await admin.post('/v1/users', {
      ...user,
      password: DEMO_PASSWORD,
      roleId: findIdByName(roles, roleName),
      counterId: findIdByName(counters, counterName),
      refundLimitCents: 150_000,
      commissionRate: roleName === 'agent' ? 0.05 : 0,
    });
  }
}

export async function seedNetwork(admin: DemoClient): Promise<void> {
  const stopNames = new Set(DEMO_ROUTES.flatMap((route) => Object.keys(route.offsetMinutesByStopName)));
  const stops = await Promise.all(
    [...stopNames].map((name) =>
      admin.post<Stop>('/v1/stops', { name, isBoardingPoint: true, isDroppingPoint: true }),
    ),
  );
  const layouts = await Promise.all(
    DEMO_LAYOUTS.map(({ name, rowCount, rowPattern }) =>
      admin.post<CoachLayout>('/v1/coach-layouts', {
        name,
        rowCount,
        columnCount: rowPattern.length,
        cells: buildCells(rowCount, rowPattern),
      }),
    ),
  );
  for (const { name, offsetMinutesByStopName } of DEMO_ROUTES) {
    const routeStops = Object.entries(offsetMinutesByStopName).map(([stopName, offsetMinutes]) => ({
      stopId: findIdByName(stops, stopName),
      offsetMinutes,
    }));
    const route = await admin.post<Route>('/v1/routes', { name, stops: routeStops });
    await seedFares(admin, route, findIdByName(layouts, 'AC'));
  }
  for (const rule of DEMO_CANCEL_RULES) await admin.post('/v1/cancel-rules', rule);
  await seedStaff(admin, stops);
}
