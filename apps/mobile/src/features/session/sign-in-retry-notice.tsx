import { SECOND_MS } from '@bus/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';

const RETRY_DELAY_SECONDS = 10;

/** Counts down from its mount, then calls `onRetry` once. */
export function SignInRetryNotice({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(RETRY_DELAY_SECONDS);
  const retrySignIn = useEffectEvent(onRetry);

  useEffect(() => {
    const countdownTimer = setInterval(() => setSeconds((current) => Math.max(1, current - 1)), SECOND_MS);
    const retryTimer = setTimeout(() => retrySignIn(), RETRY_DELAY_SECONDS * SECOND_MS);
    return () => {
      clearInterval(countdownTimer);
      clearTimeout(retryTimer);
    };
  }, []);

  return <Notice icon={CloudOff} message={t('session.unavailable', { seconds })} />;
}
