import { type Deposit, formatAmount } from '@bus/contract';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToApiError } from '../../api/api-error';
import { useActor, useHasPermission, useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { Button } from '../../ui/button';
import { Form } from '../../ui/form/form';
import { useFormGuard } from '../../ui/form/use-form-guard';
import { goBack } from '../../ui/navigation';
import { ErrorNotice, Notice } from '../../ui/notice';
import { Screen, ScreenContent } from '../../ui/screen';
import { showSuccessToast } from '../../ui/toast';
import { useGetBalanceQuery } from '../balances/balances-api';
import { DepositFallbackScreen } from './deposit-fallback-screen';
import { DepositFields } from './deposit-fields';
import {
  convertToDepositInput,
  type DepositValues,
  readAmountCents,
  validateDeposit,
} from './deposit-values';
import { useGetDepositQuery, useRecordDepositMutation, useUpdateDepositMutation } from './deposits-api';

interface DepositFormProps {
  initialValues: DepositValues;
  /** The deposit to edit. Without it, the form records a new one. */
  deposit?: Deposit;
}

function isCounterRequiredError(error: unknown): boolean {
  return convertToApiError(error).code === 'COUNTER_REQUIRED';
}

/** Whether an unconfirmed deposit has the same user, amount and date, as it has after a lost response. */
function useHasMatchingDeposit({ userId, amount, depositDate }: DepositValues): boolean {
  const { currentData: balance } = useGetBalanceQuery(userId === '' ? skipToken : { userId });
  return (balance?.pendingDeposits ?? []).some(
    (deposit) => deposit.amountCents === readAmountCents(amount) && deposit.depositDate === depositDate,
  );
}

function DepositForm({ initialValues, deposit }: DepositFormProps): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const canConfirm = useHasPermission('deposits.confirm');
  const [recordDeposit, recording] = useRecordDepositMutation();
  const [updateDeposit, update] = useUpdateDepositMutation();
  const formik = useFormik({ initialValues, validate: validateDeposit, onSubmit: submitDeposit });
  const { discardSheet, allowLeaving } = useFormGuard(formik);
  const hasMatchingDeposit = useHasMatchingDeposit(formik.values);
  const isDuplicate = hasMatchingDeposit && deposit === undefined && !recording.isSuccess;
  const saveError = recording.error ?? update.error;

  async function submitDeposit(values: DepositValues): Promise<void> {
    const input = convertToDepositInput(values);
    const { error } = await (deposit
      ? updateDeposit({ ...input, depositId: deposit.id })
      : recordDeposit(input));
    if (isCounterRequiredError(error)) await formik.setFieldValue('counter', null);
    if (error !== undefined) return;
    showSuccessToast(t(deposit ? 'deposits.saved' : 'deposits.recorded'));
    allowLeaving();
    goBack();
  }

  function getSubmitLabel(): string {
    if (deposit) return t('common.save');
    const amountCents = readAmountCents(formik.values.amount);
    if (amountCents === 0) return t('deposits.record');
    return t(isDuplicate ? 'deposits.recordDuplicate' : 'deposits.recordAmount', {
      amount: formatMoney(amountCents),
    });
  }

  return (
    <Screen
      title={t(deposit ? 'deposits.edit' : 'deposits.record')}
      footer={
        <>
          {!isCounterRequiredError(saveError) && <ErrorNotice error={saveError} />}
          {isDuplicate && <Notice message={t('deposits.duplicate')} />}
          <Button label={getSubmitLabel()} isLoading={formik.isSubmitting} onPress={formik.submitForm} />
        </>
      }
    >
      <ScreenContent>
        {deposit?.allowedActions.includes('confirm') && <Notice message={t('deposits.editorNotice')} />}
        <Form formik={formik}>
          <DepositFields />
        </Form>
        {deposit === undefined && canConfirm && (
          <Notice tone="primary" icon={Info} message={t('deposits.recorderNotice')} />
        )}
      </ScreenContent>
      {discardSheet}
    </Screen>
  );
}

export function NewDepositScreen(): ReactNode {
  const today = useToday();
  const { userId = '', userName = '' } = useLocalSearchParams<{ userId?: string; userName?: string }>();
  return <DepositForm initialValues={{ userId, userName, amount: '', depositDate: today, reference: '' }} />;
}

export function EditDepositScreen(): ReactNode {
  const { currency } = useActor().company;
  const { depositId } = useLocalSearchParams<{ depositId: string }>();
  const query = useGetDepositQuery(depositId);
  const deposit = query.currentData;
  if (deposit === undefined) return <DepositFallbackScreen query={query} />;

  const { userId, userName, depositDate, reference } = deposit;
  const amount = formatAmount(deposit.amountCents, currency);
  return (
    <DepositForm deposit={deposit} initialValues={{ userId, userName, amount, depositDate, reference }} />
  );
}
