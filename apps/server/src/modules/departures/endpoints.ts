import {
  boardingInputSchema,
  boardingResultSchema,
  createPageSchema,
  DEPARTURE_LIST_PERMISSIONS,
  departureListQuerySchema,
  departureSchema,
  idParamsSchema,
  manifestSchema,
  ticketSchema,
  tripSchema,
  tripStopInputSchema,
  undoBoardingInputSchema,
} from '@bus/contract';
import { runTransaction } from '../../context';
import type { Api } from '../../http/api';
import { boardPassengers, undoBoarding } from './board-passengers';
import { registerCostEndpoints } from './costs/endpoints';
import { registerDisruptionEndpoints } from './disruption-endpoints';
import { getBoardingList, getManifest } from './get-manifest';
import { listDepartures } from './list-departures';
import { markDeparted } from './mark-departed';
import { startBoarding } from './start-boarding';

export function registerDepartureEndpoints(api: Api): void {
  registerCostEndpoints(api);
  registerDisruptionEndpoints(api);

  api.get(
    '/departures',
    {
      config: { permission: DEPARTURE_LIST_PERMISSIONS },
      schema: {
        summary: 'List the departures of a business date, with their load and status',
        querystring: departureListQuerySchema,
        response: { 200: createPageSchema(departureSchema) },
      },
    },
    (request) => listDepartures(request.actorContext, request.query),
  );

  api.get(
    '/trips/:id/manifest',
    {
      config: { permission: 'manifests.view' },
      schema: {
        summary: "List a trip's passengers",
        params: idParamsSchema,
        response: { 200: manifestSchema },
      },
    },
    (request) => getManifest(request.actorContext, request.params.id),
  );

  api.get(
    '/trips/:id/boarding-list',
    {
      config: { permission: 'boarding.manage' },
      schema: {
        summary: 'List the passengers who board at one stop',
        params: idParamsSchema,
        querystring: tripStopInputSchema,
        response: { 200: manifestSchema },
      },
    },
    ({ actorContext, params, query }) => getBoardingList(actorContext, params.id, query.stopId),
  );

  api.post(
    '/trips/:id/start-boarding',
    {
      config: { permission: ['boarding.manage', 'departures.manage'] },
      schema: {
        summary: 'Start boarding at a stop, which keeps it on sale past its expected time',
        params: idParamsSchema,
        body: tripStopInputSchema,
        response: { 200: tripSchema },
      },
    },
    ({ actorContext, params, body }) =>
      runTransaction(actorContext, (context) => startBoarding(context, params.id, body.stopId)),
  );

  api.post(
    '/trips/:id/board',
    {
      config: { permission: 'boarding.manage' },
      schema: {
        summary: 'Check a ticket against the trip, and mark its passengers as boarded',
        params: idParamsSchema,
        body: boardingInputSchema,
        response: { 200: boardingResultSchema },
      },
    },
    ({ actorContext, params, body }) =>
      runTransaction(actorContext, (context) => boardPassengers(context, params.id, body)),
  );

  api.post(
    '/tickets/:id/undo-boarding',
    {
      config: { permission: 'boarding.manage' },
      schema: {
        summary: 'Mark passengers as not boarded',
        params: idParamsSchema,
        body: undoBoardingInputSchema,
        response: { 200: ticketSchema },
      },
    },
    ({ actorContext, params, body }) =>
      runTransaction(actorContext, (context) => undoBoarding(context, params.id, body.seatNumbers)),
  );

  api.post(
    '/trips/:id/depart',
    {
      config: { permission: 'departures.manage' },
      schema: {
        summary: 'Mark a stop and every earlier stop as departed',
        params: idParamsSchema,
        body: tripStopInputSchema,
        response: { 200: tripSchema },
      },
    },
    ({ actorContext, params, body }) =>
      runTransaction(actorContext, (context) => markDeparted(context, params.id, body.stopId)),
  );
}
