import type { DepartureCost } from '@bus/contract';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { showSuccessToast } from '../../ui/toast';
import { useDeleteCostMutation } from './costs-api';

export function DeleteCostButton({
  cost,
  onDeleted,
}: {
  cost: DepartureCost;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const [deleteCost, mutation] = useDeleteCostMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const messageKey = cost.paidByUserName === null ? 'costs.deleteMessage' : 'costs.deleteCashMessage';

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteCost(cost.id);
    if (error !== undefined) return;
    onDeleted();
    showSuccessToast(t('costs.deleted'));
  }

  return (
    <>
      <Button
        variant="dangerTinted"
        icon={Trash2}
        label={t('costs.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('costs.deleteTitle')}
          message={t(messageKey, { amount: formatMoney(cost.amountCents), name: cost.paidByUserName })}
          confirmLabel={t('common.delete')}
          mutation={mutation}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
