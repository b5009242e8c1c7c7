import { addDays, type CoachLayout, type Route, type TripSeries } from '@bus/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '../../../ui/checkbox-row';
import { Chip } from '../../../ui/choice-group';
import { Field } from '../../../ui/field';
import { Card, Row } from '../../../ui/layout';
import { goBack } from '../../../ui/navigation';
import { useListLayoutsInfiniteQuery } from '../layouts/layouts-api';
import { useListRoutesInfiniteQuery } from '../routes/routes-api';
import { findOnlyItem } from '../common/find-only-item';
import { RecordLoader } from '../common/record-loader';
import { SetupFormScreen } from '../common/setup-form-screen';
import { FormDateField, TripFields } from './trip-fields';
import {
  ALL_WEEKDAYS,
  convertToSeriesInput,
  countNewTrips,
  type NewTripValues,
  validateNewTrip,
} from './trip-values';
import { useCreateTripSeriesMutation } from './trips-api';
import { useDateParam } from './use-date-param';

const DEFAULT_SERIES_DAY_COUNT = 30;

function RepeatFields(): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<NewTripValues>();
  const { weekdays } = values;

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.filter((other) => other !== weekday);
    void setFieldValue('weekdays', weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday]);
  }

  return (
    <Card>
      <CheckboxRow
        label={t('network.trips.repeat')}
        isChecked={values.isRepeating}
        onChange={(isChecked) => setFieldValue('isRepeating', isChecked)}
      />
      {values.isRepeating && (
        <>
          <Field label={t('network.trips.weekdays')}>
            <Row canWrap>
              {t('common.weekdays', { returnObjects: true }).map((label, weekday) => (
                <Row key={label} style={{ width: '22.5%' }}>
                  <Chip
                    role="checkbox"
                    label={label}
                    isSelected={weekdays.includes(weekday)}
                    isFlexible
                    onPress={() => toggleWeekday(weekday)}
                  />
                </Row>
              ))}
            </Row>
          </Field>
          <FormDateField
            name="toDate"
            label={t('network.trips.lastDate')}
            hint={t('network.trips.seriesSize', { count: countNewTrips(values) })}
            minDate={values.date}
          />
        </>
      )}
    </Card>
  );
}

function NewTripForm({ route, layout }: { route?: Route; layout?: CoachLayout }): ReactNode {
  const { t } = useTranslation();
  const date = useDateParam();
  const isOpenedFromList = useLocalSearchParams().date !== undefined;
  const [createTripSeries] = useCreateTripSeriesMutation();
  return (
    <SetupFormScreen<NewTripValues, TripSeries>
      title={t('network.trips.newTitle')}
      initialValues={{
        routeId: route?.id ?? '',
        routeName: route?.name,
        layoutId: layout?.id ?? '',
        coachType: layout?.name,
        coachNumber: '',
        date,
        time: '',
        isRepeating: false,
        weekdays: ALL_WEEKDAYS,
        toDate: addDays(date, DEFAULT_SERIES_DAY_COUNT - 1),
      }}
      validate={validateNewTrip}
      onSave={(values) => createTripSeries(convertToSeriesInput(values)).unwrap()}
      onSaved={
        isOpenedFromList ? (series) => router.dismissTo(`/setup/trips?date=${series.firstDate}`) : goBack
      }
      duplicateMessages={{ coachNumber: t('network.trips.duplicate') }}
      invalidMessages={{ time: t('network.trips.timePassed') }}
    >
      {({ values }) => (
        <>
          <TripFields dateLabel={t(values.isRepeating ? 'network.trips.firstDate' : 'network.trips.date')} />
          <RepeatFields />
        </>
      )}
    </SetupFormScreen>
  );
}

/** Preselects the company's only route and only coach layout. */
export function NewTripScreen(): ReactNode {
  const { t } = useTranslation();
  const routesQuery = useListRoutesInfiniteQuery('');
  const layoutsQuery = useListLayoutsInfiniteQuery('');
  return (
    <RecordLoader title={t('network.trips.newTitle')} query={routesQuery}>
      {(routes) => (
        <RecordLoader title={t('network.trips.newTitle')} query={layoutsQuery}>
          {(layouts) => <NewTripForm route={findOnlyItem(routes)} layout={findOnlyItem(layouts)} />}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}
