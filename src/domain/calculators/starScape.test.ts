import { getSensorGeometry } from './sensorFormat';
import {
  calculate500RuleExposureS,
  calculateNpfRuleExposureS,
  calculatePixelPitchUm,
} from './starScape';

describe('500 rule', () => {
  it('rounds 24 mm on APS-C down to 13.8 s', () => {
    expect(calculate500RuleExposureS(24, 1.5)).toBe(13.8);
  });

  it('does not round an exact result down', () => {
    expect(calculate500RuleExposureS(50, 0.03 / 0.018)).toBe(6);
  });
});

describe('NPF rule', () => {
  it('allows 11.5 s for 24 mm at f/2.8 with 6 µm pixels', () => {
    expect(calculateNpfRuleExposureS({ focalLengthMm: 24, fNumber: 2.8, pixelPitchUm: 6 })).toBe(
      11.5,
    );
  });

  it.each([
    [24, 'fullFrame', 6],
    [24, 'apsC', 4],
    [20, 'mft', 3.35],
    [24, 'custom', 2],
  ] as const)('gives %d MP on %s a pixel pitch of %d µm', (megapixels, format, expectedPitchUm) => {
    const sensor = getSensorGeometry(format, 0.01);

    expect(calculatePixelPitchUm(megapixels, sensor)).toBeCloseTo(expectedPitchUm);
  });
});
