import { createTestSimulator, encodeText } from '@test/helpers/simulatorClient';
import {
  openConnection,
  settlePromise,
  settleTransport,
  startConnect,
  startScan,
} from '@test/helpers/transportClient';

import { createFakeBleTransport, type FakeBleTransport } from './fakeBleTransport';
import type { Simulator } from '../simulator/simulator';

const STOP_PACKET = encodeText('{"op":"stop"}\n');

let simulator: Simulator;
let transport: FakeBleTransport;

beforeEach(() => {
  jest.useFakeTimers();
  simulator = createTestSimulator();
  transport = createFakeBleTransport([simulator]);
});

describe('scan', () => {
  it('reports a varying signal strength', async () => {
    const { onDevice } = await startScan(transport);

    jest.advanceTimersByTime(5000);

    expect(new Set(onDevice.mock.calls.map(([{ rssiDbm }]) => rssiDbm)).size).toBeGreaterThan(1);
  });

  it('fails while location services are off', async () => {
    transport.setLocationServicesEnabled(false);

    const { onError } = await startScan(transport);

    expect(onError.mock.calls).toMatchObject([[{ code: 'locationServicesOff' }]]);
  });
});

describe('with the device out of range', () => {
  beforeEach(() => simulator.setInRange(false));

  it('times out a direct connect', async () => {
    const { result } = startConnect(transport, simulator.id);

    jest.advanceTimersByTime(10_000);

    await expect(result).rejects.toMatchObject({ code: 'connectFailed' });
  });

  it('waits for the device without a timer', async () => {
    const { result } = startConnect(transport, simulator.id, { waitsForDevice: true });
    expect(jest.getTimerCount()).toBe(0);

    simulator.setInRange(true);

    await expect(settlePromise(result)).resolves.toMatchObject({ maxPacketBytes: 20 });
  });

  it('cancels an attempt on abort', async () => {
    const { result, abort } = startConnect(transport, simulator.id);

    abort();

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('fails an attempt when Bluetooth is switched off', async () => {
    const { result } = startConnect(transport, simulator.id);

    transport.setBluetoothState('off');

    await expect(result).rejects.toMatchObject({ code: 'bluetoothOff' });
  });
});

it('fails only the given number of connects', async () => {
  transport.failNextConnects(1);

  await expect(openConnection(transport, simulator.id)).rejects.toThrow('injected');
  await openConnection(transport, simulator.id);

  expect(transport.getConnectAttemptCount()).toBe(2);
});

describe('a connection', () => {
  it('reports a write synchronously and delivers it after the latency', async () => {
    const { connection } = await openConnection(transport, simulator.id);
    const onWrite = jest.fn();
    transport.onWrite(onWrite);
    transport.setWriteLatencyMs(100);

    void connection.write(STOP_PACKET);

    expect(onWrite).toHaveBeenCalledWith(STOP_PACKET);
    jest.advanceTimersByTime(99);
    expect(simulator.getReceivedLines()).toEqual([]);
    jest.advanceTimersByTime(1);
    expect(simulator.getReceivedLines()).toEqual(['{"op":"stop"}']);
  });

  it('rejects a write over 20 bytes', async () => {
    const { connection } = await openConnection(transport, simulator.id);

    await expect(connection.write(new Uint8Array(21))).rejects.toThrow('byteCount=21');
  });

  it('rejects a write while another is in flight', async () => {
    const { connection } = await openConnection(transport, simulator.id);
    void connection.write(STOP_PACKET);

    await expect(connection.write(STOP_PACKET)).rejects.toMatchObject({ code: 'writeFailed' });
  });

  it('rejects a write that the device received just before a disconnect', async () => {
    const { connection } = await openConnection(transport, simulator.id);
    simulator.disconnectAfterBytes('command', 14);

    const result = settlePromise(connection.write(STOP_PACKET));

    await expect(result).rejects.toMatchObject({ code: 'disconnected' });
    expect(simulator.getReceivedLines()).toEqual(['{"op":"stop"}']);
  });

  it('delivers the packets that were sent before a disconnect', async () => {
    const { readText } = await openConnection(transport, simulator.id);

    simulator.setBatteryPct(0);
    await settleTransport();

    expect(readText()).toBe('{"ev":"battery","pct":0}\n');
  });

  it('is dropped when Bluetooth is switched off', async () => {
    const { onDisconnect } = await openConnection(transport, simulator.id);

    transport.setBluetoothState('off');
    await settleTransport();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('closes on abort without onDisconnect', async () => {
    const { abort, onDisconnect } = await openConnection(transport, simulator.id);

    abort();
    await settleTransport();

    expect(simulator.isAdvertising()).toBe(true);
    expect(onDisconnect).not.toHaveBeenCalled();
  });
});
