import { createFakeNotifications } from './fakeNotifications';

const NOTIFICATION = { id: 'session-1', title: 'Timelapse finished', body: '10 shots' };
const THIRTY_DAYS_MS = 2_592_000_000;

describe('createFakeNotifications', () => {
  beforeEach(() => jest.useFakeTimers({ now: 0 }));
  afterEach(() => jest.useRealTimers());

  it('delivers on time beyond the longest delay of setTimeout', async () => {
    const notifications = createFakeNotifications();
    const deliveryTimesMs: number[] = [];
    notifications.onDelivery(() => deliveryTimesMs.push(Date.now()));

    await notifications.scheduleNotification(NOTIFICATION, THIRTY_DAYS_MS);
    jest.runAllTimers();

    expect(deliveryTimesMs).toEqual([THIRTY_DAYS_MS]);
  });

  it('replaces a pending notification of the same ID', async () => {
    const notifications = createFakeNotifications();
    await notifications.scheduleNotification({ ...NOTIFICATION, body: 'Expected' }, 5000);

    await notifications.scheduleNotification(NOTIFICATION, 0);
    jest.runAllTimers();

    expect(notifications.getDelivered()).toEqual([NOTIFICATION]);
  });
});
