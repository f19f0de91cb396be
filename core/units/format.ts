// Every formatter, bound to the user's settings. A value that is missing shows as a dash.
import { ceilingOf } from '../category/ceiling';
import type { Sky, VisibilityBound, Wind } from '../reports/types';
import type { Settings } from '../settings/settings';
import { formatClock, formatDay, formatTime, zoneName } from '../time/formatTime';
import {
  formatDirection,
  formatDistance,
  formatHeight,
  formatPressure,
  formatSpeed,
  formatTemperature,
  formatVisibility,
  formatVisibilityLimit,
  MISSING,
  type Quantity,
  quantity,
} from './quantities';

export interface Format {
  temperature(celsius: number | null): Quantity;
  speed(kt: number | null): Quantity;
  height(ft: number | null): Quantity;
  pressure(hpa: number | null): Quantity;
  distance(km: number): Quantity;
  visibility(sm: number | null, bound?: VisibilityBound): Quantity;
  visibilityLimit(sm: number): Quantity;
  /** "800 ft", or "None" for an unlimited ceiling. */
  ceiling(sky: Sky): Quantity;
  /** "240° 12G25 kt", "VRB 3 kt" or "Calm". */
  wind(wind: Wind): Quantity;
  time(time: number, now: number): string;
  clock(time: number): string;
  day(time: number, now: number): string;
  zone(time: number): string;
}

function formatCeiling(sky: Sky, unit: Settings['altUnit']): Quantity {
  const { ft, known } = ceilingOf(sky);
  if (ft === Infinity) return known ? quantity('None') : MISSING;
  const height = formatHeight(ft, unit);
  return known ? height : quantity(`≤${height.value}`, unit);
}

function formatWind(
  { windDirDeg, windVariable, windKt, gustKt }: Wind,
  unit: Settings['windUnit'],
): Quantity {
  if (windKt === null) return MISSING;
  if (windKt === 0 && gustKt === null) return quantity('Calm');
  const direction = windDirDeg !== null ? formatDirection(windDirDeg) : windVariable ? 'VRB' : '';
  const gust = gustKt === null ? '' : `G${formatSpeed(gustKt, unit).value}`;
  return quantity(`${direction} ${formatSpeed(windKt, unit).value}${gust}`.trim(), unit);
}

export function createFormat(settings: Settings): Format {
  const { tempUnit, windUnit, visUnit, altUnit, pressureUnit, distUnit, timeZoneMode } = settings;
  return {
    temperature: (celsius) => (celsius === null ? MISSING : formatTemperature(celsius, tempUnit)),
    speed: (kt) => (kt === null ? MISSING : formatSpeed(kt, windUnit)),
    height: (ft) => (ft === null ? MISSING : formatHeight(ft, altUnit)),
    pressure: (hpa) => (hpa === null ? MISSING : formatPressure(hpa, pressureUnit)),
    distance: (km) => formatDistance(km, distUnit),
    visibility: (sm, bound = 'exact') => (sm === null ? MISSING : formatVisibility(sm, bound, visUnit)),
    visibilityLimit: (sm) => formatVisibilityLimit(sm, visUnit),
    ceiling: (sky) => formatCeiling(sky, altUnit),
    wind: (wind) => formatWind(wind, windUnit),
    time: (time, now) => formatTime(time, now, timeZoneMode),
    clock: (time) => formatClock(time, timeZoneMode),
    day: (time, now) => formatDay(time, now, timeZoneMode),
    zone: (time) => zoneName(time, timeZoneMode),
  };
}
