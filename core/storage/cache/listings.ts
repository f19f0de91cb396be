// The NOTAMs and flight movements that the source lists for an airport. Each answer replaces the last.
import type { FlightMovement } from '../../flights/types';
import type { Notam } from '../../notams/types';
import { type Fields, insertRows, jsonObject, selectJson, toRows } from '../records';
import type { SqlDatabase } from '../sql';

export interface ListingKinds {
  notams: Notam;
  movements: FlightMovement;
}

export interface Listing<Item> {
  /** In no order. Null when the source offers none of this kind, for any airport. */
  items: Item[] | null;
  askedAt: number;
}

export const NOTAM_FIELDS: Fields<Notam> = {
  id: 'plain',
  icao: 'plain',
  number: 'plain',
  validFrom: 'plain',
  validTo: 'plain',
  permanent: 'flag',
  estimatedEnd: 'flag',
  text: 'plain',
  fetchedAt: 'plain',
};

const MOVEMENT_FIELDS: Fields<FlightMovement> = {
  id: 'plain',
  icao: 'plain',
  direction: 'plain',
  scheduled: 'plain',
  flightNo: 'plain',
  otherIcao: 'plain',
  status: 'plain',
};

const KINDS: { [Kind in keyof ListingKinds]: { table: string; fields: Fields<ListingKinds[Kind]> } } = {
  notams: { table: 'notam', fields: NOTAM_FIELDS },
  movements: { table: 'flight_movement', fields: MOVEMENT_FIELDS },
};

export async function replaceListing<Kind extends keyof ListingKinds>(
  db: SqlDatabase,
  kind: Kind,
  icao: string,
  items: readonly ListingKinds[Kind][],
): Promise<void> {
  const { table, fields } = KINDS[kind];
  await db.run(`DELETE FROM ${table} WHERE icao = ?`, [icao]);
  await db.run(`${insertRows(table, fields)} ON CONFLICT DO NOTHING`, [toRows(items, fields)]);
}

/** Null until the source has answered. */
export async function readListing<Kind extends keyof ListingKinds>(
  db: SqlDatabase,
  kind: Kind,
  icao: string,
): Promise<Listing<ListingKinds[Kind]> | null> {
  const { table, fields } = KINDS[kind];
  const [asked] = await db.all<{ askedAt: number; offered: number }>(
    'SELECT askedAt, offered FROM asked WHERE subject = ? AND airport = ?',
    [kind, icao],
  );
  if (!asked) return null;
  const items = await selectJson<ListingKinds[Kind]>(db, jsonObject(fields), `${table} WHERE icao = ?`, [
    icao,
  ]);
  return { items: asked.offered ? items : null, askedAt: asked.askedAt };
}
