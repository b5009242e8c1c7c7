import { addDays, type Balance, type SeatMap, type Ticket, type Trip } from '@bus/contract';
import type { Api } from '@bus/server/http/api';
import { addMinutes } from '@bus/server/values/business-time';
import type { FakeClock } from '../fakes/fake-clock';
import { type DemoClient, signInToDemo } from './demo-client';
import { DEMO_PASSENGERS, getDemoTime } from './demo-network';

export interface DemoServer {
  app: Api;
  /** The clock of `app`, which seeding moves through the past. */
  clock: FakeClock;
  now: Date;
}

interface PlannedSale {
  agent: DemoClient;
  trip: Trip;
  /** Selects the sale's seats, passenger and payment method, so that every run gives the same data. */
  variant: number;
}

const PAYMENT_METHODS = ['cash', 'cash', 'card', 'cash', 'cash', 'qr', 'cash'];
const SALES_PER_TRIP_TODAY = 3;
// The day's sales end before its first departure.
const CLOSING_TIME = '07:15';

async function holdSeats({ agent, trip, variant }: PlannedSale): Promise<Ticket> {
  const segment = {
    fromStopId: agent.session.counter?.stopId ?? '',
    toStopId: trip.stops.at(-1)?.stopId ?? '',
  };
  const { seats, seatMapVersion } = await agent.get<SeatMap>(`/v1/trips/${trip.id}/seat-map`, segment);
  const seatNumbers = seats.filter((seat) => seat.status === 'free').map((seat) => seat.seatNumber);
  const firstIndex = variant % 5;
  return agent.post<Ticket>('/v1/tickets', {
    ...segment,
    tripId: trip.id,
    boardingStopId: segment.fromStopId,
    droppingStopId: segment.toStopId,
    seatNumbers: seatNumbers.slice(firstIndex, firstIndex + 1 + (variant % 3)),
    seatMapVersion,
  });
}

/** Sells most tickets, books a few, and refunds a few. */
async function issueTicket(sale: PlannedSale, canBook: boolean): Promise<void> {
  const { agent, variant } = sale;
  const { id, pnr, seatNumbers } = await holdSeats(sale);
  const phone = `01700000${100 + (variant % DEMO_PASSENGERS.length)}`;
  const passengers = seatNumbers.map((seatNumber, index) => ({
    ...DEMO_PASSENGERS[(variant + index) % DEMO_PASSENGERS.length],
    seatNumber,
    phone,
  }));
  if (canBook && variant % 4 === 0) {
    await agent.post(`/v1/tickets/${id}/book`, { passengers });
    return;
  }

  const method = PAYMENT_METHODS[variant % PAYMENT_METHODS.length];
  const payment = method === 'cash' ? { method } : { method, reference: `T-${pnr}` };
  await agent.post(`/v1/tickets/${id}/sell`, { passengers, payment });
  if (variant % 15 === 0) await agent.post(`/v1/tickets/${id}/refund`, payment);
}

async function planSales(
  { app }: DemoServer,
  agents: DemoClient[],
  dates: string[],
  salesPerTrip: number,
): Promise<PlannedSale[]> {
  const sales: PlannedSale[] = [];
  for (const agent of agents) {
    const tripRows = await app.dependencies.db
      .selectFrom('trip')
      .innerJoin('tripStop', 'tripStop.tripId', 'trip.id')
      .select(['trip.id', 'tripStop.scheduledAt'])
      .where('tripStop.stopId', '=', agent.session.counter?.stopId ?? null)
      .where('trip.departureDate', 'in', dates)
      .where('trip.cancelledAt', 'is', null)
      .orderBy('trip.departAt')
      .execute();
    for (const { id, scheduledAt } of tripRows) {
      const trip = await agent.get<Trip>(`/v1/trips/${id}`);
      if (trip.stops.at(-1)?.stopId === agent.session.counter?.stopId) continue;
      sales.push(
        ...Array.from({ length: salesPerTrip }, (_, index) => ({
          agent,
          trip,
          variant: (scheduledAt.getTime() % 9973) + index,
        })),
      );
    }
  }
  return sales;
}

/** Records each trip's toll, and deposits the agents' cash at the office. */
async function closeBusinessDay({ app }: DemoServer, date: string, sales: PlannedSale[]): Promise<void> {
  const [supervisor, admin] = await Promise.all([
    signInToDemo(app, 'supervisor'),
    signInToDemo(app, 'admin'),
  ]);
  for (const tripId of new Set(sales.map((sale) => sale.trip.id))) {
    await supervisor.post(`/v1/trips/${tripId}/costs`, {
      type: 'toll',
      amountCents: 45_000,
      note: 'Bridge toll',
    });
  }
  for (const agent of new Set(sales.map((sale) => sale.agent))) {
    await agent.post('/v1/notifications/read-all');
    const { balanceCents: amountCents } = await agent.get<Balance>('/v1/balance');
    if (amountCents <= 0) continue;
    const deposit = await supervisor.post<{ id: string }>('/v1/deposits', {
      userId: agent.session.user.id,
      amountCents,
      depositDate: date,
    });
    await admin.post(`/v1/deposits/${deposit.id}/confirm`, { amountCents });
  }
}

/** A past day sells its own trips and is closed. Today stays open, and also sells tomorrow's trips. */
export async function seedBusinessDay(server: DemoServer, date: string): Promise<void> {
  const { app, clock, now } = server;
  const nextDate = addDays(date, 1);
  const isToday = now < getDemoTime(nextDate, '00:00');
  const endMs = Math.min(getDemoTime(date, CLOSING_TIME).getTime(), now.getTime());
  const startMs = Math.max(getDemoTime(date, '00:00').getTime(), addMinutes(new Date(endMs), -75).getTime());

  clock.freezeAt(new Date(startMs));
  const agents = await Promise.all([signInToDemo(app, 'agent1'), signInToDemo(app, 'agent2')]);
  const sales = await planSales(
    server,
    agents,
    isToday ? [date, nextDate] : [date],
    isToday ? SALES_PER_TRIP_TODAY : 1,
  );
  for (const sale of sales) {
    await issueTicket(sale, new Date(sale.trip.departAt) > addMinutes(now, 180));
    clock.advanceBy(Math.floor((endMs - startMs) / sales.length));
  }
  if (!isToday) await closeBusinessDay(server, date, sales);
}
