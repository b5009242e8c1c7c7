import type { BalanceSummary } from '@bus/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SearchableList } from '../../ui/searchable-list';
import { Text } from '../../ui/text';
import { useSearch } from '../../ui/use-search';
import { useListBalancesInfiniteQuery } from './balances-api';

function BalanceRow({ balance }: { balance: BalanceSummary }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  return (
    <ListRow
      title={balance.name}
      subtitle={balance.counterName ?? t('session.noCounter')}
      trailing={
        <Column align="flex-end" style={{ maxWidth: '55%' }}>
          <Text variant="bodyStrong" color={balance.balanceCents === 0 ? 'secondaryText' : 'text'} isNumeric>
            {formatMoney(balance.balanceCents)}
          </Text>
          {balance.pendingDepositsCents > 0 && (
            <Text variant="caption" color="warning" align="right" isNumeric>
              {t('balances.pendingAmount', { amount: formatMoney(balance.pendingDepositsCents) })}
            </Text>
          )}
        </Column>
      }
      onPress={() => router.push(`/balances/${balance.id}`)}
    />
  );
}

export function BalancesScreen(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useListBalancesInfiniteQuery({ query: search.query });
  return (
    <Screen title={t('balances.title')} subtitle={t('balances.owedToOffice')}>
      <SearchableList
        searchLabel={t('balances.search')}
        search={search}
        query={query}
        renderItem={(balance) => <BalanceRow balance={balance} />}
      />
    </Screen>
  );
}
