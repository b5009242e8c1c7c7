import {
  balanceSchema,
  commissionReportSchema,
  createPageSchema,
  dailyReportSchema,
  dashboardSchema,
  salesReportSchema,
  transactionSchema,
} from '@bus/contract';
import type { z } from 'zod';
import type { ApiRequest } from '../send-request';
import type { CachePolicy } from './cache-policy';

const MAX_JSON_LENGTH = 500_000;

// The schema rejects a response that an earlier version of the app saved in another shape.
const SCHEMA_BY_PATH: Record<string, z.ZodType<object>> = {
  'v1/balance': balanceSchema,
  'v1/dashboard': dashboardSchema,
  'v1/reports/commission': commissionReportSchema,
  'v1/reports/daily': dailyReportSchema,
  'v1/reports/sales': salesReportSchema,
  'v1/transactions': createPageSchema(transactionSchema),
};

/** A report is answered with the last response to the same path and query. */
export function findReportPolicy({ method = 'get', path, query = {} }: ApiRequest): CachePolicy | null {
  const schema = SCHEMA_BY_PATH[path];
  if (method !== 'get' || schema === undefined) return null;
  const key = `${path} ${JSON.stringify(query, Object.keys(query).sort())}`;

  return {
    async saveData(store, data, savedAtMs) {
      const json = JSON.stringify(data);
      if (json.length <= MAX_JSON_LENGTH) await store.writeResponse(key, { json, savedAtMs });
    },
    async readData(store) {
      const entry = await store.readResponse(key);
      return entry && { ...schema.parse(JSON.parse(entry.json)), cachedAtMs: entry.savedAtMs };
    },
  };
}
