import type { Segment, Trip } from '@bus/contract';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor } from '../../state/use-actor';
import { Button } from '../../ui/button';
import type { JourneyChoice } from '../seat-map/journey';
import { useListSegmentsQuery } from '../seat-map/seat-map-api';

/** Returns the farthest priced journey from `stopId`, or undefined if the trip is not on sale there. */
function findJourney(trip: Trip, segments: Segment[], stopId: string | undefined): JourneyChoice | undefined {
  const origin = trip.stops.find((stop) => stop.stopId === stopId);
  if (origin === undefined || origin.status === 'departed' || trip.status === 'cancelled') return undefined;

  const findIndex = (id: string): number => trip.stops.findIndex((stop) => stop.stopId === id);
  const [segment] = segments
    .filter(
      ({ fromStopId, toStopId }) =>
        findIndex(fromStopId) <= origin.stopIndex && origin.stopIndex < findIndex(toStopId),
    )
    .sort(
      (left, right) =>
        findIndex(right.toStopId) - findIndex(left.toStopId) || left.fareCents - right.fareCents,
    );
  if (segment === undefined) return undefined;
  const { fromStopId, toStopId } = segment;
  return { fromStopId, toStopId, boardingStopId: origin.stopId, droppingStopId: toStopId };
}

/** Opens the seat map from the counter's stop. It is hidden while the trip is not on sale there. */
export function SellButton({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { counter } = useActor();
  const { currentData: segments } = useListSegmentsQuery(trip.id);
  const journey = segments && findJourney(trip, segments.items, counter?.stopId);
  if (journey === undefined) return null;
  return (
    <Button
      variant="tinted"
      icon={Ticket}
      label={t('departures.sell')}
      onPress={() =>
        router.push({ pathname: '/trips/[tripId]/seats', params: { tripId: trip.id, ...journey } })
      }
    />
  );
}
