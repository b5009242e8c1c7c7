import { getTimestampTime, type SeatMap, type Trip, type TripStop } from '@bus/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../i18n/format';
import { useMoneyFormatter } from '../../state/use-actor';
import { useToday } from '../../state/use-server-time';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { OptionRow } from '../../ui/list-row';
import { QueryFallback } from '../../ui/query-view';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatSegment, type JourneyChoice, type JourneyPoints } from './journey';
import { useListSegmentsQuery } from './seat-map-api';

interface PickerButtonProps {
  label: string;
  value: string;
  isInFooter?: boolean;
  onPress: () => void;
}

function PickerButton({ label, value, isInFooter = false, onPress }: PickerButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.button, isInFooter && styles.footerButton]}
    >
      <Column isFlexible>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="detailStrong" numberOfLines={1}>
          {value}
        </Text>
      </Column>
      <Icon icon={ChevronDown} size={16} />
    </Touchable>
  );
}

interface ChoiceProps {
  choice: JourneyChoice;
  onChange: (changes: Partial<JourneyChoice>) => void;
}

function SegmentSheet({
  trip,
  choice,
  onChange,
  onClose,
}: ChoiceProps & { trip: Trip; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const query = useListSegmentsQuery(trip.id);
  return (
    <Sheet title={t('seatMap.subRoute')} onClose={onClose} isFullHeight>
      <List
        items={query.currentData?.items ?? []}
        getKey={(segment) => segment.fromStopId + segment.toStopId}
        emptyState={query.currentData === undefined && <QueryFallback query={query} />}
        renderItem={({ fareCents, ...segment }) => (
          <OptionRow
            title={formatSegment(trip, segment)}
            subtitle={t('seatMap.perSeat', { fare: formatMoney(fareCents) })}
            isSelected={segment.fromStopId === choice.fromStopId && segment.toStopId === choice.toStopId}
            onPress={() => {
              onChange({ ...segment, droppingStopId: segment.toStopId });
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}

export function SegmentPicker({
  seatMap: { trip, fareCents },
  ...choiceProps
}: ChoiceProps & { seatMap: SeatMap }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const fare = fareCents === null ? [] : [t('seatMap.perSeat', { fare: formatMoney(fareCents) })];
  return (
    <>
      <PickerButton
        label={[t('seatMap.subRoute'), ...fare].join(' · ')}
        value={formatSegment(trip, choiceProps.choice)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SegmentSheet trip={trip} {...choiceProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface PointPickerProps {
  kind: 'boarding' | 'dropping';
  options: TripStop[];
  selected: TripStop | undefined;
  onSelect: (stopId: string) => void;
}

function PointPicker({ kind, options, selected, onSelect }: PointPickerProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const time = selected ? [getTimestampTime(selected.expectedAt)] : [];
  return (
    <>
      <PickerButton
        isInFooter
        label={[t(`seatMap.${kind}`), ...time].join(' · ')}
        value={selected?.name ?? t('seatMap.noPoint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t(`seatMap.${kind}Point`)} onClose={() => setIsOpen(false)}>
          {options.map((stop) => (
            <OptionRow
              key={stop.stopId}
              title={stop.name}
              subtitle={formatDateTime(stop.expectedAt, today)}
              isSelected={stop === selected}
              onPress={() => {
                onSelect(stop.stopId);
                setIsOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

export function PointPickers({
  points,
  onChange,
}: Pick<ChoiceProps, 'onChange'> & { points: JourneyPoints }): ReactNode {
  return (
    <Row>
      <PointPicker
        kind="boarding"
        options={points.boardingOptions}
        selected={points.boarding}
        onSelect={(boardingStopId) => onChange({ boardingStopId })}
      />
      <PointPicker
        kind="dropping"
        options={points.droppingOptions}
        selected={points.dropping}
        onSelect={(droppingStopId) => onChange({ droppingStopId })}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  footerButton: { flex: 1, backgroundColor: colors.background },
}));
