import { readBody } from '@bus/test/api-client';
import { createCompanyWithAgent } from '@bus/test/factories/accounts';
import { createEmptyCompany } from '@bus/test/factories/companies';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { beforeEach, expect, test } from 'vitest';

setUpTestServer();
let company;
let rule;
let rulePath;
beforeEach(async () => {
  company = await createCompanyWithAgent();
  rule = await readBody(
    company.admin.post('/v1/cancel-rules', { minHoursBeforeDeparture: 24, feePercent: 10 }),
  );
  rulePath = `/v1/cancel-rules/${rule.id}`;
  await readBody(company.admin.post('/v1/cancel-rules', { minHoursBeforeDeparture: 48, feePercent: 0 }));
});

async function listRuleHours(query) {
  const { items } = await readBody(company.agent.get('/v1/cancel-rules', query));
  return items.map((item) => item.minHoursBeforeDeparture);
}

test('an agent lists the rules from the most hours to the fewest', async () => {
  expect(await listRuleHours()).toEqual([48, 24]);
});

test('the next page continues after the cursor', async () => {
  const { nextCursor } = await readBody(company.agent.get('/v1/cancel-rules', { limit: 1 }));

  expect(await listRuleHours({ cursor: nextCursor })).toEqual([24]);
});

test.each(['24', '10'])('the search "%s" matches hours or fee', async (query) => {
  expect(await listRuleHours({ query })).toEqual([24]);
});

test.each([{}, { feePercent: 12.5 }, { minHoursBeforeDeparture: 0 }])(
  'PATCH %j changes no other field',
  async (changes) => {
    await readBody(company.admin.patch(rulePath, changes));

    expect((await company.admin.get(rulePath)).body).toEqual({ ...rule, ...changes });
  },
);

test('two rules cannot have the same minHoursBeforeDeparture', async () => {
  const response = await company.admin.patch(rulePath, { minHoursBeforeDeparture: 48 });

  expect(response.body.code).toBe('DUPLICATE_RECORD');
});

test.each([{ feePercent: 101 }, { feePercent: 1.234 }, { minHoursBeforeDeparture: -1 }])(
  '%j is refused',
  async (changes) => {
    expect((await company.admin.patch(rulePath, changes)).status).toBe(400);
  },
);

test('a deleted rule is not listed', async () => {
  await company.admin.delete(rulePath);

  expect(await listRuleHours()).toEqual([48]);
});

const RULE_CHANGES = [
  ['change', (client) => client.patch(rulePath, { feePercent: 0 })],
  ['delete', (client) => client.delete(rulePath)],
];

test.each(RULE_CHANGES)('an agent cannot %s a rule', async (_action, changeRule) => {
  expect((await changeRule(company.agent)).status).toBe(403);
});

test.each(RULE_CHANGES)("an admin cannot %s another company's rule", async (_action, changeRule) => {
  const otherCompany = await createEmptyCompany();

  expect((await changeRule(otherCompany.admin)).status).toBe(404);
});
