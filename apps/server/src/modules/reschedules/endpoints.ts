import {
  idParamsSchema,
  rescheduleInputSchema,
  rescheduleQuoteQuerySchema,
  rescheduleQuoteSchema,
  ticketSchema,
} from '@bus/contract';
import type { Api } from '../../http/api';
import { idempotencyHeadersSchema, runIdempotent } from '../../http/idempotency';
import { quoteReschedule, rescheduleTicket } from './reschedule-ticket';

export function registerRescheduleEndpoints(api: Api): void {
  api.get(
    '/tickets/:id/reschedule-quote',
    {
      config: { permission: 'tickets.reschedule' },
      schema: {
        summary: 'Calculate the fare difference of a reschedule',
        params: idParamsSchema,
        querystring: rescheduleQuoteQuerySchema,
        response: { 200: rescheduleQuoteSchema },
      },
    },
    (request) => quoteReschedule(request.actorContext, request.params.id, request.query.heldTicketId),
  );

  api.post(
    '/tickets/:id/reschedule',
    {
      config: { permission: 'tickets.reschedule' },
      schema: {
        summary: 'Replace a ticket with a hold on another trip',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: rescheduleInputSchema,
        response: { 200: ticketSchema },
      },
    },
    (request) =>
      runIdempotent(request, ticketSchema, (context) =>
        rescheduleTicket(context, request.params.id, request.body),
      ),
  );
}
