import type { Mode } from '@/domain/modes/modes';
import { startMode } from '@test/helpers/simulatorClient';

import type { SensorStimulus } from './sensorModel';

const SENSOR_MODES: Mode[] = ['laser', 'sound', 'light', 'lightning', 'pir', 'aux', 'fusion'];

beforeEach(() => jest.useFakeTimers());

it.each(SENSOR_MODES)('%s sends 20 readings a second, and nothing else, at rest', (mode) => {
  const { readText } = startMode(mode);
  readText();

  jest.advanceTimersByTime(10_000);

  expect(readText()).toMatch(/^(\{"ev":"sensor","v":\d{1,2}\}\n){200}$/);
});

it.each(SENSOR_MODES)('%s fires once on a sensor event', (mode) => {
  const { simulator } = startMode(mode);

  simulator.triggerSensor();
  jest.advanceTimersByTime(10_000);

  expect(simulator.getSnapshot()).toMatchObject({ state: 'running', shotCount: 1 });
});

it.each<[Mode, object, SensorStimulus, number]>([
  ['sound', { threshold: 50 }, { reading: 50 }, 0],
  ['sound', { threshold: 50 }, { reading: 51 }, 1],
  ['sound', { threshold: 100 }, {}, 0],
  ['sound', { threshold: 2 }, {}, 0],
  ['laser', { threshold: 50 }, { reading: 50 }, 0],
  ['laser', { threshold: 50 }, { reading: 49 }, 1],
  ['laser', { threshold: 0 }, {}, 0],
  ['light', { direction: 'low' }, { reading: 100 }, 0],
  ['light', { direction: 'low', threshold: 95 }, {}, 1],
  ['aux', { direction: 'high', threshold: 2 }, {}, 1],
  ['lightning', { sensitivity: 2 }, { reading: 40 }, 0],
  ['lightning', { sensitivity: 9 }, { reading: 40 }, 1],
  ['lightning', { sensitivity: 1 }, {}, 1],
  ['fusion', { sensors: ['sound', 'pir'], logic: 'any' }, { sensors: ['pir'] }, 1],
  ['fusion', { sensors: ['sound', 'pir'], logic: 'any' }, { sensors: ['aux'] }, 0],
  ['fusion', { sensors: ['sound', 'pir'], logic: 'all' }, { sensors: ['pir'] }, 0],
  ['fusion', { sensors: ['sound', 'pir'], logic: 'all' }, { sensors: ['pir', 'sound'] }, 1],
])('%s with %j and the stimulus %j takes %i shots', (mode, params, stimulus, expectedShotCount) => {
  const { simulator } = startMode(mode, params);

  simulator.triggerSensor(stimulus);
  jest.advanceTimersByTime(100);

  expect(simulator.getSnapshot().shotCount).toBe(expectedShotCount);
});

it('delays the shot by delayUs', () => {
  const { simulator } = startMode('sound', { delayUs: 250_000 });

  simulator.triggerSensor();
  jest.advanceTimersByTime(1000);

  expect(simulator.getShots()).toEqual([{ startMs: 250, exposureMs: 0 }]);
});

it.each<[Mode, object]>([
  ['laser', { rearmMs: 2000 }],
  ['pir', { rearmS: 2 }],
])('%s ignores sensor events until it has re-armed', (mode, params) => {
  const { simulator } = startMode(mode, params);

  for (let eventIndex = 0; eventIndex < 4; eventIndex++) {
    simulator.triggerSensor();
    jest.advanceTimersByTime(1000);
  }

  expect(simulator.getShots().map(({ startMs }) => startMs)).toEqual([0, 2000]);
});

it.each([true, false])('lightning with preFocus=%s sets the half-press to match', (preFocus) => {
  const { simulator } = startMode('lightning', { preFocus });

  expect(simulator.getSnapshot().isHalfPressed).toBe(preFocus);
});

it('sends neither readings nor a delayed shot after stop', () => {
  const { simulator, sendCommand, readLines } = startMode('sound', { delayUs: 250_000 });
  simulator.triggerSensor();

  sendCommand({ op: 'stop' });
  jest.advanceTimersByTime(1000);

  expect(readLines().at(-1)).toBe('{"ev":"state","s":"stopped"}');
});
