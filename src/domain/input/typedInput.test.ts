import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { parseAperture } from './parseAperture';
import { parseCoordinates, parseLatitude, parseLongitude } from './parseCoordinates';
import { parseCount } from './parseCount';
import { parseDecimal } from './parseDecimal';
import { parseDistance } from './parseDistance';
import { parseDuration } from './parseDuration';
import { parseExposure } from './parseExposure';
import { parseFocalLength } from './parseFocalLength';
import { acceptValue, type ParseResult } from './parseResult';
import { parseStops } from './parseStops';

const PARSERS: Record<string, (text: string) => ParseResult<number | number[]>> = {
  exposure: parseExposure,
  duration_seconds: (text) => parseDuration(text, 's'),
  duration_minutes: (text) => parseDuration(text, 'min'),
  duration_milliseconds: (text) => parseDuration(text, 'ms'),
  duration_microseconds: (text) => parseDuration(text, 'us'),
  aperture: parseAperture,
  focal_length: parseFocalLength,
  distance_metric: (text) => parseDistance(text, 'metric'),
  distance_imperial: (text) => parseDistance(text, 'imperial'),
  shot_count: parseCount,
  stops: parseStops,
  decimal: (text) => parseDecimal(text),
  decimal_megapixels: (text) => parseDecimal(text, 'MP'),
  latitude: parseLatitude,
  longitude: parseLongitude,
  coordinates: (text) => {
    const result = parseCoordinates(text);
    return result.ok ? acceptValue([result.value.lat, result.value.lon]) : result;
  },
};

/** An `expected` of null is a refusal. */
const caseSchema = z.object({
  kind: z.string(),
  input: z.string(),
  expected: z.union([z.number(), z.array(z.number()), z.null()]),
});

const CASES = readFileSync(require.resolve('@test/fixtures/typed-input.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => caseSchema.parse(JSON.parse(line)));

const GRAMMAR_TOKENS = [...'0159.,/:;-+ \'"°½nsewmhf', '000', 'min', 'ft', 'e9', 'Infinity'];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...GRAMMAR_TOKENS) }),
  fc.string({ unit: fc.constantFrom(...'01.,/ ') }),
);

describe('notations', () => {
  it.each(CASES.filter(({ expected }) => expected !== null))(
    'parses $kind $input as $expected',
    ({ kind, input, expected }) => {
      expect(PARSERS[kind]?.(input)).toEqual({ ok: true, value: expected });
    },
  );

  it.each(CASES.filter(({ expected }) => expected === null))(
    'refuses $kind $input',
    ({ kind, input }) => {
      expect(PARSERS[kind]?.(input)).toEqual({ ok: false, message: expect.any(String) });
    },
  );
});

describe('refusal messages', () => {
  it.each([
    [
      'duration_seconds',
      '1:30',
      '1:30 could mean minutes or hours. Write 1 min 30 s or 1 h 30 min.',
    ],
    ['distance_metric', '1,500', 'The comma could mean thousands or decimals. Write 1500 or 1.5.'],
    ['exposure', 'bulb', 'Enter a shutter speed such as 1/60'],
    ['exposure', '0', 'must be longer than 0 s'],
    ['aperture', '3.5-5.6', 'That is a range'],
    ['focal_length', '18–55 mm', 'That is a zoom range'],
    ['shot_count', '10.5', 'Enter a whole number'],
    ['latitude', '151.2', 'Check that this is not the longitude'],
    ['latitude', '-33.87 S', 'Use either the - sign or S, not both.'],
    ['coordinates', '78,15', 'The comma could be a decimal comma'],
  ])('names the cause for %s %s', (kind, input, expectedMessage) => {
    expect(PARSERS[kind]?.(input)).toEqual({
      ok: false,
      message: expect.stringContaining(expectedMessage),
    });
  });
});

describe.each(Object.entries(PARSERS))('%s parser', (_kind, parseText) => {
  it('returns finite numbers or a message for any text', () => {
    const property = fc.property(textArbitrary, (text) => {
      const result = parseText(text);
      return result.ok ? [result.value].flat().every(Number.isFinite) : result.message !== '';
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('refuses blank text', () => {
    expect(parseText(' ').ok).toBe(false);
  });

  it('refuses overlong text', () => {
    expect(parseText(`${'0'.repeat(1_000_000)}1`).ok).toBe(false);
  });
});
