// The rules of docs/rules as in-memory objects. This file imports nothing from the server.
// Times are minutes since the start of the simulation.

export const STOP_OFFSETS_MINUTES = [0, 135, 330];
export const SEGMENTS = [
  { fromIndex: 0, toIndex: 2 },
  { fromIndex: 0, toIndex: 1 },
  { fromIndex: 1, toIndex: 2 },
];
const SEAT_NUMBERS = ['A1', 'A2', 'A3', 'A4', 'B1', 'B2', 'B3', 'B4', 'C1', 'C2', 'C3', 'C4'];
/** `faresCents` has one fare for each of `SEGMENTS`. The amounts are odd, so that fees need rounding. */
export const LAYOUTS = [
  { name: 'Large', seatNumbers: SEAT_NUMBERS, faresCents: [50_035, 30_001, 20_999] },
  { name: 'Small', seatNumbers: SEAT_NUMBERS.slice(0, 8), faresCents: [70_001, 25_055, 33_333] },
];
export const CANCEL_RULES = [
  { minHoursBeforeDeparture: 6, feePercent: 10 },
  { minHoursBeforeDeparture: 2, feePercent: 35 },
];
export const HOLD_MINUTES = 10;
export const CHARGE_MINUTES = 15;
export const CUTOFF_MINUTES = 120;
const SETTLEMENT_GRACE_MINUTES = 2;

export function createModel() {
  return { now: 0, trips: [], tickets: [], charges: [], centsByAccount: {} };
}

export function getExpectedTime(trip, stopIndex) {
  return trip.departAt + STOP_OFFSETS_MINUTES[stopIndex] + trip.delaysMinutes[stopIndex];
}

export function getDepartureTime({ trip, segment }) {
  return getExpectedTime(trip, segment.fromIndex);
}

export function isOnSale(model, { trip, segment }) {
  return trip.cancelledAt === null && model.now <= getDepartureTime({ trip, segment });
}

export function isBookingOpen(model, ticket) {
  return model.now < getDepartureTime(ticket) - CUTOFF_MINUTES;
}

export function isUnpaid(ticket) {
  return ticket.status === 'held' || ticket.status === 'booked';
}

export function isActive(model, ticket) {
  return ticket.status === 'sold' || (isUnpaid(ticket) && model.now < ticket.expiresAt);
}

export function isIssued(model, ticket) {
  return isActive(model, ticket) && ticket.status !== 'held';
}

export function isOwnHold(model, ticket, userId) {
  return isActive(model, ticket) && ticket.status === 'held' && ticket.ownerId === userId;
}

export function isDisrupted({ status, trip, segment }) {
  return (
    status === 'sold' &&
    trip.cancelledAt !== null &&
    trip.cancelledAt <= getExpectedTime(trip, segment.toIndex)
  );
}

function listOverlappingTickets(model, { trip, segment }) {
  return model.tickets.filter(
    (ticket) =>
      ticket.trip === trip &&
      ticket.segment.fromIndex < segment.toIndex &&
      segment.fromIndex < ticket.segment.toIndex,
  );
}

export function listFreeSeats(model, { trip, segment }) {
  const occupiedSeatNumbers = listOverlappingTickets(model, { trip, segment })
    .filter((ticket) => isActive(model, ticket))
    .flatMap((ticket) => ticket.seatNumbers);
  return trip.layout.seatNumbers.filter((seatNumber) => !occupiedSeatNumbers.includes(seatNumber));
}

/** Gives `seatNumbers` to `ticket`. An expired ticket that had one of them can no longer be completed by a payment. */
export function assignSeats(model, ticket, seatNumbers) {
  ticket.seatNumbers = seatNumbers;
  for (const other of listOverlappingTickets(model, ticket)) {
    const hasSameSeat = other.seatNumbers.some((seatNumber) => seatNumbers.includes(seatNumber));
    if (other !== ticket && hasSameSeat) other.hasLostSeat = true;
  }
}

export function recordMoney(model, { userId, method, amountCents }) {
  const account = `${userId} ${method}`;
  model.centsByAccount[account] = (model.centsByAccount[account] ?? 0) + amountCents;
}

export function listPendingCharges(model, ticket) {
  return model.charges.filter(
    (charge) => charge.status === 'pending' && [charge.ticket, charge.oldTicket].includes(ticket),
  );
}

export function expirePendingCharges(model, ticket) {
  for (const charge of listPendingCharges(model, ticket)) charge.status = 'expired';
}

