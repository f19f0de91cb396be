// Turns typed text into a route, or into the reason why it is none.
import { sumBy, uniq, windowed } from 'es-toolkit';
import { findAirport } from '../airports/lookup';
import { distanceKm, type Position } from '../geo/greatCircle';
import { shownCode } from '../info/shownCode';
import { type MapSite, toMapSite } from '../map/sites';
import type { SqlDatabase } from '../storage/sql';
import { ambiguityIn } from './ambiguity';
import { corridorOf, type Leg, legLine, type Passing } from './corridor';
import { readCodes, type Refusal, TOO_FEW } from './readCodes';

export interface Route {
  waypoints: readonly MapSite[];
  line: readonly Position[];
  lengthKm: number;
  /** In flying order, with the waypoints among them. */
  passings: readonly Passing[];
}

function unknownCodes(codes: readonly string[]): Refusal {
  const shown = codes.map((code) => (shownCode(code) === code ? code : `${shownCode(code)}…`));
  return { problem: `No airport has the code ${shown.join(' or ')}.` };
}

export async function planRoute(db: SqlDatabase, text: string): Promise<Route | Refusal> {
  const codes = readCodes(text);
  if ('problem' in codes) return codes;
  const found = await Promise.all(codes.map((code) => findAirport(db, code)));
  const airports = found.filter((airport) => airport !== null);
  if (airports.length < codes.length) return unknownCodes(uniq(codes.filter((_, index) => !found[index])));

  const waypoints = airports.filter(({ icao }, index) => icao !== airports[index - 1]?.icao).map(toMapSite);
  const legs = windowed(waypoints, 2) as Leg[];
  if (legs.length === 0) return TOO_FEW;
  return (
    (await ambiguityIn(db, codes, airports)) ?? {
      waypoints,
      line: legs.flatMap((leg, index) => legLine(...leg).slice(index === 0 ? 0 : 1)),
      lengthKm: sumBy(legs, (leg) => distanceKm(...leg)),
      passings: await corridorOf(db, legs),
    }
  );
}

/** "KPAO – KTRK", or "KPAO – … – KTRK" with more than three airports. */
export function routeName({ waypoints }: Route): string {
  const codes = waypoints.map(({ icao }) => icao);
  return (codes.length > 3 ? [codes[0], '…', codes.at(-1)] : codes).join(' – ');
}
