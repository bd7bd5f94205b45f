import { isPhoneConfig, type PhoneConfig } from '@/domain/modes/phoneConfig';
import type { Session } from '@/domain/sessions/session';

import type { RootState } from '../rootReducer';
import { selectActiveSessionById, selectIsSessionConnected } from '../sessions/sessionSelectors';

/** The active session of a phone mode. There is at most one. */
export function selectPhoneSession(state: RootState): Session | undefined {
  return selectActiveSessionById(state, state.phone.sessionId);
}

export function selectPhoneConfig(state: RootState): PhoneConfig | undefined {
  const config = selectPhoneSession(state)?.config;
  return config && isPhoneConfig(config) ? config : undefined;
}

/** The phone session, if it fires a device and that device is connected. */
export function selectConnectedPhoneSession(state: RootState): Session | undefined {
  const session = selectPhoneSession(state);
  return session && selectIsSessionConnected(state, session.id) ? session : undefined;
}

export function selectHasPhrase(state: RootState): boolean {
  return state.settings.phraseTemplates.length > 0;
}
