import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { convertToApiError, getErrorMessage } from '../api/api-error';
import { selectDetachedRequest } from '../state/core-state';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADII, SPACING, type Tone, TONE_COLORS, useColors } from './theme';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
}

/** A message that stays on screen. */
export function Notice({ message, tone = 'warning', icon = CircleAlert, action }: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row style={{ padding: SPACING.md, borderRadius: RADII.field, backgroundColor: colors[background] }}>
      <Icon icon={icon} color={foreground} />
      <Text role="alert" aria-live="polite" variant="detail" color={foreground} isFlexible>
        {message}
      </Text>
      {action}
    </Row>
  );
}

/** Shows a failed request's cause, and nothing while `error` is undefined. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const isCheckRunning = useSelector(selectDetachedRequest) !== undefined;
  if (error === undefined) return null;
  // PendingRequestMonitor reports the outcome, after which "still checking" is false.
  if (convertToApiError(error).code === 'OUTCOME_PENDING' && !isCheckRunning) return null;
  return <Notice tone="danger" message={getErrorMessage(error)} />;
}
