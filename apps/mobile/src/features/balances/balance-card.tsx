import type { Balance } from '@bus/contract';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeDate } from '../../i18n/format';
import { useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { IconTile } from '../../ui/icon';
import { Card, Column, Divider, ListCard } from '../../ui/layout';
import { AmountRow, ListRow, SectionHeader } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { createStyles, SPACING } from '../../ui/theme';
import { HeadlineAmount } from './headline-amount';

const DEDUCTION_NAMES = [
  'cashRefundsCents',
  'cashOverpaymentRefundsCents',
  'cashCostsCents',
  'confirmedDepositsCents',
] as const;

/** The balance, above the sum that explains it. */
export function BalanceCard({ balance }: { balance: Balance }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const label = t(balance.balanceCents < 0 ? 'balances.owedByOffice' : 'balances.owedToOffice');
  const amount = formatMoney(Math.abs(balance.balanceCents));
  const deductionNames = DEDUCTION_NAMES.filter(
    (name) => name !== 'cashOverpaymentRefundsCents' || balance[name] !== 0,
  );
  return (
    <Card style={styles.card}>
      <Column accessible aria-label={`${label} ${amount}`} style={styles.headline}>
        <Text variant="caption" color="onBrandSecondary">
          {label}
        </Text>
        <HeadlineAmount amount={amount} color="onBrand" />
      </Column>
      <Column gap="sm" style={styles.terms}>
        <AmountRow label={t('balances.terms.cashSalesCents')} value={formatMoney(balance.cashSalesCents)} />
        {deductionNames.map((name) => (
          <AmountRow key={name} label={t(`balances.terms.${name}`)} value={formatMoney(-balance[name])} />
        ))}
        <Divider />
        <AmountRow label={t('balances.balance')} value={formatMoney(balance.balanceCents)} />
      </Column>
    </Card>
  );
}

export function PendingDeposits({ balance }: { balance: Balance }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatMoney = useMoneyFormatter();
  if (balance.pendingDeposits.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('balances.pendingDeposits')} />
      <ListCard>
        {balance.pendingDeposits.map(({ id, amountCents, depositDate }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={Clock} tone="warning" size={36} />}
            title={formatMoney(amountCents)}
            subtitle={formatRelativeDate(depositDate, today)}
            onPress={() => router.push(`/deposits/${id}`)}
          />
        ))}
        <Card>
          <AmountRow label={t('balances.cashInHand')} value={formatMoney(balance.cashInHandCents)} />
        </Card>
      </ListCard>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: 0, overflow: 'hidden' },
  headline: { padding: SPACING.lg, backgroundColor: colors.brand },
  terms: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
