// Shorthands for decoding reports of 15 March 2027.
import { decodeMetar } from '../../../core/reports/decode/decodeMetar';
import { decodeTaf } from '../../../core/reports/decode/decodeTaf';

export const march = (day, hour, minute = 0) => Date.UTC(2027, 2, day, hour, minute);

export const contextAt = (referenceTime = march(15, 12)) => ({
  icao: 'ZZZZ',
  referenceTime,
  fetchedAt: referenceTime + 1,
});

export const metar = (groups) => decodeMetar(`METAR EGPF 151150Z ${groups}`, contextAt());

/** Valid from 12:00 on the 15th to 18:00 on the 16th. */
export const taf = (groups) => decodeTaf(`TAF EGPF 151100Z 1512/1618 ${groups}`, contextAt());

export const layer = (cover, baseFtAgl, type = 'none') => ({ cover, baseFtAgl, type });

export const withoutRaw = (report) => ({ ...report, raw: '' });
