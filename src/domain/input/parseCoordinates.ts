import { type Coordinates } from '@/domain/coordinates';
import { removeRoundingError } from '@/domain/removeRoundingError';

import { normalizeText } from './normalizeText';
import { convertDecimal } from './parseNumeral';
import { acceptValue, type ParseResult, refuseInput } from './parseResult';

interface Axis {
  /** The sign that each hemisphere letter stands for. */
  hemisphereSigns: Record<string, number>;
  maxDeg: number;
  syntaxMessage: string;
  rangeMessage: string;
}

const LATITUDE: Axis = {
  hemisphereSigns: { n: 1, s: -1 },
  maxDeg: 90,
  syntaxMessage: "Enter a latitude such as 78.2 or 78°12'N.",
  rangeMessage: 'Latitude runs from 90° S to 90° N. Check that this is not the longitude.',
};

const LONGITUDE: Axis = {
  hemisphereSigns: { e: 1, w: -1 },
  maxDeg: 180,
  syntaxMessage: "Enter a longitude such as 15.6 or 15°36'E.",
  rangeMessage: 'Longitude runs from 180° W to 180° E.',
};

/** Captures the leading hemisphere, the sign, the magnitude and the trailing hemisphere. */
const SIGNED_ANGLE = /^([nsew]?) ?([+-]?) ?(.*?) ?([nsew]?)$/;

/** Degrees; degrees and minutes; degrees, minutes and seconds. Only the last part has decimals. */
const MAGNITUDE_PATTERNS = [
  /^(\d+(?:[.,]\d*)?|\.\d+) ?°?$/,
  /^(\d+)(?: ?° ?|[ :])([0-5]?\d(?:[.,]\d+)?) ?'?$/,
  /^(\d+)(?: ?° ?|[ :])([0-5]?\d)(?: ?' ?|[ :])([0-5]?\d(?:[.,]\d+)?) ?"?$/,
];

/** Each captures two angles. A comma or a space also occurs inside an angle, so order matters. */
const PAIR_PATTERNS = [
  /^(.+)[;/](.+)$/, // 78,2; 15,6
  /^(.+[nsew]),?(.+[nsew])$/, // 78.2n 15.6e
  /^([nsew].+?),? ?([nsew].+)$/, // n 78.2 e 15.6
  /^(.+)(?:, | ,)(.+)$/, // 78.2, 15.6
  /^([\d.,+-]+) ([\d.,+-]+)$/, // 78.2 15.6
  /^(.+°.*) ([\d.,+-]+ ?°.*)$/, // 78° 12' 15° 36'
  /^([^,]*[.°'"]\d*),([^,]+)$/, // 78.2,15
  /^([^,]+),([+-][^,]+|\d+\.[^,]+)$/, // 78,-15 or 78,15.6
];

/** 78,15 or 78°12,5'n: the comma is either a pair separator or a decimal separator. */
const AMBIGUOUS_COMMA = /^([nsew] ?)?[+-]?(\d+ ?° ?(\d+ ?' ?)?)?\d+(,\d+)+ ?[°'"]? ?[nsew]?$/;

/** Parses a latitude into degrees north. */
export function parseLatitude(text: string): ParseResult {
  return parseAngle(normalizeAngles(text), LATITUDE);
}

/** Parses a longitude into degrees east. */
export function parseLongitude(text: string): ParseResult {
  return parseAngle(normalizeAngles(text), LONGITUDE);
}

/** Parses a pair of angles. The latitude is first, unless the hemisphere letters say otherwise. */
export function parseCoordinates(text: string): ParseResult<Coordinates> {
  const pair = normalizeAngles(text)
    .replace(/^[([] ?(.*?) ?[)\]]$/, '$1')
    .replace(/^lat(?:itude)? ?[:=]? ?(.+?) ?(?:longitude|long?|lng) ?[:=]? ?/, '$1 ');
  if (AMBIGUOUS_COMMA.test(pair)) {
    return refuseInput(
      'The comma could be a decimal comma. Put a semicolon between latitude and longitude: 78,2; 15,6.',
    );
  }

  const [first, second] = findCaptures(pair, PAIR_PATTERNS);
  if (first === undefined || second === undefined) {
    return refuseInput('Enter latitude and longitude, such as 78.2, 15.6.');
  }
  const isLongitudeFirst = /[ew]/.test(first) && /[ns]/.test(second);
  const lat = parseAngle(isLongitudeFirst ? second : first, LATITUDE);
  if (!lat.ok) return lat;
  const lon = parseAngle(isLongitudeFirst ? first : second, LONGITUDE);
  return lon.ok ? acceptValue({ lat: lat.value, lon: lon.value }) : lon;
}

function normalizeAngles(text: string): string {
  return normalizeText(text)
    .replace(/north|south|east|west/g, (hemisphere) => hemisphere.charAt(0))
    .replace(/deg(ree)?s?/g, '°')
    .replace(/min(ute)?s?/g, "'")
    .replace(/sec(ond)?s?/g, '"');
}

function parseAngle(text: string, axis: Axis): ParseResult {
  const [, prefix = '', signSymbol, magnitude = '', suffix = ''] =
    SIGNED_ANGLE.exec(text.trim()) ?? [];
  const [degrees, minutes = 0, seconds = 0] = findCaptures(magnitude, MAGNITUDE_PATTERNS).map(
    convertDecimal,
  );
  const hemisphere = prefix + suffix;
  const symbolSign = signSymbol === '-' ? -1 : 1;
  const sign = hemisphere ? axis.hemisphereSigns[hemisphere] : symbolSign;
  if (degrees === undefined || sign === undefined) return refuseInput(axis.syntaxMessage);
  if (hemisphere && signSymbol) {
    return refuseInput(
      `Use either the ${signSymbol} sign or ${hemisphere.toUpperCase()}, not both.`,
    );
  }

  const magnitudeDeg = removeRoundingError(degrees + minutes / 60 + seconds / 3600);
  if (magnitudeDeg > axis.maxDeg) return refuseInput(axis.rangeMessage);
  // 0° S is 0, not -0.
  return acceptValue(magnitudeDeg === 0 ? 0 : sign * magnitudeDeg);
}

/** Returns the capture groups of the first of `patterns` that matches, or an empty array. */
function findCaptures(text: string, patterns: readonly RegExp[]): string[] {
  for (const pattern of patterns) {
    const match = pattern.exec(text);
    if (match) return match.slice(1);
  }
  return [];
}
