/** One rotation of the Earth relative to the stars. */
const SIDEREAL_DAY_MS = 86_164_091;

/** The angle through which each star turns around the celestial pole, up to a full circle. */
export function calculateStarArcDegrees(durationMs: number): number {
  return Math.min(durationMs / SIDEREAL_DAY_MS, 1) * 360;
}
