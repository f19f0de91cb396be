// Turns an airport's runway rows into its open runways, with surfaces in a few plain words.
import { sortBy, uniq } from 'es-toolkit';
import type { Runway, RunwaySurface } from '../../core/airports/types';
import { numberOrNull, type SourceRow } from './source';

const SPELLINGS: [RunwaySurface, RegExp][] = [
  ['asphalt', /^(ASP|ASF|BIT|TAR)/],
  ['concrete', /^(CON$|CONC|CEMENT|BETON)/],
  ['paved', /^(PAVED|PAVEMENT|PEM|PER|MAC|MACADAM|SEALED|BRI|BRICK)$/],
  ['mixed', /^(COP|COM)$/],
  ['grass', /^(TURF|GRAS|GRS|SOD$)/],
  ['gravel', /^(GRAV|GRV|GVL|PIÇARRA|CRUSHED|COR$|CORAL|STONE|CALICHE)/],
  ['earth', /^(DIRT|EARTH|SOIL|CLA|CLAY|GROUND|TER|LAT|LATERITE|SILT|LOAM|MURRAM)$/],
  ['sand', /^SAND?$/],
  // GRE is "graded or rolled earth, or grass on graded earth".
  ['unpaved', /^(GRE|UNPAVED|UNSEALED)$/],
  ['metal', /^(MET$|METAL|MATS|PSP|STEEL|ALUM)/],
  ['snow', /^(SNO|SNOW|ICE)$/],
  ['water', /^(WAT|WATER)$/],
];

export const isPaved = (surface: RunwaySurface | null): boolean =>
  surface === 'asphalt' || surface === 'concrete' || surface === 'paved';

/** The first surface named, except that "ASPH-TURF" must not pass for a paved runway. */
function toSurface(text: string): RunwaySurface | null {
  const named = text
    .toUpperCase()
    .split(/[^A-ZÇ]+/)
    .flatMap((word) => SPELLINGS.find(([, pattern]) => pattern.test(word))?.[0] ?? []);
  return named.some(isPaved) && !named.every(isPaved) ? 'mixed' : (named[0] ?? null);
}

function toFeet(text: string): number | null {
  const feet = Math.round(numberOrNull(text) ?? 0);
  return feet > 0 ? feet : null;
}

/** Longest first. */
export function toRunways(rows: readonly SourceRow<'runways.csv'>[]): Runway[] {
  const runways = rows
    .filter((row) => row.closed !== '1')
    .map((row): Runway => ({
      name:
        uniq([row.le_ident, row.he_ident])
          .filter((end) => /\w/.test(end))
          .join('/') || null,
      lengthFt: toFeet(row.length_ft),
      widthFt: toFeet(row.width_ft),
      surface: toSurface(row.surface),
      lighted: row.lighted === '1',
    }));
  return sortBy(runways, [({ lengthFt }) => -(lengthFt ?? 0), (runway) => JSON.stringify(runway)]);
}

/** A helipad or a stretch of water is no runway, however long. */
export function longestRunwayFt(runways: readonly Runway[]): number | null {
  return runways.find(({ name, surface }) => !name?.startsWith('H') && surface !== 'water')?.lengthFt ?? null;
}
