import { countFrames, type SweepPlan } from '@/domain/droplet/sweep';
import type { ModeConfig } from '@/domain/modes/modes';

import { beginSession } from '../sessions/sessionLifecycle';
import type { AppThunk } from '../storeTypes';

/**
 * Begins a session that shoots `config` at each delay of `plan`; the sweep listener runs it.
 * Returns its ID, or null if the device is not free.
 */
export function startSweep(config: ModeConfig, plan: SweepPlan): AppThunk<string | null> {
  return (dispatch) => {
    const sweep = { plan, startedFrameCount: 0 };
    const shotsPlanned = countFrames(plan);
    return dispatch(beginSession({ kind: 'sweep', config, shotsPlanned, sweep }))?.id ?? null;
  };
}
