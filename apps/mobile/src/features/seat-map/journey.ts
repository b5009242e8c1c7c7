import type { HoldInput, Ticket, Trip, TripStop } from '@bus/contract';

export type JourneyChoice = Pick<HoldInput, 'fromStopId' | 'toStopId' | 'boardingStopId' | 'droppingStopId'>;

export function getJourneyChoice({
  fromStopId,
  toStopId,
  boardingStopId,
  droppingStopId,
}: Ticket): JourneyChoice {
  return { fromStopId, toStopId, boardingStopId, droppingStopId };
}

export interface JourneyPoints {
  boardingOptions: TripStop[];
  droppingOptions: TripStop[];
  boarding: TripStop | undefined;
  dropping: TripStop | undefined;
}

/** Lists the points that the segment offers. A chosen point that is not among them gives way to the outermost one. */
export function resolveJourneyPoints({ stops }: Trip, choice: JourneyChoice): JourneyPoints {
  const findIndex = (stopId: string): number => stops.findIndex((stop) => stop.stopId === stopId);
  const lastIndex = findIndex(choice.toStopId);

  const boardingOptions = stops
    .slice(findIndex(choice.fromStopId), lastIndex)
    .filter((stop) => stop.isBoardingPoint);
  const boarding =
    boardingOptions.find((stop) => stop.stopId === choice.boardingStopId) ?? boardingOptions[0];
  const droppingOptions = stops
    .slice((boarding?.stopIndex ?? lastIndex) + 1, lastIndex + 1)
    .filter((stop) => stop.isDroppingPoint);
  const dropping =
    droppingOptions.find((stop) => stop.stopId === choice.droppingStopId) ?? droppingOptions.at(-1);
  return { boardingOptions, droppingOptions, boarding, dropping };
}

export function formatSegment(
  { stops }: Trip,
  { fromStopId, toStopId }: Pick<JourneyChoice, 'fromStopId' | 'toStopId'>,
): string {
  return [fromStopId, toStopId]
    .map((stopId) => stops.find((stop) => stop.stopId === stopId)?.name)
    .join(' – ');
}
