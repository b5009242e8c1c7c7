import { SECOND_MS, type Trip, type TripStop } from '@bus/contract';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolling } from '../../api/use-polling';
import { formatCoach, formatDateTime } from '../../i18n/format';
import { useHasPermission } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { Button } from '../../ui/button';
import { SectionHeader } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen, ScreenContent } from '../../ui/screen';
import { DepartButton } from '../boarding/depart-button';
import { useGetTripQuery } from '../departures/departures-api';
import { CancelTripButton } from '../disruptions/cancel-trip-button';
import { WaitingTickets } from '../disruptions/waiting-tickets';
import { SellButton } from './sell-button';
import { TripActions } from './trip-actions';
import { TripTimeline } from './trip-timeline';
import { openBoardingList, useBoardableStops } from './use-boardable-stops';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

function TripDetails({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const canSell = useHasPermission('tickets.sell');
  const canManage = useHasPermission('departures.manage');
  const canViewPassengers = useHasPermission(['departures.manage', 'manifests.view']);
  const isCancelled = trip.status === 'cancelled';
  const canChangeTrip = canManage && !isCancelled && trip.stops.some((stop) => stop.status !== 'departed');
  return (
    <>
      {isCancelled && (
        <Notice tone="danger" icon={Ban} message={t('departures.cancelled', { reason: trip.cancelReason })} />
      )}
      {isCancelled && canViewPassengers && <WaitingTickets trip={trip} />}
      <TripActions trip={trip} canChangeTrip={canChangeTrip} />
      <SectionHeader title={t('departures.stops')} />
      <TripTimeline trip={trip} />
      {canSell && <SellButton trip={trip} />}
      {canChangeTrip && <CancelTripButton trip={trip} />}
    </>
  );
}

function findPreferredStop(stops: TripStop[], preferredStopId: string | undefined): TripStop | undefined {
  return stops.find((stop) => stop.stopId === preferredStopId) ?? stops[0];
}

/** Lists the stops that can still be marked departed. */
function listUnmarkedStops(trip: Trip | undefined): TripStop[] {
  if (trip === undefined || trip.status === 'cancelled') return [];
  return trip.stops.slice(0, -1).filter((stop) => !stop.isMarkedDeparted);
}

/** The optional `stopId` parameter is the stop to which the main button applies. */
export function TripScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const params = useLocalSearchParams<{ tripId: string; stopId?: string }>();
  const query = useGetTripQuery(params.tripId, usePolling(REFRESH_INTERVAL_MS));
  const trip = query.currentData;
  const canViewManifest = useHasPermission('manifests.view');
  const canDepart = useHasPermission('departures.manage');
  const boardableStop = findPreferredStop(useBoardableStops(trip), params.stopId);
  const unmarkedStop = findPreferredStop(listUnmarkedStops(trip), params.stopId);

  function renderMainAction(): ReactNode {
    if (canViewManifest) {
      return (
        <Button
          icon={ClipboardList}
          label={t('boarding.manifest')}
          onPress={() => router.push({ pathname: '/trips/[tripId]/manifest', params })}
        />
      );
    }
    if (boardableStop) {
      return (
        <Button
          icon={ClipboardList}
          label={t('boarding.list')}
          onPress={() => openBoardingList(params.tripId, boardableStop)}
        />
      );
    }
    // Other users mark a departure on the passenger list.
    return canDepart && unmarkedStop && <DepartButton tripId={params.tripId} stop={unmarkedStop} />;
  }

  return (
    <Screen
      title={trip?.routeName ?? t('departures.trip')}
      subtitle={trip && `${formatDateTime(trip.departAt, today)} · ${formatCoach(trip)}`}
      footer={trip && renderMainAction()}
    >
      <ScreenContent onRefresh={query.refetch}>
        <QueryView query={query}>{(data) => <TripDetails trip={data} />}</QueryView>
      </ScreenContent>
    </Screen>
  );
}
