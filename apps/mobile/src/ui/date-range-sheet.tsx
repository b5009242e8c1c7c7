import { countRangeDays, type DateRange } from '@bus/contract';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { useToday } from '../state/use-server-time';
import { Button } from './button';
import { useCalendarAppearance } from './calendar-sheet';
import { ChipRow } from './chip-row';
import { Chip } from './choice-group';
import { type DateRangePreset, formatDateRange, getPresetRange } from './date-range';
import { Notice } from './notice';
import { Sheet } from './sheet';

interface DateRangeSheetProps {
  title?: string;
  range: DateRange | null;
  presets: readonly DateRangePreset[];
  /** A longer range is refused with a message. */
  maxDayCount?: number;
  maxDate?: string;
  onSelect: (range: DateRange) => void;
  /** Adds the choice "Any date". */
  onClear?: () => void;
  onClose: () => void;
}

function convertToIsoDate(date: DateType): string | undefined {
  return date ? dayjs(date).format('YYYY-MM-DD') : undefined;
}

/** Picks a range from a preset or the calendar, and closes. A single tapped day is a range of one day. */
export function DateRangeSheet({
  title,
  range,
  presets,
  maxDayCount = Infinity,
  maxDate,
  onSelect,
  onClear,
  onClose,
}: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [{ fromDate, toDate }, setTappedDates] = useState<Partial<DateRange>>(range ?? {});
  const draftRange = fromDate === undefined ? null : { fromDate, toDate: toDate ?? fromDate };
  const dayCount = draftRange === null ? 0 : countRangeDays(draftRange);
  const isTooLong = dayCount > maxDayCount;

  function applyRange(selectedRange: DateRange): void {
    onSelect(selectedRange);
    onClose();
  }

  function clearRange(): void {
    onClear?.();
    onClose();
  }

  const footer = draftRange && (
    <>
      {isTooLong && <Notice tone="danger" message={t('dateRange.tooLong', { dayCount, maxDayCount })} />}
      <Button
        label={t('dateRange.apply', { dates: formatDateRange(draftRange, today) })}
        isDisabled={isTooLong}
        onPress={() => applyRange(draftRange)}
      />
    </>
  );

  return (
    <Sheet
      title={title ?? t('dateRange.title')}
      subtitle={t('dateRange.help')}
      footer={footer}
      onClose={onClose}
    >
      <ChipRow label={t('dateRange.title')}>
        {onClear && (
          <Chip label={t('dateRange.anyDate')} isSelected={draftRange === null} onPress={clearRange} />
        )}
        {presets.map((preset) => {
          const presetRange = getPresetRange(preset, today);
          return (
            <Chip
              key={preset}
              label={t(`dateRange.presets.${preset}`)}
              isSelected={presetRange.fromDate === fromDate && presetRange.toDate === draftRange?.toDate}
              onPress={() => applyRange(presetRange)}
            />
          );
        })}
      </ChipRow>
      <DateTimePicker
        {...useCalendarAppearance()}
        mode="range"
        allowRangeReset
        startDate={fromDate}
        endDate={toDate}
        maxDate={maxDate}
        onChange={({ startDate, endDate }) =>
          setTappedDates({ fromDate: convertToIsoDate(startDate), toDate: convertToIsoDate(endDate) })
        }
      />
    </Sheet>
  );
}
