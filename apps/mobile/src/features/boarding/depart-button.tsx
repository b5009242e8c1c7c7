import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { showSuccessToast } from '../../ui/toast';
import { useMarkDepartedMutation } from './boarding-api';
import type { BoardingGroup } from './boarding-groups';

interface DepartProps {
  tripId: string;
  group: BoardingGroup;
}

function DepartSheet({ tripId, group, onClose }: DepartProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [markDeparted, mutation] = useMarkDepartedMutation();
  const { stopId, name: stopName } = group.stop;
  const missingCount = group.passengers.length - group.boardedCount;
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

export function DepartButton({ tripId, group }: DepartProps): ReactNode {
  const { t } = useTranslation();
  // The sheet keeps the stop that it opened with, even if a refresh moves the screen on to the next stop.
  const [departingGroup, setDepartingGroup] = useState<BoardingGroup | null>(null);
  return (
    <>
      <Button label={t('boarding.depart.action')} isFlexible onPress={() => setDepartingGroup(group)} />
      {departingGroup && (
        <DepartSheet tripId={tripId} group={departingGroup} onClose={() => setDepartingGroup(null)} />
      )}
    </>
  );
}
