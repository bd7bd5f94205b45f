import { launchPhoneMode, playClap, startPhoneMode } from '@test/helpers/phoneHarness';
import {
  advanceTime,
  getReceivedOps,
  getSession,
  launchConnectedStore,
  setInRange,
  type StoreHarness,
} from '@test/helpers/storeHarness';

import { stopSession } from '../sessions/stopSession';

const ALL_RESOURCES = ['microphone', 'keepAwake', 'priority', 'preFocus'];

beforeEach(() => jest.useFakeTimers());

function listHeldResources({ services, simulator }: StoreHarness): string[] {
  return Object.entries({
    microphone: services.microphone.isActive(),
    keepAwake: services.keepAwake.isLocked(),
    priority: services.transport.isHighPriority(),
    preFocus: simulator.getSnapshot().isHalfPressed,
  }).flatMap(([name, isHeld]) => (isHeld ? [name] : []));
}

describe.each([false, true])('phone sound with isBaseProtocol=%s', (isBaseProtocol) => {
  async function launchSound() {
    const app = await launchConnectedStore({ isBaseProtocol });
    const sessionId = await startPhoneMode(app, 'phoneSound');
    await advanceTime();
    return { app, sessionId };
  }

  it('holds every resource while it runs', async () => {
    const { app } = await launchSound();

    expect(listHeldResources(app)).toEqual(ALL_RESOURCES);
  });

  it('releases every resource on Stop', async () => {
    const { app, sessionId } = await launchSound();

    app.store.dispatch(stopSession(sessionId));
    await advanceTime();

    expect(listHeldResources(app)).toEqual([]);
  });

  it.each([0, 20, 30])('releases every resource on a Stop %d ms after Start', async (delayMs) => {
    const app = await launchConnectedStore({ isBaseProtocol });
    const sessionId = await startPhoneMode(app, 'phoneSound');
    await advanceTime(delayMs);

    app.store.dispatch(stopSession(sessionId));
    await advanceTime();

    expect(listHeldResources(app)).toEqual([]);
  });

  it('releases every resource on a sensor error', async () => {
    const { app } = await launchSound();

    app.services.microphone.emitError();
    await advanceTime();

    expect(listHeldResources(app)).toEqual([]);
  });

  it('holds every resource when it is run again at once', async () => {
    const { app, sessionId } = await launchSound();

    app.store.dispatch(stopSession(sessionId));
    await startPhoneMode(app, 'phoneSound');
    await advanceTime();

    expect(listHeldResources(app)).toEqual(ALL_RESOURCES);
  });

  it('restores pre-focus and priority after a device restart', async () => {
    const { app } = await launchSound();

    app.simulator.restart();
    await advanceTime();

    expect(listHeldResources(app)).toEqual(ALL_RESOURCES);
  });

  it('causes no BUSY error if pre-focus outlasts a disconnect', async () => {
    const { app, sessionId } = await launchSound();

    await setInRange(app.simulator, false);
    await setInRange(app.simulator, true);

    expect(getSession(app, sessionId)?.errorCode).toBeNull();
    expect(listHeldResources(app)).toEqual(ALL_RESOURCES);
  });
});

it('does not pre-focus when that is switched off', async () => {
  const { app } = await launchPhoneMode('phoneSound', { preFocus: false });

  expect(listHeldResources(app)).toEqual(['microphone', 'keepAwake', 'priority']);
});

it('holds nothing on the device when it fires the phone camera', async () => {
  const { app } = await launchPhoneMode('phoneSound', { output: 'phoneCamera' });

  expect(listHeldResources(app)).toEqual(['microphone', 'keepAwake']);
});

it('configures the output again before the first fire after a reconnect', async () => {
  const { app } = await launchPhoneMode('phoneSound', { preFocus: false });
  await setInRange(app.simulator, false);
  await setInRange(app.simulator, true);

  await playClap(app);

  expect(getReceivedOps(app.simulator).slice(-3)).toEqual(['status', 'configure', 'fire']);
});
