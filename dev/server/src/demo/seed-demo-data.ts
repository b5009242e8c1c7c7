import { addDays, type CoachLayout, type Page, type Route } from '@bus/contract';
import { buildApp } from '@bus/server/app';
import type { Database } from '@bus/server/db/schema';
import { createCompany } from '@bus/server/modules/identity/create-company';
import { getBusinessDate } from '@bus/server/values/business-time';
import type { DevEnvironment } from '../environment';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakePaymentGateway } from '../fakes/fake-payment-gateway';
import { type DemoClient, signInToDemo } from './demo-client';
import { DEMO_PASSWORD, DEMO_ROUTES, DEMO_TIMEZONE, getDemoTime } from './demo-network';
import { type DemoServer, seedBusinessDay } from './seed-business-day';
import { findIdByName, seedNetwork } from './seed-network';

const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 10;

/** Returns false if the company already exists. */
async function createCompanyIfMissing(db: Database, code: string, name: string): Promise<boolean> {
  if (await db.selectFrom('company').select('id').where('code', '=', code).executeTakeFirst()) return false;
  await createCompany(db, {
    code,
    name,
    currency: 'BDT',
    timezone: DEMO_TIMEZONE,
    adminUsername: 'admin',
    adminPassword: DEMO_PASSWORD,
  });
  return true;
}

/** Lists the dates from 30 days ago to `futureDayCount` days ahead that are not in `existingRows`. */
function listMissingDates(today: string, futureDayCount: number, existingRows: { date: string }[]): string[] {
  const dates = Array.from({ length: PAST_DAY_COUNT + 1 + futureDayCount }, (_, index) =>
    addDays(today, index - PAST_DAY_COUNT),
  );
  return dates.filter((date) => !existingRows.some((row) => row.date === date));
}

async function seedTrips(admin: DemoClient, dates: string[]): Promise<void> {
  const { items: routes } = await admin.get<Page<Route>>('/v1/routes');
  const { items: layouts } = await admin.get<Page<CoachLayout>>('/v1/coach-layouts');
  for (const { name, dailyTrips } of DEMO_ROUTES) {
    for (const { time, layoutName, coachNumber } of dailyTrips) {
      const trip = {
        routeId: findIdByName(routes, name),
        layoutId: findIdByName(layouts, layoutName),
        coachNumber,
      };
      await Promise.all(
        dates.map((date) => admin.post('/v1/trips', { ...trip, departAt: getDemoTime(date, time) })),
      );
    }
  }
}

async function seedDemoCompany(server: DemoServer, isNew: boolean): Promise<void> {
  const { db } = server.app.dependencies;
  const admin = await signInToDemo(server.app, 'admin');
  const companyId = admin.session.company.id;
  const today = getBusinessDate(server.now, DEMO_TIMEZONE);
  if (isNew) await seedNetwork(admin);

  const tripDates = await db
    .selectFrom('trip')
    .select('departureDate as date')
    .distinct()
    .where('companyId', '=', companyId)
    .execute();
  await seedTrips(admin, listMissingDates(today, FUTURE_DAY_COUNT, tripDates));

  const saleDates = await db
    .selectFrom('ledgerEntry')
    .select('businessDate as date')
    .distinct()
    .where('companyId', '=', companyId)
    .execute();
  for (const date of listMissingDates(today, 0, saleDates)) await seedBusinessDay(server, date);
}

/** Creates the DEMO and EMPTY companies once. Every call adds the trips and sales that are missing around today. */
export async function seedDemoData(environment: DevEnvironment): Promise<void> {
  environment.paymentGateways.set('DEMO', createFakePaymentGateway());
  await createCompanyIfMissing(environment.db, 'EMPTY', 'New Bus Company');
  const isNew = await createCompanyIfMissing(environment.db, 'DEMO', 'Meghna Coach');

  const clock = createFakeClock();
  const now = environment.clock.now();
  // Trips are scheduled before the first of them departs.
  clock.freezeAt(getDemoTime(addDays(getBusinessDate(now, DEMO_TIMEZONE), -PAST_DAY_COUNT), '00:00'));
  const app = buildApp({ ...environment, clock, analytics: null });
  try {
    await seedDemoCompany({ app, clock, now }, isNew);
  } catch (error) {
    if (isNew) throw error;
    environment.logger.warn({ err: error }, 'DEMO was edited, so its trips and sales were not extended');
  } finally {
    await app.close();
  }
}
