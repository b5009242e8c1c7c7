import type { ErrorBoundaryProps } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { useColors } from '../../ui/theme';

/** Replaces the app when a screen throws while it renders. The session and pending requests are kept. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column isFlexible justify="center" style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('navigation.crashTitle')}
        message={t('navigation.crashMessage')}
        action={<Button icon={RotateCw} label={t('navigation.reopen')} onPress={retry} />}
      />
    </Column>
  );
}
