import { pushDataSchema } from '@bus/contract';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { api } from '../../api/api';
import { useLanguage } from '../../i18n/use-language';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../state/core-state';
import { selectToken } from '../../state/session-slice';
import { useRegisterPushDeviceMutation } from './notifications-api';
import { useOpenNotification } from './use-open-notification';
import { usePushRegistration } from './use-push-registration';

/** Registers the device for the current session, and handles the pushes that arrive or are tapped. */
export function PushMonitor(): null {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const language = useLanguage();
  const sessionToken = useSelector(selectToken);
  const registration = usePushRegistration();
  const [registerPushDevice] = useRegisterPushDeviceMutation();
  const openNotification = useOpenNotification();

  // A password change replaces sessionToken, and the server deletes the previous session's registration.
  useEffect(() => {
    if (sessionToken !== null && registration.status === 'granted')
      void registerPushDevice({ pushToken: registration.pushToken, language });
  }, [language, registerPushDevice, registration, sessionToken]);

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
