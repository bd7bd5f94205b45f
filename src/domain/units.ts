export type Units = 'metric' | 'imperial';

export const METERS_PER_FOOT = 0.3048;
