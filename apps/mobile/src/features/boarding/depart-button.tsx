import type { TripStop } from '@bus/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { showSuccessToast } from '../../ui/toast';
import { useMarkDepartedMutation } from './boarding-api';

interface DepartProps {
  tripId: string;
  stop: TripStop;
  /** The passengers of `stop` who have not boarded. Omitted for a user who cannot see passengers. */
  missingCount?: number;
}

function DepartSheet({
  tripId,
  stop,
  missingCount = 0,
  onClose,
}: DepartProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [markDeparted, mutation] = useMarkDepartedMutation();
  const { stopId, name: stopName } = stop;
  const consequence = t('boarding.depart.message');

  async function confirmDeparture(): Promise<void> {
    const { error } = await markDeparted({ tripId, stopId });
    if (error !== undefined) return;
    onClose();
    showSuccessToast(t('boarding.depart.done', { stopName }));
  }

  return (
    <ConfirmSheet
      variant="filled"
      title={t('boarding.depart.title', { stopName })}
      message={
        missingCount > 0
          ? `${t('boarding.depart.missing', { count: missingCount })} ${consequence}`
          : consequence
      }
      confirmLabel={t('boarding.depart.confirm')}
      cancelLabel={t('boarding.depart.cancel')}
      mutation={mutation}
      onConfirm={confirmDeparture}
      onClose={onClose}
    />
  );
}

export function DepartButton(props: DepartProps): ReactNode {
  const { t } = useTranslation();
  // The sheet keeps the stop that it opened with, even if a refresh moves the screen on to the next stop.
  const [sheetProps, setSheetProps] = useState<DepartProps | null>(null);
  return (
    <>
      <Button label={t('boarding.depart.action')} isFlexible onPress={() => setSheetProps(props)} />
      {sheetProps && <DepartSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </>
  );
}
