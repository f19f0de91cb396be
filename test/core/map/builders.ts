// Airports and weather for the map's tests, at noon on 15 March 2027.
import { STANDARD_RULES } from '../../../core/category/rules';
import { project } from '../../../core/map/area';
import { NO_FILTER, POOR_CATEGORIES } from '../../../core/map/filter';
import { createMapWeather } from '../../../core/map/outlook';
import { planView } from '../../../core/map/plan';
import { PHONE_FRAME } from '../../../scripts/bench/mapWorld';
import { march, metar, taf } from '../reports/builders';

const NOW = march(15, 12);
export const ONLY_POOR = { ...NO_FILTER, categories: POOR_CATEGORIES };

export const VFR = '24010KT 9999 FEW040 15/08 Q1015';
export const MVFR = '24010KT 9999 BKN020 15/08 Q1015';
export const IFR = '24010KT 9999 BKN008 15/13 Q1015';
export const LIFR = '00000KT 0400 FG VV001 09/09 Q1015';

export const codes = (sites) => sites.map(({ icao }) => icao);

let nextRank = 1;

/** Each is less important than the last one made. */
export const site = (icao, lat = 0, lon = 0, rest = {}) => ({
  icao,
  stationCodes: [icao],
  name: `${icao} Field`,
  type: 'large',
  rank: nextRank++,
  reportChance: 90,
  lat,
  lon,
  ...project({ lat, lon }),
  ...rest,
});

export const observed = (groups, hoursAgo) => ({ ...metar(groups), observedAt: NOW - hoursAgo * 3_600_000 });

export const momentAt = (forecastTime = null) => ({ now: NOW, forecastTime, rules: STANDARD_RULES });

/** `answers` maps a code to a report, its groups, or null for "asked, and it has none". */
export function stored(answers, kind = 'metar') {
  const decode = (groups) =>
    kind === 'metar' ? metar(groups) : { ...taf(groups), periods: JSON.stringify(taf(groups).periods) };
  const reports = Object.entries(answers).filter(([, answer]) => answer);
  return {
    kind,
    reports: new Map(
      reports.map(([icao, answer]) => [icao, typeof answer === 'string' ? decode(answer) : answer]),
    ),
    askedAt: new Map(Object.keys(answers).map((icao) => [icao, NOW])),
  };
}

export const weatherOf = (answers, forecastTime = null) =>
  createMapWeather([stored(answers, forecastTime ? 'taf' : 'metar')], momentAt(forecastTime));

export function viewOf({ camera = {}, filter = NO_FILTER, answers = {}, ...candidates }) {
  const viewport = { lat: 0, lon: 0, zoom: 4, ...PHONE_FRAME, ...camera };
  return {
    viewport,
    filter,
    plan: planView(viewport, filter),
    candidates: { pool: [], corridor: [], favourites: [], pinned: [], ...candidates },
    weather: weatherOf(answers),
  };
}

/** In world units, the short way round. */
export function apart(a, b) {
  const across = Math.abs(a.x - b.x);
  return Math.hypot(Math.min(across, 1 - across), a.y - b.y);
}

export const closestPair = (points) =>
  points.reduce(
    (least, a, index) => Math.min(least, ...points.slice(0, index).map((b) => apart(a, b))),
    Infinity,
  );
