import { connectClient, encodeText, startMode } from '@test/helpers/simulatorClient';

beforeEach(() => jest.useFakeTimers());

it('fills 20-byte packets across the lines of a reply', () => {
  const { sendCommand, packets } = connectClient();

  sendCommand({ op: 'status' });

  expect(packets.map(({ length }) => length)).toEqual([20, 20, 20, 20, 20, 20, 20, 19]);
});

it('reassembles a command from packets', () => {
  const { simulator, writeText } = connectClient();

  writeText('{"op":"fi');
  writeText('re"}\n');

  expect(simulator.getFireCount()).toBe(1);
});

it('discards a partial line on a disconnect', () => {
  const { simulator, writeText } = connectClient();
  writeText('{"op":"st');
  simulator.dropConnection();

  connectClient(simulator).sendCommand({ op: 'fire' });

  expect(simulator.getReceivedLines()).toEqual(['{"op":"fire"}']);
});

it('keeps shooting out of range', () => {
  const { simulator } = startMode('timelapse', { intervalS: 5 });

  simulator.setInRange(false);
  jest.advanceTimersByTime(10_000);

  expect(simulator.getSnapshot()).toMatchObject({ isConnected: false, shotCount: 3 });
});

it('executes commands without replying while silent', () => {
  const { simulator, sendStart, readText } = connectClient();
  simulator.setSilent(true);

  sendStart('single');
  jest.runAllTimers();

  expect(simulator.getSnapshot().state).toBe('done');
  expect(readText()).toBe('');
});

it('sends raw bytes unchanged', () => {
  const { simulator, readText } = connectClient();

  simulator.sendRawBytes(encodeText('{not json\n'));

  expect(readText()).toBe('{not json\n');
});

it('disconnects after exactly the given number of event bytes', () => {
  const { simulator, sendCommand, readText, onDisconnect } = connectClient();
  simulator.disconnectAfterBytes('event', 31);

  sendCommand({ op: 'stop' });
  sendCommand({ op: 'stop' });

  expect(readText()).toBe('{"ev":"state","s":"idle"}\n{"ev"');
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it.each([
  [0, 0],
  [13, 0],
  [14, 1],
])('after a disconnect at byte %i of fire, has fired %i times', (byteCount, expectedFireCount) => {
  const { simulator, sendCommand } = connectClient();
  simulator.disconnectAfterBytes('command', byteCount);

  sendCommand({ op: 'fire' });

  expect(simulator.getFireCount()).toBe(expectedFireCount);
  expect(simulator.isAdvertising()).toBe(true);
});
