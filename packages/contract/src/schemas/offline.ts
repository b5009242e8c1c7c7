import { z } from 'zod';
import { createPageSchema, idSchema } from './common';
import { ticketSchema } from './tickets';

export const TICKET_BATCH_SIZE = 100;

export const ticketVersionSchema = z.object({
  id: z.string(),
  version: z.string().describe('An opaque value that changes when the ticket or its departure changes.'),
});
export type TicketVersion = z.infer<typeof ticketVersionSchema>;

export const ticketVersionListSchema = createPageSchema(ticketVersionSchema);

export const ticketBatchQuerySchema = z.object({
  ids: z
    .string()
    .describe(`Up to ${TICKET_BATCH_SIZE} ticket ids, separated by commas.`)
    .transform((ids) => ids.split(','))
    .pipe(z.array(idSchema).max(TICKET_BATCH_SIZE)),
});

export const ticketBatchSchema = createPageSchema(ticketSchema);
