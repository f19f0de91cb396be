// The codes under which NOTAMs name an airport.
import { compact } from 'es-toolkit';
import { CODE_KIND } from '../airports/codeKinds';
import type { Airport } from '../airports/types';
import type { SqlDatabase } from '../storage/sql';

const FAA_COUNTRIES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS', 'UM'];

/** The FAA's own code need not be the IATA code or the end of the ICAO one: Wasilla is PAWS, WWA and IYS. */
export async function notamLocations(db: SqlDatabase, airport: Airport): Promise<readonly string[]> {
  if (!FAA_COUNTRIES.includes(airport.country)) return airport.stationCodes;
  const [local] = await db.all<{ code: string }>('SELECT code FROM code WHERE rank = ? AND kind = ?', [
    airport.rank,
    CODE_KIND.local,
  ]);
  return compact([...airport.stationCodes, local?.code ?? airport.iata]);
}
