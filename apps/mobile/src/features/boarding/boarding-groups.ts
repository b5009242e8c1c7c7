import type { Manifest, ManifestPassenger, TripStop } from '@bus/contract';

/** A stop with the passengers who board there. */
export interface BoardingGroup {
  stop: TripStop;
  passengers: ManifestPassenger[];
  boardedCount: number;
}

export function createBoardingGroup(manifest: Manifest, stop: TripStop): BoardingGroup {
  const passengers = manifest.passengers.filter((passenger) => passenger.boardingStopId === stop.stopId);
  return { stop, passengers, boardedCount: passengers.filter((passenger) => passenger.hasBoarded).length };
}

export function listBoardingGroups(manifest: Manifest): BoardingGroup[] {
  return manifest.trip.stops
    .map((stop) => createBoardingGroup(manifest, stop))
    .filter((group) => group.passengers.length > 0);
}
