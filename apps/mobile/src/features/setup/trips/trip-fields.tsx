import { useField, useFormikContext } from 'formik';
import Armchair from 'lucide-react-native/icons/armchair';
import BusFront from 'lucide-react-native/icons/bus-front';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../i18n/format';
import { useToday } from '../../../state/use-server-time';
import { CalendarSheet } from '../../../ui/calendar-sheet';
import { FormPickerField } from '../../../ui/form/form-picker-field';
import { FormTextField } from '../../../ui/form/form-text-field';
import { Card, Column, Row } from '../../../ui/layout';
import { TimePickerSheet } from '../../../ui/time-picker-sheet';
import { LayoutPickerSheet } from '../layouts/layout-picker-sheet';
import { RoutePickerSheet } from '../routes/route-picker-sheet';
import { useGetRouteQuery } from '../routes/routes-api';
import type { TripValues } from './trip-values';

const DEFAULT_TIME = '08:00';

interface FormDateFieldProps {
  name: string;
  label: string;
  hint?: string;
  minDate: string;
}

export function FormDateField({ minDate, ...props }: FormDateFieldProps): ReactNode {
  const [{ value: date }, , { setValue }] = useField<string>(props.name);
  return (
    <FormPickerField
      {...props}
      value={formatDate(date)}
      renderPicker={(closePicker) => (
        <CalendarSheet
          title={props.label}
          date={date}
          minDate={minDate}
          onSelect={(newDate) => void setValue(newDate)}
          onClose={closePicker}
        />
      )}
    />
  );
}

/** Without `dateLabel` the date is not shown. */
export function TripFields({ dateLabel }: { dateLabel?: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { values, setValues, setFieldValue } = useFormikContext<TripValues>();
  const { currentData: selectedRoute } = useGetRouteQuery(values.routeId, { skip: values.routeId === '' });
  return (
    <Card>
      <FormPickerField
        name="routeId"
        label={t('network.trips.route')}
        hint={selectedRoute?.pricedSegmentCount === 0 ? t('network.trips.noFaresHint') : undefined}
        icon={RouteIcon}
        value={values.routeName}
        renderPicker={(closePicker) => (
          <RoutePickerSheet
            selectedId={values.routeId}
            onSelect={(route) => setValues({ ...values, routeId: route.id, routeName: route.name })}
            onClose={closePicker}
          />
        )}
      />
      <FormPickerField
        name="layoutId"
        label={t('network.layouts.pickerTitle')}
        icon={Armchair}
        value={values.coachType}
        renderPicker={(closePicker) => (
          <LayoutPickerSheet
            selectedId={values.layoutId}
            onSelect={(layout) => setValues({ ...values, layoutId: layout.id, coachType: layout.name })}
            onClose={closePicker}
          />
        )}
      />
      <FormTextField
        name="coachNumber"
        label={t('network.trips.coachNumber')}
        icon={BusFront}
        autoCapitalize="characters"
      />
      <Row align="flex-start">
        {dateLabel !== undefined && (
          <Column style={{ flex: 1.3 }}>
            <FormDateField name="date" label={dateLabel} minDate={today} />
          </Column>
        )}
        <Column isFlexible>
          <FormPickerField
            name="time"
            label={t('network.trips.time')}
            value={values.time || undefined}
            renderPicker={(closePicker) => (
              <TimePickerSheet
                title={t('network.trips.time')}
                time={values.time || DEFAULT_TIME}
                onSelect={(time) => setFieldValue('time', time)}
                onClose={closePicker}
              />
            )}
          />
        </Column>
      </Row>
    </Card>
  );
}
