import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor, useHasPermission } from '../../../state/use-actor';
import { LinkButton } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { useGetSetupSummaryQuery } from './setup-summary-api';

/** Tells an admin without a counter, before they pick seats, that selling needs one. */
export function CounterNotice(): ReactNode {
  const { t } = useTranslation();
  const { counter } = useActor();
  const canManageSetup = useHasPermission('setup.manage');
  const canManageUsers = useHasPermission('users.manage');
  const { currentData: summary } = useGetSetupSummaryQuery(undefined, {
    skip: counter !== null || !canManageSetup,
  });
  if (summary === undefined) return null;
  if (!canManageUsers) return <Notice icon={Store} message={t('errors.COUNTER_REQUIRED')} />;

  const href = summary.counterCount === 0 ? '/setup/counters/new' : '/setup/counters';
  return (
    <Notice
      icon={Store}
      message={t('network.checklist.counterNeeded')}
      action={<LinkButton label={t('network.checklist.setUpCounter')} onPress={() => router.push(href)} />}
    />
  );
}
