import type { Ticket } from '@bus/contract';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { Card, Divider } from '../../ui/layout';
import { AmountRow } from '../../ui/list-row';
import { PaymentFields } from './payment-fields';
import { calculateChangeCents, type PaymentValues } from './payment-values';

interface PaymentCardProps {
  /** The hold or booking that is paid for. */
  ticket: Ticket;
  totalCents: number;
  totalLabel: string;
  /** The rows that explain the total. */
  children?: ReactNode;
}

export function PaymentCard({ ticket, totalCents, totalLabel, children }: PaymentCardProps): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const { values } = useFormikContext<PaymentValues>();
  const changeCents = calculateChangeCents(values, totalCents) ?? 0;

  return (
    <Card>
      {totalCents > 0 && (
        <>
          <PaymentFields ticket={ticket} totalCents={totalCents} />
          <Divider />
        </>
      )}
      {children}
      {changeCents > 0 && <AmountRow label={t('checkout.change')} value={formatMoney(changeCents)} />}
      <AmountRow isTotal label={totalLabel} value={formatMoney(totalCents)} />
    </Card>
  );
}
