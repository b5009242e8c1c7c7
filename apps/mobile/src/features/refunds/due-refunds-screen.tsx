import { type DueRefundQuery, formatPnr, SECOND_MS } from '@bus/contract';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolling } from '../../api/use-polling';
import { Button, LinkButton } from '../../ui/button';
import { ChoiceGroup } from '../../ui/choice-group';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { DueRefundCard } from './due-refund-card';
import { useListDueRefundsInfiniteQuery } from './refunds-api';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;
const FILTERS: DueRefundQuery['filter'][] = ['all', 'awaitingApproval'];

export function DueRefundsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<DueRefundQuery['filter']>('all');
  const query = useListDueRefundsInfiniteQuery(filter, usePolling(REFRESH_INTERVAL_MS));

  return (
    <Screen title={t('refunds.title')}>
      <PagedList
        query={query}
        header={
          <ChoiceGroup
            label={t('refunds.title')}
            choices={FILTERS.map((value) => ({ value, label: t(`refunds.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        renderItem={(refund) => (
          // The key keeps a recycled row from showing an open sheet for another refund.
          <DueRefundCard
            key={refund.id}
            refund={{ ...refund, canApprove: refund.canApprove && refund.isAwaitingApproval }}
            title={refund.passengerName ?? t('refunds.due')}
            link={
              <LinkButton
                icon={Ticket}
                label={formatPnr(refund.pnr)}
                onPress={() => router.navigate(`/tickets/${refund.ticketId}`)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={HandCoins}
            title={t(`refunds.empty.${filter}.title`)}
            message={t(`refunds.empty.${filter}.message`)}
            action={
              <Button
                variant="tinted"
                label={t('ticketSearch.title')}
                onPress={() => router.dismissTo('/find')}
              />
            }
          />
        }
      />
    </Screen>
  );
}
