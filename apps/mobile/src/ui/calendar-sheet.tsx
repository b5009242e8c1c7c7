import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePicker, { type DatePickerBaseProps } from 'react-native-ui-datepicker';
import { Icon } from './icon';
import { Sheet } from './sheet';
import { TEXT_STYLES } from './text';
import { createStyles, MIN_TOUCH_SIZE, RADII } from './theme';

const CALENDAR_HEIGHT = 7 * MIN_TOUCH_SIZE;

/** Returns the date picker props that every calendar shares. */
export function useCalendarAppearance(): Pick<
  DatePickerBaseProps,
  | 'locale'
  | 'weekdaysFormat'
  | 'containerHeight'
  | 'disableMonthPicker'
  | 'disableYearPicker'
  | 'styles'
  | 'components'
> {
  return {
    locale: useTranslation().i18n.language,
    weekdaysFormat: 'short',
    containerHeight: CALENDAR_HEIGHT,
    disableMonthPicker: true,
    disableYearPicker: true,
    styles: useStyles(),
    components: {
      IconPrev: <Icon icon={ChevronLeft} color="primary" />,
      IconNext: <Icon icon={ChevronRight} color="primary" />,
    },
  };
}

interface CalendarSheetProps {
  title?: string;
  /** Dates are `YYYY-MM-DD`. */
  date: string;
  minDate?: string;
  maxDate?: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

/** Picks one date, and closes. */
export function CalendarSheet({ title, onSelect, onClose, ...dates }: CalendarSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title ?? t('common.chooseDate')} onClose={onClose}>
      <DateTimePicker
        {...useCalendarAppearance()}
        {...dates}
        mode="single"
        onChange={({ date }) => {
          onSelect(dayjs(date).format('YYYY-MM-DD'));
          onClose();
        }}
      />
    </Sheet>
  );
}

// The keys are the date picker's own style names.
const useStyles = createStyles((colors) => ({
  button_prev: { padding: 14 },
  button_next: { padding: 14 },
  month_selector_label: { ...TEXT_STYLES.bodyStrong, color: colors.text },
  year_selector_label: { ...TEXT_STYLES.bodyStrong, color: colors.text },
  weekday_label: { ...TEXT_STYLES.caption, color: colors.secondaryText },
  day: { borderRadius: RADII.field },
  day_label: { ...TEXT_STYLES.body, color: colors.text },
  selected: { backgroundColor: colors.primary },
  selected_label: { ...TEXT_STYLES.bodyStrong, color: colors.onPrimary },
  range_fill: { backgroundColor: colors.primaryTint },
  range_middle: { backgroundColor: 'transparent' },
  range_middle_label: { ...TEXT_STYLES.body, color: colors.primary },
  disabled: { opacity: 0.35 },
}));
