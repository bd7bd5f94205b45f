import { createConfig } from '@/domain/modes/modes';
import { encodeText } from '@test/helpers/simulatorClient';

import { findActiveSession, getTargetLog, killApp, type Scenario } from './scenario';

const FOREIGN_TIMELAPSE = createConfig('timelapse', { intervalS: 11, shots: 12 });
const HOUR_MS = 3_600_000;

function getSimulator(scenario: Scenario) {
  return getTargetLog(scenario).simulator;
}

function sendText(scenario: Scenario, text: string): void {
  getSimulator(scenario).sendRawBytes(encodeText(text));
}

function recordConfirmedCount(scenario: Scenario): void {
  const session = findActiveSession(scenario, getTargetLog(scenario));
  if (session) scenario.confirmedCounts.set(session.id, session.shotsTaken);
}

/** Faults, and the events that end them. `byteCount` is where a connection drops. */
export const FAULTS: Record<string, (scenario: Scenario, byteCount: number) => unknown> = {
  leaveRange: (scenario) => getSimulator(scenario).setInRange(false),
  dropConnection: (scenario) => getSimulator(scenario).dropConnection(),
  switchBluetoothOff: ({ app }) => app.services.transport.setBluetoothState('off'),
  failConnects: ({ app }) => app.services.transport.failNextConnects(5),
  delayWrites: ({ app }) => app.services.transport.setWriteLatencyMs(300),
  disconnectInCommand: (scenario, byteCount) =>
    getSimulator(scenario).disconnectAfterBytes('command', byteCount),
  disconnectInEvent: (scenario, byteCount) =>
    getSimulator(scenario).disconnectAfterBytes('event', byteCount),
  dropStartReply: (scenario) => getSimulator(scenario).dropNextReply('start'),
  dropStopReply: (scenario) => getSimulator(scenario).dropNextReply('stop'),
  dropStatusReply: (scenario) => getSimulator(scenario).dropNextReply('status'),
  silenceDevice: (scenario) => getSimulator(scenario).setSilent(true),

  sendMalformedLine: (scenario) => sendText(scenario, '{"ev":"shot","n":"three"}\n'),
  corruptNextLine: (scenario) => sendText(scenario, '{"ev":"sh'),
  sendOversizedLine: (scenario) => sendText(scenario, `${'x'.repeat(4097)}\n`),
  sendUnknownEvent: (scenario) => sendText(scenario, '{"ev":"temperature","c":4}\n'),
  floodEvents: (scenario) =>
    sendText(scenario, '{"ev":"sensor","v":1}\n{"ev":"error","code":"HOT"}\n'.repeat(20)),

  triggerSensor: (scenario) => getSimulator(scenario).triggerSensor(),
  disconnectValve: (scenario) => getSimulator(scenario).setValveConnected(false),
  restartDevice(scenario) {
    recordConfirmedCount(scenario);
    getSimulator(scenario).restart();
  },
  drainBattery(scenario) {
    recordConfirmedCount(scenario);
    getSimulator(scenario).setBatteryPct(0);
  },
  startFromOtherPhone(scenario) {
    const log = getTargetLog(scenario);
    const session = findActiveSession(scenario, log);
    // Exclusion: `shot` and `state` carry no session ID, so those of a session that takes over
    // during our connection pass for ours until the next `status`.
    if (session && log.simulator.getSnapshot().isConnected) scenario.ambiguousIds.add(session.id);
    log.clearStartTag();
    log.simulator.startFromOtherPhone(FOREIGN_TIMELAPSE);
  },

  enterBackground: ({ app }) => app.services.appLifecycle.setForeground(false),
  enterForeground: ({ app }) => app.services.appLifecycle.setForeground(true),
  setClockBack: () => jest.setSystemTime(Date.now() - HOUR_MS),
  fillDisk: ({ app }) => app.fileSystem.setDiskFull(true),
  killApp: (scenario) => killApp(scenario, 0),
  killAppForOneMinute: (scenario) => killApp(scenario, 60_000),
  restoreLink,
};

export function restoreLink({ app, deviceLogs }: Scenario): void {
  app.services.transport.setBluetoothState('on');
  app.services.transport.failNextConnects(0);
  for (const { simulator } of deviceLogs) {
    simulator.disconnectAfterBytes('command', Infinity);
    simulator.disconnectAfterBytes('event', Infinity);
    simulator.setSilent(false);
    simulator.setBatteryPct(82);
    simulator.setInRange(true);
  }
}
