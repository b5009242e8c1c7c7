import { SERVER_TIME_HEADER } from '@bus/contract';
import { buildApp } from '@bus/server/app';
import type { Api } from '@bus/server/http/api';
import fastifyCors from '@fastify/cors';
import { registerDevConsole } from './console/console';
import type { DevEnvironment } from './environment';

export const PREVIEW_PORT = 8081;

/** The production app, plus the dev console and CORS for the browser preview. */
export function buildDevApp(environment: DevEnvironment): Api {
  const app = buildApp(environment);
  app.register(fastifyCors, {
    origin: new RegExp(`^http://(localhost|[\\d.]+):${PREVIEW_PORT}$`),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 3600,
  });
  registerDevConsole(app, environment);
  return app;
}
