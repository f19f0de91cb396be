// The app's own interface to whatever supplies reports. Every call fails with a SourceError.
import type { FlightMovement } from '../flights/types';
import type { Position } from '../geo/greatCircle';
import type { Notam } from '../notams/types';
import type { MetarReport, TafReport } from '../reports/types';

export const MAX_CODES_PER_REQUEST = 400;

export interface StationReport<Report> {
  report: Report;
  /** Where the source says that the station is, which shows up a code that two places share. */
  position: Position | null;
}

export interface Answer<Report> {
  reports: StationReport<Report>[];
  /** The source's clock when it answered, where it tells. */
  sourceTime: number | null;
}

export interface WeatherSource {
  /** The latest METAR of each of up to 400 stations. A station without one is left out. */
  getMetars(codes: readonly string[]): Promise<Answer<MetarReport>>;
  /** The latest METAR of every station in the world, in one request. */
  getAllMetars(): Promise<Answer<MetarReport>>;
  /** Every METAR of the past hours for the codes of one airport. */
  getMetarHistory(codes: readonly string[], hours: number): Promise<Answer<MetarReport>>;
  /** The current TAF of one station, or of each of up to 400. */
  getTaf(...codes: string[]): Promise<Answer<TafReport>>;
  /** Null means that the source offers no NOTAMs, which is not the same as none being in force. */
  getNotams(icao: string): Promise<Notam[] | null>;
  /** Null means that the source offers no schedules. */
  getMovements(icao: string): Promise<FlightMovement[] | null>;
}

/** `refused` is an error status or object; `garbled` is a body that is not what was asked for. */
export type SourceFailure = 'unreachable' | 'refused' | 'timeout' | 'garbled';

export class SourceError extends Error {
  readonly failure: SourceFailure;

  constructor(failure: SourceFailure, options?: ErrorOptions) {
    super(`The weather source failed: ${failure}`, options);
    this.failure = failure;
  }
}
