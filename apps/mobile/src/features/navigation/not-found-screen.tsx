import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenContent } from '../../ui/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('session.appName')}>
      <ScreenContent>
        <EmptyState
          icon={MapPinOff}
          title={t('navigation.notFoundTitle')}
          message={t('navigation.notFoundMessage')}
          action={
            <Button variant="tinted" label={t('navigation.goHome')} onPress={() => router.replace('/')} />
          }
        />
      </ScreenContent>
    </Screen>
  );
}
