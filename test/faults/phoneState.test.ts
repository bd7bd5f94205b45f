import { calculateTiming } from '@/domain/sessions/sessionTiming';
import {
  advanceTime,
  countCommands,
  getHistory,
  getSession,
  launchRunningSession,
  relaunchStore,
  STAR_TRAIL,
  type StoreHarness,
} from '@test/helpers/storeHarness';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());

function getRemainingS({ store }: StoreHarness): number[] {
  return store
    .getState()
    .sessions.map((session) =>
      Math.round(Number(calculateTiming(session, Date.now()).remainingMs) / 1000),
    );
}

describe('after the app is killed', () => {
  it.each([false, true])('resumes the session, with isBaseProtocol=%s', async (isBaseProtocol) => {
    const { app, sessionId } = await launchRunningSession(STAR_TRAIL, { isBaseProtocol });

    const relaunchedApp = await relaunchStore(app, 200_000);

    expect(getSession(relaunchedApp, sessionId)).toMatchObject({ state: 'running', shotsTaken: 3 });
    expect(countCommands(app.simulator, 'start')).toBe(1);
  });

  it('records a session that has finished in the meantime', async () => {
    const { app } = await launchRunningSession();

    const relaunchedApp = await relaunchStore(app, HOUR_MS);

    expect(getHistory(relaunchedApp)).toMatchObject([{ endReason: 'completed', shotsTaken: 10 }]);
  });
});

describe('the remaining time', () => {
  it.each([
    { shiftMs: -HOUR_MS, expectedS: 945 },
    { shiftMs: 45_000, expectedS: 900 },
    { shiftMs: HOUR_MS, expectedS: 0 },
  ])('is $expectedS s after the clock moves by $shiftMs ms', async ({ shiftMs, expectedS }) => {
    const { app } = await launchRunningSession();

    jest.setSystemTime(Date.now() + shiftMs);

    expect(getRemainingS(app)).toEqual([expectedS]);
  });

  it("is corrected from the device's clock at the next status", async () => {
    const { app } = await launchRunningSession();

    jest.setSystemTime(Date.now() - HOUR_MS);
    await advanceTime(45_000);

    expect(getRemainingS(app)).toEqual([900]);
  });
});

it('holds no keep-awake lock during a device-driven session', async () => {
  const { app } = await launchRunningSession();

  expect(app.services.keepAwake.isLocked()).toBe(false);
});
