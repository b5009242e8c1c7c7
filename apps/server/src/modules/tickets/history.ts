import type { Actor, TicketEvent, TicketEventType } from '@bus/contract';
import type { Database } from '../../db/schema';

export interface NewTicketEvent {
  type: TicketEventType;
  /** Null when a job causes the event. */
  actor: Actor | null;
  createdAt: Date;
  details?: TicketEvent['details'];
}

export async function insertTicketEvent(
  db: Database,
  ticketId: string,
  { actor, ...event }: NewTicketEvent,
): Promise<void> {
  await db
    .insertInto('ticketEvent')
    .values({ ...event, ticketId, userId: actor?.user.id ?? null, counterId: actor?.counter?.id ?? null })
    .execute();
}
