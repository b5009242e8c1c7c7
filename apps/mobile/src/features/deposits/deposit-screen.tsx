import type { Deposit } from '@bus/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToApiError } from '../../api/api-error';
import { useMoneyFormatter } from '../../state/use-actor';
import { Button, IconButton } from '../../ui/button';
import { Form } from '../../ui/form/form';
import { FormAmountField } from '../../ui/form/form-amount-field';
import { Row } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/notice';
import { type QueryState, QueryView } from '../../ui/query-view';
import { Screen, ScreenContent } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { showSuccessToast } from '../../ui/toast';
import { DeleteDepositButton } from './delete-deposit-button';
import { DepositCard } from './deposit-card';
import { DepositFallbackScreen } from './deposit-fallback-screen';
import { readAmountCents, validateAmount } from './deposit-values';
import { useConfirmDepositMutation, useGetDepositQuery } from './deposits-api';

/** The confirmer types the amount that they counted. The server refuses one that differs from the deposit's. */
function ConfirmationForm({ depositId }: { depositId: string }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const [confirmDeposit, confirmation] = useConfirmDepositMutation();
  const formik = useFormik({
    initialValues: { amount: '' },
    validate: validateAmount,
    onSubmit: submitConfirmation,
  });
  const amountCents = readAmountCents(formik.values.amount);

  async function submitConfirmation({ amount }: { amount: string }): Promise<void> {
    const { error } = await confirmDeposit({ depositId, amountCents: readAmountCents(amount) });
    if (error === undefined) showSuccessToast(t('deposits.confirmed'));
  }

  return (
    <Form formik={formik}>
      <ErrorNotice error={confirmation.error} />
      <FormAmountField name="amount" label={t('deposits.countedAmount')} hint={t('deposits.countHint')} />
      <Button
        label={
          amountCents === 0
            ? t('deposits.confirm')
            : t('deposits.confirmAmount', { amount: formatMoney(amountCents) })
        }
        isLoading={formik.isSubmitting}
        onPress={formik.submitForm}
      />
    </Form>
  );
}

function DepositDetail({ deposit, query }: { deposit: Deposit; query: QueryState<Deposit> }): ReactNode {
  const { t } = useTranslation();
  const { id, status, allowedActions } = deposit;
  const canConfirm = allowedActions.includes('confirm');
  return (
    <Screen
      title={t('deposits.detailTitle')}
      headerAccessory={
        <Row gap="xs" style={{ marginRight: -SPACING.md }}>
          {allowedActions.includes('edit') && (
            <IconButton
              icon={Pencil}
              label={t('deposits.edit')}
              onPress={() => router.push(`/deposits/${id}/edit`)}
            />
          )}
          {allowedActions.includes('delete') && <DeleteDepositButton deposit={deposit} />}
        </Row>
      }
      footer={canConfirm && <ConfirmationForm depositId={id} />}
    >
      <ScreenContent onRefresh={query.refetch}>
        <QueryView query={query}>{() => <DepositCard deposit={deposit} />}</QueryView>
        {status === 'recorded' && !canConfirm && (
          <Notice icon={Clock} message={t('deposits.awaitingNotice')} />
        )}
      </ScreenContent>
    </Screen>
  );
}

export function DepositScreen(): ReactNode {
  const { depositId } = useLocalSearchParams<{ depositId: string }>();
  const query = useGetDepositQuery(depositId);
  const isDeleted = convertToApiError(query.error).code === 'NOT_FOUND';
  if (query.currentData === undefined || isDeleted) return <DepositFallbackScreen query={query} />;
  return <DepositDetail deposit={query.currentData} query={query} />;
}
