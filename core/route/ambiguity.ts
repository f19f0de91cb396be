// Notices a short code that names a far airport when a near one answers to it too: TRK is Tarakan, and also Truckee.
import { sumBy } from 'es-toolkit';
import { CODE_KIND } from '../airports/codeKinds';
import type { Airport } from '../airports/types';
import { distanceKm, type Position } from '../geo/greatCircle';
import { selectSites } from '../map/sites';
import type { SqlDatabase } from '../storage/sql';
import type { Refusal } from './readCodes';

/** A rival has to be this many times nearer to the rest of the route to be worth a question. */
const NEARER_BY = 3;

/** `airports` holds the usual reading of each code. */
export async function ambiguityIn(
  db: SqlDatabase,
  codes: readonly string[],
  airports: readonly Airport[],
): Promise<Refusal | null> {
  for (const [index, usual] of airports.entries()) {
    const code = codes[index]!;
    if (code === usual.icao) continue;
    const others = airports.filter(({ icao }) => icao !== usual.icao);
    const remoteness = (place: Position): number => sumBy(others, (other) => distanceKm(place, other));
    const claimants = await selectSites(db, 'code JOIN airport USING (rank) WHERE code = ? AND kind <= ?', [
      code,
      CODE_KIND.local,
    ]);
    const rival = claimants.find((site) => remoteness(site) * NEARER_BY < remoteness(usual));
    if (rival)
      return {
        problem: `${code} could be ${rival.icao} (${rival.name}) or ${usual.icao} (${usual.name}). Type one of those codes.`,
      };
  }
  return null;
}
