import { countFrames, estimateSweepDurationMs, getFrameDelayMs, sweepPlanSchema } from './sweep';

const PLAN = { fromMs: 300, toMs: 400, stepMs: 5, settlingTimeS: 5 };

it('counts 21 frames from 300 to 400 ms by 5 ms', () => {
  expect(countFrames(PLAN)).toBe(21);
});

it('counts no frame beyond the end of the range', () => {
  expect(countFrames({ ...PLAN, stepMs: 30 })).toBe(4);
});

it('gives frame 8 a delay of 335 ms', () => {
  expect(getFrameDelayMs(PLAN, 8)).toBe(335);
});

it('estimates the duration without a settling time after the last frame', () => {
  expect(estimateSweepDurationMs(PLAN)).toBe(107_350);
});

describe('sweepPlanSchema', () => {
  it('accepts 50 frames', () => {
    expect(sweepPlanSchema.safeParse({ ...PLAN, toMs: 545 }).success).toBe(true);
  });

  it.each([
    {
      change: { toMs: 550 },
      key: 'stepMs',
      message: 'That makes 51 frames, and the limit is 50. Use a larger step or a shorter range.',
    },
    { change: { toMs: 300 }, key: 'toMs', message: 'Enter a delay above 300 ms' },
    { change: { stepMs: 101 }, key: 'stepMs', message: 'The maximum for this range is 100 ms' },
  ])('rejects $change', ({ change, key, message }) => {
    const { error } = sweepPlanSchema.safeParse({ ...PLAN, ...change });

    expect(error?.issues).toMatchObject([{ path: [key], message }]);
  });
});
