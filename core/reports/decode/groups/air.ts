// Reads temperature, dew point and pressure: M02/M05, 11/, Q1013, A2992.
import { HPA_PER_INHG } from '../../../units/convert';
import type { Group } from './types';

const TEMPERATURES = /^(?:([M-]?\d\d)|\/\/)\/(?:([M-]?\d\d)|\/\/|XX|MM?)?$/;
const PRESSURE = /^(?:Q(\d{3,4})(?:\.\d)?|A(\d\d)\.?(\d\d))$/;
/** A little beyond the records at sea level. Anything outside is a slip. */
const LOWEST_HPA = 850;
const HIGHEST_HPA = 1100;

function celsius(text: string | undefined): number | null {
  if (text === undefined) return null;
  // Subtracting keeps M00 from becoming minus zero.
  return text.length === 2 ? Number(text) : 0 - Number(text.slice(1));
}

export function readTemperatures(token: string): Group | null {
  const match = TEMPERATURES.exec(token);
  if (!match || !(match[1] ?? match[2])) return null;
  return { kind: 'temperatures', tempC: celsius(match[1]), dewpointC: celsius(match[2]) };
}

export function readPressure(token: string): Group | null {
  const match = PRESSURE.exec(token);
  if (!match) return null;
  const hpa = match[1] ? Number(match[1]) : (Number(match[2]) + Number(match[3]) / 100) * HPA_PER_INHG;
  return hpa >= LOWEST_HPA && hpa <= HIGHEST_HPA
    ? { kind: 'pressure', hpa, writtenInHpa: Boolean(match[1]) }
    : null;
}
