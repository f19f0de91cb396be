// The NOTAMs that the user last pasted for each airport.
import type { Paste } from '../../notams/paste';
import { NOTAM_FIELDS } from '../cache/listings';
import { insertRows, jsonObject, selectJson, toRows } from '../records';
import type { SqlDatabase } from '../sql';
import type { Store } from '../store';

export async function readPastedNotams(db: SqlDatabase, icao: string): Promise<Paste | null> {
  const notams = `SELECT json_group_array(${jsonObject(NOTAM_FIELDS)}) FROM pasted_notam WHERE icao = notam_paste.icao`;
  const [paste] = await selectJson<Paste>(
    db,
    `json_object('pastedAt', pastedAt, 'leftOut', json(leftOut), 'notams', json((${notams})))`,
    'notam_paste WHERE icao = ?',
    [icao],
  );
  return paste ?? null;
}

/** Replaces the airport's earlier paste, or with null clears it. */
export function writePastedNotams(store: Store, icao: string, paste: Paste | null): Promise<void> {
  return store.transaction(async (db) => {
    await db.run('DELETE FROM notam_paste WHERE icao = ?', [icao]);
    await db.run('DELETE FROM pasted_notam WHERE icao = ?', [icao]);
    if (!paste) return;
    await db.run('INSERT INTO notam_paste VALUES (?, ?, ?)', [
      icao,
      paste.pastedAt,
      JSON.stringify(paste.leftOut),
    ]);
    await db.run(insertRows('pasted_notam', NOTAM_FIELDS), [toRows(paste.notams, NOTAM_FIELDS)]);
  });
}
