import {
  calculateNextDailyShotDelayMs,
  countDailyShots,
  DAILY_TIMER_MODE,
  type DailyTimerParams,
} from './dailyTimer';

const OVERNIGHT: DailyTimerParams = {
  startTime: '22:00',
  endTime: '07:30',
  intervalS: 600,
  kind: 'photo',
};

describe('countDailyShots', () => {
  it('counts 57 shots from 22:00 to 07:30 every 600 s', () => {
    expect(countDailyShots(OVERNIGHT)).toBe(57);
  });

  it('counts a video as one recording', () => {
    expect(countDailyShots({ ...OVERNIGHT, kind: 'video' })).toBe(1);
  });
});

describe('calculateNextDailyShotDelayMs', () => {
  it.each([
    ['before the period', '21:00', 60],
    ['at the start', '22:00', 0],
    ['after midnight', '00:03', 7],
    ['after the last shot', '07:21', 879],
    ['at the exclusive end', '07:30', 870],
  ])('%s, at %s, is %d min', (_, timeOfDay, expectedMin) => {
    const clockMs = Date.parse(`2027-01-08T${timeOfDay}Z`);

    expect(calculateNextDailyShotDelayMs(OVERNIGHT, clockMs)).toBe(expectedMin * 60_000);
  });
});

describe('the daily timer schema', () => {
  it('rejects an end time that equals the start time', () => {
    expect(
      DAILY_TIMER_MODE.paramsSchema.safeParse({ ...OVERNIGHT, endTime: '22:00' }).success,
    ).toBe(false);
  });
});
