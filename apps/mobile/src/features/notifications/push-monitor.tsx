import { DEFAULT_LANGUAGE, languageSchema, pushDataSchema } from '@bus/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/api';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../state/core-state';
import { useRegisterPushDeviceMutation } from './notifications-api';
import { useOpenNotification } from './use-open-notification';
import { usePushRegistration } from './use-push-registration';

/** Registers the device for the current session, and handles the pushes that arrive or are tapped. */
export function PushMonitor(): null {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const { i18n } = useTranslation();
  const language = languageSchema.safeParse(i18n.language).data ?? DEFAULT_LANGUAGE;
  const registration = usePushRegistration();
  const [registerPushDevice] = useRegisterPushDeviceMutation();
  const openNotification = useOpenNotification();

  useEffect(() => {
    if (registration.status === 'granted')
      void registerPushDevice({ pushToken: registration.pushToken, language });
  }, [language, registerPushDevice, registration]);

  useEffect(() => {
    return push.subscribeToArrivals(() => {
      // The record that the push announces can be on screen.
      dispatch(api.util.invalidateTags(['Notifications', 'Trips', 'Tickets', 'Money']));
    });
  }, [dispatch, push]);

  useEffect(() => {
    return push.subscribeToTaps((data) => {
      const pushData = pushDataSchema.safeParse(data).data;
      if (pushData !== undefined) openNotification(pushData.notificationId, pushData);
    });
  }, [openNotification, push]);

  return null;
}
