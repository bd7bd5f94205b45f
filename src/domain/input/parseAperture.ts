import { normalizeText } from './normalizeText';
import { parseNumeral } from './parseNumeral';
import { type ParseResult, refuseInput, refuseZero } from './parseResult';

const SYNTAX_MESSAGE = 'Enter an aperture such as f/8 or 2.8.';

/** "f/", "f:", "f", or the "1:" of a lens barrel. */
const PREFIX = /^([fƒ] ?[/:]?|1 ?:) ?/;
const RANGE = /\d ?- ?[\dfƒ]/;

/** Parses an aperture into its f-number. */
export function parseAperture(text: string): ParseResult {
  const numeral = normalizeText(text).replace(PREFIX, '');
  if (RANGE.test(numeral)) {
    return refuseInput('That is a range. Enter the one aperture you shoot at, such as f/5.6.');
  }
  return refuseZero(parseNumeral(numeral, SYNTAX_MESSAGE), SYNTAX_MESSAGE);
}
