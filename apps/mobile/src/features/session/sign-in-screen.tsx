import { type SignInInput, signInInputSchema } from '@bus/contract';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { type ApiError, convertToApiError } from '../../api/api-error';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../state/core-state';
import { selectSignOutReason, sessionStarted } from '../../state/session-slice';
import { Button } from '../../ui/button';
import { Form } from '../../ui/form/form';
import { FormPasswordField } from '../../ui/form/form-password-field';
import { validateWithSchema } from '../../ui/form/validation';
import { Column } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/notice';
import { SPACING } from '../../ui/theme';
import { LanguageButton } from '../language/language-button';
import { AccountFields } from './account-fields';
import { useSignInMutation } from './session-api';
import { SignInRetryNotice } from './sign-in-retry-notice';
import { SignedOutScreen } from './signed-out-screen';
import { readLastCompanyCode, writeLastActivityMs } from './stored-session';

const UNAVAILABLE_ERROR_CODES: ApiError['code'][] = ['NO_CONNECTION', 'DATABASE_UNAVAILABLE'];

function SignInNotice({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const signOutReason = useSelector(selectSignOutReason);
  if (error !== undefined) {
    const isUnavailable = UNAVAILABLE_ERROR_CODES.includes(convertToApiError(error).code);
    return isUnavailable ? <SignInRetryNotice onRetry={onRetry} /> : <ErrorNotice error={error} />;
  }
  if (signOutReason === null || signOutReason === 'requested') return null;
  return <Notice tone="primary" message={t(`session.signOutReasons.${signOutReason}`)} />;
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { keyValueStore } = useServices();
  const [signIn, { error, requestId, reset: clearSignInError }] = useSignInMutation();

  const formik = useFormik<SignInInput>({
    initialValues: { companyCode: '', username: '', password: '' },
    validate: (values) =>
      validateWithSchema(signInInputSchema, values, t('session.fieldErrors', { returnObjects: true })),
    onSubmit: async (values) => {
      const { data: session } = await signIn(values);
      if (session === undefined) return;
      await writeLastActivityMs(keyValueStore, Date.now());
      dispatch(sessionStarted(session));
    },
  });

  const { setFieldValue, validateForm } = formik;
  useEffect(() => {
    void readLastCompanyCode(keyValueStore).then(async (companyCode) => {
      if (companyCode !== null) await setFieldValue('companyCode', companyCode, false);
    });
  }, [keyValueStore, setFieldValue]);

  // Formik stores translated error messages, and `t` changes with the language.
  useEffect(() => {
    void validateForm();
  }, [t, validateForm]);

  function openPasswordReset(): void {
    const { companyCode, username } = formik.values;
    clearSignInError();
    formik.resetForm({ values: { companyCode, username, password: '' } });
    router.push({ pathname: '/reset-password', params: { companyCode, username } });
  }

  return (
    <SignedOutScreen title={t('session.signIn')} action={<LanguageButton />}>
      <SignInNotice key={requestId} error={error} onRetry={formik.submitForm} />
      <Form formik={formik}>
        <AccountFields nextName="password" />
        <FormPasswordField
          name="password"
          label={t('session.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => void formik.submitForm()}
        />
      </Form>
      <Column gap="xs" style={{ marginTop: SPACING.sm }}>
        <Button label={t('session.signIn')} isLoading={formik.isSubmitting} onPress={formik.submitForm} />
        <Button variant="plain" label={t('accounts.passwords.forgot')} onPress={openPasswordReset} />
      </Column>
    </SignedOutScreen>
  );
}
