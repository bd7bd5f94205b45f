import { calculateRampExposureS, TIMELAPSE_MODE } from './timelapse';

const { defaultParams, paramsSchema } = TIMELAPSE_MODE;

describe('calculateRampExposureS', () => {
  const params = { ...defaultParams, shots: 360, bulbRamp: { startExpS: 1 / 15, endExpS: 30 } };

  it('ramps from 1/15 s to 30 s over 360 shots in steps of 0.0246 EV', () => {
    const evSteps = Array.from({ length: 359 }, (_, index) =>
      Math.log2(
        calculateRampExposureS(params, index + 1) / calculateRampExposureS(params, index),
      ).toFixed(4),
    );

    expect(new Set(evSteps)).toEqual(new Set(['0.0246']));
  });

  it('gives a single shot the first exposure', () => {
    expect(calculateRampExposureS({ ...params, shots: 1 }, 0)).toBe(1 / 15);
  });
});

describe('the timelapse schema', () => {
  it.each([
    [0.6, false],
    [0.599, true],
  ])(
    'with an interval of 1.1 s, accepts a ramp exposure of %d s: %s',
    (endExpS, isExpectedValid) => {
      const params = { ...defaultParams, intervalS: 1.1, bulbRamp: { startExpS: 0.1, endExpS } };

      expect(paramsSchema.safeParse(params).success).toBe(isExpectedValid);
    },
  );

  it('checks the first exposure of a falling ramp', () => {
    const params = { ...defaultParams, intervalS: 5, bulbRamp: { startExpS: 8, endExpS: 1 } };

    expect(paramsSchema.safeParse(params).error?.issues).toMatchObject([
      { path: ['bulbRamp', 'startExpS'] },
    ]);
  });
});
