import { formatDuration } from '../format/formatDuration';
import { formatExposure } from '../format/formatExposure';
import { formatCount, formatDecimal } from '../format/formatNumber';
import { parseAperture } from '../input/parseAperture';
import { parseCount } from '../input/parseCount';
import { parseDecimal } from '../input/parseDecimal';
import { parseDistance } from '../input/parseDistance';
import { parseDuration } from '../input/parseDuration';
import { parseExposure } from '../input/parseExposure';
import { parseFocalLength } from '../input/parseFocalLength';
import type { ParseResult } from '../input/parseResult';
import { parseStops } from '../input/parseStops';
import { METERS_PER_FOOT, type Units } from '../units';
import * as steps from './quantitySteps';

/** How one kind of number is typed, shown and stepped. `parse` accepts what `format` returns. */
export interface Quantity {
  parse: (text: string) => ParseResult;
  format: (value: number) => string;
  steps: number[];
}

function createDecimalQuantity(unit: string, stepValues: number[]): Quantity {
  return {
    parse: (text) => parseDecimal(text, unit),
    format: (value) => `${value} ${unit}`,
    steps: stepValues,
  };
}

function createDistanceQuantity(units: Units, unit: string, metersPerUnit: number): Quantity {
  return {
    parse: (text) => parseDistance(text, units),
    format: (distanceM) => `${formatDecimal(distanceM / metersPerUnit, 3)} ${unit}`,
    steps: steps.DISTANCE_STEPS.map((value) => value * metersPerUnit),
  };
}

export function formatStops(stops: number): string {
  return formatCount(Number(stops.toFixed(2)), 'stop');
}

const QUANTITIES = {
  count: { parse: parseCount, format: String, steps: steps.COUNT_STEPS },
  microseconds: {
    parse: (text) => parseDuration(text, 'us'),
    format: (value) => `${value} µs`,
    steps: steps.ROUND_NUMBER_STEPS.filter((value) => value === 0 || value >= 100),
  },
  milliseconds: {
    parse: (text) => parseDuration(text, 'ms'),
    format: (value) => `${value} ms`,
    steps: steps.MILLISECOND_STEPS,
  },
  seconds: {
    parse: (text) => parseDuration(text, 's'),
    format: formatDuration,
    steps: steps.SECOND_STEPS,
  },
  minutes: {
    parse: (text) => parseDuration(text, 'min'),
    format: (value) => `${value} min`,
    steps: [0, ...steps.MINUTE_STEPS],
  },
  exposure: { parse: parseExposure, format: formatExposure, steps: steps.EXPOSURE_STEPS },
  evStep: {
    parse: parseStops,
    format: (value) => `${formatDecimal(value, 2)} EV`,
    steps: steps.EV_STEPS,
  },
  stops: {
    parse: parseStops,
    format: formatStops,
    steps: steps.STOP_STEPS,
  },
  aperture: { parse: parseAperture, format: (value) => `f/${value}`, steps: steps.APERTURE_STEPS },
  focalLength: {
    parse: parseFocalLength,
    format: (value) => `${value} mm`,
    steps: steps.FOCAL_LENGTH_STEPS,
  },
  distance: createDistanceQuantity('metric', 'm', 1),
  circleOfConfusion: createDecimalQuantity('mm', steps.CIRCLE_OF_CONFUSION_STEPS),
  megapixels: createDecimalQuantity('MP', steps.MEGAPIXEL_STEPS),
  megabytes: createDecimalQuantity('MB', steps.ROUND_NUMBER_STEPS),
} satisfies Record<string, Quantity>;

const IMPERIAL_DISTANCE = createDistanceQuantity('imperial', 'ft', METERS_PER_FOOT);

export type QuantityName = keyof typeof QUANTITIES;

export function getQuantity(name: QuantityName, units: Units): Quantity {
  return name === 'distance' && units === 'imperial' ? IMPERIAL_DISTANCE : QUANTITIES[name];
}
