import { formatPnr, getTimestampDate, getTimestampTime, type Passenger, type Ticket } from '@bus/contract';
import { formatDateTime, formatDateWithYear } from '../../../i18n/format';
import { type Block, createBanner, createCenteredText, createValueRow, DIVIDER } from '../rendering/blocks';
import { buildPrintDetails, type DocumentContext, joinDetails } from './document-context';

const MAX_INLINE_SEAT_COUNT = 3;

type TicketVariant = 'original' | 'copy' | 'image';

function buildBanners({ t }: DocumentContext, ticket: Ticket, variant: TicketVariant): Block[] {
  const blocks: Block[] = [];
  if (variant !== 'original') blocks.push(createBanner(t(`printing.ticket.variants.${variant}`)));
  if (ticket.tripStatus === 'cancelled') blocks.push(createBanner(t('printing.tripCancelled')));
  if (ticket.status === 'booked' && ticket.expiresAt !== null) {
    blocks.push(
      createBanner(t('printing.unpaid')),
      createCenteredText(t('printing.ticket.payBy', { time: formatDateTime(t, ticket.expiresAt) }), 'strong'),
    );
  }
  return blocks;
}

function buildStopRow(label: string, stopName: string): Block {
  return { type: 'row', leading: { text: label, style: 'label' }, main: { text: stopName, style: 'strong' } };
}

function buildDepartureAndSeats({ t }: DocumentContext, departAt: string, passengers: Passenger[]): Block[] {
  const date = formatDateWithYear(t, getTimestampDate(departAt));
  const time = getTimestampTime(departAt);
  const seatsLabel = t('printing.ticket.seats', { count: passengers.length });
  const seatNumbers = passengers.map((passenger) => passenger.seatNumber).join(', ');
  if (passengers.length <= MAX_INLINE_SEAT_COUNT) {
    return [createValueRow(date, seatsLabel), createValueRow(time, seatNumbers, 'display')];
  }
  return [
    { type: 'row', main: { text: date, style: 'body' } },
    { type: 'row', main: { text: time, style: 'display' } },
    { type: 'row', main: { text: seatsLabel, style: 'body' } },
    { type: 'row', main: { text: seatNumbers, style: 'display' } },
  ];
}

function buildPassengerRow({ seatNumber, name }: Passenger): Block {
  return { type: 'row', leading: { text: seatNumber, style: 'strong' }, main: { text: name, style: 'body' } };
}

function buildFareRows({ t, formatMoney }: DocumentContext, ticket: Ticket, seatCount: number): Block[] {
  const payment = ticket.payments.find(({ status, isOverpayment }) => status === 'paid' && !isOverpayment);
  const paidLabel = joinDetails(
    t('printing.ticket.paid'),
    payment && t(`printing.methods.${payment.method}`),
  );
  const totalLabel = ticket.status === 'sold' ? paidLabel : t('printing.ticket.amountDue');
  return [
    createValueRow(t('printing.ticket.fare'), `${seatCount} × ${formatMoney(ticket.seatFareCents)}`, 'small'),
    createValueRow(totalLabel, formatMoney(seatCount * ticket.seatFareCents), 'strong'),
  ];
}

/** Cancelled seats are left out, with their fare. */
export function buildTicketDocument(
  context: DocumentContext,
  ticket: Ticket,
  variant: TicketVariant,
): Block[] {
  const { t, actor } = context;
  const { name: companyName, ticketFooter } = actor.company;
  const passengers = ticket.passengers.filter((passenger) => !passenger.isCancelled);
  const coach = t('printing.coach', { coachType: ticket.coachType, coachNumber: ticket.coachNumber });
  return [
    createCenteredText(companyName, 'title'),
    createCenteredText(joinDetails(ticket.routeName, coach), 'small'),
    ...buildBanners(context, ticket, variant),
    DIVIDER,
    ...buildDepartureAndSeats(context, ticket.departAt, passengers),
    buildStopRow(t('printing.ticket.from'), ticket.boardingStopName),
    buildStopRow(t('printing.ticket.to'), ticket.droppingStopName),
    DIVIDER,
    ...passengers.map(buildPassengerRow),
    DIVIDER,
    ...buildFareRows(context, ticket, passengers.length),
    DIVIDER,
    createCenteredText(t('printing.pnr'), 'small'),
    createCenteredText(formatPnr(ticket.pnr), 'display'),
    { type: 'qrCode', text: ticket.pnr },
    ...(ticketFooter === '' ? [] : [createCenteredText(ticketFooter, 'small')]),
    ...buildPrintDetails(context),
  ];
}
