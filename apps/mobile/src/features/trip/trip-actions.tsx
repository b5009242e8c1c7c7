import type { Trip } from '@bus/contract';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import BusFront from 'lucide-react-native/icons/bus-front';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Fuel from 'lucide-react-native/icons/fuel';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../state/use-actor';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DelaySheet } from '../disruptions/delay-sheet';

function ActionTile({
  icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().tile}>
      <IconTile icon={icon} size={32} />
      <Text variant="detailStrong" isFlexible>
        {label}
      </Text>
    </Touchable>
  );
}

export function TripActions({ trip, canChangeTrip }: { trip: Trip; canChangeTrip: boolean }): ReactNode {
  const { t } = useTranslation();
  const canManageCosts = useHasPermission('costs.manage');
  const canDelay = useHasPermission('departures.manage') && trip.status !== 'cancelled';
  const [isDelaying, setIsDelaying] = useState(false);
  const firstUnmarkedStop = trip.stops.find((stop) => !stop.isMarkedDeparted);
  if (!canDelay && !canManageCosts) return null;

  return (
    <Row canWrap align="stretch">
      {canDelay && firstUnmarkedStop && (
        <ActionTile
          icon={ClockAlert}
          label={t('disruptions.delay.action')}
          onPress={() => setIsDelaying(true)}
        />
      )}
      {canChangeTrip && (
        <>
          <ActionTile
            icon={BusFront}
            label={t('disruptions.coach.title')}
            onPress={() => router.push(`/trips/${trip.id}/coach`)}
          />
          <ActionTile
            icon={Armchair}
            label={t('disruptions.block.title')}
            onPress={() => router.push(`/trips/${trip.id}/block-seats`)}
          />
        </>
      )}
      {canManageCosts && (
        <ActionTile
          icon={Fuel}
          label={t('costs.action')}
          onPress={() => router.push(`/trips/${trip.id}/costs`)}
        />
      )}
      {isDelaying && firstUnmarkedStop && (
        <DelaySheet trip={trip} initialStop={firstUnmarkedStop} onClose={() => setIsDelaying(false)} />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
