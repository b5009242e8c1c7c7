import type { LayoutCell, Seat, SeatMap } from '@bus/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Column, Row } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { type CartState, selectCartSeatNumbers } from './cart-slice';
import { CoachGrid, SteeringWheel } from './coach-grid';
import { getSeatAppearance, type SeatAppearance, SeatTile } from './seat-tile';

const LEGEND_APPEARANCES: SeatAppearance[] = ['free', 'sold', 'held', 'booked', 'blocked', 'freed'];

const SKELETON_LAYOUT = {
  rowCount: 8,
  columnCount: 5,
  cells: Array.from({ length: 40 }, (_, index): LayoutCell => ({
    type: index % 5 === 2 ? 'aisle' : 'seat',
    seatNumber: null,
  })),
};

const SeatButton = memo(function SeatButton({
  seat,
  onPress,
}: {
  seat: Seat;
  onPress: (seat: Seat) => void;
}): ReactNode {
  const { t } = useTranslation();
  const isSelected = useSelector((state: { cart: CartState }) =>
    selectCartSeatNumbers(state).includes(seat.seatNumber),
  );
  const appearance = isSelected ? 'selected' : getSeatAppearance(seat);
  const label = t('seatMap.seatLabel', {
    seatNumber: seat.seatNumber,
    status: t(`seatMap.appearances.${appearance}`),
  });
  return (
    <Touchable aria-label={label} onPress={() => onPress(seat)}>
      <SeatTile appearance={appearance} seatNumber={seat.seatNumber} />
    </Touchable>
  );
});

function SeatLegend({ seats }: { seats: Seat[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row canWrap gap="xs" style={{ width: '100%', maxWidth: 328, alignSelf: 'center' }}>
      {LEGEND_APPEARANCES.map((appearance) => (
        <Row key={appearance} style={{ minWidth: '32%', gap: 6 }}>
          <SeatTile appearance={appearance} />
          <Text variant="caption" color="secondaryText">
            {t(`seatMap.appearances.${appearance}`)}{' '}
            {seats.filter((seat) => getSeatAppearance(seat) === appearance).length}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

interface SeatGridProps {
  seatMap: Pick<SeatMap, 'layout' | 'seats'>;
  /** Must keep its identity between renders, or every seat re-renders with the grid. */
  onSeatPress: (seat: Seat) => void;
}

/** The legend and the seats. The seats in the cart show as selected. */
export function SeatGrid({ seatMap: { layout, seats }, onSeatPress }: SeatGridProps): ReactNode {
  function renderCell(cell: LayoutCell): ReactNode {
    if (cell.type === 'driver') return <SteeringWheel />;
    if (cell.type === 'blocked') return <SeatTile appearance="blocked" seatNumber={cell.seatNumber ?? ''} />;
    const seat = seats.find(({ seatNumber }) => seatNumber === cell.seatNumber);
    return seat && <SeatButton seat={seat} onPress={onSeatPress} />;
  }

  return (
    <>
      <SeatLegend seats={seats} />
      <CoachGrid layout={layout} renderCell={renderCell} />
    </>
  );
}

export function SeatGridSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" align="center" accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width={280} height={44} />
      <CoachGrid
        layout={SKELETON_LAYOUT}
        renderCell={(cell) => cell.type === 'seat' && <Skeleton height={MIN_TOUCH_SIZE} />}
      />
    </Column>
  );
}
