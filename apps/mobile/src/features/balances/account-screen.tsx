import { router, useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor, useHasPermission } from '../../state/use-actor';
import { Button } from '../../ui/button';
import { ChipRow } from '../../ui/chip-row';
import { Chip } from '../../ui/choice-group';
import { EmptyState } from '../../ui/empty-state';
import { SectionHeader } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import type { TransactionFilter } from '../reports/reports-api';
import { TransactionList } from '../reports/transaction-list';
import { BalanceCard, PendingDeposits } from './balance-card';
import { useGetBalanceQuery } from './balances-api';
import { CommissionCard } from './commission-card';

const FILTER_NAMES = ['all', 'cash', 'commission'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

const TRANSACTION_FILTERS: Record<FilterName, TransactionFilter> = {
  all: {},
  cash: { channel: 'cash' },
  commission: { type: 'commission' },
};

/** The account of the route's `userId`, or of the signed-in user on a route without one. */
export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useActor();
  const { userId = user.id } = useLocalSearchParams<{ userId?: string }>();
  const canSell = useHasPermission('tickets.sell');
  const canRecordDeposit = useHasPermission('deposits.record');
  const [filterName, setFilterName] = useState<FilterName>('all');
  const query = useGetBalanceQuery({ userId });
  const userName = query.currentData?.name;
  const isOwnAccount = userId === user.id;
  const hasCashInHand = (query.currentData?.cashInHandCents ?? 0) > 0;

  const header = (
    <QueryView query={query}>
      {(balance) => (
        <>
          <BalanceCard balance={balance} />
          <PendingDeposits balance={balance} />
          <SectionHeader title={t('balances.commission')} />
          <CommissionCard userId={userId} />
          <SectionHeader title={t('reports.transactions')} />
          <ChipRow label={t('reports.transactions')}>
            {FILTER_NAMES.map((name) => (
              <Chip
                key={name}
                label={t(`balances.transactionFilters.${name}`)}
                isSelected={name === filterName}
                onPress={() => setFilterName(name)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </QueryView>
  );

  return (
    <Screen
      title={t(isOwnAccount ? 'balances.ownTitle' : 'balances.staffTitle')}
      subtitle={userName}
      footer={
        canRecordDeposit &&
        hasCashInHand && (
          <Button
            label={t('deposits.record')}
            onPress={() => router.push({ pathname: '/deposits/new', params: { userId, userName } })}
          />
        )
      }
    >
      <TransactionList
        filter={{ agentId: userId, ...TRANSACTION_FILTERS[filterName] }}
        headerQuery={query}
        header={header}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={t('balances.noTransactions')}
            message={t('balances.noTransactionsHelp')}
            action={
              isOwnAccount &&
              canSell && (
                <Button
                  variant="tinted"
                  label={t('balances.sellTicket')}
                  onPress={() => router.dismissTo('/sell')}
                />
              )
            }
          />
        }
      />
    </Screen>
  );
}
