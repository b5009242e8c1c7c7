import { addDays, countDaysBetween } from '@bus/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatWeekday, getDayOfMonth } from '../i18n/format';
import { useToday } from '../state/use-server-time';
import { CalendarSheet } from './calendar-sheet';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { createStyles, RADII, SPACING } from './theme';
import { Touchable } from './touchable';

const VISIBLE_DAY_COUNT = 4;

interface DateStripProps {
  date: string;
  minDate?: string;
  onChange: (date: string) => void;
}

/** Four days from today, or around `date` when it is further away, and a calendar for any other. */
export function DateStrip({ date, minDate, onChange }: DateStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const daysFromToday = countDaysBetween(today, date);
  const firstDate = daysFromToday >= 0 && daysFromToday < VISIBLE_DAY_COUNT ? today : addDays(date, -1);
  const visibleDates = Array.from({ length: VISIBLE_DAY_COUNT }, (_, index) => addDays(firstDate, index));

  return (
    <Row align="stretch">
      {visibleDates.map((visibleDate) => {
        const isSelected = visibleDate === date;
        return (
          <Touchable
            key={visibleDate}
            role="radio"
            aria-label={formatDate(visibleDate)}
            aria-checked={isSelected}
            onPress={() => onChange(visibleDate)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text variant="caption" color={isSelected ? 'accent' : 'secondaryText'} numberOfLines={1}>
              {visibleDate === today ? t('common.today') : formatWeekday(visibleDate)}
            </Text>
            <Text variant="bodyStrong" color={isSelected ? 'onBrand' : 'text'} isNumeric>
              {getDayOfMonth(visibleDate)}
            </Text>
          </Touchable>
        );
      })}
      <Touchable
        aria-label={t('common.chooseDate')}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.day}
      >
        <Icon icon={CalendarDays} color="primary" size={22} />
      </Touchable>
      {isCalendarOpen && (
        <CalendarSheet
          date={date}
          minDate={minDate}
          onSelect={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm - 1,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brandMuted, backgroundColor: colors.brand },
}));
