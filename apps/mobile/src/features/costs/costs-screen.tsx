import type { DepartureCost, TripCosts } from '@bus/contract';
import { useLocalSearchParams } from 'expo-router';
import Fuel from 'lucide-react-native/icons/fuel';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon';
import { Card, Divider } from '../../ui/layout';
import { List } from '../../ui/list';
import { AmountRow, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useGetTripQuery } from '../departures/departures-api';
import { formatTripSummary } from '../departures/format-trip';
import { COST_ICONS } from './cost-icons';
import { CostSheet } from './cost-sheet';
import { useListTripCostsQuery } from './costs-api';

function TripTotals({ totals }: Pick<TripCosts, 'totals'>): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  return (
    <Card>
      <AmountRow label={t('costs.netSales')} value={formatMoney(totals.netSalesCents)} />
      {totals.transfersCents !== 0 && (
        <AmountRow label={t('costs.transfers')} value={formatMoney(totals.transfersCents)} />
      )}
      <AmountRow label={t('costs.total')} value={formatMoney(-totals.costsCents)} />
      <Divider />
      <AmountRow label={t('costs.margin')} value={formatMoney(totals.marginCents)} isTotal />
    </Card>
  );
}

function CostRow({ cost, onPress }: { cost: DepartureCost; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const payer =
    cost.paidByUserName === null
      ? t('costs.paidByOffice')
      : t('costs.paidByUser', { name: cost.paidByUserName });
  return (
    <ListRow
      leading={<IconTile icon={COST_ICONS[cost.type]} />}
      title={t(`costs.types.${cost.type}`)}
      subtitle={cost.note === '' ? payer : `${cost.note}\n${payer}`}
      trailing={
        <Text variant="bodyStrong" isNumeric>
          {formatMoney(cost.amountCents)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

export function CostsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  const { currentData: trip } = useGetTripQuery(tripId);
  const query = useListTripCostsQuery(tripId);
  const costs = query.currentData?.items ?? [];
  const [openForm, setOpenForm] = useState<{ cost?: DepartureCost } | null>(null);

  return (
    <Screen
      title={t('costs.title')}
      subtitle={trip && formatTripSummary(trip, today)}
      footer={
        query.currentData && <Button icon={Plus} label={t('costs.add')} onPress={() => setOpenForm({})} />
      }
    >
      <List
        items={costs}
        getKey={(cost) => cost.id}
        renderItem={(cost) => <CostRow cost={cost} onPress={() => setOpenForm({ cost })} />}
        header={<QueryView query={query}>{({ totals }) => <TripTotals totals={totals} />}</QueryView>}
        emptyState={
          query.currentData && (
            <EmptyState icon={Fuel} title={t('costs.emptyTitle')} message={t('costs.emptyMessage')} />
          )
        }
        onRefresh={query.refetch}
      />
      {openForm && (
        <CostSheet tripId={tripId} cost={openForm.cost} tripCosts={costs} onClose={() => setOpenForm(null)} />
      )}
    </Screen>
  );
}
