import { dashboardQuerySchema, dashboardSchema } from '@bus/contract';
import type { Api } from '../../http/api';
import { getDashboard } from './get-dashboard';

export function registerReportEndpoints(api: Api): void {
  api.get(
    '/dashboard',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: "Get today's figures and the next departures",
        querystring: dashboardQuerySchema,
        response: { 200: dashboardSchema },
      },
    },
    (request) => getDashboard(request.actorContext, request.query),
  );
}
