// The reports that the app stores and shows, in base units. A value that was not reported is null.
import type { Category } from '../category/rules';

export type CloudCover = 'FEW' | 'SCT' | 'BKN' | 'OVC' | 'VV';

export interface CloudLayer {
  cover: CloudCover | null;
  baseFtAgl: number | null;
  type: 'none' | 'CB' | 'TCU';
}

/** The group with which a report says that it has no layers to list. */
export type ClearSky = 'CAVOK' | 'NSC' | 'NCD' | 'CLR' | 'SKC';

export type VisibilityBound = 'exact' | 'orMore' | 'lessThan';

/** With no layers and no `clearSky`, the sky was not reported. */
export interface Sky {
  layers: CloudLayer[];
  clearSky: ClearSky | null;
}

export interface Visibility {
  visibilitySm: number | null;
  visibilityBound: VisibilityBound;
}

export interface Wind {
  /** Degrees true that the wind blows from. */
  windDirDeg: number | null;
  windVariable: boolean;
  windKt: number | null;
  gustKt: number | null;
}

/** What an observation and a forecast period have in common. */
export interface Conditions extends Sky, Visibility, Wind {
  /** Present weather groups as written, such as `-SHRA`. */
  wx: string[];
}

export interface MetarReport extends Conditions {
  id: string;
  /** The reporting station's code, which is one of its airport's `stationCodes`. */
  icao: string;
  raw: string;
  status: 'decoded' | 'nil' | 'undecodable';
  observedAt: number;
  auto: boolean;
  corrected: boolean;
  /** The sector over which the wind varies, clockwise, as in `210V300`. */
  windFromDeg: number | null;
  windToDeg: number | null;
  minVisibilitySm: number | null;
  /** A compass point such as `NE`. */
  minVisibilityDirection: string | null;
  tempC: number | null;
  dewpointC: number | null;
  altimeterHpa: number | null;
  /** By the standard rules. Screens rate the report again with the user's. */
  category: Category;
  fetchedAt: number;
}

/** Which elements a forecast period gives itself. An FM period gives them all, if only by leaving them out. */
export type StatedElements = Record<'wind' | 'visibility' | 'sky' | 'weather', boolean>;

/** A forecast period, filled in with what it inherits from the prevailing conditions. */
export interface TafPeriod extends Conditions {
  change: 'FM' | 'BECMG' | 'TEMPO' | 'PROB';
  from: number;
  to: number;
  probability: number | null;
  stated: StatedElements;
  category: Category;
}

export interface TafReport {
  id: string;
  icao: string;
  raw: string;
  status: 'decoded' | 'nil' | 'cancelled' | 'undecodable';
  amended: boolean;
  corrected: boolean;
  issuedAt: number;
  validFrom: number;
  validTo: number;
  periods: TafPeriod[];
  fetchedAt: number;
}

/** What the cache knows of one airport: its newest report, if any, and when the source last answered for it. */
export interface Latest<Report> {
  report: Report | null;
  askedAt: number;
}
