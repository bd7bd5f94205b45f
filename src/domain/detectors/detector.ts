/** One value for a meter or graph. Both numbers are on a scale of 0 to 100. */
export interface Reading {
  level: number;
  threshold: number;
}

/** Pure logic that turns sensor samples into detections. Re-arming is not its job: see RearmGate. */
export interface Detector<Sample> {
  /** Returns true if this sample completes a detection. */
  processSample(sample: Sample): boolean;
  /** Returns the reading for the most recent sample. */
  getReading(): Reading;
}

/** The midpoint of the sensitivity scale, which runs from 1 (least sensitive) to 10. */
export const DEFAULT_SENSITIVITY = 5;
