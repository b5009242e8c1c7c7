import type { CoachLayout, Trip } from '@bus/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { LinkButton } from '../../ui/button';
import { ListCard } from '../../ui/layout';
import { ListRow, SectionHeader } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { formatStopRange } from '../departures/format-trip';
import { NewSeatSheet } from './new-seat-sheet';
import { assignRemainingSeats, listAvailableSeatNumbers, type SeatMove } from './seat-assignments';

function getMoveKey(move: SeatMove): string {
  return `${move.ticketId}:${move.seatNumber}`;
}

interface SeatMoveListProps {
  trip: Trip;
  layout: CoachLayout;
  moves: SeatMove[];
  onChange: (moves: SeatMove[]) => unknown;
}

/** The passengers whose seats `layout` lacks, each with a picker for the new seat. */
export function SeatMoveList({ trip, layout, moves, onChange }: SeatMoveListProps): ReactNode {
  const { t } = useTranslation();
  const [openMoveKey, setOpenMoveKey] = useState<string | null>(null);
  const openMove = moves.find((move) => getMoveKey(move) === openMoveKey);
  const unassignedMoves = moves.filter((move) => move.newSeatNumber === undefined);
  const hasTooFewSeats = unassignedMoves.some((move) => listAvailableSeatNumbers(moves, move).length === 0);

  function selectSeat(newSeatNumber: string | undefined): void {
    onChange(moves.map((move) => (move === openMove ? { ...move, newSeatNumber } : move)));
    setOpenMoveKey(null);
  }

  if (moves.length === 0)
    return <Notice tone="success" icon={CircleCheck} message={t('disruptions.coach.keepsSeats')} />;
  return (
    <>
      <SectionHeader
        title={t('disruptions.coach.displaced', { count: moves.length })}
        action={
          unassignedMoves.length > 0 && (
            <LinkButton
              label={t('disruptions.coach.assignAll')}
              onPress={() => onChange(assignRemainingSeats(moves))}
            />
          )
        }
      />
      {hasTooFewSeats && <Notice tone="danger" message={t('disruptions.coach.tooFewSeats')} />}
      <ListCard>
        {moves.map((move) => (
          <ListRow
            key={getMoveKey(move)}
            title={move.passengerName ?? t('disruptions.coach.hold')}
            subtitle={formatStopRange(trip, move)}
            leading={<Badge label={move.seatNumber} />}
            trailing={
              move.newSeatNumber === undefined ? (
                <Badge tone="warning" label={t('disruptions.coach.chooseSeat')} />
              ) : (
                <Badge tone="success" icon={ArrowRight} label={move.newSeatNumber} />
              )
            }
            onPress={() => setOpenMoveKey(getMoveKey(move))}
          />
        ))}
      </ListCard>
      {openMove && (
        <NewSeatSheet
          layout={layout}
          move={openMove}
          availableSeatNumbers={listAvailableSeatNumbers(moves, openMove)}
          onSelect={selectSeat}
          onClose={() => setOpenMoveKey(null)}
        />
      )}
    </>
  );
}
