import type { FormikContextType } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { ConfirmSheet } from '../confirm-sheet';
import { ErrorNotice } from '../notice';
import { Sheet } from '../sheet';
import { Form } from './form';

interface FormSheetProps<Values> {
  title: string;
  formik: FormikContextType<Values>;
  submitLabel: string;
  submitVariant?: 'filled' | 'danger';
  /** The error of the last submit. */
  error: unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet. It asks before closing while it has unsaved input. */
export function FormSheet<Values>({
  title,
  formik,
  submitLabel,
  submitVariant,
  error,
  onClose,
  children,
}: FormSheetProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={formik.dirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            variant={submitVariant}
            label={submitLabel}
            isLoading={formik.isSubmitting}
            onPress={formik.submitForm}
          />
        </>
      }
    >
      <Form formik={formik}>{children}</Form>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
