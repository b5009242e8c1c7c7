import {
  createPageSchema,
  idParamsSchema,
  searchOptionsSchema,
  seatMapQuerySchema,
  seatMapSchema,
  segmentSchema,
  tripOfferSchema,
  tripSchema,
  tripSearchQuerySchema,
} from '@bus/contract';
import type { Api } from '../../http/api';
import { getSearchOptions } from './get-search-options';
import { getSeatMap } from './get-seat-map';
import { getTrip } from './get-trip';
import { getTripRecord } from './queries';
import { searchTrips } from './search-trips';
import { listSegments } from './segments';

export function registerTripEndpoints(api: Api): void {
  api.get(
    '/trips/search',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'Find the trips on sale between two stops on a business date',
        querystring: tripSearchQuerySchema,
        response: { 200: createPageSchema(tripOfferSchema) },
      },
    },
    async (request) => ({ items: await searchTrips(request.actorContext, request.query), nextCursor: null }),
  );

  api.get(
    '/trips/search-options',
    {
      config: { permission: 'authenticated' },
      schema: { summary: "Get the user's recent destinations", response: { 200: searchOptionsSchema } },
    },
    (request) => getSearchOptions(request.actorContext),
  );

  api.get(
    '/trips/:id',
    {
      config: { permission: 'authenticated' },
      schema: { summary: 'Get a trip with its stops', params: idParamsSchema, response: { 200: tripSchema } },
    },
    (request) => getTrip(request.actorContext, request.params.id),
  );

  api.get(
    '/trips/:id/segments',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: "List a trip's priced segments",
        params: idParamsSchema,
        response: { 200: createPageSchema(segmentSchema) },
      },
    },
    async ({ actorContext: { db, actor }, params }) => {
      const trip = await getTripRecord(db, actor.company.id, params.id);
      return { items: await listSegments(db, trip.id), nextCursor: null };
    },
  );

  api.get(
    '/trips/:id/seat-map',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'Get the seats of a segment',
        params: idParamsSchema,
        querystring: seatMapQuerySchema,
        response: { 200: seatMapSchema },
      },
    },
    (request) => getSeatMap(request.actorContext, request.params.id, request.query),
  );
}
