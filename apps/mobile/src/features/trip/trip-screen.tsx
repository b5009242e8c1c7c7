import { SECOND_MS, type Trip } from '@bus/contract';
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

/** The optional `stopId` parameter is the stop at which the manifest opens. */
export function TripScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const params = useLocalSearchParams<{ tripId: string; stopId?: string }>();
  const query = useGetTripQuery(params.tripId, usePolling(REFRESH_INTERVAL_MS));
  const trip = query.currentData;
  const canViewManifest = useHasPermission('manifests.view');
  const [boardableStop] = useBoardableStops(trip);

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
    return (
      boardableStop && (
        <Button
          icon={ClipboardList}
          label={t('boarding.list')}
          onPress={() => openBoardingList(params.tripId, boardableStop)}
        />
      )
    );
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