export function completeSale(model, ticket, payment) {
  const { method, amountCents } = payment;
  expirePendingCharges(model, ticket);
  recordMoney(model, payment);
  ticket.refundableCentsByMethod[method] = (ticket.refundableCentsByMethod[method] ?? 0) + amountCents;
  ticket.status = 'sold';
}

/** Splits `totalCents` over the ticket's payment methods, oldest first, and returns the new refunds. */
function addDueRefunds(ticket, totalCents) {
  const refunds = [];
  let remainingCents = totalCents;
  for (const [method, refundableCents] of Object.entries(ticket.refundableCentsByMethod)) {
    const amountCents = Math.min(remainingCents, refundableCents);
    if (amountCents > 0) refunds.push({ method, amountCents, status: 'due' });
    ticket.refundableCentsByMethod[method] -= amountCents;
    remainingCents -= amountCents;
  }
  ticket.refunds.push(...refunds);
  return refunds;
}

export function calculateRefundCents(model, ticket, seatCount) {
  if (ticket.status !== 'sold') return 0;
  const fareCents = ticket.seatFareCents * seatCount;
  if (isDisrupted(ticket)) return fareCents;

  const remainingHours = (getDepartureTime(ticket) - model.now) / 60;
  const rule = CANCEL_RULES.find((candidate) => candidate.minHoursBeforeDeparture <= remainingHours);
  return fareCents - Math.round((fareCents * (rule?.feePercent ?? 100)) / 100);
}

/** Returns the refunds that become due. */
export function cancelSeats(model, ticket, seatNumbers) {
  const refunds = addDueRefunds(ticket, calculateRefundCents(model, ticket, seatNumbers.length));
  expirePendingCharges(model, ticket);
  if (seatNumbers.length === ticket.seatNumbers.length) ticket.status = 'cancelled';
  else ticket.seatNumbers = ticket.seatNumbers.filter((seatNumber) => !seatNumbers.includes(seatNumber));
  return refunds;
}

export function canReschedule(model, oldTicket, hold, cutoffMinutes = CUTOFF_MINUTES) {
  if (!isIssued(model, oldTicket) || oldTicket.seatNumbers.length !== hold.seatNumbers.length) return false;
  if (isDisrupted(oldTicket)) return true;
  return (
    isOnSale(model, oldTicket) &&
    !oldTicket.isReplacement &&
    model.now <= getDepartureTime(oldTicket) - cutoffMinutes
  );
}

function calculateNewSeatFareCents(oldTicket, hold) {
  return isDisrupted(oldTicket) ? Math.min(oldTicket.seatFareCents, hold.seatFareCents) : hold.seatFareCents;
}

export function calculateDifferenceCents(oldTicket, hold) {
  if (oldTicket.status !== 'sold') return 0;
  return (calculateNewSeatFareCents(oldTicket, hold) - oldTicket.seatFareCents) * hold.seatNumbers.length;
}

/** A higher fare also needs `completeSale`. */
export function replaceTicket(model, oldTicket, hold) {
  const differenceCents = calculateDifferenceCents(oldTicket, hold);
  expirePendingCharges(model, oldTicket);
  expirePendingCharges(model, hold);
  Object.assign(hold, {
    status: oldTicket.status,
    isReplacement: true,
    seatFareCents: calculateNewSeatFareCents(oldTicket, hold),
    expiresAt: getDepartureTime(hold) - CUTOFF_MINUTES,
    refundableCentsByMethod: oldTicket.refundableCentsByMethod,
  });
  oldTicket.status = 'rescheduled';
  if (differenceCents < 0) addDueRefunds(hold, -differenceCents);
}

/** False if paying `charge` now is an overpayment. */
export function canCompleteCharge(model, { ticket, oldTicket, amountCents, status }) {
  const graceMinutes = status === 'pending' ? SETTLEMENT_GRACE_MINUTES : 0;
  const ownsSeats = isUnpaid(ticket) && model.now < ticket.expiresAt + graceMinutes && !ticket.hasLostSeat;
  if (!ownsSeats || !isOnSale(model, ticket)) return false;
  if (oldTicket === undefined) return amountCents === ticket.seatFareCents * ticket.seatNumbers.length;
  return (
    ticket.status === 'held' &&
    canReschedule(model, oldTicket, ticket, 0) &&
    amountCents === calculateDifferenceCents(oldTicket, ticket)
  );
}
