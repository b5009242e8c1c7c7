import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { getErrorMessage } from '../api/api-error';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { CONTENT_WIDTH_STYLE, createStyles, MIN_TOUCH_SIZE, RADII, SPACING } from './theme';

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
}

export function showWarningToast(message: string): void {
  Toast.show({ type: 'error', text1: message });
}

export function showErrorToast(error: unknown): void {
  showWarningToast(getErrorMessage(error));
}

function ToastContent({
  message,
  isSuccess,
}: {
  message: string | undefined;
  isSuccess: boolean;
}): ReactNode {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={styles.frame}>
      <Row style={styles.toast}>
        <Icon icon={isSuccess ? CircleCheck : CircleAlert} color={isSuccess ? 'onBrand' : 'accent'} />
        <Text role="alert" aria-live="polite" variant="detailStrong" color="onBrand" isFlexible>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastContent message={text1} isSuccess />,
  error: ({ text1 }) => <ToastContent message={text1} isSuccess={false} />,
};

export function ToastHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

const useStyles = createStyles((colors) => ({
  // A toast covers the screen's title only: the back button is beside it, and the change to give is below it.
  frame: {
    ...CONTENT_WIDTH_STYLE,
    paddingLeft: MIN_TOUCH_SIZE + SPACING.xs,
    paddingRight: SPACING.sm,
    pointerEvents: 'none',
  },
  toast: {
    padding: 14,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.brandMuted,
    backgroundColor: colors.brand,
  },
}));
