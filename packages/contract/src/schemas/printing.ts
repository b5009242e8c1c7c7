import { z } from 'zod';
import { dateSchema, idSchema } from './common';
import type { TicketEvent } from './tickets';

export const PAPER_WIDTHS_MM = [58, 80] as const;

export const paperWidthMmSchema = z.literal(PAPER_WIDTHS_MM);
export type PaperWidthMm = z.infer<typeof paperWidthMmSchema>;

export const printerKindSchema = z.enum(['bluetooth', 'terminal']);

export const printInputSchema = z.object({ paperWidthMm: paperWidthMmSchema });

export const dailySummaryPrintInputSchema = printInputSchema.extend({
  date: dateSchema,
  agentId: idSchema.optional(),
});

export const printoutSchema = z.object({
  escposBase64: z.string().describe('ESC/POS commands, to be sent to the printer unchanged.'),
});
export type Printout = z.infer<typeof printoutSchema>;

export const ticketPrintoutSchema = printoutSchema.extend({ isCopy: z.boolean() });

export const ticketImageSchema = z.object({ fileName: z.string(), mimeType: z.string(), base64: z.string() });
export type TicketImage = z.infer<typeof ticketImageSchema>;

export const printFailureInputSchema = z.object({
  reason: z.enum(['bluetooth_off', 'not_found', 'out_of_paper', 'permission_denied', 'write_failed']),
  printerKind: printerKindSchema,
  ticketId: idSchema
    .optional()
    .describe('The ticket whose counted print failed. Its history records the failure.'),
});
export type PrintFailureInput = z.infer<typeof printFailureInputSchema>;
export type PrintFailureReason = PrintFailureInput['reason'];

/** A ticket has one original as a booking, and one from its sale onward. `history` is oldest first. */
export function hasPrintedOriginal(history: TicketEvent[]): boolean {
  const eventTypes = history.map((event) => event.type);
  return eventTypes.lastIndexOf('printed') > eventTypes.lastIndexOf('sold');
}
