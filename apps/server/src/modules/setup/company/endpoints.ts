import { companyChangesSchema, companySchema } from '@bus/contract';
import type { Api } from '../../../http/api';
import { updateCompany } from '../../identity/update-company';

export function registerCompanyEndpoints(api: Api): void {
  api.get(
    '/company',
    {
      config: { permission: 'authenticated' },
      schema: { summary: "Get the signed-in user's company", response: { 200: companySchema } },
    },
    (request) => request.actorContext.actor.company,
  );

  api.patch(
    '/company',
    {
      config: { permission: 'setup.manage' },
      schema: {
        summary: "Change the company's name or ticket footer",
        body: companyChangesSchema,
        response: { 200: companySchema },
      },
    },
    ({ actorContext, body }) => updateCompany(actorContext, body),
  );
}
