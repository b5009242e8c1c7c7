import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { createPush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PUSH_TOKEN = 'ExponentPushToken[test]';
const TAP_RESPONSE = { notification: { request: { content: { data: { refType: 'trip' } } } } };
const notifications = jest.mocked(Notifications);

beforeEach(() => {
  jest.clearAllMocks();
  notifications.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: PUSH_TOKEN });
  // The state of a new installation on Android 13.
  notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
});

test('a granted permission yields the push token', async () => {
  expect(await createPush().registerDevice('Alerts')).toEqual({ status: 'granted', pushToken: PUSH_TOKEN });
});

test('registration creates the Android channel that the server sends to', async () => {
  await createPush().registerDevice('Alerts');

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('operations', {
    name: 'Alerts',
    importance: 6,
  });
});

test('a refused permission is not requested again in the same launch', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  const push = createPush();
  await push.registerDevice('Alerts');

  expect(await push.registerDevice('Alerts')).toEqual({ status: 'denied' });
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a terminal without Google services is not asked for the permission', async () => {
  notifications.getExpoPushTokenAsync.mockRejectedValue(new Error('MISSING_INSTANCEID_SERVICE'));

  expect(await createPush().registerDevice('Alerts')).toEqual({ status: 'unavailable' });
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a failed token request is repeated by the next registration', async () => {
  notifications.getExpoPushTokenAsync.mockRejectedValueOnce(new Error('ERR_NOTIFICATIONS_NETWORK_ERROR'));
  const push = createPush();
  await push.registerDevice('Alerts');

  expect(await push.registerDevice('Alerts')).toMatchObject({ status: 'granted' });
});

test('a tap delivers the data of its push', () => {
  const listener = jest.fn();
  createPush().subscribeToTaps(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([[{ refType: 'trip' }]]);
});

test('the tap that launched the app is delivered to the first subscription only', () => {
  notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  const listener = jest.fn();
  const push = createPush();

  push.subscribeToTaps(listener);
  push.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ refType: 'trip' }]]);
});
