import type { Ticket } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountdownBadge } from '../../ui/countdown-badge';

export function HoldCountdown({ ticket: { status, expiresAt } }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  if (status !== 'held' || expiresAt === null) return null;
  return <CountdownBadge expiresAt={expiresAt} describeTime={(time) => t('checkout.timeLeft', { time })} />;
}
