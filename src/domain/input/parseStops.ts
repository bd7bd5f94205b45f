import { normalizeText } from './normalizeText';
import { parseFraction } from './parseNumeral';
import { type ParseResult } from './parseResult';

/** Cameras show a bracketing step as +2 or ±2. */
const SIGN_PREFIX = /^(\+\/?-|[+±]) ?/;
const UNIT_SUFFIX = /[ -]?(evs?|(f[ -]?)?stops?)$/;

/** Parses an EV step or a number of stops. */
export function parseStops(text: string): ParseResult {
  const numeral = normalizeText(text).replace(SIGN_PREFIX, '').replace(UNIT_SUFFIX, '');
  return parseFraction(numeral, 'Enter a number of stops such as 2, 0.7 or 1 1/3.');
}
