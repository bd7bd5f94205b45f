import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

const mockPendingRequests = new Map<string | undefined, NotificationRequestInput>();
const mockPostNotification = jest.fn();
const mockCreateChannel = jest.fn();
const mockSetHandler = jest.fn();

// As on Android, an immediate notification does not replace a pending one.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (handler: unknown) => mockSetHandler(handler),
  setNotificationChannelAsync: async (channelId: string) => mockCreateChannel(channelId),
  getAllScheduledNotificationsAsync: async () => [...mockPendingRequests.values()],
  cancelScheduledNotificationAsync: async (id: string) => mockPendingRequests.delete(id),
  scheduleNotificationAsync: async (request: NotificationRequestInput) =>
    request.trigger && 'date' in request.trigger
      ? mockPendingRequests.set(request.identifier, request)
      : mockPostNotification(request.trigger),
}));

const NOTIFICATION = { id: 'session-1', title: 'Timelapse finished', body: '10 shots' };

beforeEach(() => {
  jest.useFakeTimers({ now: 10_000 }).clearAllMocks();
  mockPendingRequests.clear();
});

describe('createNotifications', () => {
  it('schedules with the OS for the next whole second', async () => {
    await createNotifications().scheduleNotification(NOTIFICATION, 57_200);

    expect(mockPendingRequests.get('session-1')).toEqual({
      identifier: 'session-1',
      content: { title: 'Timelapse finished', body: '10 shots', sound: true },
      trigger: { type: 'date', date: 58_000, channelId: 'session-end' },
    });
  });

  it('creates the channel on Android only', async () => {
    await createNotifications().scheduleNotification(NOTIFICATION, 57_000);

    expect(mockCreateChannel.mock.calls).toEqual(
      Platform.select({ android: [['session-end']], ios: [] }),
    );
  });

  it.each([9000, 10_000, 11_999])('posts at once for timeMs=%i at nowMs=10000', async (timeMs) => {
    await createNotifications().scheduleNotification(NOTIFICATION, timeMs);

    expect(mockPostNotification.mock.calls).toEqual([[{ channelId: 'session-end' }]]);
  });

  it('removes the pending notification when the same ID is posted at once', async () => {
    const notifications = createNotifications();
    await notifications.scheduleNotification(NOTIFICATION, 57_000);

    await notifications.scheduleNotification(NOTIFICATION, 10_000);

    expect(mockPendingRequests.size).toBe(0);
  });

  it('cancels a notification whose scheduling has not finished', async () => {
    const notifications = createNotifications();
    const scheduling = notifications.scheduleNotification(NOTIFICATION, 57_000);

    const wasPending = await notifications.cancelNotification('session-1');
    await scheduling;

    expect(wasPending).toBe(true);
    expect(mockPendingRequests.size).toBe(0);
  });

  it('reports that a notification was not pending when only another one is', async () => {
    const notifications = createNotifications();
    await notifications.scheduleNotification(NOTIFICATION, 57_000);

    expect(await notifications.cancelNotification('session-2')).toBe(false);
  });

  it('shows a notification in the foreground without sound', async () => {
    createNotifications();

    const behavior = await mockSetHandler.mock.lastCall[0].handleNotification();

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: false });
  });
});
