import { z } from 'zod';
import { countRangeDays, type DateRange } from '../values/date-range';
import { createTextSchema, dateSchema, idSchema, pageQuerySchema, timestampSchema } from './common';

export const MAX_REPORT_DAY_COUNT = 31;

/** The `counterId` filter and row key for the entries of users who had no counter. */
export const NO_COUNTER_KEY = 'none';

const ledgerEntryTypeSchema = z.enum([
  'sale',
  'refund',
  'commission',
  'deposit',
  'cost',
  'overpayment',
  'transfer',
]);
export type LedgerEntryType = z.infer<typeof ledgerEntryTypeSchema>;

export const paymentChannelSchema = z
  .enum(['cash', 'card', 'qr', 'gateway'])
  .describe('`card` and `qr` have a typed reference. `gateway` is a QR payment that a gateway confirmed.');
export type PaymentChannel = z.infer<typeof paymentChannelSchema>;

function isReportRange(range: DateRange): boolean {
  const dayCount = countRangeDays(range);
  return dayCount >= 1 && dayCount <= MAX_REPORT_DAY_COUNT;
}

export const reportFilterSchema = z
  .object({
    fromDate: dateSchema,
    toDate: dateSchema,
    agentId: idSchema
      .optional()
      .describe("Without the permission reports.viewAll it defaults to the caller's id, and must equal it."),
    counterId: z.union([idSchema, z.literal(NO_COUNTER_KEY)]).optional(),
    coachNumber: createTextSchema(1, 60).optional(),
    channel: paymentChannelSchema.optional(),
  })
  .refine(isReportRange, {
    path: ['toDate'],
    message: `the range from fromDate to toDate must have 1 to ${MAX_REPORT_DAY_COUNT} days`,
  });
export type ReportFilter = z.infer<typeof reportFilterSchema>;

const reportFiguresSchema = z.object({
  soldTicketCount: z.int(),
  grossSalesCents: z.int(),
  refundsCents: z.int(),
  netSalesCents: z.int().describe('grossSalesCents − refundsCents'),
  netCashCents: z.int().describe('Cash sales − cash refunds.'),
  commissionCents: z.int(),
  overpaymentsCents: z
    .int()
    .describe('Overpayments received − overpayments refunded. Part of no other figure.'),
  transfersCents: z.int().describe('Fares that rescheduling moved in − fares that it moved out.'),
  costsCents: z.int(),
  marginCents: z.int().describe('netSalesCents + transfersCents − costsCents'),
});
export type ReportFigures = z.infer<typeof reportFiguresSchema>;

const reportSchema = z.object({
  fromDate: dateSchema,
  toDate: dateSchema,
  agentName: z.string().nullable().describe('Null when the report covers every user.'),
  totals: reportFiguresSchema,
});

export const dailyReportSchema = reportSchema.extend({
  rows: z.array(reportFiguresSchema.extend({ channel: paymentChannelSchema })),
});
export type DailyReport = z.infer<typeof dailyReportSchema>;

const reportGroupingSchema = z.enum(['date', 'coach', 'counter']);
export type ReportGrouping = z.infer<typeof reportGroupingSchema>;

export const salesReportQuerySchema = reportFilterSchema.safeExtend({ groupBy: reportGroupingSchema });
export type SalesReportQuery = z.infer<typeof salesReportQuerySchema>;

const coachLoadSchema = z.object({
  tripCount: z.int().describe('Trips that depart in the range and are not cancelled.'),
  loadFactor: z
    .number()
    .nullable()
    .describe('The sold share of those trips, from 0 to 1. Null without trips.'),
});
export type CoachLoad = z.infer<typeof coachLoadSchema>;

/** The load is present only when `groupBy` is `coach`. */
const salesReportFiguresSchema = reportFiguresSchema.extend(coachLoadSchema.partial().shape);
export type SalesReportFigures = z.infer<typeof salesReportFiguresSchema>;

const salesReportRowSchema = salesReportFiguresSchema.extend({
  key: z.string().describe('The date, the coach number or the counter id.'),
  name: z
    .string()
    .nullable()
    .describe("The date, the coach number or the counter's name. Null for no counter."),
});
export type SalesReportRow = z.infer<typeof salesReportRowSchema>;

export const salesReportSchema = reportSchema.extend({
  groupBy: reportGroupingSchema,
  rows: z.array(salesReportRowSchema),
  totals: salesReportFiguresSchema,
});
export type SalesReport = z.infer<typeof salesReportSchema>;

export const transactionQuerySchema = pageQuerySchema
  .extend(z.object(reportFilterSchema.shape).partial().shape)
  .extend({
    type: ledgerEntryTypeSchema
      .optional()
      .describe('By default commission is left out, and so are transfers unless coachNumber is set.'),
  });
export type TransactionQuery = z.infer<typeof transactionQuerySchema>;

export const transactionSchema = z.object({
  id: z.string(),
  type: ledgerEntryTypeSchema,
  amountCents: z.int().describe('Negative when the user paid money out.'),
  channel: paymentChannelSchema.nullable(),
  reference: z.string().nullable(),
  ticketId: z.string().nullable(),
  pnr: z.string().nullable(),
  depositId: z.string().nullable(),
  coachNumber: z.string().nullable(),
  userName: z.string(),
  counterName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Transaction = z.infer<typeof transactionSchema>;

export const reportKindSchema = z.enum(['daily', ...reportGroupingSchema.options]);
export type ReportKind = z.infer<typeof reportKindSchema>;

export const reportExportQuerySchema = reportFilterSchema.safeExtend({ kind: reportKindSchema });
export type ReportExportQuery = z.infer<typeof reportExportQuerySchema>;

export const reportExportSchema = z.object({
  fileName: z.string(),
  mimeType: z.string(),
  base64: z.string(),
});
export type ReportExport = z.infer<typeof reportExportSchema>;
