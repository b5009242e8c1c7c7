import { type CoachLayout, type CoachLayoutInput, hasCompleteGrid, listSeatNumbers } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { createValidationError } from '../../../errors';
import { getCoachLayout, updateCoachLayout } from '../../catalog/coach-layouts';
import { assertNotInUse } from '../record-in-use';
import { hasOccupiedSeatOutside, listBlockingTrips, lockTrips, selectUnfinishedTrips } from '../trip-usage';

export async function editCoachLayout(
  context: ActorTransactionContext,
  layoutId: string,
  changes: Partial<CoachLayoutInput>,
): Promise<CoachLayout> {
  const { db, actor, clock } = context;
  const oldLayout = await getCoachLayout(db, actor.company.id, layoutId);
  const layout = { ...oldLayout, ...changes };
  if (!hasCompleteGrid(layout)) {
    throw createValidationError(
      'cells',
      `length (${layout.cells.length}) must equal rowCount (${layout.rowCount}) × columnCount (${layout.columnCount})`,
    );
  }

  const seatNumbers = listSeatNumbers(layout.cells);
  const isSeatRemoved = listSeatNumbers(oldLayout.cells).some(
    (seatNumber) => !seatNumbers.includes(seatNumber),
  );
  if (isSeatRemoved) {
    const trips = selectUnfinishedTrips(context).where('trip.layoutId', '=', layoutId);
    await lockTrips(trips);
    const affectedTrips = trips.where(hasOccupiedSeatOutside(seatNumbers, clock.now()));
    assertNotInUse(
      `Coach layout (${layoutId})`,
      await listBlockingTrips(context, affectedTrips),
      'seatsTaken',
    );
  }

  await updateCoachLayout(db, layoutId, layout);
  return { ...layout, seatCount: seatNumbers.length };
}
