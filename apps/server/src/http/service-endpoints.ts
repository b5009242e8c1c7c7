import fastifySwagger from '@fastify/swagger';
import { errorResponseSchema } from '@bus/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Api } from './api';

/** Collects every endpoint that is registered afterwards into the OpenAPI document. */
export function registerOpenApi(api: Api): void {
  api.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bus Ticket Counter API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (endpoint) => {
      const permission = endpoint.route.config?.permission;
      const schema = {
        ...endpoint.schema,
        hide: permission === undefined,
        security: permission === 'public' ? [] : [{ bearerToken: [] }],
        response: Object.assign({ default: errorResponseSchema }, endpoint.route.schema?.response),
        'x-permission': permission,
      };
      return jsonSchemaTransform({ ...endpoint, schema });
    },
  });
}

export function registerServiceEndpoints(api: Api): void {
  api.get(
    '/health',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Check that the database is reachable',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      await sql`select 1`.execute(api.dependencies.db);
      return { status: 'ok' };
    },
  );

  api.get(
    '/openapi.json',
    { config: { permission: 'public' }, schema: { summary: 'Get this document' } },
    () => api.swagger(),
  );
}
