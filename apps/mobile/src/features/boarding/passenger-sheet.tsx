import { formatPnr, type ManifestPassenger } from '@bus/contract';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { useUndoBoardingMutation } from './boarding-api';

/** The options for a passenger whom a tap cannot board: one who has boarded, or who has not paid. */
export function PassengerSheet({
  passenger,
  onClose,
}: {
  passenger: ManifestPassenger;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [undoBoarding, undo] = useUndoBoardingMutation();
  const { ticketId, seatNumber, hasBoarded } = passenger;

  async function markNotBoarded(): Promise<void> {
    const { error } = await undoBoarding({ ticketId, seatNumbers: [seatNumber] });
    if (error === undefined) onClose();
  }

  function openTicket(): void {
    onClose();
    router.push(`/tickets/${ticketId}`);
  }

  return (
    <Sheet
      title={passenger.name}
      subtitle={t('boarding.passenger.subtitle', { seatNumber, pnr: formatPnr(passenger.pnr) })}
      onClose={onClose}
      footer={
        <>
          <Button label={t('boarding.openTicket')} onPress={openTicket} />
          {hasBoarded && (
            <Button
              variant="tinted"
              icon={Undo2}
              label={t('boarding.passenger.undo')}
              isLoading={undo.isLoading}
              onPress={markNotBoarded}
            />
          )}
        </>
      }
    >
      {hasBoarded && <Notice tone="success" icon={Check} message={t('boarding.passenger.boarded')} />}
      {passenger.status === 'booked' && (
        <Notice tone="booked" icon={Bookmark} message={t('boarding.passenger.unpaid')} />
      )}
      <ErrorNotice error={undo.error} />
    </Sheet>
  );
}
