import { isPhoneMode, type ModeConfig, modeConfigSchema } from '@/domain/modes/modes';
import { hasSensorReadings } from '@/domain/modes/sensorThreshold';
import type { PlannedShot } from '@/domain/modes/sessionPlan';
import type { ConfigureCommand } from '@/domain/protocol/commands';
import { type DeviceEvent, isActiveState } from '@/domain/protocol/events';
import { getWallClockMs } from '@/domain/time';

import { createDeviceSession, type DeviceSession } from './deviceSession';
import type { ReceivedCommand } from './parseCommand';
import { runSensorMode, type TriggerSensor } from './runSensorMode';
import { runTimedMode } from './runTimedMode';
import type { SensorStimulus } from './sensorModel';
import type { SnapshotStore } from './snapshotStore';

const FIRMWARE_VERSION = '1.4.0';
const CRITICAL_BATTERY_PCT = 5;

export interface Firmware {
  /** Returns the reply. Events that follow it go to `sendEvents`. */
  executeCommand: (command: ReceivedCommand) => DeviceEvent[];
  /** Stops the active session and starts `config` with a session ID that the app does not know. */
  startFromOtherPhone: (config: ModeConfig) => void;
  /** Does nothing unless a sensor mode is running. */
  triggerSensor: (stimulus?: SensorStimulus) => void;
  /** Ends the active session, if there is one, with an `error` event. */
  failSession: (code: string) => void;
  /** Discards the session and its result, as a power cycle does. Output settings persist. */
  reset: () => void;
  /** The latest shots of the active or last session, timed from its start. */
  getShots: () => PlannedShot[];
}

export function createFirmware(
  store: SnapshotStore,
  sendEvents: (events: DeviceEvent[]) => void,
  isBaseProtocol: boolean,
): Firmware {
  let session: DeviceSession | null = null;
  let triggerSensor: TriggerSensor | null = null;
  let nextSessionId: string | null = null;
  let foreignSessionCount = 0;
  // The only use of the phone's clock: a device comes with its wall clock set.
  let wallClockOffsetMs = getWallClockMs(Date.now()) - performance.now();

  function isActive(): boolean {
    return isActiveState(store.getSnapshot().state);
  }

  function getRefusalCode({ mode }: ModeConfig): string | null {
    const { batteryPct, isValveConnected } = store.getSnapshot();
    if (isPhoneMode(mode)) return 'INVALID_PARAMS';
    if (isActive()) return 'BUSY';
    if (batteryPct <= CRITICAL_BATTERY_PCT) return 'LOW_BATTERY';
    return mode === 'droplet' && !isValveConnected ? 'NO_VALVE' : null;
  }

  function startSession(config: ModeConfig, sessionId: string | null): DeviceEvent {
    session = createDeviceSession(store, sendEvents);
    if (hasSensorReadings(config.mode)) {
      triggerSensor = runSensorMode(session, config, (v) => sendEvents([{ ev: 'sensor', v }]));
    } else {
      triggerSensor = null;
      runTimedMode(session, config, Math.round(wallClockOffsetMs + performance.now()));
    }
    store.update({ state: 'armed', mode: config.mode, shotCount: 0, sessionId });
    return { ev: 'state', s: 'armed' };
  }

  function executeStart(mode: unknown, params: unknown): DeviceEvent {
    const { outputTarget } = store.getSnapshot();
    const { data: config } = modeConfigSchema.safeParse({ mode, params, outputTarget });
    if (!config) return { ev: 'error', code: 'INVALID_PARAMS' };
    const code = getRefusalCode(config);
    if (code) return { ev: 'error', code };

    const sessionId = nextSessionId;
    nextSessionId = null;
    return startSession(config, sessionId);
  }

  function executeStop(): DeviceEvent {
    if (isActive()) session?.end('stopped');
    return { ev: 'state', s: store.getSnapshot().state };
  }

  function executeConfigure(command: ConfigureCommand): void {
    if (isBaseProtocol || isActive()) return;
    const { sessionId, outputMethod, irBrand, outputTarget, localTime } = command;
    nextSessionId = sessionId;
    wallClockOffsetMs = Date.parse(`${localTime}Z`) - performance.now();
    store.update({ outputMethod, irBrand, outputTarget });
  }

  function getStatusReply(): DeviceEvent[] {
    const { state, shotCount, sessionId, outputMethod, batteryPct } = store.getSnapshot();
    const baseReply: DeviceEvent[] = [
      { ev: 'battery', pct: batteryPct },
      { ev: 'shot', n: shotCount },
      { ev: 'state', s: state },
    ];
    if (isBaseProtocol) return baseReply;
    const elapsedMs = session?.clock.getElapsedMs() ?? 0;
    return [
      { ev: 'info', firmware: FIRMWARE_VERSION, outputMethod, sessionId, elapsedMs },
      ...baseReply,
    ];
  }

  return {
    executeCommand(command) {
      switch (command.op) {
        case 'status':
          return getStatusReply();
        case 'start':
          return [executeStart(command.mode, command.params)];
        case 'stop':
          return [executeStop()];
        case 'fire':
          store.update({ fireCount: store.getSnapshot().fireCount + 1 });
          return [];
        case 'configure':
          executeConfigure(command);
          return [];
      }
    },
    startFromOtherPhone(config) {
      if (isActive()) sendEvents([executeStop()]);
      if (getRefusalCode(config)) return;
      foreignSessionCount++;
      const sessionId = isBaseProtocol ? null : `other-phone-${foreignSessionCount}`;
      sendEvents([startSession(config, sessionId)]);
    },
    triggerSensor(stimulus = {}) {
      if (store.getSnapshot().state === 'running') triggerSensor?.(stimulus);
    },
    failSession(code) {
      if (!isActive()) return;
      session?.end('error');
      sendEvents([
        { ev: 'error', code },
        { ev: 'state', s: 'error' },
      ]);
    },
    reset() {
      session?.end('idle');
      session = null;
      nextSessionId = null;
      store.update({ mode: null, shotCount: 0, sessionId: null });
    },
    getShots: () => session?.getShots() ?? [],
  };
}
