import { type CoachChangeInput, coachChangeInputSchema, type Trip } from '@bus/contract';
import { useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import Armchair from 'lucide-react-native/icons/armchair';
import BusFront from 'lucide-react-native/icons/bus-front';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../state/use-server-time';
import { Button } from '../../ui/button';
import { Form } from '../../ui/form/form';
import { FormTextField } from '../../ui/form/form-text-field';
import { useFormGuard } from '../../ui/form/use-form-guard';
import { validateWithSchema } from '../../ui/form/validation';
import { Card } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { ErrorNotice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen, ScreenContent } from '../../ui/screen';
import { SelectField } from '../../ui/select-field';
import { CardsSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import { useGetTripQuery } from '../departures/departures-api';
import { formatTripSummary } from '../departures/format-trip';
import { LayoutPickerSheet } from '../setup/layouts/layout-picker-sheet';
import { RecordLoader } from '../setup/common/record-loader';
import { useChangeCoachMutation, usePreviewCoachChangeQuery } from './disruptions-api';
import { convertToAssignments, listSeatMoves } from './seat-assignments';
import { SeatMoveList } from './seat-move-list';

function ChangeCoachForm({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [changeCoach, mutation] = useChangeCoachMutation();
  const [layoutName, setLayoutName] = useState(trip.coachType);
  const [isPickingLayout, setIsPickingLayout] = useState(false);
  const formik = useFormik<CoachChangeInput>({
    initialValues: { coachNumber: trip.coachNumber, layoutId: trip.layoutId, seatAssignments: [] },
    validate: (values) =>
      validateWithSchema(coachChangeInputSchema, values, { coachNumber: t('disruptions.coach.numberError') }),
    onSubmit: saveCoach,
  });
  const { discardSheet, allowLeaving } = useFormGuard(formik);
  const { layoutId, seatAssignments } = formik.values;
  const previewQuery = usePreviewCoachChangeQuery({ tripId: trip.id, layoutId });
  const moves = listSeatMoves(previewQuery.currentData?.displacedSeats ?? [], seatAssignments);
  const unassignedCount = moves.filter((move) => move.newSeatNumber === undefined).length;

  async function saveCoach(values: CoachChangeInput): Promise<void> {
    // values.seatAssignments can still hold the choices made for another layout.
    const { error } = await changeCoach({
      ...values,
      tripId: trip.id,
      seatAssignments: convertToAssignments(moves),
    });
    if (error !== undefined) return;
    allowLeaving();
    goBack();
    showSuccessToast(t('disruptions.coach.done'));
  }

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      {unassignedCount > 0 && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('disruptions.coach.unassigned', { count: unassignedCount })}
        </Text>
      )}
      <Button
        label={t('disruptions.coach.submit')}
        isDisabled={unassignedCount > 0}
        isLoading={formik.isSubmitting}
        onPress={formik.submitForm}
      />
    </>
  );

  return (
    <Screen title={t('disruptions.coach.title')} subtitle={formatTripSummary(trip, today)} footer={footer}>
      <ScreenContent onRefresh={previewQuery.refetch}>
        <Card>
          <Form formik={formik}>
            <FormTextField
              name="coachNumber"
              label={t('disruptions.coach.number')}
              icon={BusFront}
              autoCapitalize="characters"
            />
          </Form>
          <SelectField
            label={t('disruptions.coach.layout')}
            icon={Armchair}
            value={layoutName}
            onPress={() => setIsPickingLayout(true)}
          />
        </Card>
        <QueryView query={previewQuery} skeleton={<CardsSkeleton count={1} />}>
          {({ layout }) => (
            <SeatMoveList
              trip={trip}
              layout={layout}
              moves={moves}
              onChange={(changedMoves) =>
                formik.setFieldValue('seatAssignments', convertToAssignments(changedMoves))
              }
            />
          )}
        </QueryView>
      </ScreenContent>
      {isPickingLayout && (
        <LayoutPickerSheet
          selectedId={layoutId}
          onSelect={(layout) => {
            setLayoutName(layout.name);
            void formik.setFieldValue('layoutId', layout.id);
          }}
          onClose={() => setIsPickingLayout(false)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

export function ChangeCoachScreen(): ReactNode {
  const { t } = useTranslation();
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return (
    <RecordLoader title={t('disruptions.coach.title')} query={useGetTripQuery(tripId)}>
      {(trip) => <ChangeCoachForm trip={trip} />}
    </RecordLoader>
  );
}
