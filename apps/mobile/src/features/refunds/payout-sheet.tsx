import { payoutInputSchema, type Refund } from '@bus/contract';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToApiError } from '../../api/api-error';
import { useServices } from '../../services/services';
import { useMoneyFormatter } from '../../state/use-actor';
import { FormSheet } from '../../ui/form/form-sheet';
import { validateWithSchema } from '../../ui/form/validation';
import { AmountRow } from '../../ui/list-row';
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
    <FormSheet
      title={t('refunds.payoutTitle')}
      formik={formik}
      submitLabel={t('refunds.refund', { amount })}
      submitVariant="danger"
      error={payout.error}
      onClose={onClose}
    >
      <AmountRow isTotal label={t(`refunds.totals.${formik.values.method}`)} value={amount} />
      <PayoutFields methods={refund.payoutMethods} method={formik.values.method} />
    </FormSheet>
  );
}
