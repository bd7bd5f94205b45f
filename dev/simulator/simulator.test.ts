import { createConfig } from '@/domain/modes/modes';
import { connectClient, startMode } from '@test/helpers/simulatorClient';

beforeEach(() => jest.useFakeTimers());

it('ends the session and powers off at a battery level of 0', () => {
  const { simulator, readLines } = startMode('lock');
  readLines();

  simulator.setBatteryPct(0);

  expect(readLines()).toEqual([
    '{"ev":"battery","pct":0}',
    '{"ev":"error","code":"LOW_BATTERY"}',
    '{"ev":"state","s":"error"}',
  ]);
  expect(simulator.getSnapshot()).toMatchObject({ isConnected: false, isShutterOpen: false });
  expect(simulator.isAdvertising()).toBe(false);
});

it('powers on idle after a recharge', () => {
  const { simulator } = startMode('lock');
  simulator.setBatteryPct(0);

  simulator.setBatteryPct(50);

  expect(simulator.getSnapshot()).toMatchObject({ state: 'idle', shotCount: 0 });
  expect(simulator.isAdvertising()).toBe(true);
});

it('discards the session and the connection on a restart', () => {
  const { simulator } = startMode('timelapse');

  simulator.restart();
  jest.advanceTimersByTime(60_000);

  expect(simulator.getSnapshot()).toMatchObject({
    state: 'idle',
    shotCount: 0,
    isConnected: false,
  });
});

it("replaces the active session with another phone's", () => {
  const { simulator, readLines } = startMode('lock');
  readLines();

  simulator.startFromOtherPhone(createConfig('timer'));

  expect(readLines()).toEqual(['{"ev":"state","s":"stopped"}', '{"ev":"state","s":"armed"}']);
  expect(simulator.getSnapshot()).toMatchObject({ mode: 'timer', sessionId: 'other-phone-1' });
});

it('drops one reply only', () => {
  const { simulator, sendStart, readLines } = connectClient();
  simulator.dropNextReply('start');

  sendStart('timer');
  sendStart('timer');

  expect(readLines()).toEqual(['{"ev":"error","code":"BUSY"}']);
});

it('reports a command before it executes it', () => {
  const { simulator, sendStart } = connectClient();
  const observations: string[] = [];
  simulator.onCommand(({ op }) => observations.push(op, simulator.getSnapshot().state));

  sendStart('timer');

  expect(observations).toEqual(['start', 'idle']);
});

it('keeps the identity of the snapshot between changes', () => {
  const { simulator } = startMode('sound');
  const snapshot = simulator.getSnapshot();

  jest.advanceTimersByTime(1000);

  expect(simulator.getSnapshot()).toBe(snapshot);
});

it('logs only the latest 1,000 shots', () => {
  const { simulator } = startMode('timelapse', { intervalS: 1, shots: 1200 });

  jest.runAllTimers();

  expect(simulator.getShots()).toHaveLength(1000);
  expect(simulator.getShots()[0]?.startMs).toBe(200_000);
});
