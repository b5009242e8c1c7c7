import { disruptionReasonInputSchema, MAX_DISRUPTION_REASON_LENGTH } from '@bus/contract';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../ui/form/form-sheet';
import { FormTextField } from '../../ui/form/form-text-field';
import { validateWithSchema } from '../../ui/form/validation';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

interface ReasonSheetProps {
  title: string;
  /** The consequence of submitting. */
  message: string;
  warning?: string;
  submitLabel: string;
  submitVariant?: 'filled' | 'danger';
  error: unknown;
  onSubmit: (reason: string) => Promise<void>;
  onClose: () => void;
}

/** Confirms an action that requires a reason. */
export function ReasonSheet({ message, warning, onSubmit, ...sheetProps }: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const formik = useFormik({
    initialValues: { reason: '' },
    validate: (values) =>
      validateWithSchema(disruptionReasonInputSchema, values, { reason: t('disruptions.reasonError') }),
    onSubmit: ({ reason }) => onSubmit(reason),
  });
  return (
    <FormSheet {...sheetProps} formik={formik}>
      <Text color="secondaryText">{message}</Text>
      {warning !== undefined && <Notice message={warning} />}
      <FormTextField name="reason" label={t('disruptions.reason')} maxLength={MAX_DISRUPTION_REASON_LENGTH} />
    </FormSheet>
  );
}
