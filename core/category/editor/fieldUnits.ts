// How a limit is written in a field and read back from it, in each unit that Settings offers.
import { round } from 'es-toolkit';
import type { Settings } from '../../settings/settings';
import { METRES_PER_FT, METRES_PER_SM, metresToSm } from '../../units/convert';
import { formatHeight, formatNumber, formatVisibilityLimit } from '../../units/quantities';
import { inRange, MAX_LIMIT, type Measure } from '../limits';
import { plainText, readFractional, type Reading, readWhole } from './readNumber';

export interface FieldUnit {
  measure: Measure;
  symbol: Settings['altUnit' | 'visUnit'];
  name: string;
  examples: string;
  /** From feet or statute miles. */
  write(limit: number): string;
  readNumber(text: string): Reading | null;
  /** To feet or statute miles, no finer than `write` shows. */
  toLimit(typed: number): number;
}

export type FieldUnits = Record<Measure, FieldUnit>;

export const MAX_TYPED_LENGTH = 24;
const CLOUD_STEP_FT = 100;
const VISIBILITY_STEP_SM = 1 / 4;
const LEAST_REPORTED_M = 50;

/** The step of a report that shows as this many metres, if one does: 305 m stands for 1,000 ft, not 1,001. */
function reportedStep(metres: number, step: number, metresPerUnit: number): number | null {
  const nearest = Math.round(metres / metresPerUnit / step) * step;
  return Math.round(nearest * metresPerUnit) === metres ? nearest : null;
}

/** "005" may be hundreds of feet, as in BKN005. */
function readFeet(text: string): Reading | null {
  if (!/^0(?!00)\d\d$/.test(text)) return readWhole(text);
  const [plain, hundreds] = [1, CLOUD_STEP_FT].map((ft) => formatHeight(Number(text) * ft, 'ft').text);
  return { fault: `${text} could mean ${plain} or ${hundreds}. Type it in full` };
}

/** "1,500" may be a decimal, or metres in the wrong field. In kilometres the two agree. */
function readMiles(text: string): Reading | null {
  if (!/^[1-9],\d{3}$/.test(text)) return readFractional(text);
  const miles = Number(text.replace(',', '.'));
  return { fault: `${text} could mean ${miles} SM or ${text} m. For miles, type ${miles}` };
}

/** Reports give visibility in metres, so pilots type 5000 for 5 km. */
function readKilometres(text: string): Reading | null {
  const metres = /^\d+( \d{3})?$/.test(text) ? Number(text.replace(' ', '')) : 0;
  if (metres < LEAST_REPORTED_M || !inRange(metresToSm(metres), 'visibility')) return readFractional(text);
  const most = UNITS.km.write(MAX_LIMIT.visibility);
  return { fault: `must be 0–${most} km. For ${formatNumber(metres)} m, type ${metres / 1000}` };
}

const UNITS: Record<FieldUnit['symbol'], Omit<FieldUnit, 'measure' | 'symbol'>> = {
  ft: {
    name: 'feet',
    examples: '1,500',
    write: (ft) => formatHeight(ft, 'ft').value,
    readNumber: readFeet,
    toLimit: (ft) => ft,
  },
  m: {
    name: 'metres',
    examples: '450',
    write: (ft) => formatHeight(ft, 'm').value,
    readNumber: readWhole,
    toLimit: (metres) =>
      reportedStep(metres, CLOUD_STEP_FT, METRES_PER_FT) ?? Math.round(metres / METRES_PER_FT),
  },
  SM: {
    name: 'statute miles',
    examples: '1.5 or 1 1/2',
    write: (sm) => formatVisibilityLimit(sm, 'SM').value,
    readNumber: readMiles,
    toLimit: (sm) => (Number.isInteger(sm * 16) ? sm : round(sm, 2)),
  },
  km: {
    name: 'kilometres',
    examples: '5 or 1.5',
    write: (sm) => formatNumber(Math.round(sm * METRES_PER_SM) / 1000, 3),
    readNumber: readKilometres,
    toLimit(km) {
      const metres = Math.round(km * 1000);
      return reportedStep(metres, VISIBILITY_STEP_SM, METRES_PER_SM) ?? metresToSm(metres);
    },
  },
};

export function fieldUnits({ altUnit, visUnit }: Pick<Settings, 'altUnit' | 'visUnit'>): FieldUnits {
  return {
    ceiling: { ...UNITS[altUnit], measure: 'ceiling', symbol: altUnit },
    visibility: { ...UNITS[visUnit], measure: 'visibility', symbol: visUnit },
  };
}

const SIGN_NUMBER_UNIT = /^([-−–] ?)?(.*?) ?(ft|km|sm|nm|m)?$/;

/** The limit in feet or statute miles, or a fault that continues a sentence begun with "Ceiling" or "Visibility". */
export function readLimit(typed: string, unit: FieldUnit): Reading {
  if (typed.length > MAX_TYPED_LENGTH) return { fault: `must be at most ${MAX_TYPED_LENGTH} characters` };
  const text = plainText(typed);
  if (text === '') return { fault: `is empty. Type a number, such as ${unit.examples}` };
  const [, minus, number = '', symbol] = SIGN_NUMBER_UNIT.exec(text) ?? [];
  const reading = unit.readNumber(number) ?? { fault: `must be a number, such as ${unit.examples}` };
  if (symbol && /\d$/.test(number) && symbol !== unit.symbol.toLowerCase())
    return { fault: `must be in ${unit.name}` };
  if ('fault' in reading) return reading;
  const value = unit.toLimit(reading.value);
  return !minus && inRange(value, unit.measure)
    ? { value }
    : { fault: `must be 0–${unit.write(MAX_LIMIT[unit.measure])} ${unit.symbol}` };
}
