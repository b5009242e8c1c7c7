import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { parseRecordInUse, RecordInUseSheet } from './record-in-use-sheet';

export interface Deletion {
  /** The button at the end of the form, such as "Delete stop". */
  label: string;
  /** The confirmation's question. */
  title: string;
  /** The consequence of deleting. */
  message: string;
  /** Rejects if the server refuses, as a mutation's `unwrap()` does. */
  onDelete: () => Promise<unknown>;
}

interface DeleteSheetProps {
  deletion: Deletion;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteSheet({ deletion, onDeleted, onClose }: DeleteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<{ isLoading: boolean; error?: unknown }>({ isLoading: false });

  async function deleteRecord(): Promise<void> {
    setRequest({ isLoading: true });
    await deletion.onDelete().then(onDeleted, (error: unknown) => setRequest({ isLoading: false, error }));
  }

  const recordInUse = parseRecordInUse(request.error);
  if (recordInUse) return <RecordInUseSheet details={recordInUse} onClose={onClose} />;
  return (
    <ConfirmSheet
      title={deletion.title}
      message={deletion.message}
      confirmLabel={t('common.delete')}
      mutation={request}
      onConfirm={deleteRecord}
      onClose={onClose}
    />
  );
}
