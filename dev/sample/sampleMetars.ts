// Writes a sample station's METARs.
import { range } from 'es-toolkit';
import { MINUTE_MS } from '../../core/time/durations';
import { HPA_PER_INHG } from '../../core/units/convert';
import { chance } from './chance';
import { type Fault, type Reporter, usesMiles } from './station';
import { type Weather, weatherAt } from './weatherAt';
import { dayHourMinute, digits, joinGroups, writeView, writeWind } from './writeGroups';

/** How long the reports of a station with a poor line take to arrive. */
const DELAY_MS: Partial<Record<Fault, number>> = { stale: 100 * MINUTE_MS, tooOld: 200 * MINUTE_MS };
const SHOWER_SHARE = 0.6;

const celsius = (value: number): string => (value < 0 ? 'M' : '') + digits(Math.abs(value), 2);
const tenths = (value: number): string => (value < 0 ? '1' : '0') + digits(Math.abs(value) * 10, 3);

function writeEnding({ pressureHpa, tempC, dewpointC, shower }: Weather, station: Reporter): string {
  if (!usesMiles(station)) {
    const hasTrend = station.type === 'large' && station.style !== 'australia';
    const trend = shower ? `TEMPO ${shower.wx.join(' ')}` : 'NOSIG';
    return joinGroups([`Q${digits(Math.floor(pressureHpa), 4)}`, hasTrend && trend]);
  }
  const isUs = station.style === 'us';
  return joinGroups([
    `A${digits((pressureHpa / HPA_PER_INHG) * 100, 4)} RMK`,
    isUs && 'AO2',
    `SLP${digits(Math.round(pressureHpa * 10) % 1000, 3)}`,
    isUs && `T${tenths(tempC)}${tenths(dewpointC)}`,
  ]);
}

function writeMetar(station: Reporter, time: number): string {
  const heading = `METAR ${station.icao} ${dayHourMinute(time)}Z`;
  if (station.fault === 'nil') return `${heading} NIL`;
  const weather = weatherAt(station, time);
  const scene = weather.shower && chance(heading) < SHOWER_SHARE ? weather.shower : weather.steady;
  return joinGroups([
    heading,
    station.automatic && 'AUTO',
    writeWind(scene, station),
    writeView(scene, station, 'metar'),
    `${celsius(weather.tempC)}/${celsius(weather.dewpointC)}`,
    writeEnding(weather, station),
  ]);
}

function latestTime({ fault, intervalMs, offsetMs }: Reporter, now: number): number {
  const arrivedBy = now - ((fault && DELAY_MS[fault]) ?? 0);
  return Math.floor((arrivedBy - offsetMs) / intervalMs) * intervalMs + offsetMs;
}

export const latestMetar = (station: Reporter, now: number): string =>
  writeMetar(station, latestTime(station, now));

/** Newest first. */
export function metarsSince(station: Reporter, since: number, now: number): string[] {
  return range(latestTime(station, now), since, -station.intervalMs).map((time) => writeMetar(station, time));
}
