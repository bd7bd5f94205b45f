export const SENSOR_FORMATS = ['fullFrame', 'apsC', 'mft', 'custom'] as const;

export type SensorFormat = (typeof SENSOR_FORMATS)[number];

export interface SensorGeometry {
  /** Diameter of the circle of confusion. */
  cocMm: number;
  /** The full-frame diagonal divided by this sensor's diagonal. */
  cropFactor: number;
  /** Width divided by height. */
  aspectRatio: number;
}

const FULL_FRAME_COC_MM = 0.03;

/** `customCocMm` applies only to the `custom` format. */
export function getSensorGeometry(format: SensorFormat, customCocMm: number): SensorGeometry {
  switch (format) {
    case 'fullFrame':
      return { cocMm: FULL_FRAME_COC_MM, cropFactor: 1, aspectRatio: 3 / 2 };
    case 'apsC':
      return { cocMm: 0.02, cropFactor: 1.5, aspectRatio: 3 / 2 };
    case 'mft':
      return { cocMm: 0.015, cropFactor: 2, aspectRatio: 4 / 3 };
    case 'custom':
      // The circle of confusion is proportional to the sensor diagonal.
      return {
        cocMm: customCocMm,
        cropFactor: FULL_FRAME_COC_MM / customCocMm,
        aspectRatio: 3 / 2,
      };
  }
}
