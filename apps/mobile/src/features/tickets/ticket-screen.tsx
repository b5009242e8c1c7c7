import { SECOND_MS, type Ticket } from '@bus/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolling } from '../../api/use-polling';
import { useHasPermission } from '../../state/use-actor';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen, ScreenContent } from '../../ui/screen';
import { PrintRefundReceiptButton } from '../printing/print-document-buttons';
import { PrintTicketButton } from '../printing/print-ticket-button';
import { ShareTicketButton } from '../printing/share-ticket-button';
import { DueRefundCard } from '../refunds/due-refund-card';
import { SaleBanner } from './sale-banner';
import { TicketActions } from './ticket-actions';
import { TicketCard } from './ticket-card';
import { TicketHistory } from './ticket-history';
import { TicketNotices } from './ticket-notices';
import { TicketPayments } from './ticket-payments';
import { useGetTicketQuery } from './tickets-api';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** `changeCents` or `chargedCents` is set only directly after the ticket was sold, booked or reissued. */
type TicketParams = { ticketId: string; changeCents?: string; chargedCents?: string };

function TicketFooter({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const { changeCents, chargedCents } = useLocalSearchParams<TicketParams>();
  const canSell = useHasPermission('tickets.sell');
  const isSellable = ticket.allowedActions.includes('sell');
  const isPrintable = ticket.allowedActions.includes('print');
  return (
    <>
      <Row>
        {canSell && (
          <Button
            variant={isSellable || isPrintable ? 'tinted' : 'filled'}
            isFlexible={isSellable || !isPrintable}
            label={t('tickets.newSale')}
            onPress={() => router.dismissTo('/sell')}
          />
        )}
        {isPrintable && (
          <PrintTicketButton
            isFlexible
            variant={isSellable ? 'tinted' : 'filled'}
            ticket={ticket}
            isNewlyIssued={changeCents !== undefined || chargedCents !== undefined}
          />
        )}
      </Row>
      {isSellable && (
        <Button
          label={t(ticket.status === 'booked' ? 'tickets.confirmSale' : 'seatMap.resume')}
          onPress={() => router.replace(`/tickets/${ticket.id}/checkout`)}
        />
      )}
    </>
  );
}

function SaleOutcome({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const { changeCents, chargedCents } = useLocalSearchParams<TicketParams>();
  const hasCancelledSeat = ticket.passengers.some((passenger) => passenger.isCancelled);
  if (ticket.status !== 'sold' || hasCancelledSeat) return null;

  if (Number(chargedCents) > 0)
    return <SaleBanner message={t('tickets.chargePaid')} amountCents={Number(chargedCents)} />;
  if (Number(changeCents) > 0)
    return <SaleBanner message={t('tickets.giveChange')} amountCents={Number(changeCents)} />;
  if (changeCents === undefined) return null;
  return (
    <SaleBanner
      message={t(ticket.replacesTicketId === null ? 'tickets.saleComplete' : 'reschedule.complete')}
    />
  );
}

export function TicketScreen(): ReactNode {
  const { t } = useTranslation();
  const { ticketId } = useLocalSearchParams<TicketParams>();
  const canSell = useHasPermission('tickets.sell');
  const query = useGetTicketQuery(ticketId, usePolling(REFRESH_INTERVAL_MS));
  const isPrintable = query.currentData?.allowedActions.includes('print');

  return (
    <Screen
      title={t('tickets.title')}
      subtitle={query.currentData?.routeName}
      headerAccessory={isPrintable && <ShareTicketButton ticketId={ticketId} />}
      footer={(canSell || isPrintable) && query.currentData && <TicketFooter ticket={query.currentData} />}
    >
      <ScreenContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {(ticket) => (
            <>
              <SaleOutcome ticket={ticket} />
              <TicketNotices ticket={ticket} />
              {ticket.refunds.map(
                (refund) =>
                  refund.status === 'due' && (
                    <DueRefundCard key={refund.id} refund={refund} title={t('refunds.due')} />
                  ),
              )}
              <TicketCard ticket={ticket} />
              <TicketActions ticket={ticket} />
              <TicketPayments ticket={ticket} />
              {ticket.refunds.length > 0 && <PrintRefundReceiptButton ticketId={ticketId} />}
              <TicketHistory ticket={ticket} />
            </>
          )}
        </QueryView>
      </ScreenContent>
    </Screen>
  );
}
