import { normalizeText } from './normalizeText';
import { acceptValue, type ParseResult, refuseInput } from './parseResult';

const NOUN_SUFFIX = / ?(shot|frame|photo|picture|image|exposure)s?$/;
/** A count has no decimals, so any separator before three digits is a thousands separator. */
const INTEGER = /^(\d+|[1-9]\d{0,2}([,. '])\d{3}(\2\d{3})*)$/;

/** Parses a non-negative integer. */
export function parseCount(text: string): ParseResult {
  const numeral = normalizeText(text).replace(NOUN_SUFFIX, '');
  const count = Number(numeral.replace(/\D/g, ''));
  return INTEGER.test(numeral) && Number.isSafeInteger(count)
    ? acceptValue(count)
    : refuseInput('Enter a whole number, such as 5.');
}
