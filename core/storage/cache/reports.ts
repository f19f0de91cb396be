// Each airport's latest METAR and TAF.
import type { Latest, MetarReport, TafReport } from '../../reports/types';
import { type Fields, insertRows, jsonObject, selectJson, toRows } from '../records';
import type { SqlDatabase } from '../sql';
import { readAskedAt } from './asked';

/** A report with the key of the airport that it belongs to. */
export type Filed<Report> = Report & { airport: string };

export interface ReportKinds {
  metar: MetarReport;
  taf: TafReport;
}

export const METAR_FIELDS: Fields<MetarReport> = {
  id: 'plain',
  icao: 'plain',
  raw: 'plain',
  status: 'plain',
  observedAt: 'plain',
  auto: 'flag',
  corrected: 'flag',
  windDirDeg: 'plain',
  windVariable: 'flag',
  windKt: 'plain',
  gustKt: 'plain',
  windFromDeg: 'plain',
  windToDeg: 'plain',
  visibilitySm: 'plain',
  visibilityBound: 'plain',
  minVisibilitySm: 'plain',
  minVisibilityDirection: 'plain',
  tempC: 'plain',
  dewpointC: 'plain',
  altimeterHpa: 'plain',
  layers: 'json',
  clearSky: 'plain',
  wx: 'json',
  category: 'plain',
  fetchedAt: 'plain',
};

const TAF_FIELDS: Fields<TafReport> = {
  id: 'plain',
  icao: 'plain',
  raw: 'plain',
  status: 'plain',
  amended: 'flag',
  corrected: 'flag',
  issuedAt: 'plain',
  validFrom: 'plain',
  validTo: 'plain',
  periods: 'json',
  fetchedAt: 'plain',
};

/** The end of an upsert that keeps the stored report when it is the later one by these columns. */
function unlessSuperseded(...columns: string[]): string {
  return `WHERE (${columns.map((column) => `excluded.${column}`).join()}) >= (${columns.join()})`;
}

const KINDS: { [Kind in keyof ReportKinds]: { fields: Fields<ReportKinds[Kind]>; guard: string } } = {
  metar: { fields: METAR_FIELDS, guard: unlessSuperseded('observedAt', "status = 'decoded'", 'corrected') },
  taf: { fields: TAF_FIELDS, guard: unlessSuperseded('issuedAt', 'corrected', 'amended') },
};

export async function upsertReports<Kind extends keyof ReportKinds>(
  db: SqlDatabase,
  kind: Kind,
  reports: readonly Filed<ReportKinds[Kind]>[],
  { table = `latest_${kind}`, keyFields = {} }: { table?: string; keyFields?: Record<string, 'plain'> } = {},
): Promise<void> {
  const { fields, guard } = KINDS[kind];
  const filedFields = { ...fields, ...keyFields, airport: 'plain' } as Fields<Filed<ReportKinds[Kind]>>;
  const updates = Object.keys(fields).map((name) => `${name} = excluded.${name}`);
  await db.run(`${insertRows(table, filedFields)} ON CONFLICT DO UPDATE SET ${updates.join()} ${guard}`, [
    toRows(reports, filedFields),
  ]);
}

/** An airport that the cache knows nothing of is left out. */
export async function readLatest<Kind extends keyof ReportKinds>(
  db: SqlDatabase,
  kind: Kind,
  airports: readonly string[],
): Promise<Map<string, Latest<ReportKinds[Kind]>>> {
  // In this order, an answer stored between the two reads cannot look like "asked, and it has no report".
  const asked = await readAskedAt(db, kind, airports);
  const reports = await selectJson<[string, ReportKinds[Kind]]>(
    db,
    `json_array(airport, ${jsonObject(KINDS[kind].fields)})`,
    `latest_${kind} WHERE airport IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(airports)],
  );
  const latest = new Map<string, Latest<ReportKinds[Kind]>>();
  for (const [airport, askedAt] of asked) latest.set(airport, { report: null, askedAt });
  for (const [airport, report] of reports)
    latest.set(airport, { report, askedAt: asked.get(airport) ?? report.fetchedAt });
  return latest;
}
