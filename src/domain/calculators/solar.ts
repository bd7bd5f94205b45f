import { addTime, getTimes } from 'suncalc';

import { type Coordinates } from '@/domain/coordinates';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { calculateSunAltitudeDeg } from './sunAltitude';
import { isInRange } from './timeRange';

/** In the order of an ordinary day. Blue hour lies between civil twilight's limit and golden hour. */
export const SOLAR_EVENT_KINDS = [
  'astronomicalDawn',
  'civilDawn',
  'morningGoldenHourStart',
  'sunrise',
  'morningGoldenHourEnd',
  'eveningGoldenHourStart',
  'sunset',
  'eveningGoldenHourEnd',
  'civilDusk',
  'astronomicalDusk',
] as const;

export type SolarEventKind = (typeof SOLAR_EVENT_KINDS)[number];

/** The events that an almanac lists. */
export const PRINCIPAL_EVENT_KINDS: readonly SolarEventKind[] = [
  'civilDawn',
  'sunrise',
  'sunset',
  'civilDusk',
];

export interface SolarEvent {
  kind: SolarEventKind;
  timeMs: number;
}

/** The geometric altitude of the sun's center at each pair of events. */
export const THRESHOLD_ALTITUDES_DEG = {
  goldenHourUpper: 6,
  horizon: -0.833,
  goldenHourLower: -4,
  civil: -6,
  astronomical: -18,
};

// suncalc has the other thresholds built in.
addTime(THRESHOLD_ALTITUDES_DEG.goldenHourLower, 'blueHourEnd', 'blueHour');

interface Crossing {
  suncalcNames: readonly string[];
  risingKind: SolarEventKind;
  settingKind: SolarEventKind;
}

const CROSSINGS: readonly Crossing[] = [
  {
    suncalcNames: ['goldenHourEnd', 'goldenHour'],
    risingKind: 'morningGoldenHourEnd',
    settingKind: 'eveningGoldenHourStart',
  },
  { suncalcNames: ['sunrise', 'sunset'], risingKind: 'sunrise', settingKind: 'sunset' },
  {
    suncalcNames: ['blueHourEnd', 'blueHour'],
    risingKind: 'morningGoldenHourStart',
    settingKind: 'eveningGoldenHourEnd',
  },
  { suncalcNames: ['dawn', 'dusk'], risingKind: 'civilDawn', settingKind: 'civilDusk' },
  {
    suncalcNames: ['nightEnd', 'night'],
    risingKind: 'astronomicalDawn',
    settingKind: 'astronomicalDusk',
  },
];

/** How far an event can be from mean solar noon: half a day plus the equation of time. */
const MAX_NOON_DISTANCE_MS = DAY_MS / 2 + 20 * MINUTE_MS;

const SLOPE_INTERVAL_MS = 1000;

/** Returns the events from `startMs` (inclusive) to `endMs` (exclusive), in time order. */
export function findSolarEvents(
  location: Coordinates,
  startMs: number,
  endMs: number,
): SolarEvent[] {
  // A calendar day can have two sunsets, and suncalc reports one a day, so iterate over solar days.
  const epochNoonMs = DAY_MS * (0.5 - location.lon / 360);
  const firstDayIndex = Math.ceil((startMs - MAX_NOON_DISTANCE_MS - epochNoonMs) / DAY_MS);
  const lastDayIndex = Math.floor((endMs + MAX_NOON_DISTANCE_MS - epochNoonMs) / DAY_MS);

  const events: SolarEvent[] = [];
  for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex++) {
    events.push(...findEventsAroundNoon(location, epochNoonMs + dayIndex * DAY_MS));
  }
  return events
    .filter(({ timeMs }) => isInRange(timeMs, { startMs, endMs }))
    .sort((first, second) => first.timeMs - second.timeMs);
}

function findEventsAroundNoon(location: Coordinates, noonMs: number): SolarEvent[] {
  const times = getTimes(new Date(noonMs), location.lat, location.lon);
  return CROSSINGS.flatMap(({ suncalcNames, risingKind, settingKind }) =>
    suncalcNames
      .map((name) => times[name])
      .filter((time) => time instanceof Date)
      .map((time) => time.getTime())
      .map((timeMs) => ({
        kind: isSunRising(location, timeMs) ? risingKind : settingKind,
        timeMs,
      })),
  );
}

/** suncalc names every crossing before noon a rise, but at a pole the sun can set at any hour. */
function isSunRising(location: Coordinates, timeMs: number): boolean {
  return (
    calculateSunAltitudeDeg(location, timeMs + SLOPE_INTERVAL_MS) >
    calculateSunAltitudeDeg(location, timeMs)
  );
}
