// Everything that the map shows for one view, filter, route and time, and the feed that keeps it fresh.
import { useMemo, useState } from 'react';
import { type Candidates, chooseSites, rankSites } from '../../core/map/choose';
import type { MapFilter } from '../../core/map/filter';
import { forecastTimeAt } from '../../core/map/forecastTime';
import { createMarkerMaker } from '../../core/map/markers';
import { createMapWeather, givenUp, type MapWeather, type Moment } from '../../core/map/outlook';
import { type Plan, planView } from '../../core/map/plan';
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

export interface SceneChoices {
  viewport: Viewport | null;
  filter: MapFilter;
  route: Route | null;
  selected: MapSite | null;
  /** The scrubber's step. */
  step: number;
}

export interface Scene extends SceneChoices, Pick<ReadCandidates, 'retryAirports'> {
  plan: Plan | null;
  moment: Moment;
  candidates: Candidates;
  weather: MapWeather;
  drawn: readonly MapSite[];
  markers: readonly MapMarker[];
  feed: Feed;
  coverage: Coverage;
}

const NONE: readonly MapSite[] = [];

/** The last value that was not null. */
function useHeld<Value>(value: Value | null, first: Value): Value {
  const [held, setHeld] = useState(first);
  if (value !== null && value !== held) setHeld(value);
  return value ?? held;
}

export function useScene(choices: SceneChoices): Scene {
  const { viewport, filter, route, selected, step } = choices;
  const now = useNow();
  const rules = useRules();
  const moment = useMemo(() => ({ now, rules, forecastTime: forecastTimeAt(step, now) }), [now, rules, step]);
  const kind = step === 0 ? 'metar' : 'taf';
  const plan = useMemo(() => viewport && planView(viewport, filter), [viewport, filter]);
  const { candidates, reads, current, cacheFailed, retryAirports } = useCandidates(
    plan,
    kind,
    route,
    selected,
  );

  const awaited = useMemo(() => createMapWeather(reads, moment), [reads, moment]);
  const ranking = useMemo(
    () => (current ? rankSites(candidates, filter, awaited) : null),
    [current, candidates, filter, awaited],
  );
  // Until a new view's airports are read its markers stay, since thinning the last view's would flicker at the edges.
  const drawn = useHeld(
    useMemo(
      () => ranking && viewport && plan && chooseSites(ranking, viewport, plan),
      [ranking, viewport, plan],
    ),
    NONE,
  );

  const asked = useMemo(
    () => (current && plan ? sitesToAsk(kind, { plan, filter, candidates, drawn }) : null),
    [current, kind, plan, filter, candidates, drawn],
  );
  const dataFrom = useMemo(() => lastAnswerAt(reads, drawn), [reads, drawn]);
  const feed = useFeed(kind, asked ?? NONE, { dataFrom, readFailed: cacheFailed });

  const failed = feed.failure !== null || feed.offline || retryAirports !== null;
  const coverage = failed ? 'failed' : !current || feed.refreshing ? 'loading' : 'complete';
  const weather = useMemo(() => (failed ? givenUp(awaited) : awaited), [failed, awaited]);
  const [makeMarkers] = useState(createMarkerMaker);
  const selectedIcao = selected?.icao ?? null;
  const markers = useMemo(
    () => makeMarkers(drawn, weather, moment, selectedIcao),
    [makeMarkers, drawn, weather, moment, selectedIcao],
  );

  return { ...choices, plan, moment, candidates, weather, drawn, markers, feed, coverage, retryAirports };
}
