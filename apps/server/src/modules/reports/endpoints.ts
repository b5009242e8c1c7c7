import {
  balanceQuerySchema,
  balanceSchema,
  balanceSummarySchema,
  commissionQuerySchema,
  commissionReportSchema,
  createPageSchema,
  dailyReportSchema,
  dashboardQuerySchema,
  dashboardSchema,
  reportExportQuerySchema,
  reportExportSchema,
  reportFilterSchema,
  salesReportQuerySchema,
  salesReportSchema,
  searchPageQuerySchema,
  staffMemberSchema,
  transactionQuerySchema,
  transactionSchema,
} from '@bus/contract';
import type { Api } from '../../http/api';
import { getRequestLanguage } from '../../i18n/request-language';
import { exportReport } from './export-report';
import { getBalance, listBalances } from './get-balance';
import { getCommissionReport } from './get-commission-report';
import { getDailyReport } from './get-daily-report';
import { getDashboard } from './get-dashboard';
import { getSalesReport } from './get-sales-report';
import { listStaff } from './list-staff';
import { listTransactions } from './list-transactions';

function registerAccountEndpoints(api: Api): void {
  api.get(
    '/balance',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'Get the cash that a user owes the office',
        querystring: balanceQuerySchema,
        response: { 200: balanceSchema },
      },
    },
    (request) => getBalance(request.actorContext, request.query.userId),
  );

  api.get(
    '/balances',
    {
      config: { permission: 'reports.viewAll' },
      schema: {
        summary: "List every user's balance",
        querystring: searchPageQuerySchema,
        response: { 200: createPageSchema(balanceSummarySchema) },
      },
    },
    (request) => listBalances(request.actorContext, request.query),
  );

  api.get(
    '/staff',
    {
      config: { permission: ['reports.viewAll', 'deposits.record', 'costs.manage'] },
      schema: {
        summary: 'List the name and counter of each user, by name',
        querystring: searchPageQuerySchema,
        response: { 200: createPageSchema(staffMemberSchema) },
      },
    },
    ({ actorContext: { db, actor }, query }) => listStaff(db, actor.company.id, query),
  );

  api.get(
    '/reports/commission',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: "Get a user's commission for recent days, weeks or months",
        querystring: commissionQuerySchema,
        response: { 200: commissionReportSchema },
      },
    },
    (request) => getCommissionReport(request.actorContext, request.query),
  );

  api.get(
    '/transactions',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'List ledger entries, newest first',
        querystring: transactionQuerySchema,
        response: { 200: createPageSchema(transactionSchema) },
      },
    },
    (request) => listTransactions(request.actorContext, request.query),
  );
}

export function registerReportEndpoints(api: Api): void {
  registerAccountEndpoints(api);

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

  api.get(
    '/reports/daily',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'Get sales by payment channel',
        querystring: reportFilterSchema,
        response: { 200: dailyReportSchema },
      },
    },
    (request) => getDailyReport(request.actorContext, request.query),
  );

  api.get(
    '/reports/sales',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'Get sales by date, coach or counter',
        querystring: salesReportQuerySchema,
        response: { 200: salesReportSchema },
      },
    },
    (request) => getSalesReport(request.actorContext, request.query),
  );

  api.get(
    '/reports/export',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'Export a report as an XLSX file',
        querystring: reportExportQuerySchema,
        response: { 200: reportExportSchema },
      },
    },
    (request) => exportReport(request.actorContext, request.query, getRequestLanguage(request)),
  );
}
