import {
  delayInputSchema,
  MAX_DELAY_MINUTES,
  MINUTE_MS,
  normalizeDigits,
  type Trip,
  type TripStop,
} from '@bus/contract';
import { useFormik } from 'formik';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatMinutes } from '../../i18n/format';
import { useToday } from '../../state/use-server-time';
import { ChoiceGroup } from '../../ui/choice-group';
import { FormSheet } from '../../ui/form/form-sheet';
import { FormTextField } from '../../ui/form/form-text-field';
import { Notice } from '../../ui/notice';
import { SelectField } from '../../ui/select-field';
import { showSuccessToast } from '../../ui/toast';
import { TripStopPickerSheet } from '../departures/trip-stop-picker-sheet';
import { useDelayTripMutation } from './disruptions-api';

const PRESET_DELAYS_MINUTES = [15, 30, 60, 120];

/** Returns undefined unless `text` is a delay that the server accepts. */
function parseDelayMinutes(text: string): number | undefined {
  const digits = normalizeDigits(text).trim();
  if (!/^\d+$/.test(digits)) return undefined;
  return delayInputSchema.shape.delayMinutes.safeParse(Number(digits)).data;
}

/** Adds `minutes` to the local date and time of `timestamp`. The result is for display and has no offset. */
function addLocalMinutes(timestamp: string, minutes: number): string {
  const localTimeMs = Date.parse(`${timestamp.slice(0, 19)}Z`);
  return new Date(localTimeMs + minutes * MINUTE_MS).toISOString().slice(0, 19);
}

interface DelaySheetProps {
  trip: Trip;
  initialStop: TripStop;
  onClose: () => void;
}

export function DelaySheet({ trip, initialStop, onClose }: DelaySheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [delayTrip, mutation] = useDelayTripMutation();
  const [stop, setStop] = useState(initialStop);
  const [isPickingStop, setIsPickingStop] = useState(false);
  const formik = useFormik({
    initialValues: { minutes: initialStop.delayMinutes > 0 ? String(initialStop.delayMinutes) : '' },
    validate: ({ minutes }) =>
      parseDelayMinutes(minutes) === undefined
        ? { minutes: t('disruptions.delay.minutesError', { max: MAX_DELAY_MINUTES }) }
        : {},
    onSubmit: async ({ minutes }) => {
      const input = delayInputSchema.parse({ stopId: stop.stopId, delayMinutes: parseDelayMinutes(minutes) });
      const { error } = await delayTrip({ tripId: trip.id, ...input });
      if (error !== undefined) return;
      onClose();
      showSuccessToast(t('disruptions.delay.done'));
    },
  });
  const delayMinutes = parseDelayMinutes(formik.values.minutes);

  return (
    <FormSheet
      title={t('disruptions.delay.title')}
      formik={formik}
      submitLabel={t('disruptions.delay.submit')}
      error={mutation.error}
      onClose={onClose}
    >
      <SelectField
        label={t('disruptions.delay.fromStop')}
        icon={MapPin}
        value={stop.name}
        onPress={() => setIsPickingStop(true)}
      />
      <ChoiceGroup
        label={t('disruptions.delay.presets')}
        choices={PRESET_DELAYS_MINUTES.map((value) => ({ value, label: formatMinutes(value) }))}
        value={delayMinutes ?? null}
        onChange={(value) => formik.setFieldValue('minutes', String(value))}
      />
      <FormTextField
        name="minutes"
        label={t('disruptions.delay.minutes')}
        hint={t('disruptions.delay.minutesHint')}
        inputMode="numeric"
      />
      {delayMinutes !== undefined && (
        <Notice
          tone="primary"
          icon={Clock}
          message={t('disruptions.delay.preview', {
            stopName: stop.name,
            time: formatDateTime(addLocalMinutes(stop.scheduledAt, delayMinutes), today),
          })}
        />
      )}
      {isPickingStop && (
        <TripStopPickerSheet
          title={t('disruptions.delay.fromStop')}
          stops={trip.stops.filter(({ isMarkedDeparted }) => !isMarkedDeparted)}
          selectedId={stop.stopId}
          onSelect={setStop}
          onClose={() => setIsPickingStop(false)}
        />
      )}
    </FormSheet>
  );
}
