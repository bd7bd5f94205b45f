import * as fc from 'fast-check';

import { calculateAmbientRange, createNonFiringConfig, proposeThreshold } from './calibration';
import { createConfig } from '../modes/modes';

const LASER = createConfig('laser');
const SOUND = createConfig('sound');
const FALLING_LIGHT = createConfig('light', { direction: 'low' });

describe('createNonFiringConfig', () => {
  it.each([
    { config: LASER, threshold: 0 },
    { config: SOUND, threshold: 100 },
    { config: FALLING_LIGHT, threshold: 0 },
    { config: createConfig('aux', { direction: 'high' }), threshold: 100 },
  ])('sets threshold=$threshold for $config.mode', ({ config, threshold }) => {
    expect(createNonFiringConfig(config).params).toEqual({ ...config.params, threshold });
  });
});

it('rounds the ambient range outward', () => {
  expect(calculateAmbientRange([12, 9.8, 14.1])).toEqual({ minLevel: 9, maxLevel: 15 });
});

describe('proposeThreshold', () => {
  it.each([
    { name: 'a steady room', config: SOUND, minLevel: 12, maxLevel: 13, expected: 23 },
    { name: 'a varying room', config: SOUND, minLevel: 10, maxLevel: 25, expected: 55 },
    { name: 'a loud room', config: SOUND, minLevel: 60, maxLevel: 85, expected: 95 },
    { name: 'too loud a room', config: SOUND, minLevel: 60, maxLevel: 86, expected: null },
    { name: 'an aimed laser', config: LASER, minLevel: 85, maxLevel: 91, expected: 73 },
    { name: 'a laser that misses', config: LASER, minLevel: 20, maxLevel: 22, expected: null },
    { name: 'a dim light', config: FALLING_LIGHT, minLevel: 20, maxLevel: 22, expected: 10 },
    { name: 'darkness', config: FALLING_LIGHT, minLevel: 14, maxLevel: 15, expected: null },
  ])('returns $expected for $name', ({ config, minLevel, maxLevel, expected }) => {
    expect(proposeThreshold(config, { minLevel, maxLevel })).toBe(expected);
  });

  it('stays between the loudest reading and the end of the scale', () => {
    const readingsArbitrary = fc.array(fc.double({ min: 0, max: 85, noNaN: true }), {
      minLength: 1,
    });
    fc.assert(
      fc.property(readingsArbitrary, (readings) => {
        const threshold = proposeThreshold(SOUND, calculateAmbientRange(readings));

        expect(threshold).toBeGreaterThanOrEqual(Math.max(...readings) + 10);
        expect(threshold).toBeLessThanOrEqual(95);
      }),
      { seed: 1 },
    );
  });
});
