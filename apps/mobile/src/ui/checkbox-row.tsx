import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createStyles, RADII, SPACING } from './theme';
import { Touchable } from './touchable';

interface CheckboxRowProps {
  label: string;
  /** Explains the choice or, when the row is disabled, says why. */
  hint?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  trailing?: ReactNode;
  onChange: (isChecked: boolean) => unknown;
}

export function CheckboxRow({
  label,
  hint,
  isChecked,
  isDisabled = false,
  trailing,
  onChange,
}: CheckboxRowProps): ReactNode {
  const styles = useStyles();
  const isHighlighted = isChecked && !isDisabled;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => void onChange(!isChecked)}
      style={[styles.row, isHighlighted && styles.checked]}
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        color={isHighlighted ? 'primary' : 'secondaryText'}
        size={22}
      />
      <Column isFlexible>
        <Text variant="detailStrong" color={isDisabled ? 'secondaryText' : 'text'}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )}
      </Column>
      {trailing}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
