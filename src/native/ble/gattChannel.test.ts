import { createNativeError } from '@test/helpers/blePlxBridge';
import { createBleFixture } from '@test/helpers/bleTransportFixture';
import { encodeText } from '@test/helpers/simulatorClient';
import { openConnection, settleTransport } from '@test/helpers/transportClient';

const FIRE_PACKET = encodeText('{"op":"fire"}\n');

async function connectFixture(fixture = createBleFixture()) {
  return { ...fixture, ...(await openConnection(fixture.transport, fixture.simulator.id)) };
}

beforeEach(() => jest.useFakeTimers());

it.each([
  [23, 20],
  [185, 182],
  [517, 244],
])('at MTU %i, takes packets of %i bytes', async (mtu, expectedByteCount) => {
  const { connection } = await connectFixture(createBleFixture({ mtu }));

  expect(connection.maxPacketBytes).toBe(expectedByteCount);
});

it('falls back to 20-byte packets when the MTU request fails', async () => {
  const fixture = createBleFixture({ mtu: 185 });
  const error = createNativeError('mtuChangeFailed', fixture.simulator.id);
  fixture.nativeModule.requestMTUForDevice.mockRejectedValueOnce(error);

  const { connection } = await connectFixture(fixture);

  expect(connection.maxPacketBytes).toBe(20);
});

it('calls the native module synchronously on write', async () => {
  const { connection, nativeModule } = await connectFixture();

  void connection.write(FIRE_PACKET);

  expect(nativeModule.writeCharacteristicForDevice).toHaveBeenCalledTimes(1);
});

it('rejects a write that the native module refuses', async () => {
  const { connection } = await connectFixture();

  await expect(connection.write(new Uint8Array(21))).rejects.toMatchObject({ code: 'writeFailed' });
});

it('rejects an unconfirmed write when the connection is lost', async () => {
  const { connection, simulator, nativeModule } = await connectFixture();
  nativeModule.writeCharacteristicForDevice.mockReturnValueOnce(new Promise(() => {}));
  const result = connection.write(FIRE_PACKET);

  simulator.setInRange(false);

  await expect(result).rejects.toMatchObject({ code: 'disconnected' });
});

it('does not send the write of a closed connection over the next one', async () => {
  const { connection, abort, transport, simulator } = await connectFixture();
  abort();
  await openConnection(transport, simulator.id);

  await expect(connection.write(FIRE_PACKET)).rejects.toMatchObject({ code: 'cancelled' });

  expect(simulator.getFireCount()).toBe(0);
});

it('reports a lost connection once', async () => {
  const { simulator, onDisconnect } = await connectFixture();

  simulator.setInRange(false);
  await settleTransport();

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('reports a disconnect when Bluetooth is switched off', async () => {
  const { setState, onDisconnect } = await connectFixture();

  setState('PoweredOff');
  await settleTransport();

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('reports a disconnect event that comes without a monitor error', async () => {
  const fixture = createBleFixture();
  fixture.nativeModule.monitorCharacteristicForDevice.mockReturnValueOnce(new Promise(() => {}));
  const { simulator, onDisconnect } = await connectFixture(fixture);

  simulator.dropConnection();
  await settleTransport();

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('ignores the late disconnect event of an earlier attempt', async () => {
  const { emitDisconnection, onDisconnect } = await connectFixture();

  emitDisconnection();
  await settleTransport();

  expect(onDisconnect).not.toHaveBeenCalled();
});

it('closes a connection whose notifications cannot be enabled', async () => {
  const fixture = createBleFixture();
  const error = createNativeError('notifyChangeFailed', fixture.simulator.id);
  fixture.nativeModule.monitorCharacteristicForDevice.mockImplementationOnce(
    () => new Promise((_, reject) => setTimeout(reject, 10, error)),
  );

  const { simulator, onDisconnect } = await connectFixture(fixture);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
  expect(simulator.getSnapshot().isConnected).toBe(false);
});

it('closes on abort without calling the listener, even for a packet in flight', async () => {
  const { simulator, abort, packets, onDisconnect } = await connectFixture();
  simulator.setBatteryPct(50);

  abort();
  await settleTransport();

  expect(simulator.getSnapshot().isConnected).toBe(false);
  expect(packets).toEqual([]);
  expect(onDisconnect).not.toHaveBeenCalled();
});

it.each([
  [true, 1],
  [false, 0],
])('setHighPriority(%s) requests the native priority %i', async (isHigh, expectedPriority) => {
  const { connection, simulator, nativeModule } = await connectFixture();

  connection.setHighPriority(isHigh);

  expect(nativeModule.requestConnectionPriorityForDevice).toHaveBeenCalledWith(
    simulator.id,
    expectedPriority,
    expect.any(String),
  );
});
