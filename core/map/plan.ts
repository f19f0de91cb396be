// What a view needs: which airports compete for a marker, how far apart markers stay, and whose weather to ask for.
import { AIRPORT_TYPES, type AirportType } from '../airports/types';
import { type Area, areaOf, snapped, widened } from './area';
import { huntsWeather, type MapFilter } from './filter';
import { worldPoints } from './mercator';
import { type Admission, LIKELY_PERCENT, type SiteQuery } from './sites';
import { REACH_IN_SPACINGS } from './thin';
import { MARKER_SIZES, type Viewport } from './types';

export const MAX_MARKERS = 500;
/** Markers are drawn this far beyond the frame, so that a small pan slides them in. */
export const OVERSCAN_POINTS = 32;

const SNAP_POINTS = 64;
const LEAST_SPACING_POINTS = MARKER_SIZES.large + 3;
/** Where airports are everywhere, thinning leaves under 0.7 markers a square spacing. The rest is room for favourites. */
const MARKERS_PER_SQUARE_SPACING = 0.85;
/** Zoom counts in half steps. A map that is told 5 may report 4.999. */
const ZOOM_TOLERANCE = 0.02;

/** The zoom from which each type is drawn: airports that are likely to report, then all. */
const JOINS_AT: Record<AirportType, { likely: number; all: number }> = {
  large: { likely: 0, all: 0 },
  medium: { likely: 5, all: 5.5 },
  small: { likely: 6, all: 7.5 },
  heliport: { likely: 7, all: 8 },
  seaplane: { likely: 7, all: 8 },
};
/** Below this zoom, a hunt for weather starts from the reports, which are far fewer than the airports. */
const WIDE_BELOW_ZOOM = 7;

export interface Plan {
  /** In world units. */
  spacing: number;
  /** The frame and a little more. */
  asked: Area;
  /** `reporting` is every airport in the world that has a report. */
  pool: SiteQuery | 'reporting';
  /** Airports that the filter allows are left out of the pool until the user zooms in. */
  moreOnZoom: boolean;
}

export const admitAll = (types: readonly AirportType[]): Admission =>
  Object.fromEntries(types.map((type) => [type, 0]));

function admissionAt(level: number, types: readonly AirportType[]): Admission {
  const joined = AIRPORT_TYPES.filter((type) => types.includes(type) && level >= JOINS_AT[type].likely);
  return Object.fromEntries(joined.map((type) => [type, level >= JOINS_AT[type].all ? 0 : LIKELY_PERCENT]));
}

/** On a large screen markers stand further apart, so that the cap never has to cut into a view. */
function spacingPoints({ width, height }: Viewport): number {
  const squarePoints = (width + 2 * OVERSCAN_POINTS) * (height + 2 * OVERSCAN_POINTS);
  return Math.max(
    LEAST_SPACING_POINTS,
    Math.ceil(Math.sqrt((MARKERS_PER_SQUARE_SPACING * squarePoints) / MAX_MARKERS)),
  );
}

export function planView(viewport: Viewport, filter: MapFilter): Plan {
  const { types } = filter;
  const level = Math.max(0, Math.floor((viewport.zoom + ZOOM_TOLERANCE) * 2) / 2);
  const spacing = spacingPoints(viewport) / worldPoints(level);
  const asked = snapped(areaOf(viewport, OVERSCAN_POINTS), SNAP_POINTS / worldPoints(level));
  const near = widened(asked, REACH_IN_SPACINGS * spacing);
  const everyAirport = { area: near, admission: admitAll(types) };

  if (huntsWeather(filter))
    return { spacing, asked, pool: level < WIDE_BELOW_ZOOM ? 'reporting' : everyAirport, moreOnZoom: false };
  const moreOnZoom = types.some((type) => level < JOINS_AT[type].all);
  // The large airports are few enough to read once, after which a pan reads nothing.
  const area = level < JOINS_AT.medium.likely ? null : near;
  // Without large airports low zoom would be empty, so the chosen types take their place. The extra margin keeps cells whole.
  const pool =
    moreOnZoom && !types.includes('large')
      ? { ...everyAirport, area: widened(near, spacing), onePerCell: spacing }
      : { area, admission: admissionAt(level, types) };
  return { spacing, asked, pool, moreOnZoom };
}
