import type { Permission } from '@bus/contract';
import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../state/use-actor';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenContent } from '../../ui/screen';

function AccessDeniedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('session.appName')}>
      <ScreenContent>
        <EmptyState
          icon={ShieldAlert}
          tone="warning"
          title={t('navigation.deniedTitle')}
          message={t('navigation.deniedMessage')}
          action={
            <Button variant="tinted" label={t('navigation.goHome')} onPress={() => router.dismissTo('/')} />
          }
        />
      </ScreenContent>
    </Screen>
  );
}

/** Wraps a route's screen so that it opens only with `permission`. A list means any one of its permissions. */
export function guardScreen(
  permission: Permission | readonly Permission[],
  GuardedScreen: ComponentType,
): ComponentType {
  return function PermissionGuard(): ReactNode {
    return useHasPermission(permission) ? <GuardedScreen /> : <AccessDeniedScreen />;
  };
}
