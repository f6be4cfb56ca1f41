import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

import { FakeClock } from '../../../test/fakes/FakeClock';
import { installFakeTime } from '../../../test/support/fakeTime';

import { createNotifier } from './createNotifier';

// Only the native module is replaced, so Notifee's own validators check every call.
jest.mock('@notifee/react-native', () => {
  const methodNames = [
    'addListener',
    'removeListeners',
    'cancelAllNotifications',
    'cancelAllNotificationsWithIds',
    'cancelTriggerNotificationsWithIds',
    'createChannel',
    'createTriggerNotification',
    'getInitialNotification',
    'getNotificationSettings',
    'isChannelBlocked',
  ];
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = Object.fromEntries(
    methodNames.map((name) => [name, jest.fn(() => Promise.resolve(null))]),
  );
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const notification = { data: { dueDate: '2027-01-05' } };
const isAndroid = Platform.OS === 'android';
const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const getTriggerIds = jest.spyOn(notifee, 'getTriggerNotificationIds').mockResolvedValue([]);

installFakeTime();
afterEach(() => {
  jest.clearAllMocks();
});

test('schedule creates 30 single, inexact triggers that carry their due date', async () => {
  await createNotifier(new FakeClock()).schedule('20:00', '2027-01-08');

  expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(30);
  expect(nativeModule.createTriggerNotification.mock.calls[0]).toMatchObject([
    {
      id: 'check-in-reminder-2027-01-08',
      title: 'Time for your check-in',
      body: 'It takes less than a minute.',
      data: { dueDate: '2027-01-08' },
    },
    {
      timestamp: Date.parse('2027-01-08T20:00:00-05:00'),
      repeatFrequency: -1,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  ]);
});

test('schedule cancels only the triggers that it does not replace', async () => {
  const cancelTriggers = jest.spyOn(notifee, 'cancelTriggerNotifications');
  getTriggerIds.mockResolvedValueOnce([
    'check-in-reminder-2027-01-07',
    'check-in-reminder-2027-01-08',
  ]);

  await createNotifier(new FakeClock()).schedule('20:00', '2027-01-08');

  expect(cancelTriggers.mock.calls).toEqual([[['check-in-reminder-2027-01-07']]]);
  expect(nativeModule.cancelAllNotifications).not.toHaveBeenCalled();
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
] as const)('hasPermission with status %s is %s', async (status, expected) => {
  nativeModule.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await createNotifier(new FakeClock()).hasPermission()).toBe(expected);
});

test('a blocked channel counts as no permission', async () => {
  nativeModule.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  jest.spyOn(notifee, 'isChannelBlocked').mockResolvedValueOnce(true);

  expect(await createNotifier(new FakeClock()).hasPermission()).toBe(false);
});

test('a background press before any subscription is kept, and taken once', async () => {
  const notifier = createNotifier(new FakeClock());

  await onBackgroundEvent.mock.lastCall?.[0]({ type: EventType.PRESS, detail: { notification } });

  expect(await notifier.takePressedDate()).toBe('2027-01-05');
  expect(await notifier.takePressedDate()).toBeNull();
});

test.each([
  ['PRESS', 1],
  ['DELIVERED', 0],
  ['DISMISSED', 0],
] as const)('a foreground %s event calls the press listener %i times', (type, expectedCount) => {
  const listener = jest.fn();
  createNotifier(new FakeClock()).subscribeToPress(listener);

  onForegroundEvent.mock.lastCall?.[0]({ type: EventType[type], detail: { notification } });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('the initial notification is read once, and only on Android', async () => {
  const getInitialNotification = jest
    .spyOn(notifee, 'getInitialNotification')
    .mockResolvedValue({ notification, pressAction: { id: 'default' } });
  const notifier = createNotifier(new FakeClock());

  const pressedDates = [await notifier.takePressedDate(), await notifier.takePressedDate()];
  getInitialNotification.mockRestore();

  expect(pressedDates).toEqual([isAndroid ? '2027-01-05' : null, null]);
});

test('the launch intent of a recreated Android activity is not a press', async () => {
  nativeModule.getInitialNotification.mockResolvedValueOnce({ notification });

  expect(await createNotifier(new FakeClock()).takePressedDate()).toBeNull();
});
