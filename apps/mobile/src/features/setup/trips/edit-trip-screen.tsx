import { getTimestampDate, type ScheduledTrip, type TripScope } from '@bus/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../i18n/format';
import { useToday } from '../../../state/use-server-time';
import { ChoiceGroup } from '../../../ui/choice-group';
import { Field } from '../../../ui/field';
import { Notice } from '../../../ui/notice';
import { RecordLoader } from '../common/record-loader';
import { SetupFormScreen } from '../common/setup-form-screen';
import { TripFields } from './trip-fields';
import { convertToTripValues, getTripChanges, validateTrip } from './trip-values';
import { useDeleteTripsMutation, useUpdateTripsMutation, useGetScheduledTripQuery } from './trips-api';

const SCOPES: TripScope[] = ['trip', 'restOfSeries'];

function EditTripForm({ trip }: { trip: ScheduledTrip }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [updateTrips] = useUpdateTripsMutation();
  const [deleteTrips] = useDeleteTripsMutation();
  const [initialValues] = useState(() => convertToTripValues(trip));
  const [scope, setScope] = useState<TripScope>('trip');
  const { id, status, laterTripCount } = trip;
  const tripCount = scope === 'trip' ? 1 : laterTripCount + 1;
  return (
    <SetupFormScreen
      title={t('network.trips.editTitle')}
      subtitle={formatDateTime(trip.departAt, today)}
      initialValues={initialValues}
      validate={validateTrip}
      onSave={(values) =>
        updateTrips({ id, scope, ...getTripChanges(initialValues, values, scope) }).unwrap()
      }
      onSaved={({ departAt }) => router.dismissTo(`/setup/trips?date=${getTimestampDate(departAt)}`)}
      invalidMessages={{ time: t('network.trips.timePassed') }}
      deletion={{
        label: t('network.trips.delete', { count: tripCount }),
        title: t('network.trips.deleteTitle', { count: tripCount }),
        message: t('network.trips.deleteMessage', { count: tripCount }),
        onDelete: () => deleteTrips({ id, scope }).unwrap(),
      }}
    >
      {() => (
        <>
          {(status === 'departed' || status === 'cancelled') && (
            <Notice message={t('network.trips.closedNotice')} />
          )}
          {laterTripCount > 0 && (
            <Field label={t('network.trips.scope')}>
              <ChoiceGroup
                label={t('network.trips.scope')}
                choices={SCOPES.map((value) => ({
                  value,
                  label: t(`network.trips.scopes.${value}`, { laterTripCount }),
                }))}
                value={scope}
                onChange={setScope}
              />
            </Field>
          )}
          <TripFields dateLabel={scope === 'trip' ? t('network.trips.date') : undefined} />
        </>
      )}
    </SetupFormScreen>
  );
}

export function EditTripScreen(): ReactNode {
  const { t } = useTranslation();
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return (
    <RecordLoader title={t('network.trips.editTitle')} query={useGetScheduledTripQuery(tripId)}>
      {(trip) => <EditTripForm trip={trip} />}
    </RecordLoader>
  );
}
