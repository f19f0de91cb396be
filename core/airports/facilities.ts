// An airport's radio frequencies and runways.
import type { SqlDatabase } from '../storage/sql';
import type { Frequency, Runway } from './types';

export interface Facilities {
  /** In the order that a pilot uses them. */
  frequencies: Frequency[];
  /** Longest first. */
  runways: Runway[];
}

const OF_AIRPORT = 'WHERE rank = (SELECT rank FROM airport WHERE icao = ?) ORDER BY position';

export async function facilitiesOf(db: SqlDatabase, icao: string): Promise<Facilities> {
  const [frequencies, runways] = await Promise.all([
    db.all<Frequency>(`SELECT kind, label, khz / 1000.0 AS mhz FROM frequency ${OF_AIRPORT}`, [icao]),
    db.all<Omit<Runway, 'lighted'> & { lighted: number }>(
      `SELECT name, length_ft AS lengthFt, width_ft AS widthFt, surface, lighted FROM runway ${OF_AIRPORT}`,
      [icao],
    ),
  ]);
  return { frequencies, runways: runways.map((runway) => ({ ...runway, lighted: runway.lighted === 1 })) };
}
