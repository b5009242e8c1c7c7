import {
  createPageSchema,
  DEPOSIT_VIEW_PERMISSIONS,
  depositChangesSchema,
  depositConfirmationSchema,
  depositInputSchema,
  depositListQuerySchema,
  depositSchema,
  idParamsSchema,
} from '@bus/contract';
import { runTransaction } from '../../context';
import type { Api } from '../../http/api';
import { idempotencyHeadersSchema, runIdempotent } from '../../http/idempotency';
import { confirmDeposit } from './confirm-deposit';
import { getDeposit, listDeposits } from './queries';
import { deleteDeposit, recordDeposit, updateDeposit } from './record-deposit';

export function registerDepositEndpoints(api: Api): void {
  api.get(
    '/deposits',
    {
      config: { permission: DEPOSIT_VIEW_PERMISSIONS },
      schema: {
        summary: 'List office deposits',
        querystring: depositListQuerySchema,
        response: { 200: createPageSchema(depositSchema) },
      },
    },
    (request) => listDeposits(request.actorContext, request.query),
  );

  api.get(
    '/deposits/:id',
    {
      config: { permission: 'authenticated' },
      schema: { summary: 'Get an office deposit', params: idParamsSchema, response: { 200: depositSchema } },
    },
    (request) => getDeposit(request.actorContext, request.params.id),
  );

  api.post(
    '/deposits',
    {
      config: { permission: 'deposits.record' },
      schema: {
        summary: 'Record cash handed to the office',
        headers: idempotencyHeadersSchema,
        body: depositInputSchema,
        response: { 201: depositSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return runIdempotent(request, depositSchema, (context) => recordDeposit(context, request.body));
    },
  );

  api.patch(
    '/deposits/:id',
    {
      config: { permission: 'deposits.record' },
      schema: {
        summary: 'Edit an unconfirmed deposit',
        params: idParamsSchema,
        body: depositChangesSchema,
        response: { 200: depositSchema },
      },
    },
    (request) =>
      runTransaction(request.actorContext, (context) =>
        updateDeposit(context, request.params.id, request.body),
      ),
  );

  api.delete(
    '/deposits/:id',
    {
      config: { permission: 'deposits.record' },
      schema: { summary: 'Delete an unconfirmed deposit', params: idParamsSchema },
    },
    async (request, reply) => {
      await runTransaction(request.actorContext, (context) => deleteDeposit(context, request.params.id));
      return reply.code(204).send();
    },
  );

  api.post(
    '/deposits/:id/confirm',
    {
      config: { permission: 'deposits.confirm' },
      schema: {
        summary: 'Confirm that the office received a deposit',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: depositConfirmationSchema,
        response: { 200: depositSchema },
      },
    },
    (request) =>
      runIdempotent(request, depositSchema, (context) =>
        confirmDeposit(context, request.params.id, request.body),
      ),
  );
}
