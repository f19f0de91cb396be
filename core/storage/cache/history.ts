// 48 hours of METARs. Rows are keyed by hour first, so writing and pruning touch one end of a table of any size.
import { range } from 'es-toolkit';
import type { MetarReport } from '../../reports/types';
import { HOUR_MS } from '../../time/durations';
import { jsonObject, selectJson } from '../records';
import type { SqlDatabase } from '../sql';
import { type Filed, METAR_FIELDS, upsertReports } from './reports';

export const HISTORY_HOURS = 48;
const PRUNE_CHUNK_ROWS = 1000;

const hourOf = (time: number): number => Math.floor(time / HOUR_MS);
const oldestKept = (now: number): number => now - HISTORY_HOURS * HOUR_MS;

/** Stores reports in the history, and each as its airport's latest unless a newer one is there. */
export async function storeMetars(db: SqlDatabase, reports: readonly Filed<MetarReport>[]): Promise<void> {
  await upsertReports(db, 'metar', reports);
  const withHours = reports.map((report) => ({ ...report, hour: hourOf(report.observedAt) }));
  await upsertReports(db, 'metar', withHours, { table: 'metar_history', keyFields: { hour: 'plain' } });
}

/** Newest first. */
export async function readHistory(db: SqlDatabase, airport: string, now: number): Promise<MetarReport[]> {
  const hours = range(hourOf(oldestKept(now)), hourOf(now) + 2);
  const reports = await selectJson<MetarReport>(
    db,
    jsonObject(METAR_FIELDS),
    'metar_history WHERE hour IN (SELECT value FROM json_each(?)) AND airport = ? AND observedAt >= ?',
    [JSON.stringify(hours), airport, oldestKept(now)],
  );
  return reports.sort((a, b) => b.observedAt - a.observedAt);
}

/** Deletes in small chunks and awaits `pause` between them, so that screens can read meanwhile. */
export async function pruneHistory(db: SqlDatabase, now: number, pause: () => Promise<void>): Promise<void> {
  const cutoff = oldestKept(now);
  const deleteChunk = (): Promise<number> =>
    db.run(
      `DELETE FROM metar_history WHERE (hour, airport, observedAt) IN
         (SELECT hour, airport, observedAt FROM metar_history WHERE hour <= ? AND observedAt < ? LIMIT ?)`,
      [hourOf(cutoff), cutoff, PRUNE_CHUNK_ROWS],
    );
  while ((await deleteChunk()) === PRUNE_CHUNK_ROWS) await pause();
}
