import type { ModeConfig } from '@/domain/modes/modes';
import { type Command, formatLocalTime } from '@/domain/protocol/commands';
import type { Session } from '@/domain/sessions/session';

import { selectDeviceById } from '../device/deviceSelectors';
import type { RootState } from '../rootReducer';

/** Returns null for a base-protocol device, which has no `configure`. */
export function createConfigureCommand(state: RootState, session: Session): Command | null {
  const outputMethod = selectDeviceById(state, session.deviceId)?.outputMethod;
  if (!outputMethod) return null;
  return {
    op: 'configure',
    sessionId: session.id,
    outputMethod,
    irBrand: state.settings.irBrand,
    outputTarget: session.config.outputTarget,
    localTime: formatLocalTime(Date.now()),
  };
}

/** Returns the commands that start a mode on behalf of `session`. */
export function createStartCommands(
  state: RootState,
  session: Session,
  { mode, params }: ModeConfig,
): Command[] {
  const configure = createConfigureCommand(state, session);
  const start: Command = { op: 'start', mode, params };
  return configure ? [configure, start] : [start];
}
