import { type Counter, type CounterSetupInput, counterSetupInputSchema } from '@bus/contract';
import { useLocalSearchParams } from 'expo-router';
import { useFormikContext } from 'formik';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor, useHasPermission } from '../../../state/use-actor';
import { CheckboxRow } from '../../../ui/checkbox-row';
import { FormPickerField } from '../../../ui/form/form-picker-field';
import { FormTextField } from '../../../ui/form/form-text-field';
import { validateWithSchema } from '../../../ui/form/validation';
import { Card } from '../../../ui/layout';
import { RecordLoader } from '../common/record-loader';
import { SetupFormScreen } from '../common/setup-form-screen';
import { SetupStopPickerSheet } from '../stops/setup-stop-picker-sheet';
import {
  useCreateCounterMutation,
  useDeleteCounterMutation,
  useUpdateCounterMutation,
  useGetCounterQuery,
} from './counters-api';

interface CounterValues extends Required<CounterSetupInput> {
  stopName?: string;
}

function CounterFields({ counterId }: { counterId?: string }): ReactNode {
  const { t } = useTranslation();
  const { values, setValues, setFieldValue } = useFormikContext<CounterValues>();
  const ownCounter = useActor().counter;
  const canManageUsers = useHasPermission('users.manage');
  const isOwnCounter = ownCounter !== null && ownCounter.id === counterId;
  return (
    <Card>
      <FormTextField name="name" label={t('network.counters.name')} icon={Store} autoCapitalize="words" />
      <FormPickerField
        name="stopId"
        label={t('network.counters.stop')}
        hint={t('network.counters.stopHint')}
        icon={MapPin}
        value={values.stopName}
        renderPicker={(closePicker) => (
          <SetupStopPickerSheet
            title={t('network.counters.stop')}
            selectedId={values.stopId}
            onSelect={(stop) => setValues({ ...values, stopId: stop.id, stopName: stop.name })}
            onClose={closePicker}
          />
        )}
      />
      {canManageUsers && !isOwnCounter && (
        <CheckboxRow
          label={t('network.counters.sellHere')}
          hint={
            ownCounter
              ? t('network.counters.moveHint', { name: ownCounter.name })
              : t('network.counters.sellHereHint')
          }
          isChecked={values.shouldAssignToSelf}
          onChange={(isChecked) => setFieldValue('shouldAssignToSelf', isChecked)}
        />
      )}
    </Card>
  );
}

export function CounterFormScreen({ counter }: { counter?: Counter }): ReactNode {
  const { t } = useTranslation();
  const [createCounter] = useCreateCounterMutation();
  const [updateCounter] = useUpdateCounterMutation();
  const [deleteCounter] = useDeleteCounterMutation();
  const needsCounter = useActor().counter === null;
  const canManageUsers = useHasPermission('users.manage');
  const initialValues: CounterValues = counter
    ? { ...counter, shouldAssignToSelf: false }
    : { name: '', stopId: '', shouldAssignToSelf: needsCounter && canManageUsers };
  return (
    <SetupFormScreen
      title={t(counter ? 'network.counters.editTitle' : 'network.counters.newTitle')}
      initialValues={initialValues}
      validate={(values) =>
        validateWithSchema(counterSetupInputSchema, values, {
          name: t('network.nameError'),
          stopId: t('network.counters.stopError'),
        })
      }
      onSave={(values) =>
        (counter ? updateCounter({ ...values, id: counter.id }) : createCounter(values)).unwrap()
      }
      duplicateMessages={{ name: t('network.counters.duplicate') }}
      deletion={
        counter && {
          label: t('network.counters.delete'),
          title: t('network.deleteTitle', { name: counter.name }),
          message: t('network.counters.deleteMessage'),
          onDelete: () => deleteCounter(counter.id).unwrap(),
        }
      }
    >
      {() => <CounterFields counterId={counter?.id} />}
    </SetupFormScreen>
  );
}

export function EditCounterScreen(): ReactNode {
  const { t } = useTranslation();
  const { counterId } = useLocalSearchParams<{ counterId: string }>();
  return (
    <RecordLoader title={t('network.counters.editTitle')} query={useGetCounterQuery(counterId)}>
      {(counter) => <CounterFormScreen counter={counter} />}
    </RecordLoader>
  );
}
