import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { PushRegistration } from '../../services/push';
import { useServices } from '../../services/services';
import { selectIsOnline } from '../../state/connection-slice';
import { useIsForeground } from '../../state/use-is-foreground';

/** Reads the registration again when the connection is restored, or the user returns from Settings. */
export function usePushRegistration(): PushRegistration {
  const { t } = useTranslation();
  const { push } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useIsForeground();
  const [registration, setRegistration] = useState<PushRegistration>({ status: 'unavailable' });

  useEffect(() => {
    if (isOnline && isForeground)
      void push.registerDevice(t('notifications.channelName')).then(setRegistration);
  }, [isForeground, isOnline, push, t]);

  return registration;
}
