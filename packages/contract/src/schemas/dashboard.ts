import { z } from 'zod';
import { dateSchema, timestampSchema } from './common';
import { tripOfferSchema } from './trips';

export const dashboardQuerySchema = z.object({
  scope: z
    .enum(['own', 'company'])
    .default('own')
    .describe('`company` requires the permission reports.viewAll.'),
});
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;

const activeHoldSchema = z.object({
  ticketId: z.string(),
  seatNumbers: z.array(z.string()),
  droppingStopName: z.string(),
  departAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type ActiveHold = z.infer<typeof activeHoldSchema>;

export const dashboardSchema = z.object({
  date: dateSchema,
  soldTicketCount: z.int(),
  heldSeatCount: z.int(),
  grossSalesCents: z.int(),
  refundsCents: z.int(),
  netCashCents: z.int(),
  commissionCents: z.int(),
  dailySales: z.array(z.object({ date: dateSchema, grossSalesCents: z.int() })),
  activeHolds: z.array(activeHoldSchema),
  upcomingDepartures: z.array(tripOfferSchema),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
