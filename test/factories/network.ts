import { HOUR_MS } from '@bus/contract';
import { readBody } from '../api-client';
import { getServerTime } from '../clock';

export function createStop(company, fields) {
  return readBody(
    company.admin.post('/v1/stops', { isBoardingPoint: true, isDroppingPoint: true, ...fields }),
  );
}

/** Builds a 2+2 grid whose rows are lettered from A and whose seats are numbered 1 to 4. */
export function buildLayoutInput({ name = 'AC', rowCount = 10 } = {}) {
  const cells = Array.from({ length: rowCount }, (_, rowIndex) => {
    const buildSeat = (number) => ({
      type: 'seat',
      seatNumber: `${String.fromCharCode(65 + rowIndex)}${number}`,
    });
    return [buildSeat(1), buildSeat(2), { type: 'aisle', seatNumber: null }, buildSeat(3), buildSeat(4)];
  }).flat();
  return { name, rowCount, columnCount: 5, cells };
}

export function createLayout(company, options) {
  return readBody(company.admin.post('/v1/coach-layouts', buildLayoutInput(options)));
}

/** Each of `fares` is `{ fromIndex, toIndex, amountCents }`, with indexes into `stops`. */
export async function createRoute(company, { name, stops, offsetsMinutes, fares = [] }) {
  const routeStops = stops.map((stop, index) => ({
    stopId: stop.id,
    offsetMinutes: offsetsMinutes?.[index] ?? index * 60,
  }));
  const route = await readBody(company.admin.post('/v1/routes', { name, stops: routeStops }));
  for (const { fromIndex, toIndex, ...fare } of fares) {
    await readBody(
      company.admin.post('/v1/fares', {
        routeId: route.id,
        fromStopId: stops[fromIndex].id,
        toStopId: stops[toIndex].id,
        ...fare,
      }),
    );
  }
  return route;
}

/** Coach numbers count up from 301 within a company. */
export async function createTrip(company, { hoursUntilDeparture = 30, ...fields } = {}) {
  company.tripCount = (company.tripCount ?? 0) + 1;
  const coachNumber = String(300 + company.tripCount);
  const now = await getServerTime();
  return readBody(
    company.admin.post('/v1/trips', {
      routeId: company.route?.id,
      layoutId: company.layout?.id,
      departAt: new Date(now.getTime() + hoursUntilDeparture * HOUR_MS).toISOString(),
      coachNumber,
      ...fields,
    }),
  );
}

/** Returns the first page of a setup list. */
export async function listItems(company, path, query) {
  return (await readBody(company.admin.get(path, query))).items;
}

/** Builds the `stops` of a route, one hour apart. */
export function buildRouteStops(stops) {
  return stops.map((stop, index) => ({ stopId: stop.id, offsetMinutes: index * 60 }));
}

/** Creates a route without fares, whose stops are named from "Stop 1". */
export async function createLongRoute(company, stopCount) {
  const stops = await Promise.all(
    Array.from({ length: stopCount }, (_, index) => createStop(company, { name: `Stop ${index + 1}` })),
  );
  return createRoute(company, { name: 'Local service', stops });
}

/** Builds a series of three trips: daily at 08:00 from 10 to 12 January. */
export function buildSeriesInput(company, fields) {
  return {
    routeId: company.route.id,
    layoutId: company.layout.id,
    coachNumber: '214',
    fromDate: '2027-01-10',
    toDate: '2027-01-12',
    time: '08:00',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    ...fields,
  };
}

/** Creates a series, and returns all of the company's trips in departure order. */
export async function createTripSeries(company, fields) {
  await readBody(company.admin.post('/v1/trip-series', buildSeriesInput(company, fields)));
  return listItems(company, '/v1/trips');
}
