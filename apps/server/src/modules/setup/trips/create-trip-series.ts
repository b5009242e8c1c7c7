import { listSeriesDates, MAX_SERIES_TRIP_COUNT, type TripSeries, type TripSeriesInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { createId } from '../../../db/ids';
import { AppError, createValidationError } from '../../../errors';
import { getCoachLayout } from '../../catalog/coach-layouts';
import { getRoute } from '../../catalog/routes';
import { insertTrips } from '../../trips/schedule';
import { selectTrips } from '../trip-usage';
import { resolveDepartureTime } from './resolve-departure-time';

/** Prevents a repeated request, such as a retry after a lost response, from putting each seat on sale twice. */
async function assertNoDuplicateTrip(
  context: ActorTransactionContext,
  { routeId, coachNumber }: TripSeriesInput,
  departureTimes: Date[],
): Promise<void> {
  const duplicate = await selectTrips(context)
    .select('trip.id')
    .where('trip.routeId', '=', routeId)
    .where('trip.coachNumber', '=', coachNumber)
    .where('trip.cancelledAt', 'is', null)
    .where((eb) => eb('trip.departAt', '=', eb.fn.any(eb.val(departureTimes))))
    .limit(1)
    .executeTakeFirst();
  if (duplicate === undefined) return;
  const message = `is already used by trip (${duplicate.id}) with the same routeId and departAt`;
  throw new AppError('DUPLICATE_RECORD', `coachNumber ${message}`, {
    fields: [{ field: 'coachNumber', message }],
  });
}

export async function createTripSeries(
  context: ActorTransactionContext,
  input: TripSeriesInput,
): Promise<TripSeries> {
  const { db, actor } = context;
  const route = await getRoute(db, actor.company.id, input.routeId);
  const layout = await getCoachLayout(db, actor.company.id, input.layoutId);

  const dates = listSeriesDates(input);
  const [firstDate] = dates;
  if (firstDate === undefined || dates.length > MAX_SERIES_TRIP_COUNT) {
    throw createValidationError('toDate', `must give a series of 1 to ${MAX_SERIES_TRIP_COUNT} trips`);
  }
  const departureTimes = dates.map((date) => resolveDepartureTime(context, date, input.time));
  await assertNoDuplicateTrip(context, input, departureTimes);

  const seriesId = createId();
  const fields = { seriesId, layoutId: layout.id, coachNumber: input.coachNumber };
  const trips = departureTimes.map((departAt) => ({ ...fields, id: createId(), departAt }));
  await insertTrips(db, actor.company, route, trips);
  return { id: seriesId, firstDate, tripCount: trips.length };
}
