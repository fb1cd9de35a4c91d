import { AppRegistry, NativeModules, Platform } from 'react-native';

// notifee's own JavaScript runs here, validation included, above a stand-in
// for its native module.
const PRESS = 1;
const DELIVERED = 3;
const TOMORROW_EVENING = new Date(2027, 0, 12, 19);
const nativeModule = {};

let adapter;
let i18n;
let notifee;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) });
  NativeModules.NotifeeApiModule = Object.assign(nativeModule, {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
    isChannelBlocked: jest.fn(async () => false),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelAllNotifications: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    getDisplayedNotifications: jest.fn(async () => []),
    getInitialNotification: jest.fn(async () => null),
  });
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  jest.isolateModules(() => {
    notifee = require('@notifee/react-native').default;
    i18n = require('../../i18n').i18n;
    adapter = require('./reminders');
  });
  jest.spyOn(notifee, 'onForegroundEvent');
  jest.spyOn(notifee, 'onBackgroundEvent');
  adapter.registerReminderHandlers();
});

function emitEvent(registerHandler, type, id) {
  const [handleEvent] = registerHandler.mock.calls[0];
  return handleEvent({ type, detail: { notification: { id } } });
}

async function scheduleReminder(dueCount) {
  await adapter.reminders.scheduleReminder(TOMORROW_EVENING, dueCount);
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

describe('permission', () => {
  test.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('authorizationStatus %i is %s', async (authorizationStatus, expected) => {
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    });
    expect(await adapter.reminders.getPermissionStatus()).toBe(expected);
  });

  test('a refused request is denied', async () => {
    nativeModule.requestPermission.mockResolvedValue({
      authorizationStatus: 0,
    });
    expect(await adapter.reminders.requestPermission()).toBe('denied');
  });

  test('a blocked channel is denied', async () => {
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 1,
    });
    jest.spyOn(notifee, 'isChannelBlocked').mockResolvedValue(true);
    expect(await adapter.reminders.getPermissionStatus()).toBe('denied');
  });
});

describe('scheduleReminder', () => {
  test('identifies the notification by its local date', async () => {
    const { notification } = await scheduleReminder(3);
    expect(notification.id).toBe('2027-01-12');
  });

  test('creates an inexact trigger that does not repeat', async () => {
    const { AlarmType } = require('@notifee/react-native');
    const { trigger } = await scheduleReminder(3);
    expect(trigger).toMatchObject({
      timestamp: TOMORROW_EVENING.getTime(),
      repeatFrequency: -1,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test.each([
    ['en', 1, '1 card is due.'],
    ['en', 3, '3 cards are due.'],
    ['zh-Hant', 3, '有 3 張卡片待複習。'],
  ])('writes the %s text for %i due', async (language, dueCount, expected) => {
    await i18n.changeLanguage(language);
    const { notification } = await scheduleReminder(dueCount);
    expect(notification.body).toBe(expected);
  });

  test('names the channel in the current language', async () => {
    jest.spyOn(notifee, 'createChannel');
    await i18n.changeLanguage('zh-Hans');
    await scheduleReminder(3);
    expect(notifee.createChannel.mock.lastCall[0].name).toBe('每日提醒');
  });

  test('rejects a time in the past', async () => {
    await expect(
      adapter.reminders.scheduleReminder(new Date(2027, 0, 11, 8), 1),
    ).rejects.toThrow('must be in the future');
  });

  if (Platform.OS === 'android') {
    test('makes a tap launch the app', async () => {
      const { notification } = await scheduleReminder(3);
      expect(notification.android.pressAction.launchActivity).toBe('default');
    });
  }
});

describe('cancelReminders', () => {
  test('cancels the given dates only', async () => {
    await adapter.reminders.cancelReminders(['2027-01-12']);
    const [ids] = nativeModule.cancelAllNotificationsWithIds.mock.lastCall;
    expect(ids).toEqual(['2027-01-12']);
  });

  test('cancels everything by default', async () => {
    await adapter.reminders.cancelReminders();
    expect(nativeModule.cancelAllNotifications).toHaveBeenCalled();
  });
});

test('a delivery leaves only the latest reminder displayed', async () => {
  nativeModule.getDisplayedNotifications.mockResolvedValue([
    { id: '2027-01-11', trigger: {} },
    { id: '2147483647' }, // The group summary that Android adds.
    { id: '2027-01-10', trigger: {} },
  ]);
  jest.spyOn(notifee, 'cancelDisplayedNotifications').mockResolvedValue();
  await emitEvent(notifee.onBackgroundEvent, DELIVERED, '2027-01-11');
  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith([
    '2027-01-10',
  ]);
});

describe('subscribeToPress', () => {
  async function subscribeListener() {
    const listener = jest.fn();
    adapter.reminders.subscribeToPress(listener);
    await jest.advanceTimersByTimeAsync(0);
    return listener;
  }

  test('reports nothing after an ordinary launch', async () => {
    expect(await subscribeListener()).not.toHaveBeenCalled();
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a tap from %s',
    async method => {
      const listener = await subscribeListener();
      await emitEvent(notifee[method], PRESS, '2027-01-11');
      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  test('reports a tap that preceded the subscription', async () => {
    await emitEvent(notifee.onForegroundEvent, PRESS, '2027-01-11');
    expect(await subscribeListener()).toHaveBeenCalledTimes(1);
  });

  test('reports the initial notification', async () => {
    nativeModule.getInitialNotification.mockResolvedValue({
      notification: { id: '2027-01-11' },
    });
    expect(await subscribeListener()).toHaveBeenCalledTimes(1);
  });

  test('reports a tap once when both sources carry it', async () => {
    nativeModule.getInitialNotification.mockResolvedValue({
      notification: { id: '2027-01-11' },
    });
    const listener = await subscribeListener();
    await emitEvent(notifee.onForegroundEvent, PRESS, '2027-01-11');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
