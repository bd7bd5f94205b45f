export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export function calculateDistance(from: Vector3, to: Vector3): number {
  return Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z);
}

/** Returns `from` for a `weight` of 0 and `to` for 1. */
export function interpolateVector(from: Vector3, to: Vector3, weight: number): Vector3 {
  return {
    x: from.x + weight * (to.x - from.x),
    y: from.y + weight * (to.y - from.y),
    z: from.z + weight * (to.z - from.z),
  };
}
