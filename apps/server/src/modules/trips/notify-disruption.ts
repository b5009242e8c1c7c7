import type { ActorTransactionContext } from '../../context';
import { notifyUsers } from '../notifications/notify-users';
import type { TripRecord } from './queries';
import { isLegOccupied } from './seat-inventory';

type Disruption =
  | { kind: 'trip_delayed'; delayMinutes: number }
  | { kind: 'trip_cancelled'; reason: string }
  | { kind: 'layout_changed'; coachType: string; coachNumber: string };

/** Notifies the agents with seats on the trip, the counters on its stops, and supervisors. */
export async function notifyDisruption(
  context: ActorTransactionContext,
  trip: TripRecord,
  disruption: Disruption,
): Promise<void> {
  const { company, user } = context.actor;
  const agents = await context.db
    .selectFrom('seatInventory')
    .innerJoin('ticket', 'ticket.id', 'seatInventory.ticketId')
    .select('ticket.agentId')
    .distinct()
    .where('seatInventory.tripId', '=', trip.id)
    .where(isLegOccupied(context.clock.now()))
    .execute();
  const event = {
    tripId: trip.id,
    routeName: trip.routeName,
    coachNumber: trip.coachNumber,
    departAt: trip.departAt.toISOString(),
    ...disruption,
  };
  await notifyUsers(context, company.id, event, {
    userIds: agents.map((agent) => agent.agentId),
    stopIds: trip.stops.map((stop) => stop.stopId),
    permission: 'departures.manage',
    excludedUserId: user.id,
  });
}
