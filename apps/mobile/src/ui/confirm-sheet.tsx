import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { ErrorNotice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'filled';
  /** The mutation that `onConfirm` starts. */
  mutation?: { isLoading: boolean; error?: unknown };
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  mutation,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      isSubmitting={mutation?.isLoading}
      footer={
        <>
          <Button
            variant={variant}
            label={confirmLabel}
            isLoading={mutation?.isLoading}
            onPress={onConfirm}
          />
          <Button
            variant="tinted"
            label={cancelLabel ?? t('common.cancel')}
            isDisabled={mutation?.isLoading}
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="secondaryText">{message}</Text>
      <ErrorNotice error={mutation?.error} />
    </Sheet>
  );
}
