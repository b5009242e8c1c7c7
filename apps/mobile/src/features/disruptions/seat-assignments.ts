import { type DisplacedSeat, findSeatAssignment, type SeatAssignment } from '@bus/contract';

/** A displaced seat with the seat chosen for it, if any. */
export interface SeatMove extends DisplacedSeat {
  newSeatNumber: string | undefined;
}

/** Applies `assignments` to the displaced seats, except an assignment whose seat has since been taken. */
export function listSeatMoves(displacedSeats: DisplacedSeat[], assignments: SeatAssignment[]): SeatMove[] {
  return displacedSeats.map((seat) => {
    const chosenSeatNumber = findSeatAssignment(assignments, seat)?.newSeatNumber;
    return {
      ...seat,
      newSeatNumber: seat.freeSeatNumbers.find((seatNumber) => seatNumber === chosenSeatNumber),
    };
  });
}

export function convertToAssignments(moves: SeatMove[]): SeatAssignment[] {
  return moves.flatMap(({ ticketId, seatNumber, newSeatNumber }) =>
    newSeatNumber === undefined ? [] : [{ ticketId, seatNumber, newSeatNumber }],
  );
}

/** Lists the free seats of `move` that no other move takes on an overlapping segment. */
export function listAvailableSeatNumbers(moves: SeatMove[], move: SeatMove): string[] {
  const takenSeatNumbers = moves
    .filter(
      (other) =>
        other !== move && other.fromStopIndex < move.toStopIndex && move.fromStopIndex < other.toStopIndex,
    )
    .map((other) => other.newSeatNumber);
  return move.freeSeatNumbers.filter((seatNumber) => !takenSeatNumbers.includes(seatNumber));
}

/** Gives each move without a seat its first available one, starting with the moves that have the fewest. */
export function assignRemainingSeats(moves: SeatMove[]): SeatMove[] {
  const orderedMoves = moves
    .map((move) => ({ ...move }))
    .sort((left, right) => left.freeSeatNumbers.length - right.freeSeatNumbers.length);
  for (const move of orderedMoves) move.newSeatNumber ??= listAvailableSeatNumbers(orderedMoves, move)[0];
  return orderedMoves;
}
