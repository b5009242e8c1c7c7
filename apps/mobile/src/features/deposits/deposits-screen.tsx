import type { Deposit, DepositStatus } from '@bus/contract';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeDate } from '../../i18n/format';
import { useHasPermission, useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { Button } from '../../ui/button';
import { ChipRow } from '../../ui/chip-row';
import { Chip } from '../../ui/choice-group';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { DepositStatusBadge } from './deposit-status-badge';
import { useListDepositsInfiniteQuery } from './deposits-api';

type StatusFilter = DepositStatus | 'all';
const STATUS_FILTERS: StatusFilter[] = ['all', 'recorded', 'confirmed'];

function DepositRow({ deposit }: { deposit: Deposit }): ReactNode {
  const today = useToday();
  const formatMoney = useMoneyFormatter();
  return (
    <ListRow
      title={deposit.userName}
      subtitle={`${formatRelativeDate(deposit.depositDate, today)} · ${deposit.counterName}`}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="bodyStrong" isNumeric>
            {formatMoney(deposit.amountCents)}
          </Text>
          <DepositStatusBadge status={deposit.status} />
        </Column>
      }
      onPress={() => router.push(`/deposits/${deposit.id}`)}
    />
  );
}

export function DepositsScreen(): ReactNode {
  const { t } = useTranslation();
  const canRecord = useHasPermission('deposits.record');
  const [status, setStatus] = useState<StatusFilter>('all');
  const query = useListDepositsInfiniteQuery(status === 'all' ? {} : { status });
  return (
    <Screen
      title={t('deposits.title')}
      footer={
        canRecord && (
          <Button icon={Plus} label={t('deposits.record')} onPress={() => router.push('/deposits/new')} />
        )
      }
    >
      <PagedList
        query={query}
        header={
          <ChipRow label={t('deposits.filterLabel')}>
            {STATUS_FILTERS.map((filter) => (
              <Chip
                key={filter}
                label={filter === 'all' ? t('deposits.all') : t(`deposits.statuses.${filter}`)}
                isSelected={filter === status}
                onPress={() => setStatus(filter)}
              />
            ))}
          </ChipRow>
        }
        emptyState={
          <EmptyState
            icon={Landmark}
            title={t(`deposits.empty.${status}.title`)}
            message={t(`deposits.empty.${status}.message`)}
          />
        }
        renderItem={(deposit) => <DepositRow deposit={deposit} />}
      />
    </Screen>
  );
}
