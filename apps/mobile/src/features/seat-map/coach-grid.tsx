import type { CoachLayout, LayoutCell } from '@bus/contract';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '../../ui/icon';
import { Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING, useColors } from '../../ui/theme';

const COACH_PADDING = SPACING.lg;
const COACH_BORDER_WIDTH = 2;

export function SteeringWheel(): ReactNode {
  return (
    <Svg
      width={28}
      height={28}
      viewBox="0 0 24 24"
      fill="none"
      stroke={useColors().secondaryText}
      strokeWidth={1.7}
      style={{ alignSelf: 'center' }}
    >
      <Circle cx={12} cy={12} r={10} />
      <Circle cx={12} cy={12} r={2.5} />
      <Path d="M2.2 10.5 9.5 12M21.8 10.5 14.5 12M12 14.5V22" />
    </Svg>
  );
}

interface CoachGridProps {
  layout: Pick<CoachLayout, 'rowCount' | 'columnCount' | 'cells'>;
  renderCell: (cell: LayoutCell, cellIndex: number) => ReactNode;
}

/** The outline of a coach with its cells, row by row. A layout without a driver cell gets a drawn cab. */
export function CoachGrid({
  layout: { rowCount, columnCount, cells },
  renderCell,
}: CoachGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const gridWidth = columnCount * (MIN_TOUCH_SIZE + SPACING.sm) - SPACING.sm;
  return (
    <View style={[styles.coach, { maxWidth: gridWidth + 2 * (COACH_PADDING + COACH_BORDER_WIDTH) }]}>
      {!cells.some((cell) => cell.type === 'driver') && (
        <>
          <Row style={styles.cab}>
            <Icon icon={DoorOpen} color="secondaryText" />
            <Text variant="caption" color="secondaryText" numberOfLines={1} isFlexible>
              {t('seatMap.door')}
            </Text>
            <SteeringWheel />
          </Row>
          <Divider />
        </>
      )}
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} gap={columnCount > 5 ? 'xs' : 'sm'}>
          {cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map((cell, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {renderCell(cell, rowIndex * columnCount + columnIndex)}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  coach: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: COACH_PADDING,
    borderWidth: COACH_BORDER_WIDTH,
    borderColor: colors.divider,
    borderRadius: RADII.sheet,
    borderTopLeftRadius: 44,
    borderTopRightRadius: 44,
    backgroundColor: colors.surface,
  },
  cab: { paddingHorizontal: 10 },
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
