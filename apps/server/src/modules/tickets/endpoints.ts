import {
  createPageSchema,
  idParamsSchema,
  passengerChangesSchema,
  passengerLookupInputSchema,
  passengerLookupSchema,
  passengerParamsSchema,
  seatChangeInputSchema,
  ticketSchema,
  ticketSearchQuerySchema,
  ticketSummarySchema,
} from '@bus/contract';
import { runTransaction } from '../../context';
import type { Api } from '../../http/api';
import { idempotencyHeadersSchema, runIdempotent } from '../../http/idempotency';
import { changeSeat } from './change-seat';
import { correctPassenger } from './correct-passenger';
import { getTicket } from './get-ticket';
import { findReturningPassenger } from './passengers';
import { searchTickets } from './search-tickets';

export function registerTicketEndpoints(api: Api): void {
  api.get(
    '/tickets',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'Search tickets by PNR, phone or name',
        querystring: ticketSearchQuerySchema,
        response: { 200: createPageSchema(ticketSummarySchema) },
      },
    },
    (request) => searchTickets(request.actorContext, request.query),
  );

  api.get(
    '/tickets/:id',
    {
      config: { permission: 'authenticated' },
      schema: { summary: 'Get a ticket', params: idParamsSchema, response: { 200: ticketSchema } },
    },
    (request) => getTicket(request.actorContext, request.params.id),
  );

  api.post(
    '/tickets/:id/change-seat',
    {
      config: { permission: 'tickets.sell' },
      schema: {
        summary: 'Move a passenger to another seat of the same trip',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: seatChangeInputSchema,
        response: { 200: ticketSchema },
      },
    },
    (request) =>
      runIdempotent(request, ticketSchema, (context) => changeSeat(context, request.params.id, request.body)),
  );

  api.patch(
    '/tickets/:id/passengers/:seatNumber',
    {
      config: { permission: 'tickets.sell' },
      schema: {
        summary: "Correct a passenger's name or phone",
        params: passengerParamsSchema,
        body: passengerChangesSchema,
        response: { 200: ticketSchema },
      },
    },
    ({ actorContext, params, body }) =>
      runTransaction(actorContext, (context) =>
        correctPassenger(context, params.id, params.seatNumber, body),
      ),
  );

  // A POST, so that the phone number stays out of URLs and proxy logs.
  api.post(
    '/passengers/lookup',
    {
      config: { permission: 'tickets.sell' },
      schema: {
        summary: 'Find the name and gender last used with a phone number',
        body: passengerLookupInputSchema,
        response: { 200: passengerLookupSchema },
      },
    },
    ({ actorContext: { db, actor }, body }) => findReturningPassenger(db, actor.company.id, body.phone),
  );
}
