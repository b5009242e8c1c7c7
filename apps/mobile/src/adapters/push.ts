import { PUSH_CHANNEL_ID } from '@bus/contract';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Push } from '../services/push';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function subscribeToArrivals(listener: () => void): () => void {
  const subscription = Notifications.addNotificationReceivedListener(listener);
  return () => subscription.remove();
}

function subscribeToTaps(listener: (data: unknown) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Without this, the next subscription would get the same tap again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) handleResponse(lastResponse);
  return () => subscription.remove();
}

export function createPush(): Push {
  let pushToken: string | undefined;
  let hasRequestedPermission = false;

  // Android reports a permission that was never requested as denied, so only canAskAgain tells them apart.
  async function requestPermissionOnce(): Promise<boolean> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain || hasRequestedPermission) return granted;
    hasRequestedPermission = true;
    return (await Notifications.requestPermissionsAsync()).granted;
  }

  return {
    async registerDevice(channelName) {
      try {
        await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
        // The token comes first, so that a terminal without Google services is never asked for the permission.
        pushToken ??= (await Notifications.getExpoPushTokenAsync()).data;
        return (await requestPermissionOnce()) ? { status: 'granted', pushToken } : { status: 'denied' };
      } catch {
        return { status: 'unavailable' };
      }
    },
    openSettings: () => Linking.openSettings(),
    subscribeToArrivals,
    subscribeToTaps,
  };
}
