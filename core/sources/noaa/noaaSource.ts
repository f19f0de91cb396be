// The weather source on NOAA's Aviation Weather Center data API.
import { chunk, delay } from 'es-toolkit';
import type { ReportContext } from '../../reports/decode/context';
import { decodeMetar } from '../../reports/decode/decodeMetar';
import { decodeTaf } from '../../reports/decode/decodeTaf';
import type { MetarReport, TafReport } from '../../reports/types';
import { CLOCK_TOLERANCE_MS } from '../../time/clock';
import {
  type Answer,
  MAX_CODES_PER_REQUEST,
  SourceError,
  type StationReport,
  type WeatherSource,
} from '../weatherSource';
import { type NoaaRecord, readBulkRecords, readJsonRecords } from './records';
import { type NoaaOptions, requestNoaa } from './request';

export const NOAA_ORIGIN = 'https://aviationweather.gov';

/** One malformed code makes NOAA refuse its whole batch. */
const WELL_FORMED_CODE = /^[A-Z0-9]{4}$/;

type Decode<Report> = (record: NoaaRecord, context: ReportContext) => Report | null;
type ReadRecords = (body: Uint8Array) => NoaaRecord[];

const toMetar: Decode<MetarReport> = ({ raw }, context) => {
  const metar = decodeMetar(raw, context);
  // NOAA files a report dated far ahead under its time of receipt. When its date came, it would pass for new.
  return metar.observedAt > context.referenceTime + CLOCK_TOLERANCE_MS ? null : metar;
};

const toTaf: Decode<TafReport> = ({ raw, remarks }, context) => {
  const taf = decodeTaf(raw, context);
  const marker = remarks.trim();
  return { ...taf, amended: taf.amended || marker === 'AMD', corrected: taf.corrected || marker === 'COR' };
};

function recordsIn(body: Uint8Array | null, read: ReadRecords): NoaaRecord[] {
  try {
    return body ? read(body).filter(({ raw }) => raw.trim() !== '') : [];
  } catch (cause) {
    throw cause instanceof SourceError ? cause : new SourceError('garbled', { cause });
  }
}

export function createNoaaSource(options: NoaaOptions): WeatherSource {
  async function get<Report>(
    path: string,
    read: ReadRecords,
    decode: Decode<Report>,
  ): Promise<Answer<Report>> {
    const { body, sourceTime } = await requestNoaa(options, path);
    const fetchedAt = sourceTime ?? Date.now();
    const reports: StationReport<Report>[] = [];
    for (const records of chunk(recordsIn(body, read), MAX_CODES_PER_REQUEST)) {
      // The bulk file is decoded in slices, so that touches are answered meanwhile.
      if (reports.length > 0) await delay(0);
      for (const record of records) {
        const context = { icao: record.station, referenceTime: record.time ?? fetchedAt, fetchedAt };
        const report = decode(record, context);
        if (report) reports.push({ report, position: record.position });
      }
    }
    return { reports, sourceTime };
  }

  async function query<Report>(
    product: string,
    codes: readonly string[],
    decode: Decode<Report>,
    extra = '',
  ): Promise<Answer<Report>> {
    if (codes.length > MAX_CODES_PER_REQUEST)
      throw new RangeError(`NOAA takes ${MAX_CODES_PER_REQUEST} codes at most`);
    const ids = codes.map((code) => code.trim().toUpperCase()).filter((code) => WELL_FORMED_CODE.test(code));
    if (ids.length === 0) return { reports: [], sourceTime: null };
    return get(`/api/data/${product}?ids=${ids.join()}&format=json${extra}`, readJsonRecords, decode);
  }

  return {
    getMetars: (codes) => query('metar', codes, toMetar),
    async getAllMetars() {
      const answer = await get('/data/cache/metars.cache.csv.gz', readBulkRecords, toMetar);
      // An empty file must not pass for a world in which no station reports.
      if (answer.reports.length === 0) throw new SourceError('garbled');
      return answer;
    },
    getMetarHistory: (codes, hours) => query('metar', codes, toMetar, `&hours=${Math.ceil(hours)}`),
    getTaf: (...codes) => query('taf', codes, toTaf),
    getNotams: async () => null,
    getMovements: async () => null,
  };
}
