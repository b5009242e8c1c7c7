import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../confirm-sheet';

interface DiscardSheetProps {
  message?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardSheet({ message, onConfirm, onClose }: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={message ?? t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
