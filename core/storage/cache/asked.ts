// When the source last answered for each airport, whether or not it had anything.
import { selectJson } from '../records';
import type { SqlDatabase } from '../sql';

export type Subject = 'metar' | 'taf' | 'history' | 'notams' | 'movements';

/** Stands for every airport, after an answer that covers the world. */
export const EVERY_AIRPORT = '*';

export async function markAsked(
  db: SqlDatabase,
  subject: Subject,
  airports: readonly string[],
  { askedAt, offered = true }: { askedAt: number; offered?: boolean },
): Promise<void> {
  await db.run('INSERT OR REPLACE INTO asked SELECT ?, value, ?, ? FROM json_each(?)', [
    subject,
    askedAt,
    Number(offered),
    JSON.stringify(airports),
  ]);
}

/** An airport that was never asked for is left out. */
export async function readAskedAt(
  db: SqlDatabase,
  subject: Subject,
  airports: readonly string[],
): Promise<Map<string, number>> {
  const entries = await selectJson<[string, number]>(
    db,
    'json_array(airport, askedAt)',
    'asked WHERE subject = ? AND airport IN (SELECT value FROM json_each(?))',
    [subject, JSON.stringify([...airports, EVERY_AIRPORT])],
  );
  const askedAt = new Map(entries);
  const everyAskedAt = askedAt.get(EVERY_AIRPORT);
  if (everyAskedAt === undefined) return askedAt;
  return new Map(airports.map((airport) => [airport, Math.max(everyAskedAt, askedAt.get(airport) ?? 0)]));
}
