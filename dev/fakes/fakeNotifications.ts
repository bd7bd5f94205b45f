import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type { LocalNotification, Notifications } from '@/services/notifications';

/** setTimeout fires at once for a longer delay, which is about 25 days. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

interface PendingNotification extends LocalNotification {
  timeMs: number;
}

export interface FakeNotifications extends Notifications {
  getPending(): PendingNotification[];
  getDelivered(): LocalNotification[];
  onDelivery(listener: (notification: LocalNotification) => void): Unsubscribe;
}

export function createFakeNotifications(): FakeNotifications {
  const requests = new Map<
    string,
    { notification: PendingNotification; timer: ReturnType<typeof setTimeout> }
  >();
  const delivered: LocalNotification[] = [];
  const deliveries = createEmitter<LocalNotification>();

  function removeRequest(id: string): boolean {
    clearTimeout(requests.get(id)?.timer);
    return requests.delete(id);
  }

  function deliverWhenDue(notification: LocalNotification, timeMs: number): void {
    removeRequest(notification.id);
    const delayMs = Math.min(timeMs - Date.now(), MAX_TIMEOUT_MS);
    if (delayMs > 0) {
      const timer = setTimeout(() => deliverWhenDue(notification, timeMs), delayMs);
      requests.set(notification.id, { notification: { ...notification, timeMs }, timer });
      return;
    }
    delivered.push(notification);
    deliveries.emit(notification);
  }

  return {
    scheduleNotification: async (notification, timeMs) => deliverWhenDue(notification, timeMs),
    cancelNotification: async (id) => removeRequest(id),
    getPending: () => [...requests.values()].map((request) => request.notification),
    getDelivered: () => [...delivered],
    onDelivery: deliveries.subscribe,
  };
}
