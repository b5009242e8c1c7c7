import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { FieldError } from './field';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox';
  isFlexible?: boolean;
}

export function Chip({ label, isSelected, onPress, icon, role = 'radio', isFlexible }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isFlexible && styles.flexible]}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="detailStrong" color={color} align="center" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoiceGroupProps<Value> {
  /** Spoken by screen readers. */
  label: string;
  choices: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | null;
  onChange: (value: Value) => unknown;
  error?: string;
}

/** One choice out of a few, side by side. */
export function ChoiceGroup<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  error,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <Column gap="xs">
      <Row role="radiogroup" aria-label={label} align="stretch">
        {choices.map((choice) => (
          <Chip
            key={choice.value}
            label={choice.label}
            icon={choice.icon}
            isSelected={choice.value === value}
            onPress={() => void onChange(choice.value)}
            isFlexible
          />
        ))}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  flexible: { flex: 1, paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1, maxWidth: 220 },
}));
