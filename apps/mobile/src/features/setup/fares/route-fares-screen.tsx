import type { CoachLayout, Route } from '@bus/contract';
import { useLocalSearchParams } from 'expo-router';
import { useFormikContext } from 'formik';
import Armchair from 'lucide-react-native/icons/armchair';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/button';
import { Card, Column, Row } from '../../../ui/layout';
import { QueryView } from '../../../ui/query-view';
import { SelectField } from '../../../ui/select-field';
import { LayoutPickerSheet } from '../layouts/layout-picker-sheet';
import { useGetRouteQuery } from '../routes/routes-api';
import { RecordLoader } from '../common/record-loader';
import { SetupFormScreen } from '../common/setup-form-screen';
import { convertToFareInputs, type FareEdits, formatFareProgress, validateFareEdits } from './fare-edits';
import { useUpdateRouteFaresMutation, useGetRouteFaresQuery } from './fares-api';
import { OriginFares } from './origin-fares';
import { OriginPickerSheet } from './origin-picker-sheet';

/** A longer route shows the fares from one stop at a time. */
const MAX_EXPANDED_STOP_COUNT = 7;

function FareFields({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { isValid, submitForm } = useFormikContext<FareEdits>();
  const [layout, setLayout] = useState<CoachLayout | null>(null);
  const [originIndex, setOriginIndex] = useState(0);
  const [openPicker, setOpenPicker] = useState<'layout' | 'origin' | null>(null);
  const originStops = route.stops.slice(0, -1);
  const selectedOrigin = route.stops.length > MAX_EXPANDED_STOP_COUNT ? originStops[originIndex] : undefined;
  const query = useGetRouteFaresQuery({
    routeId: route.id,
    layoutId: layout?.id,
    fromStopId: selectedOrigin?.stopId,
  });
  const closePicker = (): void => setOpenPicker(null);

  /** An invalid amount must stay on screen. Submitting an invalid form only focuses that amount. */
  function changeView(change: () => void): void {
    if (isValid) change();
    else void submitForm();
  }

  return (
    <>
      <Card>
        <SelectField
          label={t('network.fares.layout')}
          hint={t(layout ? 'network.fares.layoutHint' : 'network.fares.allLayoutsHint')}
          icon={Armchair}
          value={layout?.name ?? t('network.fares.allLayouts')}
          onPress={() => changeView(() => setOpenPicker('layout'))}
        />
        {selectedOrigin && (
          <Row align="flex-end">
            <Column isFlexible>
              <SelectField
                label={t('network.fares.origin')}
                icon={MapPin}
                value={selectedOrigin.name}
                onPress={() => changeView(() => setOpenPicker('origin'))}
              />
            </Column>
            <IconButton
              icon={ChevronRight}
              color="primary"
              background="primaryTint"
              label={t('network.fares.nextOrigin')}
              onPress={() => changeView(() => setOriginIndex((originIndex + 1) % originStops.length))}
            />
          </Row>
        )}
      </Card>
      <QueryView query={query}>
        {({ fares }) =>
          (selectedOrigin ? [selectedOrigin] : originStops).map((stop) => (
            <OriginFares
              key={stop.stopId}
              route={route}
              fromStop={stop}
              layoutId={layout?.id ?? null}
              savedFares={fares}
            />
          ))
        }
      </QueryView>
      {openPicker === 'layout' && (
        <LayoutPickerSheet
          selectedId={layout?.id}
          clearOption={{ label: t('network.fares.allLayouts'), onSelect: () => setLayout(null) }}
          onSelect={setLayout}
          onClose={closePicker}
        />
      )}
      {openPicker === 'origin' && (
        <OriginPickerSheet
          route={route}
          origins={query.data?.origins ?? []}
          selectedIndex={originIndex}
          onSelect={setOriginIndex}
          onClose={closePicker}
        />
      )}
    </>
  );
}

export function RouteFaresScreen(): ReactNode {
  const { t } = useTranslation();
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const [updateRouteFares] = useUpdateRouteFaresMutation();
  return (
    <RecordLoader title={t('network.fares.title')} query={useGetRouteQuery(routeId)}>
      {(route) => (
        <SetupFormScreen<FareEdits, null>
          title={t('network.fares.routeTitle', { name: route.name })}
          subtitle={formatFareProgress(route)}
          initialValues={{}}
          validate={validateFareEdits}
          onSave={(edits) => updateRouteFares({ routeId, fares: convertToFareInputs(edits) }).unwrap()}
        >
          {() => <FareFields route={route} />}
        </SetupFormScreen>
      )}
    </RecordLoader>
  );
}
