// Writes a scene as the groups that METARs and TAFs share, in a station's national style.
import { metresToSm, MPS_PER_KT } from '../../core/units/convert';
import { type Reporter, usesMiles } from './station';
import type { Cloud, Scene } from './weatherAt';

type ReportKind = 'metar' | 'taf';

const TEN_KM = 10_000;
/** Cloud above this is left out of reports outside North America. */
const SIGNIFICANT_CLOUD_FT = 5000;
const QUARTERS = ['', '1/4', '1/2', '3/4'];

export const digits = (value: number, width: number): string =>
  String(Math.round(value)).padStart(width, '0');

export function dayHour(time: number): string {
  const date = new Date(time);
  return digits(date.getUTCDate(), 2) + digits(date.getUTCHours(), 2);
}

export const dayHourMinute = (time: number): string =>
  dayHour(time) + digits(new Date(time).getUTCMinutes(), 2);

export const joinGroups = (groups: (string | false)[]): string => groups.filter(Boolean).join(' ');

export function writeWind({ windDirDeg, windKt, gustKt }: Scene, { style }: Reporter): string {
  const [unit, perKt] = style === 'metresPerSecond' ? ['MPS', MPS_PER_KT] : ['KT', 1];
  if (windKt < 1.5) return `00000${unit}`;
  const direction = windKt < 3.5 ? 'VRB' : digits((Math.round(windDirDeg / 10) || 36) * 10, 3);
  return `${direction}${digits(windKt * perKt, 2)}${gustKt ? `G${digits(gustKt * perKt, 2)}` : ''}${unit}`;
}

function writeMiles(metres: number, { style }: Reporter, kind: ReportKind): string {
  const miles = metresToSm(metres);
  if (kind === 'taf' && miles >= 7) return 'P6SM';
  if (miles >= 10) return style === 'canada' ? '15SM' : '10SM';
  if (miles >= 2) return `${Math.floor(miles)}SM`;
  if (miles < 0.25 && kind === 'metar') return 'M1/4SM';
  const quarters = Math.max(1, Math.floor(miles * 4));
  return `${joinGroups([quarters >= 4 && '1', QUARTERS[quarters % 4] ?? ''])}SM`;
}

function writeMetres(metres: number): string {
  if (metres >= TEN_KM) return '9999';
  const coarseStep = metres >= 5000 ? 1000 : 100;
  return digits(metres - (metres % (metres < 800 ? 50 : coarseStep)), 4);
}

function writeCloud({ cover, baseFt, type }: Cloud): string {
  const hundreds = baseFt > 10_000 ? Math.round(baseFt / 1000) * 10 : baseFt / 100;
  return cover + digits(hundreds, 3) + (type ?? '');
}

/** Visibility, weather and sky. A broken sensor leaves a gap in North America, and slashes elsewhere. */
export function writeView({ visibilityM, wx, clouds }: Scene, station: Reporter, kind: ReportKind): string {
  const fault = kind === 'metar' ? station.fault : null;
  if (usesMiles(station)) {
    const sky = clouds.map(writeCloud).join(' ') || (kind === 'metar' ? 'CLR' : 'SKC');
    return joinGroups([
      fault !== 'noVisibility' && writeMiles(visibilityM, station, kind),
      ...wx,
      fault !== 'noSky' && sky,
    ]);
  }
  const isUnmanned = kind === 'metar' && station.automatic;
  const significant = clouds.filter(({ baseFt }) => baseFt < SIGNIFICANT_CLOUD_FT);
  const isFine = visibilityM >= TEN_KM && significant.length === 0 && wx.every((code) => code === 'NSW');
  if (isFine && !isUnmanned) return 'CAVOK';
  const sky = significant.map(writeCloud).join(' ') || (isUnmanned ? 'NCD' : 'NSC');
  return joinGroups([
    fault === 'noVisibility' ? '////' : writeMetres(visibilityM),
    ...wx,
    fault === 'noSky' ? '//////' : sky,
  ]);
}
