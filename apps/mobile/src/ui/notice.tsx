import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../api/api-error';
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
  return error === undefined ? null : <Notice tone="danger" message={getErrorMessage(error)} />;
}
