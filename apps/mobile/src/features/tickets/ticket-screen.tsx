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
import { DueRefundCard } from '../refunds/due-refund-card';
import { SaleBanner } from './sale-banner';
import { TicketActions } from './ticket-actions';
import { TicketCard } from './ticket-card';
import { TicketHistory } from './ticket-history';
import { TicketNotices } from './ticket-notices';
import { TicketPayments } from './ticket-payments';
import { useGetTicketQuery } from './tickets-api';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

function TicketFooter({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const isSellable = ticket.allowedActions.includes('sell');
  return (
    <Row>
      <Button
        variant={isSellable ? 'tinted' : 'filled'}
        isFlexible={!isSellable}
        label={t('tickets.newSale')}
        onPress={() => router.dismissTo('/sell')}
      />
      {isSellable && (
        <Button
          isFlexible
          label={ticket.status === 'booked' ? t('tickets.confirmSale') : t('seatMap.resume')}
          onPress={() => router.replace(`/tickets/${ticket.id}/checkout`)}
        />
      )}
    </Row>
  );
}

/** `changeCents` or `chargedCents` is a route parameter only directly after a sale. */
function SaleOutcome({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const { changeCents, chargedCents } = useLocalSearchParams<{
    changeCents?: string;
    chargedCents?: string;
  }>();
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
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const canSell = useHasPermission('tickets.sell');
  const query = useGetTicketQuery(ticketId, usePolling(REFRESH_INTERVAL_MS));

  return (
    <Screen
      title={t('tickets.title')}
      subtitle={query.currentData?.routeName}
      footer={canSell && query.currentData && <TicketFooter ticket={query.currentData} />}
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
              <TicketHistory ticket={ticket} />
            </>
          )}
        </QueryView>
      </ScreenContent>
    </Screen>
  );
}
