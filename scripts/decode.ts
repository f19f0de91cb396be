// Decodes JSON lines of {kind, raw, now} from standard input, and prints one line for each: a report or null.
import { createInterface } from 'node:readline';
import * as v from 'valibot';
import { decodeMetar } from '../core/reports/decode/decodeMetar';
import { decodeTaf } from '../core/reports/decode/decodeTaf';

const KIND = 'must be "metar" or "taf"';
const NOW = 'must be an ISO time such as 2027-01-07T12:00:00Z';
const ISO_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(Z|[-+]\d\d:?\d\d)?$/;

/** A time without a zone is UTC, as everything in a report is. */
const parseTime = (text: string): number => Date.parse(ISO_TIME.exec(text)?.[1] ? text : `${text}Z`);

const Request = v.object(
  {
    kind: v.pipe(v.string(KIND), v.trim(), v.toLowerCase(), v.picklist(['metar', 'taf'], KIND)),
    raw: v.string('must be text'),
    now: v.nullish(
      v.pipe(
        v.string(NOW),
        v.trim(),
        v.toUpperCase(),
        v.regex(ISO_TIME, NOW),
        v.transform(parseTime),
        v.number(NOW),
      ),
      () => new Date().toISOString(),
    ),
  },
  ({ path }) => (path ? 'is missing' : 'must be an object with kind, raw and now'),
);

const iso = (time: number): string => new Date(time).toISOString();

function decodeLine(line: string): object | null {
  const { kind, raw, now } = v.parse(Request, JSON.parse(line));
  const report = (kind === 'metar' ? decodeMetar : decodeTaf)(raw, {
    icao: 'ZZZZ',
    referenceTime: now,
    fetchedAt: now,
  });
  if (report.status === 'undecodable') return null;
  const fetchedAt = iso(report.fetchedAt);
  if ('observedAt' in report) return { ...report, observedAt: iso(report.observedAt), fetchedAt };
  return {
    ...report,
    issuedAt: iso(report.issuedAt),
    validFrom: iso(report.validFrom),
    validTo: iso(report.validTo),
    periods: report.periods.map((period) => ({ ...period, from: iso(period.from), to: iso(period.to) })),
    fetchedAt,
  };
}

function faultOf(error: unknown): string {
  if (error instanceof SyntaxError) return 'is not JSON';
  if (!v.isValiError(error)) throw error;
  return [v.getDotPath(error.issues[0]), error.message].filter(Boolean).join(' ');
}

let lineNumber = 0;
createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (text) => {
  lineNumber++;
  const line = text.trim();
  if (line === '') return;
  let report: object | null = null;
  try {
    report = decodeLine(line);
  } catch (error) {
    console.error(`Line ${lineNumber}: ${faultOf(error)}`);
    process.exitCode = 1;
  }
  console.log(JSON.stringify(report));
});
