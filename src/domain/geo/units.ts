export const FEET_PER_METER = 1 / 0.3048;
export const METERS_PER_NM = 1852;
