import type { StopReference } from '@bus/contract';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../ui/button';
import { ChipRow } from '../../ui/chip-row';
import { Chip } from '../../ui/choice-group';
import { Card, Column, Divider } from '../../ui/layout';
import { StopMarker } from '../../ui/stop-marker';
import { Text } from '../../ui/text';
import { createStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { StopPickerSheet } from './stop-picker-sheet';
import { useSearchCriteria } from './use-search-criteria';

export type StopRole = 'origin' | 'destination';

function StopButton({
  label,
  stop,
  onPress,
}: {
  label: string;
  stop: StopReference | null;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = stop?.name ?? t('tripSearch.chooseStop');
  return (
    <Touchable aria-label={`${label}: ${name}`} onPress={onPress} style={styles.stopButton}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="bodyStrong" color={stop ? 'text' : 'primary'} numberOfLines={1}>
        {name}
      </Text>
    </Touchable>
  );
}

interface StopsCardProps {
  recentDestinations: StopReference[];
  openPicker: StopRole | null;
  onPickerChange: (role: StopRole | null) => void;
}

export function StopsCard({ recentDestinations, openPicker, onPickerChange }: StopsCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { origin, destination, changeCriteria } = useSearchCriteria();
  const recentStops = recentDestinations.filter((stop) => stop.id !== origin?.id);
  const swapStops = (): void => changeCriteria({ origin: destination, destination: origin });

  return (
    <>
      <Card style={styles.card}>
        <Column gap="xs" align="center">
          <StopMarker />
          <View style={styles.connector} />
          <StopMarker isDestination />
        </Column>
        <Column isFlexible>
          <StopButton label={t('tripSearch.from')} stop={origin} onPress={() => onPickerChange('origin')} />
          <Divider />
          <StopButton
            label={t('tripSearch.to')}
            stop={destination}
            onPress={() => onPickerChange('destination')}
          />
        </Column>
        <IconButton
          icon={ArrowUpDown}
          color="primary"
          background="primaryTint"
          label={t('tripSearch.swap')}
          onPress={swapStops}
        />
      </Card>
      {recentStops.length > 0 && (
        <ChipRow label={t('tripSearch.recent')}>
          {recentStops.map((stop) => (
            <Chip
              key={stop.id}
              label={stop.name}
              isSelected={stop.id === destination?.id}
              onPress={() => changeCriteria({ destination: stop })}
            />
          ))}
        </ChipRow>
      )}
      {openPicker === 'origin' && (
        <StopPickerSheet
          title={t('tripSearch.from')}
          pointType="boarding"
          selectedId={origin?.id}
          onSelect={(stop) => (stop.id === destination?.id ? swapStops() : changeCriteria({ origin: stop }))}
          onClose={() => onPickerChange(null)}
        />
      )}
      {openPicker === 'destination' && (
        <StopPickerSheet
          title={t('tripSearch.to')}
          pointType="dropping"
          selectedId={destination?.id}
          recentStops={recentStops}
          onSelect={(stop) => (stop.id === origin?.id ? swapStops() : changeCriteria({ destination: stop }))}
          onClose={() => onPickerChange(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  connector: { width: 2, height: 32, borderRadius: 1, backgroundColor: colors.divider },
  stopButton: { paddingVertical: SPACING.sm },
}));
