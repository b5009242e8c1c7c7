import { getTimestampDate, getTimestampTime } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatDayAndMonth } from '../i18n/format';
import type { CoreState } from '../state/core-state';
import { useToday } from '../state/use-server-time';
import { Text } from './text';

/** "as of 09:12", or "as of 8 Jan, 21:40" for an earlier day, in the company's time zone. */
export function DataTimeLabel({ timeMs }: { timeMs: number }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const utcOffsetMs = useSelector((state: CoreState) => state.serverClock.utcOffsetMs);
  const wallClockTimestamp = new Date(timeMs + utcOffsetMs).toISOString();
  const date = getTimestampDate(wallClockTimestamp);
  const time = getTimestampTime(wallClockTimestamp);
  return (
    <Text variant="detail" color="warning" isNumeric>
      {date === today
        ? t('common.asOfTime', { time })
        : t('common.asOfDate', { date: formatDayAndMonth(date), time })}
    </Text>
  );
}
