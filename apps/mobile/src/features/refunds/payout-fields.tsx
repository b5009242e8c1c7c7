import type { PaymentMethod, PayoutInput } from '@bus/contract';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../ui/form/form-text-field';
import { MethodChoice } from '../checkout/method-choice';

export function buildPayout(method: PaymentMethod, reference: string): PayoutInput {
  return method === 'cash' ? { method } : { method, reference };
}

/** Edits the form values `method` and `reference`. */
export function PayoutFields({
  methods,
  method,
}: {
  methods: PaymentMethod[];
  method: PaymentMethod;
}): ReactNode {
  const { t } = useTranslation();
  const { setFieldValue } = useFormikContext();
  return (
    <>
      {methods.length > 1 && (
        <MethodChoice
          label={t('refunds.method')}
          methods={methods}
          value={method}
          onChange={(newMethod) => setFieldValue('method', newMethod)}
        />
      )}
      {method !== 'cash' && (
        <FormTextField
          name="reference"
          label={t('refunds.reference')}
          hint={t(`refunds.referenceHints.${method}`)}
          autoCapitalize="characters"
          autoComplete="off"
        />
      )}
    </>
  );
}
