import { removeRoundingError } from '@/domain/removeRoundingError';

import { parseFraction } from './parseNumeral';
import { acceptValue, type ParseResult, refuseInput } from './parseResult';

export interface Unit {
  namePattern: RegExp;
  /** In a base unit that all units of one grammar share. */
  size: number;
  /** The unit of a bare number that follows this unit: minutes in "1h30". */
  subunit?: Unit;
}

interface QuantityGrammar {
  units: readonly Unit[];
  /** The unit of a bare number. */
  defaultUnit: Unit;
  resultUnit: Unit;
  syntaxMessage: string;
}

/** The gap between a unit name and the next number. */
const TERM_SEPARATOR = /(?<=[a-z'"])(?:,| and)? ?(?=\d)/;
const TERM = /^([\d.,/ ]+)([a-zμ]*|['"])$/;

/** Sums the terms of normalized `text`, which run from the largest unit down: "1 min 30 s". */
export function parseQuantity(text: string, grammar: QuantityGrammar): ParseResult {
  const { units, defaultUnit, resultUnit, syntaxMessage } = grammar;
  let total = 0;
  let previousUnit: Unit | undefined;

  for (const term of text.split(TERM_SEPARATOR)) {
    const [, numeral = '', unitName] = TERM.exec(term) ?? [];
    const impliedUnit = previousUnit ? previousUnit.subunit : defaultUnit;
    const unit = unitName
      ? units.find(({ namePattern }) => namePattern.test(unitName))
      : impliedUnit;
    if (!unit) return refuseInput(syntaxMessage);

    const amount = parseFraction(numeral.trim(), syntaxMessage);
    if (!amount.ok) return amount;
    if (previousUnit && !isRemainderOf(previousUnit, amount.value, unit)) {
      return refuseInput(syntaxMessage);
    }
    total += amount.value * (unit.size / resultUnit.size);
    previousUnit = unit;
  }
  return acceptValue(removeRoundingError(total));
}

/** False for the second term of "5 s 10 s" or "1 min 300 s", which are probably typing errors. */
function isRemainderOf(previousUnit: Unit, amount: number, unit: Unit): boolean {
  return unit.size < previousUnit.size && amount * unit.size < previousUnit.size;
}
