import type { Deposit } from '@bus/contract';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../state/use-actor';
import { IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { goBack } from '../../ui/navigation';
import { showSuccessToast } from '../../ui/toast';
import { useDeleteDepositMutation } from './deposits-api';

function DeleteDepositSheet({ deposit, onClose }: { deposit: Deposit; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const [deleteDeposit, deletion] = useDeleteDepositMutation();

  async function submitDeletion(): Promise<void> {
    const { error } = await deleteDeposit(deposit.id);
    if (error !== undefined) return;
    onClose();
    showSuccessToast(t('deposits.deleted'));
    goBack();
  }

  return (
    <ConfirmSheet
      title={t('deposits.deleteTitle')}
      message={t('deposits.deleteMessage', {
        amount: formatMoney(deposit.amountCents),
        userName: deposit.userName,
      })}
      confirmLabel={t('common.delete')}
      mutation={deletion}
      onConfirm={submitDeletion}
      onClose={onClose}
    />
  );
}

export function DeleteDepositButton({ deposit }: { deposit: Deposit }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash2}
        color="danger"
        label={t('deposits.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteDepositSheet deposit={deposit} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
