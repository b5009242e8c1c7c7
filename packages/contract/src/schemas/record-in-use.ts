import { z } from 'zod';
import { timestampSchema } from './common';

const blockingRecordSchema = z.object({
  type: z.enum(['counter', 'fare', 'route', 'trip', 'user']),
  id: z.string(),
  name: z.string().describe("For a trip or a fare, the route's name."),
  departAt: timestampSchema.optional().describe('Set for a trip.'),
});
export type BlockingRecord = z.infer<typeof blockingRecordSchema>;

/** The `details` of RECORD_IN_USE. */
export const recordInUseDetailsSchema = z.object({
  reason: z
    .enum(['referenced', 'seatsTaken'])
    .describe('`seatsTaken`: the change would affect tickets or blocked seats of the listed trips.'),
  records: z.array(blockingRecordSchema),
  hasMoreRecords: z.boolean(),
});
export type RecordInUseDetails = z.infer<typeof recordInUseDetailsSchema>;
