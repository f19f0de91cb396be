// Writes a sample station's TAF from the same moving weather that its METARs will report.
import { range } from 'es-toolkit';
import { categoryAt } from '../../core/category/rate';
import { SEVERITY, STANDARD_RULES } from '../../core/category/rules';
import { HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { metresToSm } from '../../core/units/convert';
import { oneOf } from './chance';
import { type Reporter, type Style, usesMiles } from './station';
import { type Scene, weatherAt } from './weatherAt';
import { dayHour, dayHourMinute, digits, joinGroups, writeView, writeWind } from './writeGroups';

const ISSUED_EVERY_MS = 6 * HOUR_MS;
const ISSUED_AHEAD_MS = 20 * MINUTE_MS;
const STEP_MS = 3 * HOUR_MS;
const NOTABLE_WIND_CHANGE_KT = 6;

const TEMPORARY_KEYWORDS: Record<Style, readonly [string, ...string[]]> = {
  us: ['TEMPO', 'PROB30'],
  canada: ['TEMPO', 'TEMPO', 'PROB30', 'PROB40'],
  australia: ['INTER', 'TEMPO', 'PROB30'],
  metresPerSecond: ['TEMPO', 'TEMPO', 'PROB40 TEMPO'],
  icao: ['TEMPO', 'TEMPO', 'PROB30 TEMPO', 'PROB40 TEMPO', 'PROB30'],
};

/** A window that ends at midnight ends at hour 24 of the day before. */
function writeWindow(from: number, to: number): string {
  return `${dayHour(from)}/${digits(Number(dayHour(to - HOUR_MS)) + 1, 4)}`;
}

function severityOf({ clouds, visibilityM }: Scene): number {
  const ceilingFt = clouds.find(({ cover }) => cover !== 'FEW' && cover !== 'SCT')?.baseFt ?? Infinity;
  return SEVERITY[categoryAt(ceilingFt, metresToSm(visibilityM), STANDARD_RULES)];
}

function differs(scene: Scene, from: Scene): boolean {
  return (
    severityOf(scene) !== severityOf(from) ||
    scene.wx[0] !== from.wx[0] ||
    Math.abs(scene.windKt - from.windKt) >= NOTABLE_WIND_CHANGE_KT
  );
}

const writeScene = (scene: Scene, station: Reporter): string =>
  `${writeWind(scene, station)} ${writeView(scene, station, 'taf')}`;

function writeChange(scene: Scene, before: Scene, time: number, station: Reporter): string {
  if (usesMiles(station) || station.style === 'australia')
    return `FM${dayHourMinute(time)} ${writeScene(scene, station)}`;
  const wx = scene.wx.length === 0 && before.wx.length > 0 ? ['NSW'] : scene.wx;
  return `BECMG ${writeWindow(time - HOUR_MS, time + HOUR_MS)} ${writeScene({ ...scene, wx }, station)}`;
}

function writePeriods(station: Reporter, validFrom: number, validTo: number): string[] {
  const periods: string[] = [];
  let prevailing: Scene | null = null;
  for (const time of range(validFrom, validTo, STEP_MS)) {
    const { steady, shower } = weatherAt(station, time + HOUR_MS);
    if (prevailing === null || differs(steady, prevailing)) {
      periods.push(prevailing ? writeChange(steady, prevailing, time, station) : writeScene(steady, station));
      prevailing = steady;
    }
    const later = weatherAt(station, time + STEP_MS).steady;
    const temporary = shower ?? (severityOf(later) > severityOf(prevailing) ? later : null);
    if (temporary === null) continue;
    const keyword = oneOf(TEMPORARY_KEYWORDS[station.style], `${station.icao} ${time}`);
    periods.push(`${keyword} ${writeWindow(time, time + STEP_MS)} ${writeScene(temporary, station)}`);
  }
  return periods;
}

export function currentTaf(station: Reporter, now: number): string {
  const validFrom = Math.floor((now + ISSUED_AHEAD_MS) / ISSUED_EVERY_MS) * ISSUED_EVERY_MS;
  const validTo = validFrom + (station.type === 'large' ? 30 : 24) * HOUR_MS;
  return joinGroups([
    `TAF ${station.icao} ${dayHourMinute(validFrom - ISSUED_AHEAD_MS)}Z`,
    writeWindow(validFrom, validTo),
    ...writePeriods(station, validFrom, validTo),
    station.style === 'canada' && `RMK NXT FCST BY ${dayHourMinute(validFrom + ISSUED_EVERY_MS)}Z`,
  ]);
}
