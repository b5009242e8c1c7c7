import { z } from 'zod';
import { dateSchema, idSchema } from './common';

export const balanceQuerySchema = z.object({
  userId: idSchema.optional().describe("Defaults to the caller's id. Another id requires a permission."),
});
export type BalanceQuery = z.infer<typeof balanceQuerySchema>;

export const balanceSummarySchema = z.object({
  id: z.string().describe("The user's id."),
  name: z.string(),
  counterName: z.string().nullable(),
  balanceCents: z
    .int()
    .describe('The cash that the user owes the office. Negative when the office owes them.'),
  pendingDepositsCents: z.int().describe('Deposits that await confirmation, and are still in balanceCents.'),
});
export type BalanceSummary = z.infer<typeof balanceSummarySchema>;

/** `balanceCents` is `cashSalesCents` minus the four amounts that follow it. */
export const balanceSchema = balanceSummarySchema.extend({
  cashSalesCents: z.int(),
  cashRefundsCents: z.int(),
  cashOverpaymentRefundsCents: z.int(),
  cashCostsCents: z.int(),
  confirmedDepositsCents: z.int(),
  cashInHandCents: z.int().describe('balanceCents − pendingDepositsCents'),
  pendingDeposits: z.array(z.object({ id: z.string(), amountCents: z.int(), depositDate: dateSchema })),
});
export type Balance = z.infer<typeof balanceSchema>;

export const commissionPeriodSchema = z.enum(['day', 'week', 'month']);
export type CommissionPeriod = z.infer<typeof commissionPeriodSchema>;

export const commissionQuerySchema = balanceQuerySchema.extend({
  period: commissionPeriodSchema.default('day'),
});
export type CommissionQuery = z.infer<typeof commissionQuerySchema>;

export const commissionReportSchema = z.object({
  rows: z
    .array(z.object({ fromDate: dateSchema, toDate: dateSchema, commissionCents: z.int() }))
    .describe('Oldest first. The last period ends today.'),
});
export type CommissionReport = z.infer<typeof commissionReportSchema>;
