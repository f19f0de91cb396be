// How each sample station behaves: whether it reports, when, and in which national style.
import type { Airport } from '../../core/airports/types';
import { selectJson } from '../../core/storage/records';
import type { SqlDatabase } from '../../core/storage/sql';
import { HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { between, chance } from './chance';

export type SampleStation = Pick<
  Airport,
  'icao' | 'lat' | 'lon' | 'country' | 'elevationFt' | 'type' | 'reportChance'
>;

export type Style = 'us' | 'canada' | 'australia' | 'metresPerSecond' | 'icao';
export type Fault = 'stale' | 'tooOld' | 'noSky' | 'noVisibility' | 'nil';

export interface Reporter extends SampleStation {
  style: Style;
  automatic: boolean;
  fault: Fault | null;
  intervalMs: number;
  /** How long after the hour it observes. */
  offsetMs: number;
  issuesTafs: boolean;
}

const COUNTRIES: [Style, string[]][] = [
  ['us', ['US', 'PR', 'GU', 'VI', 'AS', 'MP']],
  ['canada', ['CA']],
  ['australia', ['AU']],
  ['metresPerSecond', ['RU', 'CN', 'KZ', 'MN', 'BY', 'KG', 'TJ', 'UA']],
];

/** Each with the share of stations that have it or a fault above it. */
const FAULTS: [Fault, number][] = [
  ['stale', 0.04],
  ['tooOld', 0.05],
  ['noSky', 0.07],
  ['noVisibility', 0.085],
  ['nil', 0.088],
];

const TAF_SHARE: Partial<Record<Airport['type'], number>> = { large: 1, medium: 0.7, small: 0.05 };

export const usesMiles = ({ style }: Pick<Reporter, 'style'>): boolean =>
  style === 'us' || style === 'canada';

/** Null for a silent field. Large airports always report, and without faults. */
export function reporterOf(station: SampleStation): Reporter | null {
  const { icao, type, country, reportChance } = station;
  const isLarge = type === 'large';
  if (!isLarge && chance(`${icao} reports`) * 100 >= reportChance) return null;

  const style = COUNTRIES.find(([, countries]) => countries.includes(country))?.[0] ?? 'icao';
  const luck = isLarge ? 1 : chance(`${icao} fault`);
  const fault = FAULTS.find(([, share]) => luck < share)?.[0] ?? null;
  const europeanMinute = icao.startsWith('E') ? 50 : 0;
  return {
    ...station,
    style,
    automatic: !isLarge && (fault !== null || chance(`${icao} automatic`) < 0.6),
    fault,
    intervalMs: isLarge && !usesMiles({ style }) ? HOUR_MS / 2 : HOUR_MS,
    offsetMs: (style === 'us' ? between(51, 56, `${icao} minute`) : europeanMinute) * MINUTE_MS,
    issuesTafs: chance(`${icao} forecasts`) < (TAF_SHARE[type] ?? 0),
  };
}

export function readSampleStations(airports: SqlDatabase): Promise<SampleStation[]> {
  return selectJson(
    airports,
    `json_object('icao', icao, 'lat', lat, 'lon', lon, 'country', country, 'type', type,
       'elevationFt', elevation_ft, 'reportChance', report_chance)`,
    'airport',
  );
}
