import type { FormikContextType } from 'formik';
import { type ReactNode, useState } from 'react';
import { Button } from '../button';
import { ErrorNotice } from '../notice';
import { Sheet } from '../sheet';
import { DiscardSheet } from './discard-sheet';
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
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={formik.dirty ? () => setIsConfirmingDiscard(true) : onClose}
      isSubmitting={formik.isSubmitting}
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
        <DiscardSheet onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
