import type { Route } from '@bus/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useField } from 'formik';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { CheckboxRow } from '../../../ui/checkbox-row';
import { FormTextField } from '../../../ui/form/form-text-field';
import { Card } from '../../../ui/layout';
import { SectionHeader } from '../../../ui/list-row';
import { goBack } from '../../../ui/navigation';
import { Notice } from '../../../ui/notice';
import { RecordLoader } from '../common/record-loader';
import { SetupFormScreen } from '../common/setup-form-screen';
import { formatRouteSummary, reverseStops, type RouteStop } from './route-stops';
import { RouteStopsEditor } from './route-stops-editor';
import { convertToRouteInput, type RouteValues, suggestRouteName, validateRoute } from './route-values';
import {
  useCreateRouteMutation,
  useDeleteRouteMutation,
  useUpdateRouteMutation,
  useGetRouteQuery,
} from './routes-api';

function RouteFields(): ReactNode {
  const { t } = useTranslation();
  const [{ value: stops }, { error, touched }, { setValue }] = useField<RouteStop[]>('stops');
  const changeStops = useCallback((newStops: RouteStop[]) => void setValue(newStops), [setValue]);
  return (
    <>
      <Card>
        <FormTextField
          name="name"
          label={t('network.routes.name')}
          hint={t('network.routes.nameHint')}
          placeholder={suggestRouteName(stops)}
          autoCapitalize="words"
        />
      </Card>
      <SectionHeader
        title={t('network.routes.stops')}
        action={stops.length >= 2 && <Badge label={formatRouteSummary(stops)} />}
      />
      <RouteStopsEditor stops={stops} error={touched ? error : undefined} onChange={changeStops} />
    </>
  );
}

export function NewRouteScreen(): ReactNode {
  const { t } = useTranslation();
  const [createRoute] = useCreateRouteMutation();
  const [shouldCreateReturn, setShouldCreateReturn] = useState(false);
  return (
    <SetupFormScreen<RouteValues, Route>
      title={t('network.routes.newTitle')}
      initialValues={{ name: '', stops: [] }}
      validate={validateRoute}
      onSave={(values) => createRoute(convertToRouteInput(values)).unwrap()}
      onSaved={shouldCreateReturn ? (route) => router.replace(`/setup/routes/${route.id}/return`) : goBack}
      duplicateMessages={{ name: t('network.routes.duplicate') }}
    >
      {() => (
        <>
          <RouteFields />
          <CheckboxRow
            label={t('network.routes.thenCreateReturn')}
            hint={t('network.routes.thenCreateReturnHint')}
            isChecked={shouldCreateReturn}
            onChange={setShouldCreateReturn}
          />
        </>
      )}
    </SetupFormScreen>
  );
}

export function ReturnRouteScreen(): ReactNode {
  const { t } = useTranslation();
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const [createRoute] = useCreateRouteMutation();
  const [shouldCopyFares, setShouldCopyFares] = useState(true);
  const reverseFaresOfRouteId = shouldCopyFares ? routeId : undefined;
  return (
    <RecordLoader title={t('network.routes.returnTitle')} query={useGetRouteQuery(routeId)}>
      {(route) => (
        <SetupFormScreen
          title={t('network.routes.returnTitle')}
          initialValues={{ name: '', stops: reverseStops(route.stops) }}
          validate={validateRoute}
          onSave={(values) => createRoute({ ...convertToRouteInput(values), reverseFaresOfRouteId }).unwrap()}
          onSaved={() => router.dismissTo('/setup/routes')}
          duplicateMessages={{ name: t('network.routes.duplicate') }}
        >
          {() => (
            <>
              {route.pricedSegmentCount > 0 && (
                <CheckboxRow
                  label={t('network.routes.copyFares')}
                  hint={t('network.routes.copyFaresHint', { name: route.name })}
                  isChecked={shouldCopyFares}
                  onChange={setShouldCopyFares}
                />
              )}
              <RouteFields />
            </>
          )}
        </SetupFormScreen>
      )}
    </RecordLoader>
  );
}

export function EditRouteScreen(): ReactNode {
  const { t } = useTranslation();
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const [updateRoute] = useUpdateRouteMutation();
  const [deleteRoute] = useDeleteRouteMutation();
  return (
    <RecordLoader title={t('network.routes.editTitle')} query={useGetRouteQuery(routeId)}>
      {({ name, stops }) => (
        <SetupFormScreen
          title={t('network.routes.editTitle')}
          initialValues={{ name, stops }}
          validate={validateRoute}
          onSave={(values) => updateRoute({ ...convertToRouteInput(values), id: routeId }).unwrap()}
          duplicateMessages={{ name: t('network.routes.duplicate') }}
          deletion={{
            label: t('network.routes.delete'),
            title: t('network.deleteTitle', { name }),
            message: t('network.routes.deleteMessage'),
            onDelete: () => deleteRoute(routeId).unwrap(),
          }}
        >
          {({ dirty }) => (
            <>
              <Notice tone="primary" icon={Info} message={t('network.routes.editNotice')} />
              <RouteFields />
              {!dirty && (
                <>
                  <Button
                    variant="tinted"
                    icon={Banknote}
                    label={t('network.checklist.setFares')}
                    onPress={() => router.push(`/setup/routes/${routeId}/fares`)}
                  />
                  <Button
                    variant="tinted"
                    icon={ArrowLeftRight}
                    label={t('network.routes.createReturn')}
                    onPress={() => router.push(`/setup/routes/${routeId}/return`)}
                  />
                </>
              )}
            </>
          )}
        </SetupFormScreen>
      )}
    </RecordLoader>
  );
}
