// The weather that is dangerous whatever the flight category says.
import type { Conditions } from './types';

/** Gravest first, which is the order in which they are listed. */
export const HAZARD_NAMES = {
  funnelCloud: 'Funnel cloud',
  thunderstorm: 'Thunderstorm',
  hail: 'Hail',
  squall: 'Squall',
  volcanicAsh: 'Volcanic ash',
  freezingPrecipitation: 'Freezing precipitation',
  freezingFog: 'Freezing fog',
  strongGusts: 'Strong gusts',
};

export type Hazard = keyof typeof HAZARD_NAMES;

const STRONG_GUST_KT = 30;

/** Matches whole two-letter codes only, so that the "GR" in `FGRA` is not hail. */
const withCodes = (codes: string): RegExp => new RegExp(`^[-+]?(?:[A-Z]{2})*?${codes}`);

const WEATHER_HAZARDS: [Hazard, RegExp][] = [
  ['funnelCloud', withCodes('FC')],
  ['thunderstorm', withCodes('TS')],
  ['hail', withCodes('G[RS]')],
  ['squall', withCodes('SQ')],
  ['volcanicAsh', withCodes('VA')],
  ['freezingPrecipitation', withCodes('FZ(?:[A-Z]{2})*?(?:RA|DZ|UP)')],
  ['freezingFog', withCodes('FZ(?:[A-Z]{2})*?FG')],
];
const MAY_BE_HAZARD = /FC|TS|G[RS]|SQ|VA|FZ/;

/** Weather in the vicinity counts, since an aircraft has to fly through it. */
export function hazardsOf({ wx, gustKt }: Pick<Conditions, 'wx' | 'gustKt'>): Hazard[] {
  const hazards: Hazard[] = [];
  if (wx.length > 0 && MAY_BE_HAZARD.test(wx.join())) {
    for (const [hazard, pattern] of WEATHER_HAZARDS) {
      if (wx.some((group) => pattern.test(group))) hazards.push(hazard);
    }
  }
  if (gustKt !== null && gustKt >= STRONG_GUST_KT) hazards.push('strongGusts');
  return hazards;
}
