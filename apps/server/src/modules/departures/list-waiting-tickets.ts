import type { WaitingTicket } from '@bus/contract';
import type { ActorContext } from '../../context';
import { isDisrupted } from '../tickets/eligibility';
import { selectTicketRecords } from '../tickets/queries';
import { getTripRecord } from '../trips/queries';

/** Lists a cancelled trip's tickets that still need a refund or a reschedule, by boarding stop. */
export async function listWaitingTickets(
  { db, actor }: ActorContext,
  tripId: string,
): Promise<WaitingTicket[]> {
  const trip = await getTripRecord(db, actor.company.id, tripId);
  if (trip.cancelledAt === null) return [];

  const tickets = await selectTicketRecords(db, actor.company.id)
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('passenger')
          .select(['passenger.name', 'passenger.phone'])
          .whereRef('passenger.ticketId', '=', 'ticket.id')
          .orderBy('passenger.cancelledAt', (order) => order.desc().nullsFirst())
          .orderBy('passenger.passengerIndex')
          .limit(1)
          .as('contact'),
      (join) => join.onTrue(),
    )
    .select(['contact.name as passengerName', 'contact.phone'])
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('refund')
            .select('refund.id')
            .whereRef('refund.ticketId', '=', 'ticket.id')
            .where('refund.status', '=', 'due'),
        )
        .$castTo<boolean>()
        .as('hasRefundDue'),
    )
    .where('ticket.tripId', '=', tripId)
    .orderBy('boarding.stopIndex')
    .orderBy('ticket.id')
    .execute();
  return tickets.filter(
    (ticket) => isDisrupted(ticket) || (ticket.status === 'cancelled' && ticket.hasRefundDue),
  );
}
