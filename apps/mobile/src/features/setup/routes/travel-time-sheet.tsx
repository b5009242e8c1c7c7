import { normalizeDigits } from '@bus/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '../../../i18n/format';
import { Button } from '../../../ui/button';
import { ChoiceGroup } from '../../../ui/choice-group';
import { FieldError } from '../../../ui/field';
import { Column, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { TextField } from '../../../ui/text-field';

const PRESET_MINUTES_BY_ROW = [
  [5, 10, 15, 30],
  [45, 60, 120, 180],
];

/** Returns NaN unless `text` is a whole number. An empty field is 0. */
function parseWholeNumber(text: string): number {
  const digits = normalizeDigits(text.trim());
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
}

interface TravelTimeSheetProps {
  subtitle: string;
  minutes: number;
  onSelect: (minutes: number) => void;
  onClose: () => void;
}

export function TravelTimeSheet({ subtitle, minutes, onSelect, onClose }: TravelTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [hoursText, setHoursText] = useState(String(Math.floor(minutes / 60)));
  const [minutesText, setMinutesText] = useState(String(minutes % 60));
  const typedMinutes = parseWholeNumber(hoursText) * 60 + parseWholeNumber(minutesText);
  const isInvalid = Number.isNaN(typedMinutes);

  function selectMinutes(selectedMinutes: number): void {
    onSelect(selectedMinutes);
    onClose();
  }

  return (
    <Sheet
      title={t('network.routes.travelTime')}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <Button label={t('common.done')} isDisabled={isInvalid} onPress={() => selectMinutes(typedMinutes)} />
      }
    >
      {PRESET_MINUTES_BY_ROW.map((durations, rowIndex) => (
        <ChoiceGroup
          key={rowIndex}
          label={t('network.routes.travelTime')}
          choices={durations.map((value) => ({ value, label: formatMinutes(value) }))}
          value={typedMinutes}
          onChange={selectMinutes}
        />
      ))}
      <Row>
        <Column isFlexible>
          <TextField
            label={t('network.routes.hours')}
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
            value={hoursText}
            onChangeText={setHoursText}
          />
        </Column>
        <Column isFlexible>
          <TextField
            label={t('network.routes.minutes')}
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
            value={minutesText}
            onChangeText={setMinutesText}
          />
        </Column>
      </Row>
      <FieldError message={isInvalid ? t('network.routes.durationError') : undefined} />
    </Sheet>
  );
}
