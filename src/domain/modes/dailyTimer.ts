import { z } from 'zod';

import { createQuantityField } from '../forms/fields';
import { convertToMs, DAY_MS, getWallClockMs, SECONDS_PER_DAY } from '../time';
import { defineMode } from './defineMode';

const timeOfDaySchema = z.iso.time({ precision: -1 });

const dailyTimerSchema = z
  .object({
    startTime: timeOfDaySchema,
    endTime: timeOfDaySchema,
    intervalS: z.int().min(1).max(SECONDS_PER_DAY),
    kind: z.enum(['photo', 'video']),
  })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ['endTime'],
    error: 'The end time must differ from the start time',
  });

export type DailyTimerParams = z.infer<typeof dailyTimerSchema>;

function getSecondOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 3600 + Number(timeOfDay.slice(3)) * 60;
}

/** The length of the daily period, which can span midnight. */
export function calculateDailyPeriodS({ startTime, endTime }: DailyTimerParams): number {
  return (getSecondOfDay(endTime) - getSecondOfDay(startTime) + SECONDS_PER_DAY) % SECONDS_PER_DAY;
}

/** The end of the period is exclusive, and a video is one recording. */
export function countDailyShots(params: DailyTimerParams): number {
  return params.kind === 'video' ? 1 : Math.ceil(calculateDailyPeriodS(params) / params.intervalS);
}

/**
 * Returns the time from `clockMs` to the next shot; 0 if one is due exactly then.
 * `clockMs` is the device's wall clock, as milliseconds since any midnight.
 */
export function calculateNextDailyShotDelayMs(params: DailyTimerParams, clockMs: number): number {
  const intervalMs = convertToMs(params.intervalS);
  const sinceStartMs = (clockMs - convertToMs(getSecondOfDay(params.startTime)) + DAY_MS) % DAY_MS;
  const shotIndex = Math.ceil(sinceStartMs / intervalMs);
  return (shotIndex < countDailyShots(params) ? shotIndex * intervalMs : DAY_MS) - sinceStartMs;
}

/**
 * The device's clock is set from the phone at `startedAt` and knows no daylight saving time, so
 * the offset of that moment applies for the whole session.
 */
export function findNextDailyShotTime(
  params: DailyTimerParams,
  nowMs: number,
  startedAt = nowMs,
): number {
  return (
    nowMs + calculateNextDailyShotDelayMs(params, getWallClockMs(startedAt) + nowMs - startedAt)
  );
}

export const DAILY_TIMER_MODE = defineMode({
  mode: 'dailyTimer',
  title: 'Daily timer',
  summary: 'Shoots during the same hours every day, until you stop it.',
  paramsSchema: dailyTimerSchema,
  defaultParams: { startTime: '08:00', endTime: '18:00', intervalS: 600, kind: 'photo' },
  fields: [
    { kind: 'time', key: 'startTime', label: 'Start time' },
    { kind: 'time', key: 'endTime', label: 'End time' },
    {
      kind: 'choice',
      key: 'kind',
      label: 'Record',
      options: [
        { value: 'photo', label: 'Photos' },
        { value: 'video', label: 'Video' },
      ],
    },
    {
      ...createQuantityField(dailyTimerSchema, 'intervalS', 'Photo interval', 'seconds'),
      visibleWhen: { key: 'kind', value: 'photo' },
    },
  ],
});
