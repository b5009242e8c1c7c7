import type { Trip, TripStop } from '@bus/contract';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { useHasPermission } from '../../state/use-actor';
import { Button, LinkButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Card, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text, TEXT_STYLES } from '../../ui/text';
import { showErrorToast, showSuccessToast } from '../../ui/toast';
import { DepartureStatusBadge } from '../departures/departure-status';
import { TripStopPickerSheet } from '../departures/trip-stop-picker-sheet';
import { useStartBoardingMutation } from './boarding-api';
import type { BoardingGroup } from './boarding-groups';

function StartBoardingButton({ tripId, stop }: { tripId: string; stop: TripStop }): ReactNode {
  const { t } = useTranslation();
  const [startBoarding, { isLoading }] = useStartBoardingMutation();

  async function handlePress(): Promise<void> {
    const { error } = await startBoarding({ tripId, stopId: stop.stopId });
    if (error === undefined) showSuccessToast(t('boarding.started', { stopName: stop.name }));
    else showErrorToast(error);
  }

  return (
    <Button
      variant="tinted"
      icon={DoorOpen}
      label={t('boarding.start')}
      isLoading={isLoading}
      onPress={handlePress}
    />
  );
}

interface BoardingProgressProps {
  trip: Trip;
  group: BoardingGroup;
  /** Omitted when the screen shows a single stop. */
  onStopChange?: (stop: TripStop) => void;
}

export function BoardingProgress({
  trip,
  group: { stop, passengers, boardedCount },
  onStopChange,
}: BoardingProgressProps): ReactNode {
  const { t } = useTranslation();
  const canStartBoarding =
    useHasPermission(['boarding.manage', 'departures.manage']) && stop.canStartBoarding;
  const [isPickingStop, setIsPickingStop] = useState(false);
  return (
    <Card>
      <Row canWrap justify="space-between">
        <Text variant="detail" color="secondaryText" style={{ lineHeight: TEXT_STYLES.title.lineHeight }}>
          <Trans
            i18nKey="boarding.progress"
            values={{ boardedCount, passengerCount: passengers.length }}
            components={{ figure: <Text variant="title" isNumeric /> }}
          />
        </Text>
        <DepartureStatusBadge status={stop.status} delayMinutes={stop.delayMinutes} />
      </Row>
      <ProgressBar value={boardedCount} max={passengers.length} />
      <Row gap="xs">
        <Icon icon={MapPin} color="secondaryText" size={16} />
        <Text variant="detail" color="secondaryText" numberOfLines={1} isFlexible>
          {stop.name}
        </Text>
        {onStopChange && trip.stops.length > 2 && (
          <LinkButton label={t('boarding.changeStop')} onPress={() => setIsPickingStop(true)} />
        )}
      </Row>
      {canStartBoarding && <StartBoardingButton tripId={trip.id} stop={stop} />}
      {isPickingStop && onStopChange && (
        <TripStopPickerSheet
          title={t('boarding.chooseStop')}
          stops={trip.stops.slice(0, -1)}
          selectedId={stop.stopId}
          onSelect={onStopChange}
          onClose={() => setIsPickingStop(false)}
        />
      )}
    </Card>
  );
}
