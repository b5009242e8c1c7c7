import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { DataTimeProvider } from './data-time';
import { Column, Row } from './layout';
import { goBack } from './navigation';
import { StatusBanner } from './status-banner';
import { Text } from './text';
import { CONTENT_WIDTH_STYLE, createStyles, SPACING } from './theme';
import { useRefreshControl } from './use-refresh-control';

const FooterHeightContext = createContext(0);

export const SCREEN_PADDING_STYLE: ViewStyle = {
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.sm,
  paddingBottom: SPACING.xl,
};

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  headerAccessory?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A ScreenContent, a list, or a QueryView around one of them. */
  children: ReactNode;
}

function ScreenHeader({ title, subtitle, isTab, headerAccessory }: Omit<ScreenProps, 'children'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />}
      <Column isFlexible>
        <Text role="heading" variant={isTab ? 'title' : 'bodyStrong'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {headerAccessory}
    </Row>
  );
}

export function Screen({ footer, children, ...headerProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = headerProps.isTab ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader {...headerProps} />
      <DataTimeProvider>
        <StatusBanner />
        <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>
          <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
        </View>
      </DataTimeProvider>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            style={styles.footerContent}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

interface ScreenContentProps {
  /** Turns on pull to refresh. */
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** A screen's scrolling body. It keeps the focused field above the keyboard and the footer. */
export function ScreenContent({ onRefresh, children }: ScreenContentProps): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={use(FooterHeightContext) + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={useRefreshControl(onRefresh)}
    >
      <Column gap="md">{children}</Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { ...CONTENT_WIDTH_STYLE, minHeight: 56, paddingLeft: SPACING.xs, paddingRight: SPACING.lg },
  tabHeader: { paddingLeft: SPACING.lg },
  body: { ...CONTENT_WIDTH_STYLE, flex: 1 },
  content: SCREEN_PADDING_STYLE,
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  footerContent: {
    ...CONTENT_WIDTH_STYLE,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
