// Reads NOAA's bodies into the few fields that the app takes. A bad record is skipped; a bad body throws.
import { csvParseRows } from 'd3-dsv';
import { gunzipSync } from 'fflate';
import * as v from 'valibot';
import type { Position } from '../../geo/greatCircle';
import { SECOND_MS } from '../../time/durations';
import { SourceError } from '../weatherSource';

export interface NoaaRecord {
  station: string;
  raw: string;
  /** When NOAA says that it was observed or issued: the month that the text leaves out. */
  time: number | null;
  position: Position | null;
  /** NOAA takes AMD and COR out of the text of some TAFs and puts them here. */
  remarks: string;
}

const maybeNumber = v.fallback(v.number(), NaN);
const maybeText = v.fallback(v.string(), '');
const JsonRecord = v.object({
  icaoId: v.string(),
  rawOb: maybeText,
  rawTAF: maybeText,
  obsTime: maybeNumber,
  issueTime: maybeText,
  lat: maybeNumber,
  lon: maybeNumber,
  remarks: maybeText,
});
const ErrorObject = v.object({ error: v.string() });

/** NOAA writes -99.99 or 0,0 for a position that it does not know. */
function positionOf(lat: number, lon: number): Position | null {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

export function readJsonRecords(body: Uint8Array): NoaaRecord[] {
  const json: unknown = JSON.parse(new TextDecoder().decode(body));
  if (v.is(ErrorObject, json)) throw new SourceError('refused', { cause: json.error });
  return v.parse(v.array(v.unknown()), json).flatMap((item) => {
    const result = v.safeParse(JsonRecord, item);
    if (!result.success) return [];
    const { icaoId, rawOb, rawTAF, obsTime, issueTime, lat, lon, remarks } = result.output;
    const time = obsTime * SECOND_MS || Date.parse(issueTime) || null;
    return { station: icaoId, raw: rawOb || rawTAF, time, position: positionOf(lat, lon), remarks };
  });
}

const BULK_COLUMNS = ['station_id', 'raw_text', 'observation_time', 'latitude', 'longitude'];

export function readBulkRecords(body: Uint8Array): NoaaRecord[] {
  const [header = [], ...rows] = csvParseRows(new TextDecoder().decode(gunzipSync(body)));
  const columns = BULK_COLUMNS.map((name) => header.indexOf(name));
  if (columns.includes(-1)) throw new SourceError('garbled');
  return rows
    .filter((row) => row.length >= header.length)
    .map((row) => {
      const [station = '', raw = '', time = '', lat = '', lon = ''] = columns.map((column) => row[column]);
      const position = positionOf(parseFloat(lat), parseFloat(lon));
      return { station, raw, time: Date.parse(time) || null, position, remarks: '' };
    });
}
