import { payoutInputSchema, type Refund } from '@bus/contract';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToApiError } from '../../api/api-error';
import { useServices } from '../../services/services';
import { useMoneyFormatter } from '../../state/use-actor';
import { Button } from '../../ui/button';
import { Form } from '../../ui/form/form';
import { validateWithSchema } from '../../ui/form/validation';
import { AmountRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { showErrorToast, showSuccessToast } from '../../ui/toast';
import { buildPayout, PayoutFields } from './payout-fields';
import { usePayRefundMutation } from './refunds-api';

export function PayoutSheet({ refund, onClose }: { refund: Refund; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const amount = useMoneyFormatter()(refund.amountCents);
  const [payRefund, payout] = usePayRefundMutation();

  const formik = useFormik({
    initialValues: { method: refund.method, reference: '' },
    validate: ({ method, reference }) =>
      validateWithSchema(
        payoutInputSchema,
        buildPayout(method, reference),
        t('refunds.fieldErrors', { returnObjects: true }),
      ),
    onSubmit: async ({ method, reference }) => {
      const { error } = await payRefund({ refund, ...buildPayout(method, reference) });
      // This sheet closes with the refund's card, so its notice would not be seen.
      if (convertToApiError(error).code === 'REFUND_ALREADY_PAID') showErrorToast(error);
      if (error !== undefined) return haptics.signalError();
      haptics.signalSuccess();
      onClose();
      showSuccessToast(t('refunds.refunded', { amount }));
    },
  });

  return (
    <Sheet
      title={t('refunds.payoutTitle')}
      subtitle={t(`refunds.originalMethods.${refund.method}`)}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={payout.error} />
          <Button
            variant="danger"
            label={t('refunds.refund', { amount })}
            isLoading={formik.isSubmitting}
            onPress={formik.submitForm}
          />
        </>
      }
    >
      <AmountRow isTotal label={t(`refunds.totals.${formik.values.method}`)} value={amount} />
      <Form formik={formik}>
        <PayoutFields methods={refund.payoutMethods} method={formik.values.method} />
      </Form>
    </Sheet>
  );
}
