import { type DeviceEvent, type DeviceState, type InfoEvent, isActiveState } from './events';

export interface DeviceStatus {
  /** Null for a base-protocol device. */
  info: InfoEvent | null;
  shotCount: number;
  state: DeviceState;
}

/** `extended` if the reply began with `info`. */
export type StatusReplyKind = 'base' | 'extended';

export interface StatusTracker {
  /** Folds `event` into the status. Returns the kind of `status` reply that it ends, if any. */
  addEvent(event: DeviceEvent): StatusReplyKind | null;
  getStatus(): DeviceStatus;
}

/**
 * Mirrors the device from the events of one connection. Replies carry no request ID, so a
 * `status` reply is recognized by its sequence: `info` (optional), `battery`, `shot`, `state`.
 */
export function createStatusTracker(): StatusTracker {
  const status: DeviceStatus = { info: null, shotCount: 0, state: 'idle' };
  let recentNames: string[] = [];

  function getReplyKind(): StatusReplyKind | null {
    const sequence = recentNames.join(' ');
    if (sequence === 'info battery shot state') return 'extended';
    return sequence.endsWith('battery shot state') ? 'base' : null;
  }

  return {
    addEvent(event) {
      if (event.ev === 'sensor' || event.ev === 'error') return null;
      recentNames = [...recentNames.slice(-3), event.ev];
      const replyKind = getReplyKind();
      if (event.ev === 'info') status.info = event;
      if (event.ev === 'shot') status.shotCount = event.n;
      if (event.ev === 'state') {
        const isNewSession = !replyKind && !isActiveState(status.state) && isActiveState(event.s);
        if (isNewSession) status.shotCount = 0;
        status.state = event.s;
      }
      return replyKind;
    },
    getStatus: () => ({ ...status }),
  };
}
