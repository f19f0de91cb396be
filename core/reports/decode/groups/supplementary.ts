// Recognises the groups that the app has no use for, so that none is mistaken for a slip and mended.
import type { Group } from './types';

const UNUSED_FORMS = {
  notObserved: /[QA]?[/X]+(?:SM|KT|MPS|V\/{3})?/,
  runwayRangeOrState: /R(?:WY)?(?:\d\d[LCR]?|\/)(?:\/.*|SNOCLO)?/,
  recentWeather: /[-+]?RE(?:[A-Z]{2}|\/\/){1,4}/,
  seaState: /WM?[\d/]{2}\/[SH][\d/]{1,3}/,
  humidity: /RH\d{2,3}/,
  trendTime: /(?:TL|AT)\d{4}/,
  windShear: /WS\d{3}\/\d{5,6}KT/,
  gridWind: /GRID\d{5}(?:G\d\d)?KT/,
  forecastTemperature: /T[XN]?M?\d\d\/\d{4}Z?/,
  forecastPressure: /QNH\d{4}INS/,
  icingOrTurbulence: /[56][\dX]\d{4}/,
};
const UNUSED = new RegExp(
  `^(?:${Object.values(UNUSED_FORMS)
    .map((form) => form.source)
    .join('|')})$`,
);

const COLOUR_STATE = /^(?:BLACK)?(?:(?:BLU\+?|WHT|GRN|YLO[12]?|AMB|RED)){1,2}$/;

export function readUnused(token: string): Group | null {
  return UNUSED.test(token) ? { kind: 'unused' } : null;
}

/** At military airfields, what follows the colour state is a forecast. */
export function readColourState(token: string): Group | null {
  return COLOUR_STATE.test(token) ? { kind: 'trend' } : null;
}
