import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';

const MAX_DISPLAY_LENGTH = 11;

/** A screen's main amount, in the largest size that fits a card on a narrow screen. */
export function HeadlineAmount({ amount, color }: { amount: string; color?: ColorName }): ReactNode {
  return (
    <Text
      variant={amount.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
      color={color}
      isNumeric
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {amount}
    </Text>
  );
}
