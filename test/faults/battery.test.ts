import { isBatteryLow } from '@/domain/device';
import { createConfig } from '@/domain/modes/modes';
import {
  advanceTime,
  getHistory,
  launchConnectedStore,
  launchRunningSession,
  setInRange,
  type StoreHarness,
} from '@test/helpers/storeHarness';

beforeEach(() => jest.useFakeTimers());

function lowerBatteryWithoutEvent({ simulator }: StoreHarness): void {
  simulator.setSilent(true);
  simulator.setBatteryPct(20);
  simulator.setSilent(false);
}

function hasLowBattery({ store }: StoreHarness): boolean {
  return store.getState().device.devices.some(isBatteryLow);
}

it('learns of a low battery before a session starts', async () => {
  const app = await launchConnectedStore();

  lowerBatteryWithoutEvent(app);
  await advanceTime(60_000);

  expect(hasLowBattery(app)).toBe(true);
});

it('learns of a low battery while a session runs on schedule', async () => {
  const { app } = await launchRunningSession(createConfig('timelapse'));

  lowerBatteryWithoutEvent(app);
  await advanceTime(70_000);

  expect(hasLowBattery(app)).toBe(true);
});

it('ends the session at once when a connected device runs flat', async () => {
  const { app } = await launchRunningSession();

  app.simulator.setBatteryPct(0);
  await advanceTime();

  expect(getHistory(app)).toMatchObject([
    { endReason: 'deviceError', errorCode: 'LOW_BATTERY', shotsTaken: 1 },
  ]);
});

it('keeps the confirmed count of a device that ran flat while the phone was away', async () => {
  const { app } = await launchRunningSession();
  await advanceTime(100_000);
  await setInRange(app.simulator, false);
  await advanceTime(300_000);

  app.simulator.setBatteryPct(0);
  app.simulator.setBatteryPct(100);
  await setInRange(app.simulator, true);

  expect(getHistory(app)).toMatchObject([{ endReason: 'deviceRestarted', shotsTaken: 2 }]);
});
