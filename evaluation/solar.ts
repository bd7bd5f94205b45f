import path from 'node:path';
import { z } from 'zod';

import {
  findSolarEvents,
  type SolarEventKind,
  THRESHOLD_ALTITUDES_DEG,
} from '@/domain/calculators/solar';
import { calculateSunAltitudeDeg } from '@/domain/calculators/sunAltitude';
import { DAY_MS } from '@/domain/time';

import { readCsv } from './csv';

/** Beyond the polar circles the sun grazes the thresholds, so event times are ill-conditioned. */
const TIMING_LATITUDE_LIMIT_DEG = 66.5;
const MATCHING_LATITUDE_LIMIT_DEG = 80;
/** A tabulated event is missed if no computed event of its kind is within this time of it. */
const MATCH_TOLERANCE_S = 3600;

const locationColumns = { latitude: z.coerce.number(), longitude: z.coerce.number() };

const eventRowSchema = z.object({
  ...locationColumns,
  event: z.enum(['sunrise', 'sunset', 'civil_dawn', 'civil_dusk']),
  utc_time: z.iso.datetime(),
});

const polarRowSchema = z.object({
  ...locationColumns,
  utc_date: z.iso.date(),
  threshold: z.enum(['horizon', 'civil']),
  state: z.enum(['always_above', 'always_below']),
});

type EventRow = z.infer<typeof eventRowSchema>;
type PolarRow = z.infer<typeof polarRowSchema>;

const EVENT_KINDS: Record<EventRow['event'], SolarEventKind> = {
  sunrise: 'sunrise',
  sunset: 'sunset',
  civil_dawn: 'civilDawn',
  civil_dusk: 'civilDusk',
};

const THRESHOLD_KINDS: Record<PolarRow['threshold'], SolarEventKind[]> = {
  horizon: ['sunrise', 'sunset'],
  civil: ['civilDawn', 'civilDusk'],
};

interface SolarEvaluation {
  /** Tabulated events up to 80° latitude. */
  eventCount: number;
  /** The largest error below 66.5° latitude. */
  maxErrorS: number;
  /** Missed events, plus polar dates with an invented event or the wrong state, up to 80°. */
  polarMismatchCount: number;
}

/** Compares the solar calculator with the almanac tables in `dataDirectory`. */
export function evaluateSolar(dataDirectory: string): SolarEvaluation {
  const eventRows = readCsv(path.join(dataDirectory, 'events.csv'), eventRowSchema);
  const polarRows = readCsv(path.join(dataDirectory, 'polar.csv'), polarRowSchema);

  const comparisons = eventRows
    .filter(isWithinMatchingLimit)
    .map((row) => ({ latitude: row.latitude, errorS: measureErrorS(row) }));
  const maxErrorS = comparisons
    .filter(({ latitude }) => Math.abs(latitude) < TIMING_LATITUDE_LIMIT_DEG)
    .reduce((maximumS, { errorS }) => Math.max(maximumS, errorS), 0);
  const missedEventCount = comparisons.filter(({ errorS }) => errorS >= MATCH_TOLERANCE_S).length;
  const wrongDateCount = polarRows.filter(isWithinMatchingLimit).filter(isPolarMismatch).length;

  return {
    eventCount: comparisons.length,
    maxErrorS,
    polarMismatchCount: missedEventCount + wrongDateCount,
  };
}

function isWithinMatchingLimit({ latitude }: EventRow | PolarRow): boolean {
  return Math.abs(latitude) <= MATCHING_LATITUDE_LIMIT_DEG;
}

/** Returns `MATCH_TOLERANCE_S` for a missed event. */
function measureErrorS(row: EventRow): number {
  const location = { lat: row.latitude, lon: row.longitude };
  const expectedMs = Date.parse(row.utc_time);
  const toleranceMs = MATCH_TOLERANCE_S * 1000;
  const errorsS = findSolarEvents(location, expectedMs - toleranceMs, expectedMs + toleranceMs)
    .filter(({ kind }) => kind === EVENT_KINDS[row.event])
    .map(({ timeMs }) => Math.abs(timeMs - expectedMs) / 1000);
  return Math.min(MATCH_TOLERANCE_S, ...errorsS);
}

function isPolarMismatch(row: PolarRow): boolean {
  const location = { lat: row.latitude, lon: row.longitude };
  const startMs = Date.parse(row.utc_date);
  const hasInventedEvent = findSolarEvents(location, startMs, startMs + DAY_MS).some(({ kind }) =>
    THRESHOLD_KINDS[row.threshold].includes(kind),
  );
  const isAbove =
    calculateSunAltitudeDeg(location, startMs) > THRESHOLD_ALTITUDES_DEG[row.threshold];
  return hasInventedEvent || isAbove !== (row.state === 'always_above');
}
