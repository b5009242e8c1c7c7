import {
  cancelInputSchema,
  cancellationQuoteInputSchema,
  cancellationQuoteSchema,
  createPageSchema,
  dueRefundQuerySchema,
  dueRefundSchema,
  idParamsSchema,
  payoutInputSchema,
  refundInputSchema,
  refundSchema,
  ticketSchema,
} from '@bus/contract';
import type { Api } from '../../http/api';
import { idempotencyHeadersSchema, runIdempotent } from '../../http/idempotency';
import { approveRefund } from './approve-refund';
import { cancelTicket } from './cancel-ticket';
import { listDueRefunds } from './list-due-refunds';
import { payRefund } from './pay-refund';
import { quoteCancellation } from './quote-cancellation';
import { refundTicket } from './refund-ticket';

export function registerRefundEndpoints(api: Api): void {
  api.post(
    '/tickets/:id/cancellation-quote',
    {
      config: { permission: 'tickets.cancel' },
      schema: {
        summary: 'Calculate the fee and refund of a cancellation, without changing anything',
        params: idParamsSchema,
        body: cancellationQuoteInputSchema.nullish(),
        response: { 200: cancellationQuoteSchema },
      },
    },
    (request) => quoteCancellation(request.actorContext, request.params.id, request.body ?? {}),
  );

  api.post(
    '/tickets/:id/cancel',
    {
      config: { permission: 'tickets.cancel' },
      schema: {
        summary: 'Cancel some or all seats, and leave their refund due',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: cancelInputSchema.nullish(),
        response: { 200: ticketSchema },
      },
    },
    (request) =>
      runIdempotent(request, ticketSchema, (context) =>
        cancelTicket(context, request.params.id, request.body ?? {}),
      ),
  );

  api.post(
    '/tickets/:id/refund',
    {
      config: { permission: 'tickets.cancel' },
      schema: {
        summary: 'Cancel some or all seats if needed, and pay their refund',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: refundInputSchema,
        response: { 200: ticketSchema },
      },
    },
    (request) =>
      runIdempotent(request, ticketSchema, (context) =>
        refundTicket(context, request.params.id, request.body),
      ),
  );

  api.get(
    '/refunds/due',
    {
      config: { permission: ['tickets.cancel', 'refunds.approve'] },
      schema: {
        summary: 'List the refunds that are due',
        querystring: dueRefundQuerySchema,
        response: { 200: createPageSchema(dueRefundSchema) },
      },
    },
    (request) => listDueRefunds(request.actorContext, request.query),
  );

  api.post(
    '/refunds/:id/approve',
    {
      config: { permission: 'refunds.approve' },
      schema: {
        summary: "Approve a refund that is over an agent's limit",
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        response: { 200: refundSchema },
      },
    },
    (request) => runIdempotent(request, refundSchema, (context) => approveRefund(context, request.params.id)),
  );

  api.post(
    '/refunds/:id/pay',
    {
      config: { permission: ['tickets.cancel', 'refunds.approve'] },
      schema: {
        summary: 'Pay a refund that is due',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: payoutInputSchema,
        response: { 200: refundSchema },
      },
    },
    (request) =>
      runIdempotent(request, refundSchema, (context) => payRefund(context, request.params.id, request.body)),
  );
}
