import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './button';
import { TextField } from './text-field';
import { SPACING } from './theme';

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <View style={{ marginRight: -SPACING.md }}>
      <IconButton
        icon={X}
        color="secondaryText"
        label={t('common.clear')}
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      {...props}
      isCompact
      icon={Search}
      returnKeyType="search"
      autoCapitalize="none"
      maxLength={MAX_QUERY_LENGTH}
      accessory={props.value !== '' && clearButton}
    />
  );
}
