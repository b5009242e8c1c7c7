import { z } from 'zod';
import { counterInputSchema } from './identity';

export const counterSetupInputSchema = counterInputSchema.extend({
  shouldAssignToSelf: z
    .boolean()
    .optional()
    .describe('Moves the signed-in user to this counter. Requires the permission users.manage.'),
});
export type CounterSetupInput = z.infer<typeof counterSetupInputSchema>;
