import type { Ticket } from '@bus/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../state/use-actor';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen, ScreenContent } from '../../ui/screen';
import { ChangeBanner } from './change-banner';
import { TicketCard } from './ticket-card';
import { TicketHistory } from './ticket-history';
import { useGetTicketQuery } from './tickets-api';

function TicketFooter({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const canResume = ticket.allowedActions.includes('sell');
  return (
    <Row>
      <Button
        variant={canResume ? 'tinted' : 'filled'}
        isFlexible={!canResume}
        label={t('tickets.newSale')}
        onPress={() => router.dismissTo('/sell')}
      />
      {canResume && (
        <Button
          isFlexible
          label={t('seatMap.resume')}
          onPress={() => router.replace(`/tickets/${ticket.id}/checkout`)}
        />
      )}
    </Row>
  );
}

/** `changeCents` is a parameter only directly after a sale. */
export function TicketScreen(): ReactNode {
  const { t } = useTranslation();
  const { ticketId, changeCents } = useLocalSearchParams<{ ticketId: string; changeCents?: string }>();
  const canSell = useHasPermission('tickets.sell');
  const query = useGetTicketQuery(ticketId);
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
              {changeCents !== undefined && ticket.status === 'sold' && (
                <ChangeBanner changeCents={Number(changeCents)} />
              )}
              <TicketCard ticket={ticket} />
              <TicketHistory events={ticket.history} />
            </>
          )}
        </QueryView>
      </ScreenContent>
    </Screen>
  );
}
