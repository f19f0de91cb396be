// Reads present weather: -SHRA, VCTS, FZFG.
import { PHENOMENA, QUALIFIERS } from '../../weatherWords';
import type { Group } from './types';

const STANDS_ALONE = [...Object.keys(PHENOMENA), 'TS', 'SH'].join('|');
const LEADS = [...Object.keys(QUALIFIERS), 'VC'].join('|');
/** Stations do not keep to the order of the code tables (BRTS, TSVCSH), so any order is read. */
const WEATHER = new RegExp(`^[-+]?(?:${LEADS}|${STANDS_ALONE}){0,4}(?:${STANDS_ALONE})$`);

export function readWeather(token: string): Group | null {
  return WEATHER.test(token) ? { kind: 'weather', code: token } : null;
}
