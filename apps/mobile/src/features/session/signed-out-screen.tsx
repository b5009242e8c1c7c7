import { StatusBar } from 'expo-status-bar';
import BusFront from 'lucide-react-native/icons/bus-front';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII, SPACING, useColors } from '../../ui/theme';

const COMPACT_WINDOW_HEIGHT = 680;
// Keeps the submit button visible below the focused field.
const KEYBOARD_CLEARANCE = 96;
const ROUTE_STOP_COLORS = ['accent', 'accent', 'accent', 'brandMuted'] as const;

function RouteIllustration(): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.route}>
      {ROUTE_STOP_COLORS.map((color, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.routeLeg, { backgroundColor: colors[color] }]} />}
          <View style={[styles.routeStop, { borderColor: colors[color] }]} />
        </Fragment>
      ))}
    </View>
  );
}

interface SignedOutScreenProps {
  title: string;
  /** Shown beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of the screens before sign-in: the brand above, a form below. */
export function SignedOutScreen({ title, action, children }: SignedOutScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.scrollContent}
      >
        <Column gap="lg" style={[styles.column, styles.brand, isCompact && styles.compactBrand]}>
          <View style={styles.logo}>
            <Icon icon={BusFront} color="ink" size={30} />
          </View>
          <Text variant={isCompact ? 'heading' : 'display'} color="onBrand" style={styles.appName}>
            {t('session.appName')}
          </Text>
          {!isCompact && <RouteIllustration />}
        </Column>
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <Column gap="md" style={styles.column}>
            <Row>
              <Text role="heading" variant="heading" isFlexible>
                {title}
              </Text>
              {action}
            </Row>
            {children}
          </Column>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  scrollContent: { flexGrow: 1 },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: SPACING.xl },
  brand: { flexGrow: 1, justifyContent: 'center' },
  compactBrand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' },
  logo: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.accent,
  },
  appName: { flexShrink: 1, maxWidth: 280 },
  route: { flexDirection: 'row', alignItems: 'center' },
  routeLeg: { flex: 1, height: 3 },
  routeStop: { width: 16, height: 16, borderWidth: 3, borderRadius: RADII.pill },
  panel: {
    flexGrow: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
}));
