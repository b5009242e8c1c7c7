import type { AccountReference } from '@bus/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import { SignedOutScreen } from '../session/signed-out-screen';
import { ResetCodeForm } from './reset-code-form';
import { type CodeSource, ResetRequestForm } from './reset-request-form';

function returnToSignIn(): void {
  router.dismissTo('/sign-in');
}

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { companyCode = '', username = '' } = useLocalSearchParams<Partial<AccountReference>>();
  const [account, setAccount] = useState({ companyCode, username });
  const [codeSource, setCodeSource] = useState<CodeSource | null>(null);

  function showCodeForm(submittedAccount: AccountReference, selectedSource: CodeSource): void {
    setAccount(submittedAccount);
    setCodeSource(selectedSource);
  }

  function finishReset(): void {
    showSuccessToast(t('accounts.passwords.resetDone'));
    returnToSignIn();
  }

  if (codeSource === null) {
    return (
      <SignedOutScreen title={t('accounts.passwords.resetTitle')}>
        <ResetRequestForm initialAccount={account} onContinue={showCodeForm} />
        <Button variant="plain" label={t('accounts.passwords.backToSignIn')} onPress={returnToSignIn} />
      </SignedOutScreen>
    );
  }
  return (
    <SignedOutScreen title={t('accounts.passwords.resetTitle')}>
      <Text variant="detail" color="secondaryText">
        {t(codeSource === 'email' ? 'accounts.passwords.emailSent' : 'accounts.passwords.enterCode', {
          username: account.username.trim(),
        })}
      </Text>
      <ResetCodeForm account={account} onReset={finishReset} />
      <Button variant="plain" label={t('common.back')} onPress={() => setCodeSource(null)} />
    </SignedOutScreen>
  );
}
