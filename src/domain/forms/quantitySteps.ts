/** The ascending values that a stepper visits. A field skips those outside its range. */

function createRange(first: number, last: number, increment: number): number[] {
  const length = (last - first) / increment + 1;
  return Array.from({ length }, (_, index) => first + index * increment);
}

/** 0 to 10, then 12, 15, 20, 25, 30, 40 … 100, 120, 150 … up to ten million. */
export const ROUND_NUMBER_STEPS = [
  ...createRange(0, 10, 1),
  ...createRange(0, 5, 1).flatMap((exponent) =>
    [12, 15, 20, 25, 30, 40, 50, 60, 80, 100].map((value) => value * 10 ** exponent),
  ),
];

export const COUNT_STEPS = [
  ...createRange(1, 20, 1),
  ...createRange(25, 100, 5),
  ...createRange(110, 500, 10),
  ...createRange(550, 1000, 50),
  ...ROUND_NUMBER_STEPS.filter((value) => value > 1000),
];

export const MILLISECOND_STEPS = [
  ...createRange(0, 20, 1),
  ...createRange(25, 500, 5),
  ...ROUND_NUMBER_STEPS.filter((value) => value > 500),
];

export const MINUTE_STEPS = [
  ...createRange(1, 30, 1),
  ...createRange(35, 60, 5),
  ...createRange(75, 180, 15),
  ...createRange(240, 1440, 60),
];

const LONG_SECOND_STEPS = [40, 50, 60, 90, ...MINUTE_STEPS.slice(1).map((minutes) => minutes * 60)];

export const SECOND_STEPS = [
  0,
  0.2,
  0.5,
  ...createRange(1, 15, 1),
  20,
  25,
  30,
  ...LONG_SECOND_STEPS,
];

const SHUTTER_SPEED_DENOMINATORS = [
  8000, 6400, 5000, 4000, 3200, 2500, 2000, 1600, 1250, 1000, 800, 640, 500, 400, 320, 250, 200,
  160, 125, 100, 80, 60, 50, 40, 30, 25, 20, 15, 13, 10, 8, 6, 5, 4,
];

/** Third stops as marked on a camera up to 30 s, then round times about a third stop apart. */
export const EXPOSURE_STEPS = [
  ...SHUTTER_SPEED_DENOMINATORS.map((denominator) => 1 / denominator),
  ...[0.3, 0.4, 0.5, 0.6, 0.8, 1, 1.3, 1.6, 2, 2.5, 3.2, 4, 5, 6, 8, 10, 13, 15, 20, 25, 30],
  ...[40, 50, 60, 80, 100, 120, 150, 180, 240, 300, 360, 480, 600, 780, 900, 1200, 1500, 1800],
  ...[2400, 3000, 3600, 7200, 14_400, 28_800],
];

export const APERTURE_STEPS = [
  1, 1.1, 1.2, 1.4, 1.6, 1.8, 2, 2.2, 2.5, 2.8, 3.2, 3.5, 4, 4.5, 5, 5.6, 6.3, 7.1, 8, 9, 10, 11,
  13, 14, 16, 18, 20, 22, 25, 29, 32, 45, 64,
];

export const FOCAL_LENGTH_STEPS = [
  8, 10, 12, 14, 16, 18, 20, 24, 28, 35, 40, 50, 60, 70, 85, 100, 135, 200, 300, 400, 500, 600, 800,
];

export const EV_STEPS = [0.3, 0.5, 0.7, 1, 1.3, 1.5, 1.7, 2, 2.3, 2.5, 2.7, 3];

export const STOP_STEPS = createRange(0, 40, 1);

export const MEGAPIXEL_STEPS = [10, 12, 16, 18, 20, 24, 26, 30, 33, 36, 40, 42, 45, 50, 61, 102];

export const DISTANCE_STEPS = [
  ...[0.2, 0.3, 0.5, 0.7, 1, 1.5, 2, 2.5],
  ...ROUND_NUMBER_STEPS.filter((value) => value >= 3),
];

export const CIRCLE_OF_CONFUSION_STEPS = createRange(1, 100, 1).map(
  (micrometers) => micrometers / 1000,
);
