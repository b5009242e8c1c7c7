import { z } from 'zod';
import { createTextSchema, idSchema, timestampInputSchema } from './common';

export const coachNumberSchema = createTextSchema(1, 30);

export const tripInputSchema = z.object({
  routeId: idSchema,
  layoutId: idSchema,
  departAt: timestampInputSchema,
  coachNumber: coachNumberSchema,
});
export type TripInput = z.infer<typeof tripInputSchema>;
