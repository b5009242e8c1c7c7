import type { Seat } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { showSuccessToast } from '../../ui/toast';
import { useBlockSeatsMutation, useUnblockSeatsMutation } from './disruptions-api';
import { ReasonSheet } from './reason-sheet';

interface BlockSheetProps {
  tripId: string;
  fromStopId: string | undefined;
  seatNumbers: string[];
  onBlocked: () => unknown;
  onClose: () => void;
}

export function BlockSheet({ onBlocked, onClose, ...selection }: BlockSheetProps): ReactNode {
  const { t } = useTranslation();
  const [blockSeats, mutation] = useBlockSeatsMutation();
  const seats = selection.seatNumbers.join(', ');

  async function submitBlock(reason: string): Promise<void> {
    const { error } = await blockSeats({ ...selection, reason });
    if (error !== undefined) return;
    onClose();
    onBlocked();
    showSuccessToast(t('disruptions.block.done', { seats }));
  }

  return (
    <ReasonSheet
      title={t('disruptions.block.sheetTitle', { seats })}
      message={t('disruptions.block.message')}
      submitLabel={t('disruptions.block.submit')}
      error={mutation.error}
      onSubmit={submitBlock}
      onClose={onClose}
    />
  );
}

interface UnblockSheetProps {
  tripId: string;
  seat: Seat;
  onClose: () => void;
}

export function UnblockSheet({
  tripId,
  seat: { seatNumber, blockReason },
  onClose,
}: UnblockSheetProps): ReactNode {
  const { t } = useTranslation();
  const [unblockSeats, mutation] = useUnblockSeatsMutation();

  async function confirmUnblock(): Promise<void> {
    const { error } = await unblockSeats({ tripId, seatNumbers: [seatNumber] });
    if (error !== undefined) return;
    onClose();
    showSuccessToast(t('disruptions.block.unblocked', { seatNumber }));
  }

  return (
    <ConfirmSheet
      variant="filled"
      title={t('disruptions.block.unblockTitle', { seatNumber })}
      message={t('disruptions.block.unblockMessage', { reason: blockReason })}
      confirmLabel={t('disruptions.block.unblock')}
      mutation={mutation}
      onConfirm={confirmUnblock}
      onClose={onClose}
    />
  );
}
