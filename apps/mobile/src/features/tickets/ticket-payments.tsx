import type { Ticket } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/format';
import { useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DetailRow } from './detail-row';

/** Every payment attempt, and the refunds that were paid. */
export function TicketPayments({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatMoney = useMoneyFormatter();
  const paidRefunds = ticket.refunds.filter((refund) => refund.status === 'paid');
  if (ticket.payments.length === 0 && paidRefunds.length === 0) return null;

  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('tickets.payments')}
      </Text>
      {ticket.payments.map(({ id, status, method, reference, createdAt, amountCents }) => (
        <DetailRow
          key={id}
          title={t(`tickets.paymentStatuses.${status}`)}
          details={[t(`common.paymentMethods.${method}`), reference, formatDateTime(createdAt, today)]}
          value={formatMoney(amountCents)}
        />
      ))}
      {paidRefunds.map(({ id, kind, method, paidMethod, reference, feeCents, amountCents }) => (
        <DetailRow
          key={id}
          title={t(`refunds.paidKinds.${kind}`)}
          details={[
            t(`common.paymentMethods.${paidMethod ?? method}`),
            reference,
            feeCents > 0 ? t('refunds.afterFee', { fee: formatMoney(feeCents) }) : null,
          ]}
          value={formatMoney(-amountCents)}
        />
      ))}
    </Card>
  );
}
