import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPasswordField } from '../../ui/form/form-password-field';

/** The last field of a form: its return key submits. */
export function NewPasswordField(): ReactNode {
  const { t } = useTranslation();
  const { submitForm } = useFormikContext();
  return (
    <FormPasswordField
      name="newPassword"
      label={t('accounts.passwords.newPassword')}
      hint={t('accounts.passwords.newPasswordHint')}
      autoComplete="new-password"
      returnKeyType="go"
      onSubmitEditing={() => void submitForm()}
    />
  );
}
