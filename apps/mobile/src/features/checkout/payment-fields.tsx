import { paymentMethodSchema, type Ticket } from '@bus/contract';
import { useFormikContext } from 'formik';
import Banknote from 'lucide-react-native/icons/banknote';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { ChoiceGroup } from '../../ui/choice-group';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form/form-text-field';
import { MethodChoice } from './method-choice';
import { buildPaymentInput, type PaymentValues } from './payment-values';
import { suggestCashCents } from './suggest-cash';

function CashFields({ totalCents }: { totalCents: number }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const { values, errors, setFieldValue } = useFormikContext<PaymentValues>();
  // A chosen amount is the cash in the agent's hand, so it stays when the total changes.
  const chosenCents = typeof values.cashReceived === 'number' ? values.cashReceived : null;
  const suggestedCents = chosenCents ?? suggestCashCents(totalCents);
  return (
    <>
      <Field label={t('checkout.cashReceived')}>
        <ChoiceGroup<PaymentValues['cashReceived']>
          label={t('checkout.cashReceived')}
          choices={[
            { value: 'exact', label: t('checkout.exact') },
            { value: suggestedCents, label: formatMoney(suggestedCents) },
            { value: 'other', label: t('checkout.otherAmount') },
          ]}
          value={values.cashReceived}
          error={chosenCents === null ? undefined : errors.otherCash}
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
    </>
  );
}

export function PaymentFields({ ticket, totalCents }: { ticket: Ticket; totalCents: number }): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<PaymentValues>();
  const { method, reference } = buildPaymentInput(values, ticket);
  return (
    <>
      <MethodChoice
        label={t('checkout.method')}
        methods={paymentMethodSchema.options}
        value={method}
        onChange={(newMethod) => setFieldValue('method', newMethod)}
      />
      {method === 'cash' && <CashFields totalCents={totalCents} />}
      {method === 'qr' && ticket.allowedActions.includes('charge') && (
        <Field label={t('checkout.qrEntry')}>
          <ChoiceGroup<PaymentValues['qrEntry']>
            label={t('checkout.qrEntry')}
            choices={[
              { value: 'charge', label: t('checkout.qrEntries.charge') },
              { value: 'reference', label: t('checkout.qrEntries.reference') },
            ]}
            value={values.qrEntry}
            onChange={(qrEntry) => setFieldValue('qrEntry', qrEntry)}
          />
        </Field>
      )}
      {method !== 'cash' && reference !== undefined && (
        <FormTextField
          isCompact
          name="reference"
          label={t(`checkout.references.${method}`)}
          hint={t(`checkout.referenceHints.${method}`)}
          icon={Hash}
          autoCapitalize="characters"
          autoComplete="off"
          autoFocus
        />
      )}
    </>
  );
}
