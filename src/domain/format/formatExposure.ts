import { formatDuration } from './formatDuration';
import { formatDecimal } from './formatNumber';

function isNearlyInteger(value: number): boolean {
  return Math.abs(value - Math.round(value)) < 1e-6;
}

/**
 * Camera notation, accepted by parseExposure: "1/60 s", "0.8 s", "2 min 30 s".
 * A typed value (1/n, or whole milliseconds) is exact; a computed one is rounded.
 */
export function formatExposure(exposureS: number): string {
  const fraction = `1/${Math.round(1 / exposureS)} s`;
  if (exposureS < 0.4 && isNearlyInteger(1 / exposureS)) return fraction;
  if (isNearlyInteger(exposureS * 1000)) return formatDuration(exposureS);
  if (exposureS < 0.25) return fraction;
  if (exposureS < 60) return `${formatDecimal(exposureS, exposureS < 1 ? 2 : 1)} s`;
  return formatDuration(Math.round(exposureS));
}
