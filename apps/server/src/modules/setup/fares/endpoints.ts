import {
  createPageSchema,
  fareInputSchema,
  fareListQuerySchema,
  fareSchema,
  idParamsSchema,
  routeFaresInputSchema,
  routeFaresQuerySchema,
  routeFaresSchema,
} from '@bus/contract';
import type { Api } from '../../../http/api';
import { deleteFare, getFare, listFares } from '../../catalog/fares';
import { runSetupTransaction } from '../../catalog/setup-lock';
import { createFare } from './create-fare';
import { editFare } from './edit-fare';
import { editRouteFares, getRouteFares } from './route-fares';

export function registerFareEndpoints(api: Api): void {
  api.get(
    '/fares',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'List fares',
        querystring: fareListQuerySchema,
        response: { 200: createPageSchema(fareSchema) },
      },
    },
    ({ actorContext: { db, actor }, query }) => listFares(db, actor.company.id, query),
  );

  api.get(
    '/fares/:id',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Get a fare', params: idParamsSchema, response: { 200: fareSchema } },
    },
    ({ actorContext: { db, actor }, params }) => getFare(db, actor.company.id, params.id),
  );

  api.post(
    '/fares',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Create a fare', body: fareInputSchema, response: { 201: fareSchema } },
    },
    ({ actorContext, body }, reply) => {
      reply.code(201);
      return runSetupTransaction(actorContext, (context) => createFare(context, body));
    },
  );

  api.patch(
    '/fares/:id',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Edit a fare',
        params: idParamsSchema,
        body: fareInputSchema.partial(),
        response: { 200: fareSchema },
      },
    },
    ({ actorContext, params, body }) =>
      runSetupTransaction(actorContext, (context) => editFare(context, params.id, body)),
  );

  api.delete(
    '/fares/:id',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Delete a fare', params: idParamsSchema },
    },
    async ({ actorContext, params }, reply) => {
      await runSetupTransaction(actorContext, ({ db, actor }) => deleteFare(db, actor.company.id, params.id));
      return reply.code(204).send();
    },
  );

  api.get(
    '/routes/:id/fares',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Get the fares of a route that apply to a coach layout',
        params: idParamsSchema,
        querystring: routeFaresQuerySchema,
        response: { 200: routeFaresSchema },
      },
    },
    ({ actorContext, params, query }) => getRouteFares(actorContext, params.id, query),
  );

  api.patch(
    '/routes/:id/fares',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: 'Set or delete several fares of a route',
        params: idParamsSchema,
        body: routeFaresInputSchema,
      },
    },
    async ({ actorContext, params, body }, reply) => {
      await runSetupTransaction(actorContext, (context) => editRouteFares(context, params.id, body.fares));
      return reply.code(204).send();
    },
  );
}
