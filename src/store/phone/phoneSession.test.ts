import type { PhoneMode } from '@/domain/modes/modes';
import type { PermissionName } from '@/services/permissions';
import { ARMING_MS, createPhoneConfig, launchPhoneMode } from '@test/helpers/phoneHarness';
import {
  advanceTime,
  getSession,
  launchConnectedStore,
  launchRunningSession,
} from '@test/helpers/storeHarness';

import { adjustPhoneSession, type PhoneAdjustment, startPhoneSession } from './phoneSession';
import { selectLastConfig } from '../presetSelectors';

beforeEach(() => jest.useFakeTimers());

describe('startPhoneSession', () => {
  it.each<[PhoneMode, PermissionName]>([
    ['phoneSound', 'microphone'],
    ['phoneShake', 'motion'],
    ['phoneMotion', 'camera'],
    ['phoneDistance', 'preciseLocation'],
    ['phoneSmile', 'camera'],
    ['phoneSmile', 'photoLibrary'],
  ])('begins no %s session without the %s permission', async (mode, name) => {
    const { store, services } = await launchConnectedStore();
    services.permissions.setGranted(name, false);

    await store.dispatch(startPhoneSession(createPhoneConfig(mode)));

    expect(store.getState()).toMatchObject({ sessions: [], permissions: { deniedNames: [name] } });
  });

  it('begins no wake word session without a phrase', async () => {
    const { store } = await launchConnectedStore();

    expect(await store.dispatch(startPhoneSession(createPhoneConfig('phoneWakeWord')))).toBeNull();
  });

  it('begins no session on a busy device', async () => {
    const { app } = await launchRunningSession();

    expect(await app.store.dispatch(startPhoneSession(createPhoneConfig('phoneSound')))).toBeNull();
  });

  it('begins one session on a double tap', async () => {
    const { store } = await launchConnectedStore();
    const startSound = startPhoneSession(createPhoneConfig('phoneSound'));

    await Promise.all([store.dispatch(startSound), store.dispatch(startSound)]);

    expect(store.getState().sessions).toHaveLength(1);
  });
});

describe('adjustPhoneSession', () => {
  it.each<PhoneAdjustment>([{ zoom: 2 }, { camera: 'front' }])(
    'keeps the image change of %j from firing Motion',
    async (adjustment) => {
      const { app, sessionId } = await launchPhoneMode('phoneMotion');

      app.store.dispatch(adjustPhoneSession(adjustment));
      await advanceTime(1500);
      app.services.phoneCamera.moveSubject();
      await advanceTime(ARMING_MS);

      expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 0 });
    },
  );

  it('applies a new sensitivity to the detector', async () => {
    const { app } = await launchPhoneMode('phoneShake', { sensitivity: 1 });
    app.store.dispatch(adjustPhoneSession({ sensitivity: 10 }));
    await advanceTime(ARMING_MS);

    app.services.accelerometer.playKnock();
    await advanceTime();

    expect(app.simulator.getFireCount()).toBe(1);
  });

  it('does not resume a paused session', async () => {
    const { app, sessionId } = await launchPhoneMode('phoneShake');
    app.services.appLifecycle.setForeground(false);

    app.store.dispatch(adjustPhoneSession({ sensitivity: 10 }));

    expect(getSession(app, sessionId)?.state).toBe('paused');
  });

  it('stores the change for the next setup', async () => {
    const { app } = await launchPhoneMode('phoneMotion');

    app.store.dispatch(adjustPhoneSession({ zoom: 4 }));

    expect(selectLastConfig(app.store.getState(), 'phoneMotion').params).toMatchObject({ zoom: 4 });
  });
});
