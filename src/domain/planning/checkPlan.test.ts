import { type CameraProfile, DEFAULT_CAMERA_PROFILE } from '../cameraProfile';
import type { OutputMethod } from '../device';
import { checkPlan } from './checkPlan';
import { createConfig, type Mode, MODES } from '../modes/modes';
import { STARTING_PRESETS } from '../presets';

const NOISE_REDUCTION = { hasNoiseReduction: true };
const RAMP = { startExpS: 0.1, endExpS: 4 };

function checkMode(
  mode: Mode,
  params: object = {},
  profileChanges: Partial<CameraProfile> = {},
  outputMethod: OutputMethod = 'cable',
) {
  const profile = { ...DEFAULT_CAMERA_PROFILE, ...profileChanges };
  return checkPlan({ config: createConfig(mode, params), profile, outputMethod });
}

function matchCorrection(label: string, params: object) {
  return [{ correction: { label, changes: { config: { params } } } }];
}

describe('the default profile', () => {
  it.each(Object.values(MODES))('accepts the defaults of $mode', ({ mode }) => {
    expect(checkMode(mode)).toEqual([]);
  });

  it.each(STARTING_PRESETS)('accepts the starting preset $name', ({ config }) => {
    expect(checkMode(config.mode, config.params)).toEqual([]);
  });

  it('accepts the defaults of the bulb ramp', () => {
    const rampField = MODES.timelapse.fields.find((field) => field.kind === 'optionalGroup');

    expect(checkMode('timelapse', { bulbRamp: rampField?.defaultValues })).toEqual([]);
  });
});

describe('the bulb limit', () => {
  it('moves the center of 5 frames at 2 EV from 1/60 s to 0.8 s', () => {
    const warnings = checkMode(
      'hdr',
      { frames: 5, evStep: 2, centerExpS: 1 / 60 },
      { minBulbExposureS: 1 / 20 },
    );

    expect(warnings).toMatchObject(matchCorrection('Set center to 0.8 s', { centerExpS: 0.8 }));
  });

  it('narrows a bracket that no center exposure can correct', () => {
    const warnings = checkMode('hdr', { frames: 15, evStep: 2, centerExpS: 1 });

    expect(warnings).toMatchObject(matchCorrection('Use 5 frames', { frames: 5, centerExpS: 1 }));
  });

  it('lengthens only the short end of a ramp', () => {
    const warnings = checkMode('timelapse', { bulbRamp: { startExpS: 4, endExpS: 1 / 500 } });

    expect(warnings).toMatchObject(
      matchCorrection('Lengthen to 1/20 s', { bulbRamp: { startExpS: 4, endExpS: 0.05 } }),
    );
  });

  it('lengthens the interval too if the corrected ramp does not fit in it', () => {
    const warnings = checkMode('timelapse', { bulbRamp: RAMP }, { minBulbExposureS: 5 });

    expect(warnings).toMatchObject(matchCorrection('Lengthen to 5 s, every 6 s', { intervalS: 6 }));
  });

  it('rounds a star trail exposure up to whole seconds', () => {
    const warnings = checkMode('startrail', { exposureS: 1 }, { minBulbExposureS: 1.3 });

    expect(warnings).toMatchObject(matchCorrection('Set exposure to 2 s', { exposureS: 2 }));
  });
});

describe('the time between shots', () => {
  it.each<[Mode, object, number, string, object]>([
    ['timelapse', { intervalS: 0.3 }, 1, 'Set interval to 1 s', { intervalS: 1 }],
    ['timelapse', { bulbRamp: RAMP }, 1.25, 'Set interval to 5.3 s', { intervalS: 5.3 }],
    ['dailyTimer', { intervalS: 2 }, 2.5, 'Set interval to 3 s', { intervalS: 3 }],
    ['startrail', { gapS: 1 }, 1.5, 'Set gap to 2 s', { gapS: 2 }],
    ['burst', { gapMs: 100 }, 0.3, 'Set gap to 300 ms', { gapMs: 300 }],
  ])('corrects %s with %j for recoveryS=%d', (mode, params, recoveryS, label, expectedParams) => {
    expect(checkMode(mode, params, { recoveryS })).toMatchObject(
      matchCorrection(label, expectedParams),
    );
  });

  it('has no correction for the fixed gap of HDR', () => {
    expect(checkMode('hdr', {}, { recoveryS: 2 })).toMatchObject([
      { code: 'cameraTooSlow', correction: null },
    ]);
  });

  it.each<[Mode, object]>([
    ['timelapse', { shots: 1 }],
    ['startrail', { frames: 1 }],
    ['dailyTimer', { kind: 'video', intervalS: 1, endTime: '08:10' }],
  ])('does not apply to the single shot of %s with %j', (mode, params) => {
    expect(checkMode(mode, params, { recoveryS: 60, ...NOISE_REDUCTION })).toEqual([]);
  });
});

describe('long-exposure noise reduction', () => {
  it('warns that a star trail of 30 s frames with a 1 s gap will miss frames', () => {
    expect(checkMode('startrail', { exposureS: 30, gapS: 1 }, NOISE_REDUCTION)).toMatchObject([
      { title: 'Frames will be missed' },
    ]);
  });

  it('accepts a gap that holds the dark frame', () => {
    expect(checkMode('startrail', { exposureS: 30, gapS: 31 }, NOISE_REDUCTION)).toEqual([]);
  });

  it('doubles the longest exposure of a ramp', () => {
    const warnings = checkMode('timelapse', { bulbRamp: RAMP }, NOISE_REDUCTION);

    expect(warnings).toMatchObject(matchCorrection('Set interval to 8.3 s', { intervalS: 8.3 }));
  });

  it('warns of a long HDR frame that another frame follows', () => {
    expect(checkMode('hdr', { frames: 3, centerExpS: 1 }, NOISE_REDUCTION)).toMatchObject([
      { code: 'noiseReduction' },
    ]);
  });

  it('accepts an HDR bracket in which only the last frame is long', () => {
    expect(checkMode('hdr', { frames: 3, centerExpS: 0.8 }, NOISE_REDUCTION)).toEqual([]);
  });
});

describe('the recording limit', () => {
  it('corrects a segment of 30 min to 29 min', () => {
    expect(checkMode('video', { segmentMin: 30 })).toMatchObject(
      matchCorrection('Set segments to 29 min', { segmentMin: 29 }),
    );
  });

  it('accepts a long segment that the total length cuts short', () => {
    expect(checkMode('video', { totalMin: 29, segmentMin: 60 })).toEqual([]);
  });

  it('warns of a daily video of 30 min', () => {
    expect(checkMode('dailyTimer', { kind: 'video', endTime: '08:30' })).toMatchObject([
      { code: 'recordingTooLong', correction: null },
    ]);
  });
});

describe('infrared output', () => {
  it.each<Mode>(['laser', 'sound', 'light', 'lightning', 'droplet', 'phoneSound'])(
    'is corrected to the cable for %s',
    (mode) => {
      expect(checkMode(mode, {}, {}, 'ir')).toMatchObject([
        { correction: { changes: { outputMethod: 'cable' } } },
      ]);
    },
  );

  it.each<[Mode, object]>([
    ['timelapse', {}],
    ['pir', {}],
    ['phoneSound', { output: 'phoneCamera' }],
  ])('is accepted for %s with %j', (mode, params) => {
    expect(checkMode(mode, params, {}, 'ir')).toEqual([]);
  });
});
