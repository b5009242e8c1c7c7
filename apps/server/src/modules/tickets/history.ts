import type { Actor, TicketEvent, TicketEventType } from '@bus/contract';
import type { Insertable } from 'kysely';
import { type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';
import type { TicketTables } from '../../db/tables/tickets';

export interface NewTicketEvent {
  type: TicketEventType;
  /** Null when a job causes the event. */
  actor: Actor | null;
  createdAt: Date;
  details?: TicketEvent['details'];
}

const insertEventQuery = precompileQuery((db, event: ParameterSet<Insertable<TicketTables['ticketEvent']>>) =>
  db.insertInto('ticketEvent').values(event),
);

export async function insertTicketEvent(
  db: Database,
  ticketId: string,
  { actor, ...event }: NewTicketEvent,
): Promise<void> {
  await insertEventQuery.execute(db, {
    ...event,
    ticketId,
    userId: actor?.user.id ?? null,
    counterId: actor?.counter?.id ?? null,
  });
}
