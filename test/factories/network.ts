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
