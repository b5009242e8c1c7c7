import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useSecondsUntil } from '../state/use-server-time';
import { Badge } from './badge';

const URGENT_SECONDS = 60;

interface CountdownBadgeProps {
  expiresAt: string;
  /** Builds the spoken label around the remaining time, such as "9:12". */
  describeTime?: (time: string) => string;
}

export function CountdownBadge({ expiresAt, describeTime }: CountdownBadgeProps): ReactNode {
  const seconds = useSecondsUntil(expiresAt);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Badge
      icon={Clock}
      tone={seconds < URGENT_SECONDS ? 'danger' : 'warning'}
      label={time}
      accessibilityLabel={describeTime?.(time)}
    />
  );
}
