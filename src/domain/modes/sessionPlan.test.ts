import { createConfig, type Mode } from './modes';
import { planSession } from './sessionPlan';

function listShots(mode: Mode, params: object) {
  const plan = planSession(createConfig(mode, params));
  return Array.from({ length: plan?.shotCount ?? 0 }, (_, index) => plan?.getShot(index));
}

describe('planSession', () => {
  it('gives a timelapse the duration startDelay + interval × (shots − 1)', () => {
    const config = createConfig('timelapse', { startDelayS: 2, intervalS: 5, shots: 10 });

    expect(planSession(config)).toMatchObject({ shotCount: 10, durationMs: 47_000 });
  });

  it('counts a timelapse interval from the start of an exposure', () => {
    const shots = listShots('timelapse', {
      intervalS: 15,
      shots: 3,
      bulbRamp: { startExpS: 8, endExpS: 8 },
    });

    expect(shots.map((shot) => shot?.startMs)).toEqual([0, 15_000, 30_000]);
  });

  it('includes the last bulb exposure in the duration of a timelapse', () => {
    const config = createConfig('timelapse', {
      intervalS: 15,
      shots: 3,
      bulbRamp: { startExpS: 1, endExpS: 8 },
    });

    expect(planSession(config)?.durationMs).toBe(38_000);
  });

  it('accumulates no rounding error over 99,999 shots', () => {
    const config = createConfig('timelapse', { intervalS: 1.1, shots: 99_999 });

    expect(planSession(config)?.durationMs).toBe(109_997_800);
  });

  it('spaces HDR frames 1 s apart, shortest first', () => {
    expect(listShots('hdr', { frames: 3, evStep: 1, centerExpS: 1 })).toEqual([
      { startMs: 0, exposureMs: 500 },
      { startMs: 1500, exposureMs: 1000 },
      { startMs: 3500, exposureMs: 2000 },
    ]);
  });

  it('adds no gap after the last frame of a star trail', () => {
    const config = createConfig('startrail', { exposureS: 90, frames: 10, gapS: 5 });

    expect(planSession(config)?.durationMs).toBe(945_000);
  });

  it('shortens the last video segment', () => {
    const shots = listShots('video', { totalMin: 60, segmentMin: 29 });

    expect(shots.map((shot) => shot?.exposureMs)).toEqual([1_740_000, 1_740_000, 120_000]);
  });

  it('has no plan for a mode that runs until it is stopped', () => {
    expect(planSession(createConfig('lightning'))).toBeNull();
  });
});
