import {
  bookInputSchema,
  holdInputSchema,
  idParamsSchema,
  sellInputSchema,
  ticketSchema,
} from '@bus/contract';
import type { Api } from '../../http/api';
import { idempotencyHeadersSchema, runIdempotent } from '../../http/idempotency';
import { bookTicket } from './book-ticket';
import { holdSeats } from './hold-seats';
import { releaseHold } from './release-hold';
import { sellTicket } from './sell-ticket';

export function registerSaleEndpoints(api: Api): void {
  api.post(
    '/tickets',
    {
      config: { permission: 'tickets.sell' },
      schema: {
        summary: 'Hold seats',
        headers: idempotencyHeadersSchema,
        body: holdInputSchema,
        response: { 201: ticketSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return runIdempotent(request, ticketSchema, (context) => holdSeats(context, request.body));
    },
  );

  api.post(
    '/tickets/:id/release',
    {
      config: { permission: 'tickets.sell' },
      schema: {
        summary: 'Release a hold',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        response: { 200: ticketSchema },
      },
    },
    (request) => runIdempotent(request, ticketSchema, (context) => releaseHold(context, request.params.id)),
  );

  api.post(
    '/tickets/:id/book',
    {
      config: { permission: 'tickets.sell' },
      schema: {
        summary: 'Turn a hold into an unpaid booking',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: bookInputSchema,
        response: { 200: ticketSchema },
      },
    },
    (request) =>
      runIdempotent(request, ticketSchema, (context) => bookTicket(context, request.params.id, request.body)),
  );

  api.post(
    '/tickets/:id/sell',
    {
      config: { permission: 'tickets.sell' },
      schema: {
        summary: 'Sell a ticket',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: sellInputSchema,
        response: { 200: ticketSchema },
      },
    },
    (request) =>
      runIdempotent(request, ticketSchema, (context) => sellTicket(context, request.params.id, request.body)),
  );
}
