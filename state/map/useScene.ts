// Everything that the map shows for one view, filter, route and time, and the feed that keeps it fresh.
import { useMemo, useState } from 'react';
import { chooseSites, type View } from '../../core/map/choose';
import type { MapFilter } from '../../core/map/filter';
import { forecastTimeAt } from '../../core/map/forecastTime';
import { createMarkerMaker } from '../../core/map/markers';
import { createMapWeather, givenUp, kindAt, type MapWeather, type Moment } from '../../core/map/outlook';
import { planView } from '../../core/map/plan';
import { poolQuery } from '../../core/map/pool';
import { sitesToAsk } from '../../core/map/requests';
import type { MapSite } from '../../core/map/sites';
import { lastAnswerAt } from '../../core/map/storedWeather';
import type { Coverage } from '../../core/map/tally';
import type { MapMarker, Viewport } from '../../core/map/types';
import type { Route } from '../../core/route/planRoute';
import { useNow } from '../useNow';
import { useRules } from '../user/useRules';
import { type Feed, useFeed } from '../weather/useFeed';
import { type ReadCandidates, useCandidates } from './useCandidates';

interface SceneChoices {
  viewport: Viewport | null;
  filter: MapFilter;
  route: Route | null;
  selected: MapSite | null;
  /** The scrubber's step. */
  step: number;
}

export interface Scene extends SceneChoices, Pick<ReadCandidates, 'retryAirports'> {
  /** Null until the first airports are read. */
  view: View | null;
  moment: Moment;
  weather: MapWeather;
  drawn: readonly MapSite[];
  markers: readonly MapMarker[];
  feed: Feed;
  coverage: Coverage;
  /** Some markers are grey only because their weather is on its way. */
  coloring: boolean;
  /** A weather filter on a wide forecast asks only for the large and medium airports. */
  lacksSmallForecasts: boolean;
  /** The view lacks the reports that cannot match the filter. */
  sieved: boolean;
}

const NONE: readonly MapSite[] = [];

/** The last value that was not null. */
function useHeld<Value>(value: Value | null): Value | null {
  const [held, setHeld] = useState(value);
  if (value !== null && value !== held) setHeld(value);
  return value ?? held;
}

export function useScene(choices: SceneChoices): Scene {
  const { viewport, filter, route, selected, step } = choices;
  const now = useNow();
  const rules = useRules();
  const moment = useMemo(() => ({ now, rules, forecastTime: forecastTimeAt(step, now) }), [now, rules, step]);
  const kind = kindAt(moment);
  const plan = useMemo(() => viewport && planView(viewport, filter), [viewport, filter]);
  const query = plan && poolQuery(plan, filter, moment);
  const { candidates, reads, current, cacheFailed, retryAirports } = useCandidates(
    query,
    kind,
    route,
    selected,
  );

  const awaited = useMemo(() => createMapWeather(reads, moment), [reads, moment]);
  // Until a new view's airports are read the last view stays, since thinning its pool anew would flicker at the edges.
  const read = useHeld(
    useMemo(
      () => (current && viewport && plan ? { viewport, plan, filter, candidates } : null),
      [current, viewport, plan, filter, candidates],
    ),
  );
  const view = useMemo(() => read && { ...read, weather: awaited }, [read, awaited]);
  const drawn = useMemo(() => (view ? chooseSites(view) : NONE), [view]);

  const asked = useMemo(
    () => (view && current ? sitesToAsk(kind, view, drawn) : NONE),
    [view, current, kind, drawn],
  );
  const dataFrom = useMemo(() => lastAnswerAt(reads, drawn), [reads, drawn]);
  const feed = useFeed(kind, asked, { dataFrom, readFailed: cacheFailed });

  const failed = feed.failure !== null || feed.offline || retryAirports !== null;
  const coverage = failed ? 'failed' : !current || feed.refreshing ? 'loading' : 'complete';
  const weather = useMemo(() => (failed ? givenUp(awaited) : awaited), [failed, awaited]);
  const [makeMarkers] = useState(createMarkerMaker);
  const selectedIcao = selected?.icao ?? null;
  const markers = useMemo(
    () => makeMarkers(drawn, weather, moment, selectedIcao),
    [makeMarkers, drawn, weather, moment, selectedIcao],
  );

  const coloring =
    feed.refreshing && drawn.some(({ icao }) => weather.outlookOf(icao).verdict.gap === 'loading');
  return {
    ...choices,
    view,
    moment,
    weather,
    drawn,
    markers,
    feed,
    coverage,
    coloring,
    lacksSmallForecasts: kind === 'taf' && plan?.pool === 'reporting',
    sieved: query?.sieve !== undefined,
    retryAirports,
  };
}
