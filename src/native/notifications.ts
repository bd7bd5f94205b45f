import { Mutex } from 'async-mutex';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, Notifications } from '@/services/notifications';

const CHANNEL_ID = 'session-end';

/** Android drops a date that has passed, and iOS rejects one that is under a second away. */
const MIN_LEAD_TIME_MS = 2000;

export function createNotifications(): Notifications {
  // Each operation is several native calls, and a cancel must not overtake the schedule before it.
  const mutex = new Mutex();

  ExpoNotifications.setNotificationHandler({
    // Silent in the foreground, where an armed sound or shake detector would fire on the alert.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    scheduleNotification: (notification, timeMs) =>
      mutex.runExclusive(() => scheduleNotification(notification, timeMs)),
    cancelNotification: (id) => mutex.runExclusive(() => cancelNotification(id)),
  };
}

async function scheduleNotification(
  { id, title, body }: LocalNotification,
  timeMs: number,
): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'End of a shoot',
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
  // On Android an immediate notification leaves the alarm of the same identifier pending.
  await ExpoNotifications.cancelScheduledNotificationAsync(id);
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: createTrigger(timeMs),
  });
}

function createTrigger(timeMs: number): ExpoNotifications.NotificationTriggerInput {
  if (timeMs - Date.now() < MIN_LEAD_TIME_MS) return { channelId: CHANNEL_ID };
  return {
    type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
    // iOS truncates to whole seconds, which would announce the end during the last exposure.
    date: Math.ceil(timeMs / 1000) * 1000,
    channelId: CHANNEL_ID,
  };
}

async function cancelNotification(id: string): Promise<boolean> {
  const pendingRequests = await ExpoNotifications.getAllScheduledNotificationsAsync();
  await ExpoNotifications.cancelScheduledNotificationAsync(id);
  return pendingRequests.some((request) => request.identifier === id);
}
