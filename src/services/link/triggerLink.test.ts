import { createConfig } from '@/domain/modes/modes';
import type { Command } from '@/domain/protocol/commands';
import { createFakeBleTransport } from '@dev/fakes/fakeBleTransport';
import { createTestSimulator, encodeText } from '@test/helpers/simulatorClient';
import { settlePromise, settleTransport } from '@test/helpers/transportClient';

import { createTriggerLink } from './triggerLink';

const START_TIMER: Command = { op: 'start', mode: 'timer', params: { delayS: 60 } };
const STATUS_LINE = '{"op":"status"}';

beforeEach(() => jest.useFakeTimers());

async function connectLink() {
  const simulator = createTestSimulator();
  const transport = createFakeBleTransport([simulator]);
  const link = createTriggerLink(transport);
  const options = { waitsForDevice: false, signal: new AbortController().signal };
  const connect = () => settlePromise(link.connect(simulator.id, options));
  const requestStatus = () => link.runExchange((exchange) => exchange.requestStatus(true));
  const startTimer = () => link.runExchange((exchange) => exchange.startMode([START_TIMER]));
  const { closed } = await connect();
  return { simulator, transport, link, connect, closed, requestStatus, startTimer };
}

it('hands fire to the transport synchronously, as one packet', async () => {
  const { link, transport } = await connectLink();
  const packets: string[] = [];
  transport.onWrite((packet) => packets.push(Buffer.from(packet).toString()));

  void link.send({ op: 'fire' });

  expect(packets).toEqual(['{"op":"fire"}\n']);
});

it('does not send a command from before a reconnect', async () => {
  const { link, simulator, connect } = await connectLink();
  simulator.dropConnection();

  const isConfirmed = await settlePromise(link.send({ op: 'fire' }));
  await connect();

  expect(isConfirmed).toBe(false);
  expect(simulator.getFireCount()).toBe(0);
});

it('discards a partial line at a disconnect', async () => {
  const { link, simulator, connect } = await connectLink();
  const onEvent = jest.fn();
  link.onEvent(onEvent);
  simulator.sendRawBytes(encodeText('{"ev":"sh'));
  simulator.dropConnection();
  await connect();

  simulator.setBatteryPct(50);
  await settleTransport();

  expect(onEvent.mock.calls).toEqual([[{ ev: 'battery', pct: 50 }]]);
});

it('repeats a status whose reply is lost', async () => {
  const { simulator, requestStatus } = await connectLink();
  simulator.dropNextReply('status');

  const status = requestStatus();
  await jest.advanceTimersByTimeAsync(3100);

  expect(await status).toMatchObject({ state: 'idle', shotCount: 0, info: { firmware: '1.4.0' } });
});

it('closes the connection after three unanswered status commands', async () => {
  const { simulator, closed, requestStatus } = await connectLink();
  simulator.setSilent(true);

  void requestStatus();
  await jest.advanceTimersByTimeAsync(9100);

  expect(await closed).toBe('notAnswering');
  expect(simulator.getReceivedLines()).toEqual([STATUS_LINE, STATUS_LINE, STATUS_LINE]);
});

it('does not repeat a start whose reply is lost', async () => {
  const { simulator, startTimer } = await connectLink();
  simulator.dropNextReply('start');

  const result = startTimer();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ isStarted: false, errorCode: null });
  expect(simulator.getReceivedLines()).toEqual([
    '{"op":"start","mode":"timer","params":{"delayS":60}}',
  ]);
});

it('returns the code of a refused start', async () => {
  const { simulator, startTimer } = await connectLink();
  simulator.setBatteryPct(3);

  expect(await settlePromise(startTimer())).toEqual({ isStarted: false, errorCode: 'LOW_BATTERY' });
});

it('does not take an event that precedes the end of a command for its reply', async () => {
  const { simulator, startTimer } = await connectLink();

  simulator.startFromOtherPhone(createConfig('lock'));

  expect(await settlePromise(startTimer())).toEqual({ isStarted: false, errorCode: 'BUSY' });
});

it('holds a start back while a status reply is pending', async () => {
  const { simulator, requestStatus, startTimer } = await connectLink();
  simulator.dropNextReply('status');

  void requestStatus();
  void startTimer();
  await jest.advanceTimersByTimeAsync(2000);

  expect(simulator.getReceivedLines()).toEqual([STATUS_LINE]);
});

it('ends pending and queued exchanges at a disconnect, and leaves no timer', async () => {
  const { simulator, requestStatus, startTimer } = await connectLink();
  simulator.setSilent(true);
  const results = Promise.all([requestStatus(), startTimer()]);
  await settleTransport();

  simulator.dropConnection();

  expect(await settlePromise(results)).toEqual([null, null]);
  expect(jest.getTimerCount()).toBe(0);
});
