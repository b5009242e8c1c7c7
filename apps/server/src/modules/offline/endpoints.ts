import { ticketBatchQuerySchema, ticketBatchSchema, ticketVersionListSchema } from '@bus/contract';
import fastifyCompress from '@fastify/compress';
import type { Api } from '../../http/api';
import { listTicketsById } from '../tickets/get-ticket';
import { listTicketVersions } from './list-ticket-versions';

async function registerCompressedEndpoints(api: Api): Promise<void> {
  await api.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });

  api.get(
    '/offline/ticket-versions',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: "List the id and version of the counter's recent and upcoming tickets",
        response: { 200: ticketVersionListSchema },
      },
    },
    async ({ actorContext }) => ({ items: await listTicketVersions(actorContext), nextCursor: null }),
  );

  api.get(
    '/offline/tickets',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'Get several tickets by id',
        querystring: ticketBatchQuerySchema,
        response: { 200: ticketBatchSchema },
      },
    },
    async ({ actorContext, query }) => ({
      items: await listTicketsById(actorContext, query.ids),
      nextCursor: null,
    }),
  );
}

export function registerOfflineEndpoints(api: Api): void {
  api.register(registerCompressedEndpoints);
}
