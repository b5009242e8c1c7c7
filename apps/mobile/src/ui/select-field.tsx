import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Field, useFieldBoxStyles } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps {
  label: string;
  /** The chosen value in the user's words. */
  value: string | undefined;
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({ label, value, icon, hint, error, onPress }: SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const text = value ?? t('common.choose');
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={[boxStyles.box, error !== undefined && boxStyles.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        {icon && <Icon icon={icon} color="secondaryText" />}
        <Text color={value === undefined ? 'secondaryText' : 'text'} numberOfLines={2} isFlexible>
          {text}
        </Text>
        <Icon icon={ChevronDown} color="secondaryText" size={18} />
      </Touchable>
    </Field>
  );
}
