import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../button';
import { SPACING } from '../theme';
import { FormTextField, type FormTextFieldProps } from './form-text-field';

export function FormPasswordField(props: FormTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon={Lock}
      autoCapitalize="none"
      secureTextEntry={!isVisible}
      accessory={
        <View style={{ marginRight: -SPACING.md }}>
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            color="secondaryText"
            label={t(isVisible ? 'session.hidePassword' : 'session.showPassword')}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}
