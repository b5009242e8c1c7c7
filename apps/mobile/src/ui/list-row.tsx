import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles, RADII, SPACING } from './theme';
import { Touchable } from './touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function RowContent({ title, subtitle, leading, trailing }: RowContentProps): ReactNode {
  return (
    <>
      {leading}
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
}

/** A row of a List or a ListCard. With `onPress` and no `trailing` content it ends in a chevron. */
export function ListRow({ onPress, ...content }: RowContentProps & { onPress?: () => void }): ReactNode {
  const styles = useStyles();
  if (onPress === undefined) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent
        {...content}
        trailing={content.trailing ?? <Icon icon={ChevronRight} color="secondaryText" />}
      />
    </Touchable>
  );
}

/** One option of a picker. */
export function OptionRow({
  isSelected,
  onPress,
  ...content
}: RowContentProps & { isSelected: boolean; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, styles.option, isSelected && styles.selected]}
    >
      <RowContent {...content} />
      {isSelected && <Icon icon={Check} color="primary" />}
    </Touchable>
  );
}

/** A label with its figure. The total of a sum is the largest. */
export function AmountRow({
  label,
  value,
  isTotal = false,
}: {
  label: string;
  value: string;
  isTotal?: boolean;
}): ReactNode {
  return (
    <Row accessible aria-label={`${label} ${value}`}>
      <Text variant={isTotal ? 'bodyStrong' : 'detail'} color={isTotal ? 'text' : 'secondaryText'} isFlexible>
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'detailStrong'} isNumeric>
        {value}
      </Text>
    </Row>
  );
}

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <Row style={{ marginTop: SPACING.xs }}>
      <Text role="heading" variant="bodyStrong" isFlexible>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  option: { borderRadius: RADII.field, borderWidth: 1, borderColor: colors.divider },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
