import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from './context';
import { registerAccessControl } from './http/access-control';
import type { Api } from './http/api';
import { handleError, handleUnknownEndpoint } from './http/error-handler';
import { registerIdempotencyEndpoints } from './http/idempotency';
import { registerJsonBodyParser } from './http/json-body';
import { registerOpenApi, registerServiceEndpoints } from './http/service-endpoints';
import { registerWebSockets } from './http/web-sockets';
import { RequestLogController } from './logger';
import { registerChargeEndpoints } from './modules/charges/endpoints';
import { registerDepartureEndpoints } from './modules/departures/endpoints';
import { registerDepositEndpoints } from './modules/deposits/endpoints';
import { registerIdentityEndpoints } from './modules/identity/endpoints';
import { registerNotificationEndpoints } from './modules/notifications/endpoints';
import { registerOfflineEndpoints } from './modules/offline/endpoints';
import { registerRefundEndpoints } from './modules/refunds/endpoints';
import { registerPrintingEndpoints } from './modules/printing/endpoints';
import { registerReportEndpoints } from './modules/reports/endpoints';
import { registerRescheduleEndpoints } from './modules/reschedules/endpoints';
import { registerSaleEndpoints } from './modules/sales/endpoints';
import { registerSetupEndpoints } from './modules/setup/endpoints';
import { registerTicketEndpoints } from './modules/tickets/endpoints';
import { registerTripChangeEndpoints } from './modules/trips/changes/endpoints';
import { registerTripEndpoints } from './modules/trips/endpoints';

const MAX_BODY_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

async function registerModuleEndpoints(api: Api): Promise<void> {
  registerChargeEndpoints(api);
  registerDepartureEndpoints(api);
  registerDepositEndpoints(api);
  registerIdempotencyEndpoints(api);
  registerIdentityEndpoints(api);
  registerNotificationEndpoints(api);
  registerOfflineEndpoints(api);
  registerRefundEndpoints(api);
  registerPrintingEndpoints(api);
  registerReportEndpoints(api);
  registerRescheduleEndpoints(api);
  registerSaleEndpoints(api);
  registerSetupEndpoints(api);
  registerTicketEndpoints(api);
  registerTripChangeEndpoints(api);
  registerTripEndpoints(api);
}

async function registerGuardedEndpoints(api: Api): Promise<void> {
  registerAccessControl(api);
  registerServiceEndpoints(api);
  await api.register(registerModuleEndpoints, { prefix: '/v1' });
}

export function buildApp(dependencies: Dependencies): Api {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = Fastify({
    loggerInstance,
    logController: new RequestLogController(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.decorate('dependencies', dependencies);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownEndpoint);
  // close() waits for every connection, including one that becomes idle after its last response.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  registerJsonBodyParser(app);
  registerOpenApi(app);
  registerWebSockets(app);
  app.register(registerGuardedEndpoints);
  return app;
}
