import * as fc from 'fast-check';

import { checkPlan } from './checkPlan';
import type { PlanCheckInput } from './planWarning';
import { createFormValues, parseFormValues } from '../forms/formValues';
import { EV_STEPS, EXPOSURE_STEPS } from '../forms/quantitySteps';
import { createConfig, type Mode, MODES } from '../modes/modes';

const OPTIONS = { seed: 1, numRuns: 150 };

/** Half of the values are near `min`, where most warnings arise. */
function generateInteger(min: number, max: number) {
  return fc.oneof(
    fc.integer({ min, max: min + Math.floor(Math.sqrt(max)) }),
    fc.integer({ min, max }),
  );
}

function generateSeconds(minMs: number, maxMs: number) {
  return generateInteger(minMs, maxMs).map((durationMs) => durationMs / 1000);
}

const exposureArbitrary = fc.oneof(
  fc.constantFrom(...EXPOSURE_STEPS),
  generateSeconds(1, 86_400_000),
);

const profileArbitrary = fc.record({
  minBulbExposureS: exposureArbitrary.filter((exposureS) => exposureS <= 30),
  recoveryS: generateSeconds(0, 600_000),
  hasNoiseReduction: fc.boolean(),
  fileSizeMb: fc.constant(30),
});

const PARAMS_ARBITRARIES: [Mode, Record<string, fc.Arbitrary<unknown>>][] = [
  ['bulb', { exposureS: exposureArbitrary }],
  ['burst', { gapMs: generateInteger(50, 60_000) }],
  [
    'timelapse',
    {
      intervalS: generateSeconds(200, 86_400_000),
      bulbRamp: fc.option(fc.record({ startExpS: exposureArbitrary, endExpS: exposureArbitrary })),
    },
  ],
  [
    'hdr',
    {
      frames: generateInteger(3, 19),
      evStep: fc.constantFrom(...EV_STEPS),
      centerExpS: exposureArbitrary,
    },
  ],
  ['startrail', { exposureS: generateInteger(1, 3600), gapS: generateInteger(1, 3600) }],
  ['video', { totalMin: generateInteger(1, 1440), segmentMin: generateInteger(1, 180) }],
  ['dailyTimer', { intervalS: generateInteger(1, 86_400) }],
  ['laser', {}],
];

/** Generates valid plans that have a correction, and returns each with one correction applied. */
function generateCorrectedPlan(mode: Mode, paramsModel: Record<string, fc.Arbitrary<unknown>>) {
  const { paramsSchema, defaultParams } = MODES[mode];
  const config = fc
    .record(paramsModel)
    .filter((params) => paramsSchema.safeParse({ ...defaultParams, ...params }).success)
    .map((params) => createConfig(mode, params));
  return fc
    .record<PlanCheckInput>({ config, profile: profileArbitrary, outputMethod: fc.constant('ir') })
    .map((input) =>
      checkPlan(input).flatMap(({ code, correction }) =>
        correction ? [{ code, corrected: { ...input, ...correction.changes } }] : [],
      ),
    )
    .filter((results) => results.length > 0)
    .chain((results) => fc.constantFrom(...results));
}

describe.each(PARAMS_ARBITRARIES)('a correction for %s', (mode, paramsModel) => {
  const correctedPlanArbitrary = generateCorrectedPlan(mode, paramsModel);

  it('clears its warning', () => {
    const property = fc.property(correctedPlanArbitrary, ({ code, corrected }) => {
      expect(checkPlan(corrected).map((warning) => warning.code)).not.toContain(code);
    });

    fc.assert(property, OPTIONS);
  });

  it('is valid and unchanged once loaded into the form', () => {
    const { fields, paramsSchema } = MODES[mode];
    const property = fc.property(correctedPlanArbitrary, ({ corrected: { config } }) => {
      const formValues = createFormValues(fields, config.params, 'metric');

      const { values } = parseFormValues<object>(fields, paramsSchema, formValues, 'metric');

      expect(values).toEqual(config.params);
    });

    fc.assert(property, OPTIONS);
  });
});
