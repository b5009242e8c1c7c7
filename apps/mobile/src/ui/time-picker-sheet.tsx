import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from './button';
import { Field } from './field';
import { Row } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { createStyles, MIN_TOUCH_SIZE, RADII } from './theme';
import { Touchable } from './touchable';

const MINUTES_PER_DAY = 24 * 60;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

interface NumberGridProps {
  label: string;
  values: number[];
  selectedValue: number;
  onSelect: (value: number) => void;
}

function NumberGrid({ label, values, selectedValue, onSelect }: NumberGridProps): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={`${label} ${value}`}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.cell, isSelected && styles.selected]}
            >
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'onPrimary' : 'text'}
                isNumeric
              >
                {formatTwoDigits(value)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

interface TimePickerSheetProps {
  title: string;
  /** Times are `HH:mm`. */
  time: string;
  onSelect: (time: string) => unknown;
  onClose: () => void;
}

/** Picks a time of day with one tap for the hour and one for the minute. */
export function TimePickerSheet({ title, time, onSelect, onClose }: TimePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [minuteOfDay, setMinuteOfDay] = useState(Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  const selectedTime = `${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`;

  function shiftTime(minutes: number): void {
    setMinuteOfDay((minuteOfDay + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY);
  }

  function confirmTime(): void {
    onSelect(selectedTime);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('common.done')} onPress={confirmTime} />}>
      <Row gap="xl" justify="center">
        <IconButton
          icon={Minus}
          color="primary"
          background="primaryTint"
          label={t('network.timePicker.earlier')}
          onPress={() => shiftTime(-1)}
        />
        <Text variant="display" aria-live="polite" isNumeric>
          {selectedTime}
        </Text>
        <IconButton
          icon={Plus}
          color="primary"
          background="primaryTint"
          label={t('network.timePicker.later')}
          onPress={() => shiftTime(1)}
        />
      </Row>
      <NumberGrid
        label={t('network.timePicker.hour')}
        values={HOURS}
        selectedValue={hour}
        onSelect={(newHour) => setMinuteOfDay(newHour * 60 + minute)}
      />
      <NumberGrid
        label={t('network.timePicker.minute')}
        values={MINUTES}
        selectedValue={minute}
        onSelect={(newMinute) => setMinuteOfDay(hour * 60 + newMinute)}
      />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
  cell: {
    flexBasis: '16%',
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  selected: { backgroundColor: colors.primary },
}));
