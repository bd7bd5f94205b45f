/** Bounds regular expression backtracking, and keeps every numeral finite. */
const MAX_TEXT_LENGTH = 100;

const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const FRACTIONS_AND_SUPERSCRIPTS = /[¼-¾⅐-⅟]|[⁰¹²³⁴-⁹]+/g;
const HYPHENS_AND_MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;
const ABBREVIATION_PERIODS = /([a-z])\.(?!\d)/g;

/**
 * Reduces `text` to lower case, single spaces, and ASCII digits, quotes and minus signs.
 * Overlong `text` becomes the empty string, which every parser refuses.
 */
export function normalizeText(text: string): string {
  if (text.length > MAX_TEXT_LENGTH) return '';
  return (
    text
      .replace(INVISIBLE_CHARACTERS, '')
      // These three precede NFKC, which maps "1½" to "11⁄2", "10²" to "102" and "º" to "o".
      .replace(FRACTIONS_AND_SUPERSCRIPTS, ' $&')
      .replace(/[º˚]/g, '°')
      .replace(/[‘’′ʼ´`]/g, "'")
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[“”„]|′′|''/g, '"')
      .replace(/[⁄∕]/g, '/')
      .replace(HYPHENS_AND_MINUS_SIGNS, '-')
      .replace(ABBREVIATION_PERIODS, '$1')
      .replace(/\s+/g, ' ')
      .trim()
  );
}
