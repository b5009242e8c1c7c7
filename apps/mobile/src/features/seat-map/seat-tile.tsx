import type { Seat, SeatStatus } from '@bus/contract';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { type ColorName, MIN_TOUCH_SIZE, RADII, useColors } from '../../ui/theme';

export type SeatAppearance = SeatStatus | 'freed' | 'selected';

interface SeatStyle {
  fill: ColorName;
  edge: ColorName;
  text: ColorName;
  icon?: LucideIcon;
}

// Each appearance has its own icon, so that seats can be told apart without colour.
const SEAT_STYLES: Record<SeatAppearance, SeatStyle> = {
  free: { fill: 'surface', edge: 'outline', text: 'text' },
  freed: { fill: 'surface', edge: 'outline', text: 'text', icon: Undo2 },
  selected: { fill: 'primary', edge: 'primaryShade', text: 'onPrimary', icon: Check },
  held: { fill: 'warningTint', edge: 'warningOutline', text: 'warning', icon: Clock },
  booked: { fill: 'bookedTint', edge: 'bookedOutline', text: 'booked', icon: Bookmark },
  sold: { fill: 'divider', edge: 'divider', text: 'secondaryText', icon: UserRound },
  blocked: { fill: 'background', edge: 'divider', text: 'secondaryText', icon: Ban },
};

const SEAT_SHAPE = { height: MIN_TOUCH_SIZE, borderRadius: RADII.field, borderBottomWidth: 4 };
const LEGEND_SHAPE = { width: 20, height: 20, borderRadius: 6, borderBottomWidth: 2 };

export function getSeatAppearance(seat: Seat): SeatAppearance {
  return seat.status === 'free' && seat.wasCancelled ? 'freed' : seat.status;
}

/** A seat's picture. Without a `seatNumber` it is the small sample of the legend. */
export function SeatTile({
  appearance,
  seatNumber,
}: {
  appearance: SeatAppearance;
  seatNumber?: string;
}): ReactNode {
  const colors = useColors();
  const { fill, edge, text, icon } = SEAT_STYLES[appearance];
  return (
    <View
      style={[
        {
          alignItems: 'center',
          justifyContent: 'center',
          borderWidth: 1,
          borderColor: colors[edge],
          backgroundColor: colors[fill],
        },
        seatNumber === undefined ? LEGEND_SHAPE : SEAT_SHAPE,
      ]}
    >
      {seatNumber ? (
        <Text variant="captionStrong" color={text} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {seatNumber}
        </Text>
      ) : null}
      {icon && <Icon icon={icon} color={text} size={seatNumber === undefined ? 11 : 14} />}
    </View>
  );
}
