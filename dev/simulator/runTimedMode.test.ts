import type { Mode } from '@/domain/modes/modes';
import { connectClient, startMode } from '@test/helpers/simulatorClient';

const HOUR_MS = 3_600_000;
const BULB_RAMP = { startExpS: 1, endExpS: 4 };

beforeEach(() => jest.useFakeTimers());

it.each<[Mode, object, number[], number[]]>([
  ['single', {}, [0], [0]],
  ['hold', { durationMs: 750 }, [0], [750]],
  ['bulb', { exposureS: 30 }, [0], [30_000]],
  ['burst', { count: 3, gapMs: 300 }, [0, 300, 600], [0, 0, 0]],
  ['timer', { delayS: 10 }, [10_000], [0]],
  ['timelapse', { startDelayS: 2, intervalS: 5, shots: 3 }, [2000, 7000, 12_000], [0, 0, 0]],
  ['timelapse', { shots: 3, bulbRamp: BULB_RAMP }, [0, 5000, 10_000], [1000, 2000, 4000]],
  ['hdr', { frames: 3, evStep: 1, centerExpS: 1 }, [0, 1500, 3500], [500, 1000, 2000]],
  ['startrail', { exposureS: 90, frames: 2, gapS: 5 }, [0, 95_000], [90_000, 90_000]],
  ['video', { totalMin: 3, segmentMin: 2 }, [0, 120_000], [120_000, 60_000]],
  ['droplet', { triggerDelayMs: 300 }, [300], [0]],
])(
  '%s with %j shoots at %j ms for %j ms',
  (mode, params, expectedStartsMs, expectedExposuresMs) => {
    const { simulator } = startMode(mode, params);

    jest.runAllTimers();

    expect(simulator.getShots().map(({ startMs }) => startMs)).toEqual(expectedStartsMs);
    expect(simulator.getShots().map(({ exposureMs }) => exposureMs)).toEqual(expectedExposuresMs);
    expect(simulator.getSnapshot().state).toBe('done');
  },
);

it.each([
  [29_999, '{"ev":"shot","n":1}'],
  [30_000, '{"ev":"state","s":"done"}'],
])('%i ms into a 30 s exposure, the latest event is %s', (elapsedMs, expectedLine) => {
  const { readLines } = startMode('bulb', { exposureS: 30 });

  jest.advanceTimersByTime(elapsedMs);

  expect(readLines().at(-1)).toBe(expectedLine);
});

it("is unaffected by a change of the phone's clock", () => {
  const { simulator } = startMode('timelapse', { intervalS: 5 });

  jest.setSystemTime(Date.now() + HOUR_MS);
  jest.advanceTimersByTime(10_000);

  expect(simulator.getSnapshot().shotCount).toBe(3);
});

it('lock holds the shutter until stop', () => {
  const { simulator, sendCommand } = startMode('lock');
  jest.advanceTimersByTime(90_000);

  sendCommand({ op: 'stop' });

  expect(simulator.getShots()).toEqual([{ startMs: 0, exposureMs: 90_000 }]);
  expect(simulator.getSnapshot().isShutterOpen).toBe(false);
});

it('focus keeps the half-press through a fire, and counts no shot', () => {
  const { simulator, sendCommand } = startMode('focus');

  sendCommand({ op: 'fire' });

  expect(simulator.getSnapshot()).toMatchObject({
    isHalfPressed: true,
    shotCount: 0,
    fireCount: 1,
  });
});

describe('dailyTimer', () => {
  it("repeats an overnight period from the phone's time at creation, without its end", () => {
    jest.setSystemTime(new Date('2027-01-08T22:00:00'));
    const params = { startTime: '23:00', endTime: '01:00', intervalS: 3600 };
    const { simulator } = startMode('dailyTimer', params);

    jest.advanceTimersByTime(48 * HOUR_MS);

    expect(simulator.getShots().map(({ startMs }) => startMs / HOUR_MS)).toEqual([1, 2, 25, 26]);
  });

  it('records a video through the period, by the time that configure set', () => {
    const { simulator, writeText, sendStart } = connectClient();
    writeText('{"op":"configure","sessionId":"a","outputMethod":"cable","irBrand":"canon",');
    writeText('"outputTarget":"shutter","localTime":"2027-06-01T07:59:00"}\n');

    sendStart('dailyTimer', { startTime: '08:00', endTime: '08:10', kind: 'video' });
    jest.advanceTimersByTime(HOUR_MS);

    expect(simulator.getShots()).toEqual([{ startMs: 60_000, exposureMs: 600_000 }]);
  });
});
