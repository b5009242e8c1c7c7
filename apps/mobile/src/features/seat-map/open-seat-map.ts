import type { TripOffer } from '@bus/contract';
import { router } from 'expo-router';

export function openSeatMap(offer: TripOffer): void {
  router.navigate({
    pathname: '/trips/[tripId]/seats',
    params: {
      tripId: offer.id,
      fromStopId: offer.fromStopId,
      toStopId: offer.toStopId,
      boardingStopId: offer.originStopId,
      droppingStopId: offer.destinationStopId,
    },
  });
}
