import { z } from 'zod';

export const setupSummarySchema = z.object({
  stopCount: z.int(),
  routeCount: z.int(),
  layoutCount: z.int(),
  counterCount: z.int(),
  hasFares: z.boolean(),
  hasTrips: z.boolean(),
  hasCounterStaff: z.boolean().describe('Whether an active user has a counter.'),
});
export type SetupSummary = z.infer<typeof setupSummarySchema>;
