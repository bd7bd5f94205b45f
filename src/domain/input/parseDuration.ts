import { normalizeText } from './normalizeText';
import { parseQuantity, type Unit } from './parseQuantity';
import { type ParseResult, refuseInput } from './parseResult';

export type DurationUnit = 's' | 'min' | 'ms' | 'us';

const MICROSECOND: Unit = { namePattern: /^([uμ]s(ecs?)?|microsec(ond)?s?)$/, size: 1 };
const MILLISECOND: Unit = { namePattern: /^(ms(ecs?)?|millisec(ond)?s?)$/, size: 1000 };
const SECOND: Unit = { namePattern: /^(s|sec(ond)?s?|")$/, size: 1_000_000 };
const MINUTE: Unit = {
  namePattern: /^(m|min(ute)?s?|')$/,
  size: 60 * SECOND.size,
  subunit: SECOND,
};
const HOUR: Unit = { namePattern: /^(h|hrs?|hours?)$/, size: 60 * MINUTE.size, subunit: MINUTE };
const DAY: Unit = { namePattern: /^(d|days?)$/, size: 24 * HOUR.size };

const FIELD_UNITS: Record<DurationUnit, Unit> = {
  us: MICROSECOND,
  ms: MILLISECOND,
  s: SECOND,
  min: MINUTE,
};

const SYNTAX_MESSAGES: Record<DurationUnit, string> = {
  us: 'Enter a time such as 500 µs or 2 ms.',
  ms: 'Enter a time such as 250 ms or 1.5 s.',
  s: 'Enter a time such as 5 s or 1 min 30 s.',
  min: 'Enter a time such as 45 min or 1 h 30 min.',
};

/** Parses a duration. `unit` is the unit of a bare number and of the result. */
export function parseDuration(text: string, unit: DurationUnit): ParseResult {
  return parseNormalizedDuration(normalizeText(text), unit, SYNTAX_MESSAGES[unit]);
}

export function parseNormalizedDuration(
  text: string,
  unit: DurationUnit,
  syntaxMessage: string,
): ParseResult {
  if (/^\d+:[0-5]\d$/.test(text)) {
    const [first, second] = text.split(':').map(Number);
    return refuseInput(
      `${text} could mean minutes or hours. Write ${first} min ${second} s or ${first} h ${second} min.`,
    );
  }
  return parseQuantity(expandShorthand(text), {
    units: [DAY, HOUR, MINUTE, SECOND, MILLISECOND, MICROSECOND],
    defaultUnit: FIELD_UNITS[unit],
    resultUnit: FIELD_UNITS[unit],
    syntaxMessage,
  });
}

/** Rewrites clock notation, and a camera display's 0"5 (0.5 s), with unit names. */
function expandShorthand(text: string): string {
  return text
    .replace(/^(\d+):(\d\d):(\d\d(?:[.,]\d+)?)$/, '$1 h $2 min $3 s')
    .replace(/^(\d+):(\d\d) ?([a-z]+)$/, '$1 $3 $2')
    .replace(/^(\d+)"(\d)$/, '$1.$2 s');
}
