import { type ReportKind, reportKindSchema } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface ReportTabsProps {
  kind: ReportKind;
  onChange: (kind: ReportKind) => void;
}

/** A segmented control. Unlike a ChipRow, it shows all four reports on a narrow screen. */
export function ReportTabs({ kind, onChange }: ReportTabsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('reports.kindLabel')} style={styles.group}>
      {reportKindSchema.options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === kind}
          onPress={() => onChange(option)}
          style={[styles.segment, option === kind && styles.selected]}
        >
          <Text variant="captionStrong" color={option === kind ? 'primary' : 'text'} align="center">
            {t(`reports.kinds.${option}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: {
    flexDirection: 'row',
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
