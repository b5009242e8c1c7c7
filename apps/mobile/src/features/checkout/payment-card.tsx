import type { Ticket } from '@bus/contract';
import { useFormikContext } from 'formik';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { ChoiceGroup } from '../../ui/choice-group';
import { FormTextField } from '../../ui/form/form-text-field';
import { Field } from '../../ui/field';
import { Card, Divider } from '../../ui/layout';
import { AmountRow } from '../../ui/list-row';
import { calculateChangeCents, type CheckoutValues } from './checkout-values';
import { suggestCashCents } from './suggest-cash';

export function PaymentCard({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const { values, setFieldValue } = useFormikContext<CheckoutValues>();
  const total = formatMoney(ticket.totalFareCents);
  const suggestedCents = suggestCashCents(ticket.totalFareCents);
  const changeCents = calculateChangeCents(values, ticket.totalFareCents) ?? 0;
  return (
    <Card>
      <Field label={t('checkout.cashReceived')}>
        <ChoiceGroup<CheckoutValues['cashReceived']>
          label={t('checkout.cashReceived')}
          choices={[
            { value: 'exact', label: t('checkout.exact') },
            { value: suggestedCents, label: formatMoney(suggestedCents) },
            { value: 'other', label: t('checkout.otherAmount') },
          ]}
          value={values.cashReceived}
          onChange={(cashReceived) => setFieldValue('cashReceived', cashReceived)}
        />
      </Field>
      {values.cashReceived === 'other' && (
        <FormTextField
          isCompact
          name="otherCash"
          label={t('checkout.amountReceived')}
          icon={Banknote}
          inputMode="decimal"
          autoFocus
        />
      )}
      <Divider />
      <AmountRow
        label={t('checkout.fare', {
          count: ticket.seatNumbers.length,
          fare: formatMoney(ticket.seatFareCents),
        })}
        value={total}
      />
      {changeCents > 0 && <AmountRow label={t('checkout.change')} value={formatMoney(changeCents)} />}
      <AmountRow isTotal label={t('checkout.total')} value={total} />
    </Card>
  );
}
