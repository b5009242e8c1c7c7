import Ban from 'lucide-react-native/icons/ban';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { showSuccessToast } from '../../ui/toast';
import { useCancelTripMutation } from './disruptions-api';
import { ReasonSheet } from './reason-sheet';

export function CancelTripButton({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  const [cancelTrip, mutation] = useCancelTripMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
    mutation.reset();
  }

  async function submitCancellation(reason: string): Promise<void> {
    const { error } = await cancelTrip({ tripId, reason });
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
