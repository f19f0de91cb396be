// Writes each stored quantity in the unit that the user chose.
import type { VisibilityBound } from '../reports/types';
import type { Settings } from '../settings/settings';
import { HPA_PER_INHG, KM_PER_NM, METRES_PER_FT, METRES_PER_SM, MPS_PER_KT } from './convert';

/** A figure and its unit, apart for screens that size them differently and joined in `text`. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

export function quantity(value: string, unit = ''): Quantity {
  return { value, unit, text: unit ? `${value} ${unit}` : value };
}

export const MISSING = quantity('–');

/** Groups thousands and drops trailing zeros. By hand, since Intl crosses into native code on Hermes. */
export function formatNumber(value: number, maxDecimals = 0): string {
  const [whole = '', decimals] = String(Number(value.toFixed(maxDecimals))).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',').replace('-', '−');
  return decimals ? `${grouped}.${decimals}` : grouped;
}

export function formatTemperature(celsius: number, unit: Settings['tempUnit']): Quantity {
  return quantity(formatNumber(unit === 'F' ? celsius * 1.8 + 32 : celsius), `°${unit}`);
}

export function formatSpeed(kt: number, unit: Settings['windUnit']): Quantity {
  return quantity(formatNumber(kt * { kt: 1, 'km/h': KM_PER_NM, 'm/s': MPS_PER_KT }[unit]), unit);
}

export function formatHeight(ft: number, unit: Settings['altUnit']): Quantity {
  return quantity(formatNumber(unit === 'm' ? ft * METRES_PER_FT : ft), unit);
}

export function formatPressure(hpa: number, unit: Settings['pressureUnit']): Quantity {
  return quantity(unit === 'inHg' ? (hpa / HPA_PER_INHG).toFixed(2) : hpa.toFixed(0), unit);
}

export function formatDistance(km: number, unit: Settings['distUnit']): Quantity {
  const value = km / { km: 1, NM: KM_PER_NM, mi: METRES_PER_SM / 1000 }[unit];
  return quantity(formatNumber(value, value < 10 ? 1 : 0), unit);
}

/** Three digits, with north as 360°, as pilots write it. */
export function formatDirection(degrees: number): string {
  return `${String(degrees || 360).padStart(3, '0')}°`;
}

const FLOAT_SLACK = 1e-6;
const roundDown = (value: number, step: number): number => Math.floor(value / step + FLOAT_SLACK) * step;

/** "1 3/4" for a whole number of sixteenths, otherwise null. */
function asFraction(miles: number): string | null {
  const denominator = [1, 2, 4, 8, 16].find((parts) => Number.isInteger(miles * parts));
  if (denominator === undefined) return null;
  const whole = Math.floor(miles);
  if (denominator === 1) return String(whole);
  return `${whole || ''} ${(miles - whole) * denominator}/${denominator}`.trim();
}

/** An odd figure stays in metres, since many read the point of 8.047 km as thousands. */
function metricVisibility(metres: number): Quantity {
  return metres < 5000 || metres % 100 !== 0
    ? quantity(formatNumber(metres), 'm')
    : quantity(formatNumber(metres / 1000, 1), 'km');
}

/** Rounded down, so that 4,800 m never reads as the 3 SM that it falls short of. */
function reportedVisibility(sm: number, unit: Settings['visUnit'], coarse: boolean): Quantity {
  if (unit === 'km') {
    const metres = sm * METRES_PER_SM;
    return metricVisibility(roundDown(metres, coarse ? 1000 : metres < 1000 ? 10 : 100));
  }
  return quantity(asFraction(sm) ?? formatNumber(roundDown(sm, coarse ? 1 : sm < 1 ? 0.01 : 0.1), 2), 'SM');
}

export function formatVisibility(sm: number, bound: VisibilityBound, unit: Settings['visUnit']): Quantity {
  const shown = reportedVisibility(sm, unit, bound === 'orMore' ? sm >= 1 : sm > 10);
  if (bound === 'exact') return shown;
  return quantity(bound === 'orMore' ? `${shown.value}+` : `<${shown.value}`, shown.unit);
}

/** A category's limit, precise enough to tell it from a report that just misses it. */
export function formatVisibilityLimit(sm: number, unit: Settings['visUnit']): Quantity {
  if (unit === 'km') return metricVisibility(Math.round(sm * METRES_PER_SM));
  return quantity(asFraction(sm) ?? formatNumber(sm, 2), 'SM');
}
