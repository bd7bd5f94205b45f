import { normalizeText } from './normalizeText';
import { parseNormalizedDuration } from './parseDuration';
import { type ParseResult, refuseZero } from './parseResult';

const SYNTAX_MESSAGE = 'Enter a shutter speed such as 1/60, 0.5 or 30 s.';

/** The "th of a" in "1/60th of a second". */
const SPOKEN_FRACTION_SUFFIX = /(\/ ?\d+)(?: ?(?:st|nd|rd|th))?(?: of a\b)?/;

/** No shutter speed has three decimals in its denominator, so 1/1,000 and 1/1.000 are 1/1000. */
const GROUPED_DENOMINATOR = /(\/ ?[1-9]\d?)[.,](\d{3})/;

/** Parses a shutter speed into seconds. */
export function parseExposure(text: string): ParseResult {
  const duration = normalizeText(text)
    .replace(GROUPED_DENOMINATOR, '$1$2')
    .replace(SPOKEN_FRACTION_SUFFIX, '$1');
  return refuseZero(
    parseNormalizedDuration(duration, 's', SYNTAX_MESSAGE),
    'An exposure must be longer than 0 s.',
  );
}
