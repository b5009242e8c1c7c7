import { type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';
import type { DepartureState } from './departure-rules';

export interface TripStopRecord extends DepartureState {
  stopId: string;
  stopIndex: number;
  name: string;
  isBoardingPoint: boolean;
  isDroppingPoint: boolean;
  scheduledAt: Date;
  scheduledDate: string;
}

export interface TripRecord {
  id: string;
  routeId: string;
  routeName: string;
  layoutId: string;
  coachType: string;
  coachNumber: string;
  seatNumbers: string[];
  seatMapVersion: number;
  departAt: Date;
  cancelledAt: Date | null;
  cancelReason: string | null;
  stops: TripStopRecord[];
}

const tripStopsQuery = precompileQuery((db, { tripId }: ParameterSet<{ tripId: string }>) =>
  db
    .selectFrom('tripStop')
    .innerJoin('stop', 'stop.id', 'tripStop.stopId')
    .select(['stopId', 'stopIndex', 'name', 'isBoardingPoint', 'isDroppingPoint'])
    .select(['scheduledAt', 'scheduledDate', 'expectedAt', 'boardingStartedAt', 'departedAt'])
    .where('tripId', '=', tripId)
    .orderBy('stopIndex'),
);

const tripQuery = precompileQuery(
  (db, { companyId, tripId }: ParameterSet<{ companyId: string; tripId: string }>) =>
    db
      .selectFrom('trip')
      .innerJoin('route', 'route.id', 'trip.routeId')
      .innerJoin('coachLayout', 'coachLayout.id', 'trip.layoutId')
      .select(['trip.id', 'routeId', 'layoutId', 'coachNumber', 'seatMapVersion', 'departAt'])
      .select(['cancelledAt', 'cancelReason'])
      .select(['route.name as routeName', 'coachLayout.name as coachType', 'coachLayout.seatNumbers'])
      .where('trip.companyId', '=', companyId)
      .where('trip.id', '=', tripId)
      .where('trip.archivedAt', 'is', null),
);

export async function getTripRecord(db: Database, companyId: string, tripId: string): Promise<TripRecord> {
  const trip = await tripQuery.executeTakeFirst(db, { companyId, tripId });
  if (trip === undefined) throw createNotFoundError('Trip', tripId);
  return { ...trip, stops: await tripStopsQuery.execute(db, { tripId }) };
}
