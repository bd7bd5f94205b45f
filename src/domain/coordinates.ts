/** A position in degrees; north and east are positive. */
export interface Coordinates {
  lat: number;
  lon: number;
}
