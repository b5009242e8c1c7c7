import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import { useReleaseHoldMutation } from '../checkout/sales-api';

interface HoldSheetProps {
  ticketId: string;
  seatNumbers: string[];
  onClose: () => void;
}

/** Lets the owner of a hold resume or release it. */
export function HoldSheet({ ticketId, seatNumbers, onClose }: HoldSheetProps): ReactNode {
  const { t } = useTranslation();
  const [releaseHold, release] = useReleaseHoldMutation();

  function resumeSale(): void {
    onClose();
    router.navigate(`/tickets/${ticketId}/checkout`);
  }

  async function releaseSeats(): Promise<void> {
    const { error } = await releaseHold(ticketId);
    if (error !== undefined) return;
    onClose();
    showSuccessToast(t('seatMap.released'));
  }

  return (
    <Sheet
      title={t('seatMap.holdTitle', { seats: seatNumbers.join(', ') })}
      onClose={onClose}
      footer={
        <>
          <Button label={t('seatMap.resume')} isDisabled={release.isLoading} onPress={resumeSale} />
          <Button
            variant="dangerTinted"
            label={t('seatMap.release')}
            isLoading={release.isLoading}
            onPress={releaseSeats}
          />
        </>
      }
    >
      <Text color="secondaryText">{t('seatMap.holdHelp')}</Text>
      <ErrorNotice error={release.error} />
    </Sheet>
  );
}
