import { calculateHdrExposures, HDR_MODE } from './hdr';

function findMessages(params: object) {
  const { error } = HDR_MODE.paramsSchema.safeParse({ ...HDR_MODE.defaultParams, ...params });
  return error?.issues.map(({ message }) => message);
}

describe('calculateHdrExposures', () => {
  it('returns center × 2^(k × evStep)', () => {
    expect(calculateHdrExposures({ frames: 5, evStep: 2, centerExpS: 1 })).toEqual([
      0.0625, 0.25, 1, 4, 16,
    ]);
  });

  it.each([
    [0.3, 2],
    [0.7, 4],
    [1.3, 16],
  ])('takes an EV step of %d as exact thirds', (evStep, expectedLongestS) => {
    expect(calculateHdrExposures({ frames: 7, evStep, centerExpS: 1 }).at(-1)).toBeCloseTo(
      expectedLongestS,
      9,
    );
  });

  it('takes an EV step of 0.5 as a half', () => {
    expect(calculateHdrExposures({ frames: 5, evStep: 0.5, centerExpS: 1 }).at(-1)).toBe(2);
  });
});

describe('the HDR schema', () => {
  it.each([0, 4, 20, 21])('rejects %d frames', (frames) => {
    expect(findMessages({ frames })).toEqual(['1–19 odd frames']);
  });

  it('rejects 1 frame with its own message', () => {
    expect(findMessages({ frames: 1 })).toEqual(['HDR needs at least 3 frames']);
  });

  it('rejects a longest frame above 24 h', () => {
    expect(findMessages({ frames: 19, evStep: 2 })).toEqual([expect.stringContaining('over 24 h')]);
  });
});
