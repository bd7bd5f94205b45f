import { createConfig } from '@/domain/modes/modes';
import { stopSession } from '@/store/sessions/stopSession';
import { settingsChanged } from '@/store/settingsSlice';
import {
  advanceTime,
  dispatchStart,
  launchConnectedStore,
  launchRunningSession,
  relaunchStore,
  setInRange,
  type StoreHarness,
} from '@test/helpers/storeHarness';

const PAST_SESSION_END_MS = 1_000_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));

function getDeliveredTitles({ services }: StoreHarness): string[] {
  return services.notifications.getDelivered().map(({ title }) => title);
}

it('is scheduled at the start, as an expectation, for 3 s after the last exposure', async () => {
  const { app } = await launchRunningSession();

  expect(app.services.notifications.getPending()).toMatchObject([
    { title: 'Star trail should be finished', timeMs: 948_200 },
  ]);
});

it('states a fact, once, if the device confirms the end', async () => {
  const { app } = await launchRunningSession();

  await advanceTime(PAST_SESSION_END_MS);

  expect(app.services.notifications.getDelivered()).toMatchObject([
    { title: 'Star trail finished', body: '10 shots taken.' },
  ]);
});

it('is not repeated when the phone returns after the end', async () => {
  const { app } = await launchRunningSession();
  await setInRange(app.simulator, false);
  await advanceTime(PAST_SESSION_END_MS);

  await setInRange(app.simulator, true);

  expect(getDeliveredTitles(app)).toEqual(['Star trail should be finished']);
});

it('arrives once although the app is closed', async () => {
  const { app } = await launchRunningSession();

  const relaunchedApp = await relaunchStore(app, PAST_SESSION_END_MS);

  expect(getDeliveredTitles(relaunchedApp)).toEqual(['Star trail should be finished']);
});

it('is cancelled by Stop, even out of range', async () => {
  const { app, sessionId } = await launchRunningSession();
  await setInRange(app.simulator, false);

  app.store.dispatch(stopSession(sessionId));
  await advanceTime(PAST_SESSION_END_MS);

  expect(getDeliveredTitles(app)).toEqual([]);
});

it('is cancelled by an error', async () => {
  const { app } = await launchRunningSession();

  app.simulator.restart();
  await advanceTime(PAST_SESSION_END_MS);

  expect(getDeliveredTitles(app)).toEqual([]);
});

it('is cancelled when the user switches notifications off in mid-session', async () => {
  const { app } = await launchRunningSession();

  app.store.dispatch(settingsChanged({ notifyEnd: false }));
  await advanceTime(PAST_SESSION_END_MS);

  expect(getDeliveredTitles(app)).toEqual([]);
});

it.each([
  ['a timelapse that asks for none', createConfig('timelapse', { notifyEnd: false })],
  ['a short release', createConfig('bulb', { exposureS: 30 })],
  ['a mode without an end', createConfig('lock')],
])('is not scheduled for %s', async (_, config) => {
  const { app } = await launchRunningSession(config);

  expect(app.services.notifications.getPending()).toEqual([]);
});

it("follows the device when the phone's clock moves back", async () => {
  jest.setSystemTime(3_600_000);
  const { app } = await launchRunningSession();

  jest.setSystemTime(0);
  await advanceTime(60_000);
  await setInRange(app.simulator, false);
  await advanceTime(890_000);

  expect(getDeliveredTitles(app)).toEqual(['Star trail should be finished']);
});

it('is scheduled again once exact alarms are allowed', async () => {
  const app = await launchConnectedStore();
  app.services.permissions.setGranted('exactAlarms', false);
  dispatchStart(app);
  await advanceTime();
  const scheduleNotification = jest.spyOn(app.services.notifications, 'scheduleNotification');

  app.services.permissions.setGranted('exactAlarms', true);
  app.services.appLifecycle.setForeground(true);
  await advanceTime();

  expect(scheduleNotification).toHaveBeenCalledWith(expect.anything(), 948_200);
});
