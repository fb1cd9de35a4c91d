import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { formatLocalDate } from '../../domain/dates';
import { i18n } from '../../i18n';
import { fixedColors } from '../../theme/tokens';
import type { PermissionStatus } from '../device';
import type { Reminders } from '../reminders';

// The ID of each notification is its local date, `yyyy-MM-dd`.
const CHANNEL_ID = 'dailyReminder';

let pressListener: (() => void) | undefined;
let hasPendingPress = false;
let lastPressedId: string | undefined;

/** The tap that launches the app can arrive both as an event and as the initial notification. */
function reportPress(notificationId: string | undefined): void {
  if (notificationId === lastPressedId) {
    return;
  }
  lastPressedId = notificationId;
  hasPendingPress = !pressListener;
  pressListener?.();
}

/** Android stacks unread reminders, and delivers all missed ones after a reboot. */
async function clearSupersededReminders(): Promise<void> {
  const displayed = await notifee.getDisplayedNotifications();
  const ids = displayed.flatMap(({ trigger, id }) => (trigger && id) ?? []);
  await notifee.cancelDisplayedNotifications(ids.sort().slice(0, -1));
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportPress(detail.notification?.id);
  } else if (type === EventType.DELIVERED) {
    await clearSupersededReminders();
  }
}

/** Call once from the entry point: notifee emits events before React has mounted. */
export function registerReminderHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

async function resolvePermissionStatus({
  authorizationStatus,
}: NotificationSettings): Promise<PermissionStatus> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

export const reminders: Reminders = {
  getPermissionStatus: () =>
    notifee.getNotificationSettings().then(resolvePermissionStatus),

  requestPermission: () =>
    notifee
      .requestPermission({ badge: false, carPlay: false })
      .then(resolvePermissionStatus),

  async scheduleReminder(time, dueCount) {
    // Creating an existing channel renames it, so it follows the language.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('you.reminder.toggle'),
      importance: AndroidImportance.DEFAULT,
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id: formatLocalDate(time),
        title: i18n.t('you.notification.title'),
        body: i18n.t('you.notification.body', { count: dueCount }),
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: fixedColors.brand,
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: time.getTime(),
        // Inexact, so it needs no permission; unlike WorkManager it fires in Doze.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancelReminders: dates => notifee.cancelAllNotifications(dates),

  clearDisplayedReminders: () => notifee.cancelDisplayedNotifications(),

  subscribeToPress(listener) {
    pressListener = listener;
    if (hasPendingPress) {
      hasPendingPress = false;
      listener();
    }
    notifee
      .getInitialNotification()
      .then(initial => initial && reportPress(initial.notification.id));
    return () => {
      pressListener = undefined;
    };
  },
};
