import { ANY_STOP_BOARDING_PERMISSIONS, type Trip, type TripStop } from '@bus/contract';
import { router } from 'expo-router';
import { useActor, useHasPermission } from '../../state/use-actor';

/** Returns the stops of `trip` whose boarding list the user can open. Nobody boards at the last stop. */
export function useBoardableStops(trip: Trip | undefined): TripStop[] {
  const { counter } = useActor();
  const canBoard = useHasPermission('boarding.manage');
  const canBoardAtAnyStop = useHasPermission(ANY_STOP_BOARDING_PERMISSIONS);
  if (trip === undefined || !canBoard) return [];
  return trip.stops.slice(0, -1).filter((stop) => canBoardAtAnyStop || stop.stopId === counter?.stopId);
}

export function openBoardingList(tripId: string, stop: TripStop): void {
  router.push(`/trips/${tripId}/boarding?stopId=${stop.stopId}`);
}
