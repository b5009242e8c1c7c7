import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII, SPACING } from '../../ui/theme';

/** Confirms the sale that just happened, with the change that the agent owes the passenger. */
export function ChangeBanner({ changeCents }: { changeCents: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  return (
    <Row accessible role="alert" gap="md" style={styles.banner}>
      <Icon icon={CircleCheckBig} color="success" size={22} />
      <Text variant="bodyStrong" color="success" isFlexible>
        {t(changeCents > 0 ? 'tickets.giveChange' : 'tickets.saleComplete')}
      </Text>
      {changeCents > 0 && (
        <Text variant="title" color="success" isNumeric>
          {formatMoney(changeCents)}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.successTint,
  },
}));
