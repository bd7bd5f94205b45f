import { normalizeText } from './normalizeText';
import { parseNumeral } from './parseNumeral';
import { type ParseResult } from './parseResult';

/** Parses a non-negative decimal, optionally followed by `unit` in any letter case. */
export function parseDecimal(text: string, unit = ''): ParseResult {
  const numeral = removeSuffix(normalizeText(text), normalizeText(unit)).trim();
  return parseNumeral(numeral, unit ? `Enter a number in ${unit}.` : 'Enter a number.');
}

function removeSuffix(text: string, suffix: string): string {
  return text.endsWith(suffix) ? text.slice(0, text.length - suffix.length) : text;
}
