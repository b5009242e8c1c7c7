import { type Stop, type StopInput, stopInputSchema } from '@bus/contract';
import { useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '../../../ui/checkbox-row';
import { FormTextField } from '../../../ui/form/form-text-field';
import { validateWithSchema } from '../../../ui/form/validation';
import { Card } from '../../../ui/layout';
import { RecordLoader } from '../common/record-loader';
import { SetupFormScreen } from '../common/setup-form-screen';
import {
  useCreateStopMutation,
  useDeleteStopMutation,
  useUpdateStopMutation,
  useGetStopQuery,
} from './stops-api';

const NEW_STOP: StopInput = { name: '', isBoardingPoint: true, isDroppingPoint: true };

export function StopFormScreen({ stop }: { stop?: Stop }): ReactNode {
  const { t } = useTranslation();
  const [createStop] = useCreateStopMutation();
  const [updateStop] = useUpdateStopMutation();
  const [deleteStop] = useDeleteStopMutation();
  return (
    <SetupFormScreen<StopInput, Stop>
      title={t(stop ? 'network.stops.editTitle' : 'network.stops.newTitle')}
      initialValues={stop ?? NEW_STOP}
      validate={(values) => validateWithSchema(stopInputSchema, values, { name: t('network.nameError') })}
      onSave={(values) => (stop ? updateStop({ ...values, id: stop.id }) : createStop(values)).unwrap()}
      duplicateMessages={{ name: t('network.stops.duplicate') }}
      deletion={
        stop && {
          label: t('network.stops.delete'),
          title: t('network.deleteTitle', { name: stop.name }),
          message: t('network.stops.deleteMessage'),
          onDelete: () => deleteStop(stop.id).unwrap(),
        }
      }
    >
      {({ values, setFieldValue }) => (
        <Card>
          <FormTextField
            name="name"
            label={t('network.stops.name')}
            icon={MapPin}
            autoCapitalize="words"
            autoFocus={!stop}
          />
          <CheckboxRow
            label={t('network.stops.boarding')}
            hint={t('network.stops.boardingHint')}
            isChecked={values.isBoardingPoint}
            onChange={(isChecked) => setFieldValue('isBoardingPoint', isChecked)}
          />
          <CheckboxRow
            label={t('network.stops.dropping')}
            hint={t('network.stops.droppingHint')}
            isChecked={values.isDroppingPoint}
            onChange={(isChecked) => setFieldValue('isDroppingPoint', isChecked)}
          />
        </Card>
      )}
    </SetupFormScreen>
  );
}

export function EditStopScreen(): ReactNode {
  const { t } = useTranslation();
  const { stopId } = useLocalSearchParams<{ stopId: string }>();
  return (
    <RecordLoader title={t('network.stops.editTitle')} query={useGetStopQuery(stopId)}>
      {(stop) => <StopFormScreen stop={stop} />}
    </RecordLoader>
  );
}
