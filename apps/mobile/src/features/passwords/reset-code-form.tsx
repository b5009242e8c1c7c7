import { type AccountReference, type PasswordResetInput, passwordResetInputSchema } from '@bus/contract';
import { useFormik } from 'formik';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Form } from '../../ui/form/form';
import { FormTextField } from '../../ui/form/form-text-field';
import { validateWithSchema } from '../../ui/form/validation';
import { ErrorNotice } from '../../ui/notice';
import { NewPasswordField } from './new-password-field';
import { useResetPasswordMutation } from './passwords-api';

export function ResetCodeForm({
  account,
  onReset,
}: {
  account: AccountReference;
  onReset: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [resetPassword, mutation] = useResetPasswordMutation();
  const fieldErrors = t('accounts.passwords.fieldErrors', { returnObjects: true });
  const formik = useFormik<PasswordResetInput>({
    initialValues: { ...account, code: '', newPassword: '' },
    validate: (values) => validateWithSchema(passwordResetInputSchema, values, fieldErrors),
    onSubmit: async (values) => {
      const { error } = await resetPassword(values);
      if (error === undefined) onReset();
    },
  });

  return (
    <Form formik={formik}>
      <ErrorNotice error={mutation.error} />
      <FormTextField
        name="code"
        nextName="newPassword"
        label={t('accounts.passwords.code')}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField />
      <Button
        label={t('accounts.passwords.setPassword')}
        isLoading={formik.isSubmitting}
        onPress={formik.submitForm}
      />
    </Form>
  );
}
