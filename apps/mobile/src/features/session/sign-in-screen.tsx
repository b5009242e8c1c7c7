import { type SignInInput, signInInputSchema } from '@bus/contract';
import { useFormik } from 'formik';
import Building2 from 'lucide-react-native/icons/building-2';
import UserRound from 'lucide-react-native/icons/user-round';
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
import { FormTextField } from '../../ui/form/form-text-field';
import { validateWithSchema } from '../../ui/form/validation';
import { Column } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/notice';
import { SPACING } from '../../ui/theme';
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
  const [signIn, { error, requestId }] = useSignInMutation();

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

  const { setFieldValue } = formik;
  useEffect(() => {
    void readLastCompanyCode(keyValueStore).then(async (companyCode) => {
      if (companyCode !== null) await setFieldValue('companyCode', companyCode, false);
    });
  }, [keyValueStore, setFieldValue]);

  return (
    <SignedOutScreen title={t('session.signIn')}>
      <SignInNotice key={requestId} error={error} onRetry={formik.submitForm} />
      <Form formik={formik}>
        <FormTextField
          name="companyCode"
          nextName="username"
          label={t('session.companyCode')}
          icon={Building2}
          autoCapitalize="characters"
        />
        <FormTextField
          name="username"
          nextName="password"
          label={t('session.username')}
          icon={UserRound}
          autoCapitalize="none"
          autoComplete="username"
        />
        <FormPasswordField
          name="password"
          label={t('session.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => void formik.submitForm()}
        />
      </Form>
      <Column style={{ marginTop: SPACING.sm }}>
        <Button label={t('session.signIn')} isLoading={formik.isSubmitting} onPress={formik.submitForm} />
      </Column>
    </SignedOutScreen>
  );
}
