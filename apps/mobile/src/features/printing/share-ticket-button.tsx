import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { IconButton } from '../../ui/button';
import { showErrorToast, showWarningToast } from '../../ui/toast';
import { useShareTicketMutation } from './printing-api';

export function ShareTicketButton({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const [requestImage, { isLoading }] = useShareTicketMutation();

  async function shareTicket(): Promise<void> {
    const { data: image, error } = await requestImage(ticketId);
    if (image === undefined) return showErrorToast(error);
    await fileSharing.shareFile(image).catch(() => showWarningToast(t('printing.shareFailed')));
  }

  return (
    <IconButton icon={Share2} label={t('printing.shareTicket')} isLoading={isLoading} onPress={shareTicket} />
  );
}
