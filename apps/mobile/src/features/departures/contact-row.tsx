import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { showWarningToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';

interface ContactRowProps {
  name: string;
  phone: string;
  subtitle: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A passenger in a ListCard, with a button that calls them. */
export function ContactRow({
  name,
  phone,
  subtitle,
  leading,
  trailing,
  accessibilityLabel,
  onPress,
}: ContactRowProps): ReactNode {
  const { t } = useTranslation();

  // Many POS terminals and tablets have no dialer, and openURL rejects there.
  function callPassenger(): void {
    Linking.openURL(`tel:${phone}`).catch(() => showWarningToast(t('departures.cannotCall', { phone })));
  }

  return (
    <Row style={styles.row}>
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.content}>
        {leading}
        <Column isFlexible>
          <Text variant="detailStrong">{name}</Text>
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        </Column>
        {trailing}
      </Touchable>
      <IconButton
        icon={Phone}
        color="primary"
        label={t('departures.call', { name })}
        onPress={callPassenger}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
