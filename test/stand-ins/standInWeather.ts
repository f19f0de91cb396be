// A weather source that serves given texts through the real decoder, and can be told to fail or hang.
import type { FlightMovement } from '../../core/flights/types';
import type { Notam } from '../../core/notams/types';
import type { ReportContext } from '../../core/reports/decode/context';
import { decodeMetar } from '../../core/reports/decode/decodeMetar';
import { decodeTaf } from '../../core/reports/decode/decodeTaf';
import {
  type Answer,
  SourceError,
  type SourceFailure,
  type WeatherSource,
} from '../../core/sources/weatherSource';

export interface ReportText {
  icao: string;
  raw: string;
}

export interface ReportTexts {
  /** The latest METAR of each of these stations that has one, or of every station. */
  metars(codes: readonly string[] | 'all'): Promise<ReportText[]>;
  history(codes: readonly string[], hours: number): Promise<ReportText[]>;
  tafs(codes: readonly string[]): Promise<ReportText[]>;
  notams(icao: string): Promise<Notam[] | null>;
  movements(icao: string): Promise<FlightMovement[] | null>;
}

interface StandInWeather extends WeatherSource {
  fault: SourceFailure | 'hang' | null;
  readonly calls: { name: keyof WeatherSource; codes: readonly string[] }[];
}

export function createStandInWeather(texts: ReportTexts): StandInWeather {
  async function serve<Result>(
    name: keyof WeatherSource,
    codes: readonly string[],
    answer: () => Promise<Result>,
  ) {
    source.calls.push({ name, codes });
    if (source.fault === 'hang') return new Promise<never>(() => {});
    if (source.fault) throw new SourceError(source.fault);
    return answer();
  }

  async function decoded<Report>(
    found: Promise<ReportText[]>,
    decode: (raw: string, context: ReportContext) => Report,
  ): Promise<Answer<Report>> {
    const now = Date.now();
    const reports = (await found).map(({ icao, raw }) => ({
      report: decode(raw, { icao, referenceTime: now, fetchedAt: now }),
      position: null,
    }));
    return { reports, sourceTime: null };
  }

  const source: StandInWeather = {
    fault: null,
    calls: [],
    getMetars: (codes) => serve('getMetars', codes, () => decoded(texts.metars(codes), decodeMetar)),
    getAllMetars: () => serve('getAllMetars', [], () => decoded(texts.metars('all'), decodeMetar)),
    getMetarHistory: (codes, hours) =>
      serve('getMetarHistory', codes, () => decoded(texts.history(codes, hours), decodeMetar)),
    getTaf: (...codes) => serve('getTaf', codes, () => decoded(texts.tafs(codes), decodeTaf)),
    getNotams: (icao) => serve('getNotams', [icao], () => texts.notams(icao)),
    getMovements: (icao) => serve('getMovements', [icao], () => texts.movements(icao)),
  };
  return source;
}
