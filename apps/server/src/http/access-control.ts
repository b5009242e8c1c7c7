import { SERVER_TIME_HEADER } from '@bus/contract';
import type { FastifyRequest } from 'fastify';
import { AppError } from '../errors';
import { requirePermission } from '../modules/identity/actor';
import { authenticateToken } from '../modules/identity/sessions';
import { formatTimestamp } from '../values/business-time';
import type { Api } from './api';

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined)
    throw new AppError('UNAUTHENTICATED', 'Authorization header must be "Bearer <token>"');
  return token;
}

/** Enforces `config.permission`. An endpoint that declares none stops the server from starting. */
export function registerAccessControl(api: Api): void {
  api.decorateRequest('actorContext');

  api.addHook('onRoute', ({ method, url, config }) => {
    if (config?.permission === undefined) {
      throw new Error(`Endpoint ${String(method)} ${url} must declare config.permission`);
    }
  });

  api.addHook('preParsing', async (request, reply) => {
    const { permission = [] } = request.routeOptions.config;
    if (permission === 'public') return;

    const actor = await authenticateToken(api.dependencies, getBearerToken(request));
    reply.header(SERVER_TIME_HEADER, formatTimestamp(api.dependencies.clock.now(), actor.company.timezone));
    reply.header('cache-control', 'no-store');
    if (permission !== 'authenticated') requirePermission(actor, permission);
    request.actorContext = { ...api.dependencies, actor };
  });
}
