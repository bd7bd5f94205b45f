import * as fc from 'fast-check';

import { proposeFinerRange, proposeFirstRange } from './rangeProposals';
import { sweepPlanSchema } from './sweep';

describe('proposeFirstRange', () => {
  it("runs from the first drop's landing to the end of the last drop's splash", () => {
    const drop = { valveOpenMs: 40, gapMs: 80 };

    expect(proposeFirstRange(319, [drop, drop])).toEqual({ fromMs: 315, toMs: 555, stepMs: 10 });
  });

  it('stays within the delay and frame limits for the longest drop sequence', () => {
    const drops = Array.from({ length: 4 }, () => ({ valveOpenMs: 500, gapMs: 2000 }));

    expect(proposeFirstRange(782, drops)).toEqual({ fromMs: 780, toMs: 5000, stepMs: 170 });
  });
});

describe('proposeFinerRange', () => {
  it("runs between the frame's neighbors at a fifth of the step", () => {
    const range = proposeFinerRange({ fromMs: 300, toMs: 400, stepMs: 5 }, 8);

    expect(range).toEqual({ fromMs: 330, toMs: 340, stepMs: 1 });
  });

  it('returns null at a step of 1 ms', () => {
    expect(proposeFinerRange({ fromMs: 330, toMs: 340, stepMs: 1 }, 3)).toBeNull();
  });

  it("always returns a valid range that includes the frame's delay", () => {
    fc.assert(
      fc.property(fc.nat(5000), fc.integer({ min: 2, max: 500 }), (delayMs, stepMs) => {
        const range = proposeFinerRange({ fromMs: delayMs, toMs: 5000, stepMs }, 1);

        const plan = sweepPlanSchema.parse({ ...range, settlingTimeS: 5 });
        expect((delayMs - plan.fromMs) % plan.stepMs).toBe(0);
        expect(plan.toMs).toBeGreaterThanOrEqual(delayMs);
      }),
      {
        seed: 1,
        examples: [
          [0, 7],
          [5000, 7],
        ],
      },
    );
  });
});
