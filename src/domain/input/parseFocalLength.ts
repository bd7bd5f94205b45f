import { normalizeText } from './normalizeText';
import { parseNumeral } from './parseNumeral';
import { type ParseResult, refuseInput, refuseZero } from './parseResult';

const SYNTAX_MESSAGE = 'Enter a focal length such as 50 mm.';

const UNIT_SUFFIX = / ?(mm|millimet(er|re)s?)$/;
const RANGE = /\d ?(mm)? ?- ?\d/;

/** Parses a focal length into millimeters. */
export function parseFocalLength(text: string): ParseResult {
  const numeral = normalizeText(text).replace(UNIT_SUFFIX, '');
  if (RANGE.test(numeral)) {
    return refuseInput(
      'That is a zoom range. Enter the one focal length you shoot at, such as 35 mm.',
    );
  }
  return refuseZero(parseNumeral(numeral, SYNTAX_MESSAGE), SYNTAX_MESSAGE);
}
