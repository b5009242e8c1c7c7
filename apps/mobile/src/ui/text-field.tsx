import type { LucideIcon } from 'lucide-react-native';
import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Field, useFieldBoxStyles } from './field';
import { Icon } from './icon';
import { MAX_FONT_SCALE, TEXT_STYLES } from './text';
import { MIN_TOUCH_SIZE, SPACING, useColors } from './theme';

export type TextInputHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shows the label as the placeholder instead of above the field. */
  isCompact?: boolean;
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  /** For a field whose message is shown elsewhere. */
  isInvalid?: boolean;
  accessory?: ReactNode;
  ref?: Ref<TextInputHandle>;
}

export function TextField({
  label,
  isCompact,
  icon,
  hint,
  error,
  isInvalid = error !== undefined,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isCompact ? undefined : label} hint={hint} error={error}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid]}>
        {icon && <Icon icon={icon} color="secondaryText" />}
        <TextInput
          aria-label={label}
          placeholder={isCompact ? label : undefined}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoCorrect={false}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 2 * MIN_TOUCH_SIZE,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    verticalAlign: 'top',
  },
});
