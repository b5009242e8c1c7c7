import { SECOND_MS, type Trip, type TripStop } from '@bus/contract';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolling } from '../../api/use-polling';
import { useActor } from '../../state/use-actor';
import { PrintManifestButton } from '../printing/print-document-buttons';
import { useGetBoardingListQuery, useGetManifestQuery } from './boarding-api';
import { PassengerListScreen } from './passenger-list-screen';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** Returns the preferred stop if the trip departs from it, and otherwise the coach's next departure stop. */
function findCurrentStop(trip: Trip, preferredStopId: string | undefined): TripStop | undefined {
  const stops = trip.stops.slice(0, -1);
  return (
    stops.find((stop) => stop.stopId === preferredStopId) ??
    stops.find((stop) => stop.status !== 'departed') ??
    stops[0]
  );
}

/** Every passenger of the trip. The boarding controls apply to one stop, which the user can change. */
export function ManifestScreen(): ReactNode {
  const { t } = useTranslation();
  const { counter } = useActor();
  const { tripId, stopId } = useLocalSearchParams<{ tripId: string; stopId?: string }>();
  const [preferredStopId, setPreferredStopId] = useState(stopId ?? counter?.stopId);
  const query = useGetManifestQuery(tripId, usePolling(REFRESH_INTERVAL_MS));
  return (
    <PassengerListScreen
      title={t('boarding.manifest')}
      headerAccessory={query.currentData && <PrintManifestButton tripId={tripId} />}
      tripId={tripId}
      query={query}
      currentStop={query.currentData && findCurrentStop(query.currentData.trip, preferredStopId)}
      onStopChange={(stop) => setPreferredStopId(stop.stopId)}
    />
  );
}

/** The passengers of one stop. */
export function BoardingListScreen(): ReactNode {
  const { t } = useTranslation();
  const { counter } = useActor();
  const { tripId, stopId = counter?.stopId ?? '' } = useLocalSearchParams<{
    tripId: string;
    stopId?: string;
  }>();
  const query = useGetBoardingListQuery({ tripId, stopId }, usePolling(REFRESH_INTERVAL_MS));
  return (
    <PassengerListScreen
      title={t('boarding.list')}
      tripId={tripId}
      query={query}
      currentStop={query.currentData?.trip.stops.find((stop) => stop.stopId === stopId)}
    />
  );
}
