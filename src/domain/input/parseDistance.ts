import { METERS_PER_FOOT, type Units } from '@/domain/units';

import { normalizeText } from './normalizeText';
import { parseQuantity, type Unit } from './parseQuantity';
import { type ParseResult } from './parseResult';

const MILLIMETER: Unit = { namePattern: /^(mm|millimet(er|re)s?)$/, size: 0.001 };
const CENTIMETER: Unit = { namePattern: /^(cm|centimet(er|re)s?)$/, size: 0.01 };
const METER: Unit = { namePattern: /^(m|met(er|re)s?)$/, size: 1 };
const KILOMETER: Unit = { namePattern: /^(kms?|kilomet(er|re)s?)$/, size: 1000 };
const INCH: Unit = { namePattern: /^(ins?|inch(es)?|")$/, size: 0.0254 };
const FOOT: Unit = { namePattern: /^(ft|foot|feet|')$/, size: METERS_PER_FOOT, subunit: INCH };
const YARD: Unit = { namePattern: /^(yds?|yards?)$/, size: 0.9144 };
const MILE: Unit = { namePattern: /^(mi|miles?)$/, size: 1609.344 };

const SYNTAX_MESSAGES: Record<Units, string> = {
  metric: 'Enter a distance such as 5 m or 80 cm.',
  imperial: 'Enter a distance such as 10 ft or 5 ft 6 in.',
};

/** Parses a distance into meters. A bare number is in meters or feet, according to `units`. */
export function parseDistance(text: string, units: Units): ParseResult {
  return parseQuantity(expandShorthand(normalizeText(text)), {
    units: [KILOMETER, METER, CENTIMETER, MILLIMETER, MILE, YARD, FOOT, INCH],
    defaultUnit: units === 'metric' ? METER : FOOT,
    resultUnit: METER,
    syntaxMessage: SYNTAX_MESSAGES[units],
  });
}

/** Rewrites 1m50 and 5'-6" as plain terms. */
function expandShorthand(text: string): string {
  return text.replace(/^\d+ ?m ?\d\d$/, '$& cm').replace(/' ?- ?(?=.+"$)/, "' ");
}
