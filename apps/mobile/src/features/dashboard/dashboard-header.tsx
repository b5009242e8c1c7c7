import type { DashboardQuery } from '@bus/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/format';
import { useActor } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PrinterSettingsButton } from '../printing/printer-settings-button';

interface DashboardHeaderProps {
  scope: DashboardQuery['scope'];
  /** Omitted for a user who sees only their own figures. */
  onScopeChange?: (scope: DashboardQuery['scope']) => void;
}

export function DashboardHeader({ scope, onScopeChange }: DashboardHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, company, counter } = useActor();
  const today = useToday();
  return (
    <Row style={styles.target}>
      <Column isFlexible>
        <Text role="heading" variant="bodyStrong" color="onBrand" numberOfLines={1}>
          {counter?.name ?? user.displayName}
        </Text>
        <Text variant="caption" color="onBrandSecondary" numberOfLines={2}>
          {company.name} · {formatDate(today)}
        </Text>
      </Column>
      {onScopeChange && (
        <Touchable
          aria-label={t(`dashboard.switchScope.${scope}`)}
          onPress={() => onScopeChange(scope === 'own' ? 'company' : 'own')}
          style={styles.target}
        >
          <Row gap="xs" style={styles.scope}>
            <Icon icon={ArrowLeftRight} color="onBrand" size={14} />
            <Text variant="captionStrong" color="onBrand">
              {t(`dashboard.scopes.${scope}`)}
            </Text>
          </Row>
        </Touchable>
      )}
      <PrinterSettingsButton />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  scope: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.brandMuted,
  },
}));
