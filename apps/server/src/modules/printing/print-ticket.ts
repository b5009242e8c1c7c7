import { hasPrintedOriginal, type Language, type Ticket, type TicketImage } from '@bus/contract';
import { z } from 'zod';
import type { ActorContext, ActorTransactionContext } from '../../context';
import { AppError } from '../../errors';
import { getTicket } from '../tickets/get-ticket';
import { insertTicketEvent } from '../tickets/history';
import { incrementPrintCount } from '../tickets/queries';
import { createDocumentContext } from './documents/document-context';
import { buildRefundReceiptDocument } from './documents/refund-receipt-document';
import { buildTicketDocument } from './documents/ticket-document';
import { type Block, blockSchema } from './rendering/blocks';
import { renderPng } from './rendering/render-document';

/** Stored under the Idempotency-Key. It is far smaller than the printout, and always renders to the same bytes. */
export const ticketPrintSchema = z.object({ isCopy: z.boolean(), blocks: z.array(blockSchema) });
type TicketPrint = z.infer<typeof ticketPrintSchema>;

/** A print changes no seats, so it locks the ticket's row and not the trip, which would delay sales. */
async function lockTicketRow({ db, actor }: ActorTransactionContext, ticketId: string): Promise<void> {
  await db
    .selectFrom('ticket')
    .select('id')
    .where('companyId', '=', actor.company.id)
    .where('id', '=', ticketId)
    .forNoKeyUpdate()
    .execute();
}

async function getPrintableTicket(context: ActorContext, ticketId: string): Promise<Ticket> {
  const ticket = await getTicket(context, ticketId);
  if (!ticket.allowedActions.includes('print')) {
    throw new AppError(
      'INVALID_TICKET_STATUS',
      `Ticket (${ticketId}) is ${ticket.status}, not booked or sold`,
    );
  }
  return ticket;
}

/** Counts and logs a print, and returns its document. The caller renders it after the commit. */
export async function recordTicketPrint(
  context: ActorTransactionContext,
  ticketId: string,
  language: Language,
): Promise<TicketPrint> {
  const { db, actor, clock } = context;
  await lockTicketRow(context, ticketId);
  const ticket = await getPrintableTicket(context, ticketId);
  const isCopy = hasPrintedOriginal(ticket.history);

  await incrementPrintCount(db, ticketId);
  await insertTicketEvent(db, ticketId, {
    type: isCopy ? 'reprinted' : 'printed',
    actor,
    createdAt: clock.now(),
  });

  const documentContext = createDocumentContext(context, language);
  return { isCopy, blocks: buildTicketDocument(documentContext, ticket, isCopy ? 'copy' : 'original') };
}

/** Sharing is logged, but is not a print: the paper original stays available. */
export async function shareTicket(
  context: ActorContext,
  ticketId: string,
  language: Language,
): Promise<TicketImage> {
  const { db, actor, clock } = context;
  const ticket = await getPrintableTicket(context, ticketId);
  const png = await renderPng(buildTicketDocument(createDocumentContext(context, language), ticket, 'image'));
  await insertTicketEvent(db, ticketId, { type: 'shared', actor, createdAt: clock.now() });
  return { fileName: `ticket-${ticket.pnr}.png`, mimeType: 'image/png', base64: png.toString('base64') };
}

export async function getRefundReceipt(
  context: ActorContext,
  ticketId: string,
  language: Language,
): Promise<Block[]> {
  const ticket = await getTicket(context, ticketId);
  if (ticket.refunds.length === 0)
    throw new AppError('INVALID_TICKET_STATUS', `Ticket (${ticketId}) has no refunds`);
  return buildRefundReceiptDocument(createDocumentContext(context, language), ticket);
}
