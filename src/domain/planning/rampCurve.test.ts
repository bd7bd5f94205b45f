import { calculateRampStepEv, sampleRampExposuresS } from './rampCurve';
import { TIMELAPSE_MODE } from '../modes/timelapse';

function createRamp(startExpS: number, endExpS: number, shots: number) {
  return {
    ...TIMELAPSE_MODE.defaultParams,
    intervalS: 40,
    shots,
    bulbRamp: { startExpS, endExpS },
  };
}

it('steps by 0.0246 EV from 1/15 s to 30 s over 360 shots', () => {
  expect(calculateRampStepEv(createRamp(1 / 15, 30, 360))).toBeCloseTo(0.0246, 4);
});

it('has a negative step if the exposures shorten', () => {
  expect(calculateRampStepEv(createRamp(4, 1, 3))).toBe(-1);
});

it('samples every shot of a short ramp', () => {
  expect(sampleRampExposuresS(createRamp(1, 4, 3))).toEqual([1, 2, 4]);
});

it('covers 99,999 shots with 48 samples', () => {
  const exposuresS = sampleRampExposuresS(createRamp(1, 30, 99_999));

  expect(exposuresS).toHaveLength(48);
  expect(exposuresS[0]).toBe(1);
  expect(exposuresS[47]).toBeCloseTo(30);
});
