import type { ManifestPassenger } from '@bus/contract';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useServices } from '../../services/services';
import { Badge } from '../../ui/badge';
import { Column } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { showErrorToast, showWarningToast } from '../../ui/toast';
import { ContactRow } from '../departures/contact-row';
import { useBoardPassengersMutation } from './boarding-api';
import { PassengerSheet } from './passenger-sheet';

const STATUS_APPEARANCES = {
  boarded: { tone: 'success', icon: Check },
  sold: { tone: 'neutral' },
  booked: { tone: 'booked', icon: Bookmark },
} as const;

interface PassengerRowProps {
  tripId: string;
  passenger: ManifestPassenger;
  /** When false, a tap opens the ticket. */
  canBoard: boolean;
}

export function PassengerRow({ tripId, passenger, canBoard }: PassengerRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { haptics } = useServices();
  const [boardPassengers, { isLoading }] = useBoardPassengersMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name, pnr, seatNumber } = passenger;
  const status = passenger.hasBoarded ? 'boarded' : passenger.status;
  const statusLabel = t(`boarding.statuses.${status}`);

  async function boardPassenger(): Promise<void> {
    const { data, error } = await boardPassengers({ tripId, pnr, seatNumbers: [seatNumber] });
    if (data === undefined) showErrorToast(error);
    else if (data.outcome === 'boarded') haptics.signalSuccess();
    else showWarningToast(t(`boarding.outcomes.${data.outcome}.title`));
  }

  function handlePress(): void {
    if (!canBoard) router.push(`/tickets/${passenger.ticketId}`);
    else if (status !== 'sold') setIsSheetOpen(true);
    else if (!isLoading) void boardPassenger();
  }

  return (
    <>
      <ContactRow
        name={name}
        phone={passenger.phone}
        subtitle={t('boarding.destination', { stopName: passenger.droppingStopName })}
        accessibilityLabel={t('boarding.passengerLabel', { seatNumber, name, status: statusLabel })}
        leading={
          <Column align="center" style={{ minWidth: 36 }}>
            <Badge tone="primary" label={seatNumber} />
          </Column>
        }
        trailing={
          isLoading ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Badge {...STATUS_APPEARANCES[status]} label={statusLabel} />
          )
        }
        onPress={handlePress}
      />
      {isSheetOpen && <PassengerSheet passenger={passenger} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
