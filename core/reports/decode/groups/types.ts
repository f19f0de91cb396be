// The kinds of group that METARs and TAFs are made of.
import type { ClearSky, CloudLayer, Visibility, Wind } from '../../types';

/** A time in UTC without its month. */
export interface DayTime {
  day: number;
  hour: number;
  minute: number;
}

/** The groups that carry no value. */
export type Marker =
  | 'reportType'
  | 'auto'
  | 'corrected'
  | 'amended'
  | 'delayed'
  | 'nil'
  | 'cancelled'
  | 'cavok'
  | 'noWeather'
  | 'becoming'
  | 'temporary'
  /** Ends a METAR's observation without starting a TAF period. */
  | 'trend'
  /** A word that opens plain language, whose numbers are not weather. */
  | 'prose'
  /** Well formed, but says nothing that the app keeps. */
  | 'unused';

export type Group =
  | { kind: Marker }
  | ({ kind: 'wind' } & Wind)
  | { kind: 'windSector'; fromDeg: number; toDeg: number }
  | ({ kind: 'visibility'; direction: string | null } & Visibility)
  | { kind: 'weather'; code: string }
  | { kind: 'layer'; layer: CloudLayer }
  | { kind: 'clearSky'; clearSky: ClearSky }
  | { kind: 'temperatures'; tempC: number | null; dewpointC: number | null }
  | { kind: 'pressure'; hpa: number; writtenInHpa: boolean }
  | { kind: 'time'; time: DayTime }
  | { kind: 'window'; from: DayTime; to: DayTime }
  | { kind: 'from'; time: DayTime | null }
  | { kind: 'probability'; percent: number }
  | { kind: 'unknown'; token: string };

/** Null when the token is not the reader's kind of group. */
export type GroupReader = (token: string) => Group | null;
