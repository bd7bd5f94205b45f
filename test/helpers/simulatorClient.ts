import { createConfig, type Mode } from '@/domain/modes/modes';
import { createSimulator, type Simulator, type SimulatorOptions } from '@dev/simulator/simulator';

export function createTestSimulator(options: Partial<SimulatorOptions> = {}): Simulator {
  return createSimulator({
    id: 'C4:7F:51:0A:2B:9E',
    name: 'Trigger 2B9E',
    rssiDbm: -58,
    ...options,
  });
}

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** A connection listener that records what it is called with. */
export function createPacketRecorder() {
  const packets: Uint8Array[] = [];
  return {
    packets,
    onPacket: (packet: Uint8Array) => void packets.push(packet),
    onDisconnect: jest.fn(),
    /** Returns the text received since the previous call. */
    readText: () => Buffer.concat(packets.splice(0)).toString(),
  };
}

/** Connects straight to the simulator's radio, with no transport or link in between. */
export function connectClient(simulator = createTestSimulator()) {
  const recorder = createPacketRecorder();
  const connection = simulator.connect(recorder);
  const writeText = (text: string) => connection.write(encodeText(text));
  const sendCommand = (command: object) => writeText(`${JSON.stringify(command)}\n`);
  return {
    ...recorder,
    simulator,
    writeText,
    sendCommand,
    /** Returns the complete lines received since the previous read. */
    readLines: () => recorder.readText().split('\n').slice(0, -1),
    /** Sends `start` with `params` over the mode's defaults. */
    sendStart: (mode: Mode, params: object = {}) =>
      sendCommand({ op: 'start', mode, params: createConfig(mode, params).params }),
  };
}

/** Starts a mode on a new simulator and lets it engage. Needs fake timers. */
export function startMode(mode: Mode, params: object = {}) {
  const client = connectClient();
  client.sendStart(mode, params);
  jest.advanceTimersByTime(0);
  return client;
}
