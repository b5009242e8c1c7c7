import { type AccountReference, accountReferenceSchema } from '@bus/contract';
import { useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ChoiceGroup } from '../../ui/choice-group';
import { Field } from '../../ui/field';
import { Form } from '../../ui/form/form';
import { validateWithSchema } from '../../ui/form/validation';
import { ErrorNotice } from '../../ui/notice';
import { AccountFields } from '../session/account-fields';
import { useRequestResetCodeMutation } from './passwords-api';

export type CodeSource = 'email' | 'existing';

interface ResetRequestFormProps {
  initialAccount: AccountReference;
  onContinue: (account: AccountReference, codeSource: CodeSource) => void;
}

/** Asks for the account, and requests an emailed code unless the user already has one. */
export function ResetRequestForm({ initialAccount, onContinue }: ResetRequestFormProps): ReactNode {
  const { t } = useTranslation();
  const [codeSource, setCodeSource] = useState<CodeSource>('email');
  const [requestResetCode, mutation] = useRequestResetCodeMutation();
  const formik = useFormik<AccountReference>({
    initialValues: initialAccount,
    validate: (values) =>
      validateWithSchema(accountReferenceSchema, values, t('session.fieldErrors', { returnObjects: true })),
    onSubmit: async (account) => {
      if (codeSource === 'email') {
        const { error } = await requestResetCode(account);
        if (error !== undefined) return;
      }
      onContinue(account, codeSource);
    },
  });

  return (
    <Form formik={formik}>
      <AccountFields />
      <Field hint={t('accounts.passwords.codeSourceHint')}>
        <ChoiceGroup<CodeSource>
          label={t('accounts.passwords.codeSource')}
          choices={[
            { value: 'email', label: t('accounts.passwords.emailCode') },
            { value: 'existing', label: t('accounts.passwords.haveCode') },
          ]}
          value={codeSource}
          onChange={setCodeSource}
        />
      </Field>
      {codeSource === 'email' && <ErrorNotice error={mutation.error} />}
      <Button
        label={t('accounts.passwords.continue')}
        isLoading={formik.isSubmitting}
        onPress={formik.submitForm}
      />
    </Form>
  );
}
