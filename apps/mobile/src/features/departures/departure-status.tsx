import { type Departure, getTimestampDate, getTimestampTime } from '@bus/contract';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndMonth, formatMinutes } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

const STATUS_APPEARANCES = {
  scheduled: { tone: 'primary', icon: Clock },
  boarding: { tone: 'success', icon: DoorOpen },
  departed: { tone: 'neutral', icon: Check },
  cancelled: { tone: 'danger', icon: Ban },
} as const;

export function DepartureStatusBadge({
  status,
  delayMinutes,
}: Pick<Departure, 'status' | 'delayMinutes'>): ReactNode {
  const { t } = useTranslation();
  if (status === 'scheduled' && delayMinutes > 0) {
    return (
      <Badge
        tone="warning"
        icon={ClockAlert}
        label={t('common.late', { duration: formatMinutes(delayMinutes) })}
      />
    );
  }
  return <Badge {...STATUS_APPEARANCES[status]} label={t(`departures.statuses.${status}`)} />;
}

interface DepartureTimeProps {
  times: Pick<Departure, 'scheduledAt' | 'expectedAt'>;
  /** The date that the screen already shows. Any other date is written under the time. */
  baseDate: string;
}

/** The expected time, above the scheduled time that a delay replaced. */
export function DepartureTime({
  times: { scheduledAt, expectedAt },
  baseDate,
}: DepartureTimeProps): ReactNode {
  const expectedDate = getTimestampDate(expectedAt);
  return (
    <Column>
      <Text variant="bodyStrong" isNumeric>
        {getTimestampTime(expectedAt)}
      </Text>
      {expectedDate !== baseDate && (
        <Text variant="caption" color="secondaryText">
          {formatDayAndMonth(expectedDate)}
        </Text>
      )}
      {expectedAt !== scheduledAt && (
        <Text
          variant="caption"
          color="secondaryText"
          isNumeric
          style={{ textDecorationLine: 'line-through' }}
        >
          {getTimestampTime(scheduledAt)}
        </Text>
      )}
    </Column>
  );
}
