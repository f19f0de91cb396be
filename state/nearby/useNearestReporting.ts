// The nearest airport with a current METAR or TAF: the cache at once, then what one request brings.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Airport, NearbyAirport } from '../../core/airports/types';
import type { Position } from '../../core/geo/greatCircle';
import { airportsOfArea, cellOf, inRangeOf } from '../../core/nearby/area';
import {
  type AnyReport,
  bestNearby,
  firstUncheckedKm,
  type Reporting,
  reportingAmong,
} from '../../core/nearby/reporting';
import type { MetarReport, TafReport } from '../../core/reports/types';
import { useRuntime } from '../runtime';
import { useNow } from '../useNow';
import { type LatestReports, type Metars, useMetars, useTafs } from '../weather/useLatest';

/** A position, or an airport, which is then no neighbour of its own. */
type Centre = Position & { icao?: string };

interface NearestReporting<Report> {
  /** `none` is the source's word that nothing in range reports; `failed` is not knowing. */
  status: 'found' | 'loading' | 'none' | 'failed';
  /** Null unless found. */
  nearest: Reporting<Report> | null;
  /** Every airport in range, nearest first. Null until they have been read. */
  around: NearbyAirport[] | null;
  /** Those of them with a current report. */
  reporting: Reporting<Report>[];
  /** More reports may yet come in. */
  pending: boolean;
  /** The source has lately answered for every airport nearer than this. */
  answeredWithinKm: number;
  retry(): unknown;
}

interface Area {
  airports: readonly Airport[];
  loaded: boolean;
  failed: boolean;
  reread(): unknown;
}

const NOT_READ: Airport[] = [];

function useArea(centre: Position): Area {
  const { airports } = useRuntime();
  const cell = cellOf(centre);
  const { data, isSuccess, isPlaceholderData, isError, refetch } = useQuery({
    queryKey: ['nearby', 'area', cell],
    queryFn: () => airportsOfArea(airports, cell),
    placeholderData: keepPreviousData,
  });
  return {
    airports: data ?? NOT_READ,
    loaded: isSuccess && !isPlaceholderData,
    failed: isError,
    reread: () => refetch(),
  };
}

function useNearest<Report extends AnyReport>(
  { lat, lon, icao }: Centre,
  { airports, loaded, failed, reread }: Area,
  { latest, feed }: LatestReports<Report>,
): NearestReporting<Report> {
  const now = useNow();
  const around = useMemo(
    () => inRangeOf({ lat, lon }, airports).filter(({ airport }) => airport.icao !== icao),
    [airports, lat, lon, icao],
  );
  const reporting = useMemo(() => reportingAmong(around, latest, now), [around, latest, now]);
  const nearest = bestNearby(reporting, now);
  const pending = !loaded || feed.refreshing || around.some(({ airport }) => !latest.has(airport.icao));

  function status(): NearestReporting<Report>['status'] {
    if (nearest) return 'found';
    if (loaded && around.length === 0) return 'none';
    if (failed || feed.failure) return 'failed';
    return pending ? 'loading' : 'none';
  }

  return {
    status: status(),
    nearest,
    around: airports === NOT_READ ? null : around,
    reporting,
    pending,
    answeredWithinKm: firstUncheckedKm(around, latest, now),
    retry: failed ? reread : feed.refreshNow,
  };
}

export type NearestMetar = NearestReporting<MetarReport> & Metars;

export function useNearestMetar(centre: Centre): NearestMetar {
  const area = useArea(centre);
  const metars = useMetars(area.airports);
  return { ...metars, ...useNearest(centre, area, metars) };
}

export function useNearestTaf(centre: Centre): NearestReporting<TafReport> & LatestReports<TafReport> {
  const area = useArea(centre);
  const tafs = useTafs(area.airports);
  return { ...tafs, ...useNearest(centre, area, tafs) };
}
