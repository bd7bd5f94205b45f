import { formatDecimal } from '../format/formatNumber';
import { METERS_PER_FOOT, type Units } from '../units';

const MAX_DECIMAL_COUNT = 3;

function selectUnit(distanceM: number, units: Units): { symbol: string; sizeM: number } {
  if (units === 'imperial') {
    return distanceM < 2 * METERS_PER_FOOT
      ? { symbol: 'in', sizeM: METERS_PER_FOOT / 12 }
      : { symbol: 'ft', sizeM: METERS_PER_FOOT };
  }
  if (distanceM < 0.01) return { symbol: 'mm', sizeM: 0.001 };
  return distanceM < 1 ? { symbol: 'cm', sizeM: 0.01 } : { symbol: 'm', sizeM: 1 };
}

/**
 * Formats as "9.5 m", "4.5 cm", "31.3 ft" or "∞". A limit of a shallow `depthM` gets the decimals
 * that resolve two digits of that depth, so that near and far do not both read "2 m".
 */
export function formatFocusDistance(distanceM: number, units: Units, depthM = distanceM): string {
  if (distanceM === Infinity) return '∞';
  const { symbol, sizeM } = selectUnit(distanceM, units);
  const value = distanceM / sizeM;
  const depthDecimalCount = 1 - Math.floor(Math.log10(depthM / sizeM));
  const decimalCount = Math.max(depthDecimalCount, value < 100 ? 1 : 0);
  return `${formatDecimal(value, Math.min(decimalCount, MAX_DECIMAL_COUNT))} ${symbol}`;
}
