import { calculateDepthOfField } from './depthOfField';

const NORMAL_LENS = { focalLengthMm: 50, fNumber: 8, cocMm: 0.03 };

describe('calculateDepthOfField', () => {
  it('spans 3.4 m to 9.5 m for 50 mm at f/8 and 5 m on full frame', () => {
    expect(calculateDepthOfField({ ...NORMAL_LENS, subjectDistanceM: 5 })).toEqual({
      subjectDistanceM: 5,
      hyperfocalDistanceM: expect.closeTo(10.47),
      nearLimitM: expect.closeTo(3.39),
      farLimitM: expect.closeTo(9.53),
      totalDepthM: expect.closeTo(6.14),
    });
  });

  it('reaches infinity beyond the hyperfocal distance', () => {
    expect(calculateDepthOfField({ ...NORMAL_LENS, subjectDistanceM: 11 })).toMatchObject({
      farLimitM: Infinity,
      totalDepthM: Infinity,
    });
  });

  it('spans half the distance to infinity at exactly the hyperfocal distance', () => {
    const input = { focalLengthMm: 24, fNumber: 8, cocMm: 0.03, subjectDistanceM: 2.424 };

    expect(calculateDepthOfField(input)).toMatchObject({
      nearLimitM: expect.closeTo(1.212, 6),
      farLimitM: Infinity,
    });
  });

  it.each([0, 0.049, 0.05])('refuses a subject at %d m with a 50 mm lens', (subjectDistanceM) => {
    expect(calculateDepthOfField({ ...NORMAL_LENS, subjectDistanceM })).toBeNull();
  });
});
