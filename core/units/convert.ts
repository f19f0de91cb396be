// The exact factors between the base units (kt, SM, ft, hPa, degrees) and the others.
export const METRES_PER_SM = 1609.344;
export const METRES_PER_FT = 0.3048;
export const KM_PER_NM = 1.852;
export const MPS_PER_KT = 1852 / 3600;
export const HPA_PER_INHG = 33.8639;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Reports and typed limits both convert here, so that equal distances compare as equal. Ten decimals are finer than
 * a micrometre, and survive the 15 digits that SQLite writes into JSON.
 */
export const metresToSm = (metres: number): number => Math.round((metres / METRES_PER_SM) * 1e10) / 1e10;
