import type { Refund } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { notifyUsers } from '../notifications/notify-users';
import { convertToRefund, updateRefund } from '../payments/refund-queries';
import { insertTicketEvent } from '../tickets/history';
import { lockDueRefund } from './lock-refund';

/** Lets any agent pay the refund, whatever their limit. A second approval changes nothing. */
export async function approveRefund(context: ActorTransactionContext, refundId: string): Promise<Refund> {
  const { db, actor, clock } = context;
  const { refund, ticket } = await lockDueRefund(context, refundId);
  if (refund.approvedByUserId !== null) return convertToRefund(refund, actor);

  const { amountCents } = refund;
  const approval = { approvedByUserId: actor.user.id };
  await updateRefund(db, refundId, approval);
  await insertTicketEvent(db, ticket.id, {
    type: 'refund_approved',
    actor,
    createdAt: clock.now(),
    details: { amountCents },
  });
  await notifyUsers(
    context,
    ticket.companyId,
    {
      kind: 'refund_approved',
      ticketId: ticket.id,
      pnr: ticket.pnr,
      amountCents,
      approverName: actor.user.displayName,
    },
    { userIds: [refund.createdByUserId], excludedUserId: actor.user.id },
  );
  return convertToRefund({ ...refund, ...approval }, actor);
}
