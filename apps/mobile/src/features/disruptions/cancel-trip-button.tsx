import type { Trip } from '@bus/contract';
import Ban from 'lucide-react-native/icons/ban';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { showSuccessToast } from '../../ui/toast';
import { useCancelTripMutation } from './disruptions-api';
import { ReasonSheet } from './reason-sheet';

export function CancelTripButton({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const [cancelTrip, mutation] = useCancelTripMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lastReachedStop = trip.stops
    .filter((stop) => stop.stopIndex > 0 && stop.status === 'departed')
    .at(-1);

  function closeSheet(): void {
    setIsSheetOpen(false);
    mutation.reset();
  }

  async function submitCancellation(reason: string): Promise<void> {
    const { error } = await cancelTrip({ tripId: trip.id, reason });
    if (error !== undefined) return;
    closeSheet();
    showSuccessToast(t('disruptions.cancel.done'));
  }

  return (
    <>
      <Button
        variant="dangerTinted"
        icon={Ban}
        label={t('disruptions.cancel.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={t('disruptions.cancel.title')}
          message={t('disruptions.cancel.message')}
          warning={lastReachedStop && t('disruptions.cancel.reachedStop', { stopName: lastReachedStop.name })}
          submitLabel={t('disruptions.cancel.submit')}
          submitVariant="danger"
          error={mutation.error}
          onSubmit={submitCancellation}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
