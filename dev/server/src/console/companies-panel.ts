import { createCompany, newCompanySchema } from '@bus/server/modules/identity/create-company';
import type { ConsolePanel } from './panel';

export const companiesPanel: ConsolePanel = {
  title: 'Companies',

  registerEndpoints(api, { db }) {
    api.post('/dev/companies', { schema: { body: newCompanySchema } }, async ({ body }) => ({
      adminId: await createCompany(db, body),
    }));
  },

  async listRows({ db }) {
    const companies = await db.selectFrom('company').selectAll().orderBy('code').execute();
    return companies.map(({ code, name, currency, timezone }) => ({
      text: `${code}: ${name}, ${currency}, ${timezone}`,
      actions: [],
    }));
  },
};
