/** The app's address of the seat map for a whole trip. */
export function getSeatMapUrl(trip) {
  const fromStopId = trip.stops[0].stopId;
  const toStopId = trip.stops.at(-1).stopId;
  const query = new URLSearchParams({
    fromStopId,
    toStopId,
    boardingStopId: fromStopId,
    droppingStopId: toStopId,
  });
  return `/trips/${trip.id}/seats?${query}`;
}
