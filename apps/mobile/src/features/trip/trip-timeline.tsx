import { getTimestampDate, type Trip, type TripStop } from '@bus/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { StopMarker } from '../../ui/stop-marker';
import { Text } from '../../ui/text';
import { createStyles, MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DepartureStatusBadge, DepartureTime } from '../departures/departure-status';
import { openBoardingList, useBoardableStops } from './use-boardable-stops';

function StopBadge({ stop, isLast }: { stop: TripStop; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  if (isLast && stop.status === 'departed') return <Badge icon={Flag} label={t('departures.arrived')} />;
  return <DepartureStatusBadge status={stop.status} delayMinutes={stop.delayMinutes} />;
}

function StopRow({
  trip,
  stop,
  hasChevron,
}: {
  trip: Trip;
  stop: TripStop;
  hasChevron?: boolean;
}): ReactNode {
  const styles = useStyles();
  const isLast = stop.stopIndex === trip.stops.length - 1;
  return (
    <Row gap="md" align="stretch">
      <DepartureTime times={stop} baseDate={getTimestampDate(trip.departAt)} />
      <Column align="center" style={styles.track}>
        <StopMarker isDestination={isLast} />
        {!isLast && <View style={[styles.leg, stop.status === 'departed' && styles.startedLeg]} />}
      </Column>
      <Column gap="xs" align="flex-start" isFlexible style={!isLast && styles.details}>
        <Text variant="bodyStrong">{stop.name}</Text>
        {trip.status !== 'cancelled' && <StopBadge stop={stop} isLast={isLast} />}
      </Column>
      {hasChevron && <Icon icon={ChevronRight} color="secondaryText" />}
    </Row>
  );
}

/** The trip's stops with their times. A stop opens its boarding list for a user who can board there. */
export function TripTimeline({ trip }: { trip: Trip }): ReactNode {
  const boardableStops = useBoardableStops(trip);
  return (
    <Card style={{ gap: 0 }}>
      {trip.stops.map((stop) =>
        boardableStops.includes(stop) ? (
          <Touchable key={stop.stopId} onPress={() => openBoardingList(trip.id, stop)}>
            <StopRow trip={trip} stop={stop} hasChevron />
          </Touchable>
        ) : (
          <StopRow key={stop.stopId} trip={trip} stop={stop} />
        ),
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  track: { paddingTop: SPACING.xs },
  leg: { flex: 1, width: 2, marginBottom: -SPACING.xs, backgroundColor: colors.divider },
  startedLeg: { backgroundColor: colors.primary },
  details: { minHeight: MIN_TOUCH_SIZE, paddingBottom: SPACING.xl },
}));
