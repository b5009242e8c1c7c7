import { setupSummarySchema } from '@bus/contract';
import type { Api } from '../../../http/api';
import { getSetupSummary } from './get-setup-summary';

export function registerSetupSummaryEndpoints(api: Api): void {
  api.get(
    '/setup-summary',
    {
      config: { permission: 'setup.manage' },
      schema: { summary: 'Get how much of the company is set up', response: { 200: setupSummarySchema } },
    },
    (request) => getSetupSummary(request.actorContext),
  );
}
