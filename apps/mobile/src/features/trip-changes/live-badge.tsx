import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { useLiveTrip } from './use-live-trip';

/** Keeps the screen's queries of a trip current, and shows "Live" only while it does. */
export function LiveBadge({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  const isLive = useLiveTrip(tripId);
  if (!isLive) return null;
  return (
    <Badge
      tone="success"
      icon={Radio}
      label={t('notifications.live')}
      accessibilityLabel={t('notifications.liveDescription')}
    />
  );
}
