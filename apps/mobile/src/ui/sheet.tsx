import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';
import { CONTENT_WIDTH_STYLE, createStyles, RADII, SPACING } from './theme';
import { useScrollToFocusedInput } from './use-scroll-to-focused-input';

const ENTER_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 48 }] } },
  animationDuration: 160,
};

interface SheetProps {
  title?: string;
  subtitle?: string;
  /** Called by the close button, the scrim and Android's back button. */
  onClose: () => void;
  /** Keeps the sheet open, so that the user sees the outcome of its request. */
  isSubmitting?: boolean;
  footer?: ReactNode;
  /** For a list that scrolls by itself: the sheet takes its full height and adds no scroll view or padding. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

/** A bottom sheet, open while it is mounted. It covers toasts, so show its errors with ErrorNotice. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isSubmitting = false,
  footer,
  isFullHeight = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useScrollToFocusedInput();

  function requestClose(): void {
    if (!isSubmitting) onClose();
  }

  return (
    <Overlay onRequestClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={requestClose} />
        <Animated.View
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom },
            isFullHeight && styles.fullHeight,
            !isMotionReduced && ENTER_ANIMATION,
          ]}
        >
          {title === undefined ? (
            <View style={styles.spacer} />
          ) : (
            <Row style={styles.header}>
              <Column isFlexible>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="detail" color="secondaryText">
                    {subtitle}
                  </Text>
                )}
              </Column>
              <IconButton icon={X} color="secondaryText" label={t('common.close')} onPress={requestClose} />
            </Row>
          )}
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              ref={scrollViewRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...CONTENT_WIDTH_STYLE,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1 },
  spacer: { height: SPACING.xl },
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
}));
