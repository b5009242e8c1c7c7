import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToApiError, getErrorMessage } from '../api/api-error';
import { Button } from './button';
import { IconTile } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { SPACING, type Tone } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" align="center" style={{ padding: SPACING.lg }}>
      <IconTile icon={icon} tone={tone} size={64} isRound />
      <Column gap="xs" style={{ maxWidth: 360 }}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="detail" color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {action}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const action = <Button variant="tinted" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />;
  if (convertToApiError(error).code === 'NO_CONNECTION') {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('common.offline')}
        message={t('common.offlineHelp')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
