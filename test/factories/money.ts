import { readBody } from '../api-client';
import { TODAY } from '../clock';
import { readWorkbook } from '../read-workbook';

export const TODAY_RANGE = { fromDate: TODAY, toDate: TODAY };

export function buildDepositInput(company, fields) {
  return {
    userId: company.agent.user.id,
    amountCents: 30_000,
    depositDate: TODAY,
    reference: 'Slip 14',
    ...fields,
  };
}

/** Records 300.00 of the agent's cash as the supervisor, unless the options say otherwise. */
export function createDeposit(company, { client = company.supervisor, ...fields } = {}) {
  return readBody(client.post('/v1/deposits', buildDepositInput(company, fields)));
}

export function requestDepositConfirmation(client, deposit, amountCents = deposit.amountCents) {
  return client.post(`/v1/deposits/${deposit.id}/confirm`, { amountCents });
}

export async function createConfirmedDeposit(company, fields) {
  return readBody(requestDepositConfirmation(company.admin, await createDeposit(company, fields)));
}

export function getBalance(client, query) {
  return readBody(client.get('/v1/balance', query));
}

export function getDailyReport(client, filter) {
  return readBody(client.get('/v1/reports/daily', { ...TODAY_RANGE, ...filter }));
}

export function getSalesReport(client, groupBy, filter) {
  return readBody(client.get('/v1/reports/sales', { groupBy, ...TODAY_RANGE, ...filter }));
}

export async function listTransactions(client, query) {
  return (await readBody(client.get('/v1/transactions', query))).items;
}

export async function exportWorkbook(client, kind, filter) {
  const file = await readBody(client.get('/v1/reports/export', { kind, ...TODAY_RANGE, ...filter }));
  return readWorkbook(file.base64);
}
