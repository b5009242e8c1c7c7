import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { type ColorName, MIN_TOUCH_SIZE, RADII, SPACING, useColors } from './theme';
import { Touchable } from './touchable';
import { useExclusivePress } from './use-exclusive-press';

type ButtonVariant = 'filled' | 'tinted' | 'plain' | 'danger' | 'dangerTinted';

const VARIANT_COLORS: Record<ButtonVariant | 'disabled', { foreground: ColorName; background?: ColorName }> =
  {
    filled: { foreground: 'onPrimary', background: 'primary' },
    tinted: { foreground: 'primary', background: 'primaryTint' },
    plain: { foreground: 'primary' },
    danger: { foreground: 'onPrimary', background: 'danger' },
    dangerTinted: { foreground: 'danger', background: 'dangerTint' },
    disabled: { foreground: 'secondaryText', background: 'divider' },
  };

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a Row. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isLoading = false,
  isDisabled = false,
  isFlexible,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const handlePress = useExclusivePress(onPress);
  const { foreground, background } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isFlexible && styles.flexible,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface LinkButtonProps {
  label: string;
  onPress: () => unknown;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

/** A text action beside a heading. Its touch target is full-size without making the row taller. */
export function LinkButton({ label, onPress, icon, accessibilityLabel = label }: LinkButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => void onPress()} style={styles.link}>
      {icon && <Icon icon={icon} color="primary" size={16} />}
      <Text variant="detailStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  background?: ColorName;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  isLoading = false,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const handlePress = useExclusivePress(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={handlePress}
      style={[styles.iconButton, background && { backgroundColor: colors[background] }]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon icon={icon} color={color} size={22} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
