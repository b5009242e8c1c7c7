import { formatAmount, MAX_DEPOSIT_REFERENCE_LENGTH } from '@bus/contract';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useFormikContext } from 'formik';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeDate } from '../../i18n/format';
import { useActor, useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { LinkButton } from '../../ui/button';
import { CalendarSheet } from '../../ui/calendar-sheet';
import { FormAmountField } from '../../ui/form/form-amount-field';
import { FormPickerField } from '../../ui/form/form-picker-field';
import { FormTextField } from '../../ui/form/form-text-field';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useGetBalanceQuery } from '../balances/balances-api';
import { CounterPickerSheet } from '../setup/counters/counter-picker-sheet';
import { StaffPickerSheet } from '../staff/staff-picker-sheet';
import { type DepositValues, readAmountCents } from './deposit-values';

/** Offers the chosen user's cash as the amount, and warns about a larger one. */
function CashInHandNotice(): ReactNode {
  const { t } = useTranslation();
  const { currency } = useActor().company;
  const formatMoney = useMoneyFormatter();
  const { values, initialValues, setFieldValue } = useFormikContext<DepositValues>();
  const { currentData: balance } = useGetBalanceQuery(
    values.userId === '' ? skipToken : { userId: values.userId },
  );
  if (balance === undefined) return null;

  // The saved amount of the deposit being edited is already deducted from cashInHandCents.
  const savedCents = values.userId === initialValues.userId ? readAmountCents(initialValues.amount) : 0;
  const availableCents = Math.max(0, balance.cashInHandCents + savedCents);
  const typedCents = readAmountCents(values.amount);
  const amount = formatMoney(availableCents);
  if (typedCents > availableCents) return <Notice message={t('deposits.exceedsCashInHand', { amount })} />;
  return (
    <Notice
      tone="primary"
      icon={Wallet}
      message={t('deposits.cashInHand', { amount })}
      action={
        typedCents < availableCents && (
          <LinkButton
            label={t('deposits.useFullAmount')}
            onPress={() => setFieldValue('amount', formatAmount(availableCents, currency))}
          />
        )
      }
    />
  );
}

export function DepositFields(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { values, setValues, setFieldValue } = useFormikContext<DepositValues>();
  return (
    <Card gap="lg">
      <FormPickerField
        name="userId"
        label={t('deposits.user')}
        icon={UserRound}
        value={values.userName === '' ? undefined : values.userName}
        renderPicker={(closePicker) => (
          <StaffPickerSheet
            title={t('deposits.user')}
            selectedId={values.userId}
            onSelect={({ id, name }) =>
              void setValues({ ...values, userId: id, userName: name, counter: undefined })
            }
            onClose={closePicker}
          />
        )}
      />
      {values.counter !== undefined && (
        <FormPickerField
          name="counter"
          label={t('deposits.counter')}
          icon={Store}
          value={values.counter?.name}
          renderPicker={(closePicker) => (
            <CounterPickerSheet
              selectedId={values.counter?.id}
              onSelect={(counter) => setFieldValue('counter', counter)}
              onClose={closePicker}
            />
          )}
        />
      )}
      <FormAmountField name="amount" nextName="reference" label={t('deposits.amount')} />
      <CashInHandNotice />
      <FormPickerField
        name="depositDate"
        label={t('deposits.date')}
        icon={CalendarDays}
        value={formatRelativeDate(values.depositDate, today)}
        renderPicker={(closePicker) => (
          <CalendarSheet
            date={values.depositDate}
            maxDate={today}
            onSelect={(date) => void setFieldValue('depositDate', date)}
            onClose={closePicker}
          />
        )}
      />
      <FormTextField
        name="reference"
        label={t('deposits.optionalReference')}
        hint={t('deposits.referenceHint')}
        maxLength={MAX_DEPOSIT_REFERENCE_LENGTH}
      />
    </Card>
  );
}
