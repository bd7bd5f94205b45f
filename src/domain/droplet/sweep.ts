import { z } from 'zod';

import { createQuantityField } from '../forms/fields';
import { dropletSchema } from '../modes/droplet';
import { createConfig, type ModeConfig } from '../modes/modes';
import { convertToMs } from '../time';

export const MAX_FRAME_COUNT = 50;

const delayRangeSchema = z.object({
  fromMs: dropletSchema.shape.triggerDelayMs,
  toMs: dropletSchema.shape.triggerDelayMs,
  stepMs: z.int().min(1).max(500),
});

export type DelayRange = z.infer<typeof delayRangeSchema>;

/** The last frame is the last whole step that does not exceed `toMs`. */
export function countFrames({ fromMs, toMs, stepMs }: DelayRange): number {
  return Math.floor((toMs - fromMs) / stepMs) + 1;
}

function validateRange(range: DelayRange, context: z.RefinementCtx): void {
  const addIssue = (key: keyof DelayRange, message: string): void =>
    context.addIssue({ code: 'custom', path: [key], message });
  const frameCount = countFrames(range);
  if (range.toMs <= range.fromMs) {
    addIssue('toMs', `Enter a delay above ${range.fromMs} ms`);
  } else if (frameCount < 2) {
    addIssue('stepMs', `The maximum for this range is ${range.toMs - range.fromMs} ms`);
  } else if (frameCount > MAX_FRAME_COUNT) {
    addIssue(
      'stepMs',
      `That makes ${frameCount} frames, and the limit is ${MAX_FRAME_COUNT}. Use a larger step or a shorter range.`,
    );
  }
}

export const sweepPlanSchema = delayRangeSchema
  .extend({ settlingTimeS: z.number().min(1).max(300) })
  .superRefine(validateRange);

export const sweepSchema = z.object({
  plan: sweepPlanSchema,
  /** The confirmed frames, plus one that the device may have shot without confirming it. */
  startedFrameCount: z.int().nonnegative(),
});

export type SweepPlan = z.infer<typeof sweepPlanSchema>;
export type Sweep = z.infer<typeof sweepSchema>;

export const SWEEP_FIELDS = [
  createQuantityField(sweepPlanSchema, 'fromMs', 'From', 'milliseconds'),
  createQuantityField(sweepPlanSchema, 'toMs', 'To', 'milliseconds'),
  createQuantityField(sweepPlanSchema, 'stepMs', 'Step', 'milliseconds'),
  createQuantityField(sweepPlanSchema, 'settlingTimeS', 'Settling time', 'seconds'),
];

/** `frameNumber` counts from 1. */
export function getFrameDelayMs({ fromMs, stepMs }: DelayRange, frameNumber: number): number {
  return fromMs + (frameNumber - 1) * stepMs;
}

export function replaceTriggerDelay(config: ModeConfig, triggerDelayMs: number): ModeConfig {
  return createConfig('droplet', { ...config.params, triggerDelayMs }, config.outputTarget);
}

/** Leaves out the radio's latency. */
export function estimateSweepDurationMs(plan: SweepPlan): number {
  const frameCount = countFrames(plan);
  const meanDelayMs = (plan.fromMs + getFrameDelayMs(plan, frameCount)) / 2;
  return frameCount * meanDelayMs + (frameCount - 1) * convertToMs(plan.settlingTimeS);
}
