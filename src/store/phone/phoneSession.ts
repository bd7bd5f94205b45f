import { createConfig, type ModeConfig } from '@/domain/modes/modes';
import type { PhoneConfig } from '@/domain/modes/phoneConfig';

import { selectLastConfig } from '../presetSelectors';
import { lastConfigChanged } from '../presetsSlice';
import { beginSession, endSession } from '../sessions/sessionLifecycle';
import { sessionUpdated } from '../sessions/sessionsSlice';
import type { AppThunk } from '../storeTypes';
import { listPermissions, requestPermissions } from './phonePermissions';
import { selectHasPhrase, selectPhoneSession } from './phoneSelectors';
import { phoneUpdated } from './phoneSlice';

/** The params that can change while a session runs. */
export interface PhoneAdjustment {
  camera?: 'front' | 'back';
  zoom?: number;
  sensitivity?: number;
}

/** Resolves to the session's ID, or to null if a permission, the phrase or the output is missing. */
export function startPhoneSession(config: PhoneConfig): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { phoneReadings }) => {
    if (config.mode === 'phoneWakeWord' && !selectHasPhrase(getState())) return null;
    const isPermitted = await dispatch(requestPermissions(listPermissions(config)));
    if (!isPermitted || selectPhoneSession(getState())) return null;
    const usesPhoneCamera = config.params.output === 'phoneCamera';
    const session = dispatch(beginSession({ kind: 'phone', config, usesPhoneCamera }));
    if (session === null) return null;
    phoneReadings.clearReadings();
    dispatch(phoneUpdated({ sessionId: session.id, shotProblem: null, lastPhotoUri: null }));
    return session.id;
  };
}

/** Changes the running session, which re-arms, and the values that the mode's setup opens with. */
export function adjustPhoneSession(adjustment: PhoneAdjustment): AppThunk {
  function adjustConfig({ mode, params }: ModeConfig): ModeConfig {
    return createConfig(mode, { ...params, ...adjustment });
  }

  return (dispatch, getState) => {
    const session = selectPhoneSession(getState());
    if (session === undefined) return;
    dispatch(sessionUpdated({ id: session.id, config: adjustConfig(session.config) }));
    dispatch(lastConfigChanged(adjustConfig(selectLastConfig(getState(), session.config.mode))));
  };
}

export function failPhoneSession(id: string, error: Error): AppThunk {
  return (dispatch, _, { crashReporter }) => {
    crashReporter.captureError(error);
    dispatch(endSession(id, 'sensorFailed'));
  };
}
