import { acceptValue, type ParseResult, refuseInput, refuseZero } from './parseResult';

const DECIMAL = /^(\d+([.,]\d*)?|[.,]\d+)$/;
/** 1,500: the comma is either a thousands separator or a decimal separator. */
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
/** 1,500.5 or 1,000,000 */
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
/** 1.500,5 or 1.000.000 */
const POINT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
/** 1 500 or 1 500,5 */
const SPACE_GROUPED = /^[1-9]\d{0,2}( \d{3})+([.,]\d+)?$/;
/** 1 1/3 */
const MIXED_FRACTION = /^(\d+) (\d+) ?\/ ?(\d+)$/;
/** 1/60 or 1/2.5 */
const SIMPLE_FRACTION = /^(\d+) ?\/ ?(.+)$/;

/** Parses a normalized, non-negative decimal with optional thousands separators. */
export function parseNumeral(numeral: string, syntaxMessage: string): ParseResult {
  if (AMBIGUOUS_COMMA.test(numeral)) {
    return refuseInput(
      `The comma could mean thousands or decimals. Write ${numeral.replace(',', '')} or ${convertDecimal(numeral)}.`,
    );
  }
  if (DECIMAL.test(numeral)) return acceptValue(convertDecimal(numeral));
  if (COMMA_GROUPED.test(numeral)) return acceptValue(convertDecimal(numeral.replace(/,/g, '')));
  if (POINT_GROUPED.test(numeral)) return acceptValue(convertDecimal(numeral.replace(/\./g, '')));
  if (SPACE_GROUPED.test(numeral)) return acceptValue(convertDecimal(numeral.replace(/ /g, '')));
  return refuseInput(syntaxMessage);
}

/** Parses a simple fraction, a mixed fraction, or whatever `parseNumeral` accepts. */
export function parseFraction(numeral: string, syntaxMessage: string): ParseResult {
  const mixedMatch = MIXED_FRACTION.exec(numeral);
  if (mixedMatch) {
    const fraction = Number(mixedMatch[2]) / Number(mixedMatch[3]);
    return fraction < 1
      ? acceptValue(Number(mixedMatch[1]) + fraction)
      : refuseInput(syntaxMessage);
  }

  const [, numeratorText, denominatorText] = SIMPLE_FRACTION.exec(numeral) ?? [];
  if (denominatorText === undefined) return parseNumeral(numeral, syntaxMessage);
  const denominator = refuseZero(parseNumeral(denominatorText, syntaxMessage), syntaxMessage);
  return denominator.ok ? acceptValue(Number(numeratorText) / denominator.value) : denominator;
}

/** Converts digits with at most one decimal point or decimal comma. */
export function convertDecimal(numeral: string): number {
  return Number(numeral.replace(',', '.'));
}
