import { MAX_ROUTE_STOP_COUNT, type Stop } from '@bus/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMinutes } from '../../../i18n/format';
import { Button, IconButton } from '../../../ui/button';
import { FieldError } from '../../../ui/field';
import { Icon } from '../../../ui/icon';
import { Card, Column, Row } from '../../../ui/layout';
import { StopMarker } from '../../../ui/stop-marker';
import { Text } from '../../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../../ui/theme';
import { showWarningToast } from '../../../ui/toast';
import { Touchable } from '../../../ui/touchable';
import { SetupStopPickerSheet } from '../stops/setup-stop-picker-sheet';
import { insertStop, removeStop, type RouteStop, shiftStops, swapWithNextStop } from './route-stops';
import { TravelTimeSheet } from './travel-time-sheet';

interface LegRowProps {
  fromStop: RouteStop;
  toStop: RouteStop;
  onShift: (minutes: number) => void;
}

function LegRow({ fromStop, toStop, onShift }: LegRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const legMinutes = toStop.offsetMinutes - fromStop.offsetMinutes;
  const duration = formatMinutes(legMinutes);
  return (
    <>
      <Touchable
        aria-label={t('network.routes.travelTimeTo', { name: toStop.name, duration })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.leg}
      >
        <Row style={styles.duration}>
          <Icon icon={Clock} color="primary" size={16} />
          <Text variant="detailStrong" color="primary" isNumeric>
            {duration}
          </Text>
          <Icon icon={ChevronDown} color="primary" size={16} />
        </Row>
      </Touchable>
      {isSheetOpen && (
        <TravelTimeSheet
          subtitle={`${fromStop.name} – ${toStop.name}`}
          minutes={legMinutes}
          onSelect={(minutes) => onShift(minutes - legMinutes)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface StopRowProps {
  stops: RouteStop[];
  stop: RouteStop;
  index: number;
  onChange: (stops: RouteStop[]) => void;
  onInsertAfter: () => void;
}

/** One stop of the timeline, with the leg that follows it. */
function StopRow({ stops, stop, index, onChange, onInsertAfter }: StopRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const nextStop = stops[index + 1];
  return (
    <Row gap="md" align="stretch">
      <View style={styles.track}>
        <StopMarker isDestination={index > 0 && nextStop === undefined} />
        {nextStop && <View style={styles.connector} />}
      </View>
      <Column isFlexible>
        <Touchable
          aria-label={t('network.routes.stopOptions', { name: stop.name })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.stop}
        >
          <Column isFlexible>
            <Text variant="bodyStrong">{stop.name}</Text>
            <Text variant="caption" color="secondaryText">
              {index === 0
                ? t('network.routes.start')
                : t('network.routes.fromStart', { duration: formatMinutes(stop.offsetMinutes) })}
            </Text>
          </Column>
          <Icon icon={isExpanded ? ChevronUp : EllipsisVertical} color="secondaryText" />
        </Touchable>
        {isExpanded && (
          <Row style={styles.actions}>
            {index > 0 && (
              <IconButton
                icon={ArrowUp}
                background="background"
                label={t('network.routes.moveUp')}
                onPress={() => onChange(swapWithNextStop(stops, index - 1))}
              />
            )}
            {nextStop && (
              <IconButton
                icon={ArrowDown}
                background="background"
                label={t('network.routes.moveDown')}
                onPress={() => onChange(swapWithNextStop(stops, index))}
              />
            )}
            <IconButton
              icon={Plus}
              background="background"
              label={t('network.routes.insertAfter')}
              onPress={onInsertAfter}
            />
            <IconButton
              icon={Trash2}
              color="danger"
              background="dangerTint"
              label={t('network.routes.remove')}
              onPress={() => onChange(removeStop(stops, index))}
            />
          </Row>
        )}
        {nextStop && (
          <LegRow
            fromStop={stop}
            toStop={nextStop}
            onShift={(minutes) => onChange(shiftStops(stops, index + 1, minutes))}
          />
        )}
      </Column>
    </Row>
  );
}

interface RouteStopsEditorProps {
  stops: RouteStop[];
  error?: string;
  /** Must keep its identity between renders, or typing the route's name re-renders every stop. */
  onChange: (stops: RouteStop[]) => void;
}

export const RouteStopsEditor = memo(function RouteStopsEditor({
  stops,
  error,
  onChange,
}: RouteStopsEditorProps): ReactNode {
  const { t } = useTranslation();
  const [insertionIndex, setInsertionIndex] = useState<number | null>(null);

  function openPicker(index: number): void {
    if (stops.length < MAX_ROUTE_STOP_COUNT) setInsertionIndex(index);
    else showWarningToast(t('network.routes.stopLimit', { maxCount: MAX_ROUTE_STOP_COUNT }));
  }

  function addStop(index: number, stop: Stop): void {
    const isOnRoute = stops.some(({ stopId }) => stopId === stop.id);
    if (isOnRoute) showWarningToast(t('network.routes.alreadyOnRoute', { name: stop.name }));
    else onChange(insertStop(stops, index, stop));
  }

  return (
    <Card>
      {stops.length === 0 ? (
        <Text variant="detail" color="secondaryText">
          {t('network.routes.stopsHelp')}
        </Text>
      ) : (
        <Column>
          {stops.map((stop, index) => (
            <StopRow
              key={stop.stopId}
              stops={stops}
              stop={stop}
              index={index}
              onChange={onChange}
              onInsertAfter={() => openPicker(index + 1)}
            />
          ))}
        </Column>
      )}
      <Button
        variant="tinted"
        icon={Plus}
        label={t(stops.length === 0 ? 'network.routes.addFirstStop' : 'network.routes.addNextStop')}
        onPress={() => openPicker(stops.length)}
      />
      <FieldError message={error} />
      {insertionIndex !== null && (
        <SetupStopPickerSheet
          title={t('network.stops.add')}
          onSelect={(stop) => addStop(insertionIndex, stop)}
          onClose={() => setInsertionIndex(null)}
        />
      )}
    </Card>
  );
});

const MARKER_TOP = 9;

const useStyles = createStyles((colors) => ({
  track: { alignItems: 'center', paddingTop: MARKER_TOP },
  connector: { flex: 1, width: 2, marginBottom: -MARKER_TOP, backgroundColor: colors.divider },
  stop: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  actions: { paddingVertical: SPACING.xs },
  leg: { minHeight: MIN_TOUCH_SIZE, alignSelf: 'flex-start', justifyContent: 'center' },
  duration: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryTint,
  },
}));
