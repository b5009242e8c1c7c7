import {
  idParamsSchema,
  passengerLookupInputSchema,
  passengerLookupSchema,
  ticketSchema,
} from '@bus/contract';
import type { Api } from '../../http/api';
import { getTicket } from './get-ticket';
import { findReturningPassenger } from './passengers';

export function registerTicketEndpoints(api: Api): void {
  api.get(
    '/tickets/:id',
    {
      config: { permission: 'authenticated' },
      schema: { summary: 'Get a ticket', params: idParamsSchema, response: { 200: ticketSchema } },
    },
    (request) => getTicket(request.actorContext, request.params.id),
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
