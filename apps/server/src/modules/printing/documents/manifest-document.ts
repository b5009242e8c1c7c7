import {
  formatPnr,
  getTimestampTime,
  type Manifest,
  type ManifestPassenger,
  type TripStop,
} from '@bus/contract';
import { formatDateTime } from '../../../i18n/format';
import { type Block, createBanner, createCenteredText, createValueRow, DIVIDER } from '../rendering/blocks';
import { buildPrintDetails, type DocumentContext, joinDetails } from './document-context';

function buildPassengerRows({ t }: DocumentContext, passenger: ManifestPassenger): Block[] {
  const detailLines = [
    joinDetails(formatPnr(passenger.pnr), passenger.phone),
    joinDetails(
      t('printing.manifest.destination', { stopName: passenger.droppingStopName }),
      passenger.status === 'booked' ? t('printing.unpaid') : t('printing.ticket.paid'),
      passenger.hasBoarded ? t('printing.manifest.boarded') : null,
    ),
  ];
  return [
    {
      type: 'row',
      leading: { text: passenger.seatNumber, style: 'strong' },
      main: { text: passenger.name, style: 'body' },
    },
    ...detailLines.map((text): Block => ({
      type: 'row',
      leading: { text: '', style: 'small' },
      main: { text, style: 'small' },
    })),
  ];
}

function buildStopSection(context: DocumentContext, stop: TripStop, manifest: Manifest): Block[] {
  const passengers = manifest.passengers.filter((passenger) => passenger.boardingStopId === stop.stopId);
  if (passengers.length === 0) return [];
  return [
    DIVIDER,
    createValueRow(`${stop.name} (${passengers.length})`, getTimestampTime(stop.expectedAt), 'strong'),
    DIVIDER,
    ...passengers.flatMap((passenger) => buildPassengerRows(context, passenger)),
  ];
}

/** Lists the passengers under their boarding stops. */
export function buildManifestDocument(context: DocumentContext, manifest: Manifest): Block[] {
  const { t, actor } = context;
  const { trip, passengers } = manifest;
  const unpaidCount = passengers.filter((passenger) => passenger.status === 'booked').length;
  const boardedCount = passengers.filter((passenger) => passenger.hasBoarded).length;
  return [
    createCenteredText(actor.company.name, 'title'),
    createBanner(t('printing.manifest.title')),
    ...(trip.status === 'cancelled' ? [createBanner(t('printing.tripCancelled'))] : []),
    createCenteredText(trip.routeName, 'strong'),
    createCenteredText(formatDateTime(t, trip.departAt), 'title'),
    createCenteredText(
      t('printing.coach', { coachType: trip.coachType, coachNumber: trip.coachNumber }),
      'body',
    ),
    DIVIDER,
    createValueRow(t('printing.manifest.passengers'), String(passengers.length), 'strong'),
    createValueRow(t('printing.manifest.boarded'), String(boardedCount)),
    createValueRow(t('printing.manifest.unpaid'), String(unpaidCount)),
    ...trip.stops.flatMap((stop) => buildStopSection(context, stop, manifest)),
    DIVIDER,
    ...buildPrintDetails(context),
  ];
}
