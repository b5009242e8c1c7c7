import { type PasswordChangeInput, passwordChangeInputSchema } from '@bus/contract';
import { useFormik } from 'formik';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToApiError } from '../../api/api-error';
import { useAppDispatch } from '../../state/core-state';
import { sessionStarted } from '../../state/session-slice';
import { Button } from '../../ui/button';
import { Form } from '../../ui/form/form';
import { FormPasswordField } from '../../ui/form/form-password-field';
import { useFormGuard } from '../../ui/form/use-form-guard';
import { validateWithSchema } from '../../ui/form/validation';
import { Card } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { ErrorNotice, Notice } from '../../ui/notice';
import { Screen, ScreenContent } from '../../ui/screen';
import { showSuccessToast } from '../../ui/toast';
import { NewPasswordField } from './new-password-field';
import { useChangePasswordMutation } from './passwords-api';

function isIncorrectPasswordError(error: unknown): boolean {
  return convertToApiError(error).code === 'INCORRECT_PASSWORD';
}

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [changePassword, mutation] = useChangePasswordMutation();
  const fieldErrors = t('accounts.passwords.fieldErrors', { returnObjects: true });
  const formik = useFormik<PasswordChangeInput>({
    initialValues: { currentPassword: '', newPassword: '' },
    validate: (values) => validateWithSchema(passwordChangeInputSchema, values, fieldErrors),
    onSubmit: submitChange,
  });
  const { discardSheet, allowLeaving } = useFormGuard(formik);

  async function submitChange(values: PasswordChangeInput): Promise<void> {
    const { data: session, error } = await changePassword(values);
    if (isIncorrectPasswordError(error))
      formik.setFieldError('currentPassword', t('errors.INCORRECT_PASSWORD'));
    if (session === undefined) return;
    dispatch(sessionStarted(session));
    showSuccessToast(t('accounts.passwords.changed'));
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      title={t('accounts.passwords.change')}
      footer={
        <>
          {!isIncorrectPasswordError(mutation.error) && <ErrorNotice error={mutation.error} />}
          <Button
            label={t('accounts.passwords.setPassword')}
            isLoading={formik.isSubmitting}
            onPress={formik.submitForm}
          />
        </>
      }
    >
      <ScreenContent>
        <Form formik={formik}>
          <Card>
            <FormPasswordField
              name="currentPassword"
              nextName="newPassword"
              label={t('accounts.passwords.currentPassword')}
              autoComplete="current-password"
            />
            <NewPasswordField />
          </Card>
        </Form>
        <Notice tone="primary" icon={Info} message={t('accounts.passwords.changeNotice')} />
      </ScreenContent>
      {discardSheet}
    </Screen>
  );
}
