import type { CoachLayout, LayoutCell } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Touchable } from '../../ui/touchable';
import { CoachGrid, SteeringWheel } from '../seat-map/coach-grid';
import { type SeatAppearance, SeatTile } from '../seat-map/seat-tile';
import type { SeatMove } from './seat-assignments';

interface NewSeatSheetProps {
  layout: CoachLayout;
  move: SeatMove;
  availableSeatNumbers: string[];
  /** Called with undefined to clear the choice. */
  onSelect: (newSeatNumber: string | undefined) => void;
  onClose: () => void;
}

export function NewSeatSheet({
  layout,
  move,
  availableSeatNumbers,
  onSelect,
  onClose,
}: NewSeatSheetProps): ReactNode {
  const { t } = useTranslation();

  function getAppearance(seatNumber: string): SeatAppearance {
    if (seatNumber === move.newSeatNumber) return 'selected';
    return availableSeatNumbers.includes(seatNumber) ? 'free' : 'sold';
  }

  function renderCell({ type, seatNumber }: LayoutCell): ReactNode {
    if (type === 'driver') return <SteeringWheel />;
    if (type !== 'seat' || seatNumber === null) return null;
    const appearance = getAppearance(seatNumber);
    return (
      <Touchable
        aria-label={t('seatMap.seatLabel', { seatNumber, status: t(`seatMap.appearances.${appearance}`) })}
        disabled={appearance === 'sold'}
        onPress={() => onSelect(seatNumber)}
      >
        <SeatTile appearance={appearance} seatNumber={seatNumber} />
      </Touchable>
    );
  }

  return (
    <Sheet
      title={t('disruptions.coach.seatTitle', { seatNumber: move.seatNumber })}
      subtitle={move.passengerName ?? t('disruptions.coach.hold')}
      onClose={onClose}
      footer={
        move.newSeatNumber && (
          <Button
            variant="tinted"
            label={t('disruptions.coach.clearSeat')}
            onPress={() => onSelect(undefined)}
          />
        )
      }
    >
      <CoachGrid layout={layout} renderCell={renderCell} />
    </Sheet>
  );
}
