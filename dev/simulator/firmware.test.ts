import { createConfig } from '@/domain/modes/modes';
import { connectClient, createTestSimulator, startMode } from '@test/helpers/simulatorClient';

const CONFIGURE = {
  op: 'configure',
  sessionId: 'first',
  outputMethod: 'ir',
  irBrand: 'nikon',
  outputTarget: 'shutter',
  localTime: '2027-01-08T19:30:00',
};

beforeEach(() => jest.useFakeTimers());

describe('status', () => {
  it('retains the result of an ended session', () => {
    const { sendCommand, sendStart, readLines } = connectClient();
    sendCommand(CONFIGURE);
    sendStart('burst', { count: 3, gapMs: 300 });
    jest.advanceTimersByTime(60_000);
    readLines();

    sendCommand({ op: 'status' });

    expect(readLines()).toEqual([
      '{"ev":"info","firmware":"1.4.0","outputMethod":"ir","sessionId":"first","elapsedMs":600}',
      '{"ev":"battery","pct":82}',
      '{"ev":"shot","n":3}',
      '{"ev":"state","s":"done"}',
    ]);
  });

  it('has no info on a base device', () => {
    const { sendCommand, readText } = connectClient(createTestSimulator({ isBaseProtocol: true }));

    sendCommand({ op: 'status' });

    expect(readText()).toBe(
      '{"ev":"battery","pct":82}\n{"ev":"shot","n":0}\n{"ev":"state","s":"idle"}\n',
    );
  });
});

describe('start', () => {
  it('leads to armed, running, shot and done, in that order', () => {
    expect(startMode('single').readLines()).toEqual([
      '{"ev":"state","s":"armed"}',
      '{"ev":"state","s":"running"}',
      '{"ev":"shot","n":1}',
      '{"ev":"state","s":"done"}',
    ]);
  });

  it.each([
    ['a value out of range', { mode: 'timer', params: { delayS: 0 } }],
    ['an unknown mode', { mode: 'panorama', params: {} }],
    ['missing params', { mode: 'timer' }],
    ['a phone mode', createConfig('phoneShake')],
  ])('is refused for %s', (_, config) => {
    const { sendCommand, readLines } = connectClient();

    sendCommand({ op: 'start', ...config });

    expect(readLines()).toEqual(['{"ev":"error","code":"INVALID_PARAMS"}']);
  });

  it('is refused during a session', () => {
    const { sendStart, readLines } = startMode('lock');

    sendStart('single');

    expect(readLines().at(-1)).toBe('{"ev":"error","code":"BUSY"}');
  });

  it.each([
    [5, '{"ev":"error","code":"LOW_BATTERY"}'],
    [6, '{"ev":"state","s":"armed"}'],
  ])('at a battery level of %i is answered with %s', (batteryPct, expectedLine) => {
    const { simulator, sendStart, readLines } = connectClient();
    simulator.setBatteryPct(batteryPct);

    sendStart('single');

    expect(readLines().at(-1)).toBe(expectedLine);
  });

  it('is refused for droplet without the valve kit', () => {
    const { simulator, sendStart, readLines } = connectClient();
    simulator.setValveConnected(false);

    sendStart('droplet');

    expect(readLines()).toEqual(['{"ev":"error","code":"NO_VALVE"}']);
  });
});

describe('configure', () => {
  function completeConfiguredSession() {
    const client = connectClient();
    client.sendCommand(CONFIGURE);
    client.sendStart('single');
    jest.runAllTimers();
    return client;
  }

  it('applies the output settings, but not the session ID, before a start', () => {
    const { simulator, sendCommand } = connectClient();

    sendCommand(CONFIGURE);

    expect(simulator.getSnapshot()).toMatchObject({ irBrand: 'nikon', sessionId: null });
  });

  it('leaves the previous result in place when the start is refused', () => {
    const { simulator, sendCommand } = completeConfiguredSession();

    sendCommand({ ...CONFIGURE, sessionId: 'second' });
    sendCommand({ op: 'start' });

    const expectedResult = { state: 'done', shotCount: 1, sessionId: 'first' };
    expect(simulator.getSnapshot()).toMatchObject(expectedResult);
  });

  it('gives its session ID to one session only', () => {
    const { simulator, sendStart } = completeConfiguredSession();

    sendStart('single');

    expect(simulator.getSnapshot().sessionId).toBeNull();
  });

  it.each([
    ['during a session', () => startMode('lock')],
    ['by a base device', () => connectClient(createTestSimulator({ isBaseProtocol: true }))],
  ])('is ignored %s', (_, createClient) => {
    const { simulator, sendCommand } = createClient();

    sendCommand(CONFIGURE);

    expect(simulator.getSnapshot().outputMethod).toBe('cable');
  });
});

describe('stop', () => {
  it('cancels the remaining shots', () => {
    const { sendCommand, readLines } = startMode('timelapse');
    readLines();

    sendCommand({ op: 'stop' });
    jest.advanceTimersByTime(60_000);

    expect(readLines()).toEqual(['{"ev":"state","s":"stopped"}']);
  });

  it('is answered with the current state when nothing runs', () => {
    const { sendCommand, readLines } = startMode('single');
    readLines();

    sendCommand({ op: 'stop' });

    expect(readLines()).toEqual(['{"ev":"state","s":"done"}']);
  });
});

it.each(['{"op":"fire"}\n', '{"op":"reboot"}\n', '{not json\n'])('does not answer %j', (line) => {
  const { writeText, readText } = connectClient();

  writeText(line);

  expect(readText()).toBe('');
});
