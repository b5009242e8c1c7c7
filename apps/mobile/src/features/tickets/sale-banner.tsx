import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import { useMoneyFormatter } from '../../state/use-actor';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII, SPACING } from '../../ui/theme';

/** Confirms the sale that just happened, with the amount that the agent needs next. */
export function SaleBanner({ message, amountCents }: { message: string; amountCents?: number }): ReactNode {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  return (
    <Row accessible role="alert" gap="md" style={styles.banner}>
      <Icon icon={CircleCheckBig} color="success" size={22} />
      <Text variant="bodyStrong" color="success" isFlexible>
        {message}
      </Text>
      {amountCents !== undefined && (
        <Text variant="title" color="success" isNumeric>
          {formatMoney(amountCents)}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.successTint,
  },
}));
