// Whose weather a view asks for. The set never depends on an answer, so no answer can lead to another request.
import { sumBy, uniqBy } from 'es-toolkit';
import type { WeatherSite } from '../airports/types';
import { WHOLE_WORLD } from '../refresh/downloads';
import { MAX_CODES_PER_REQUEST } from '../sources/weatherSource';
import { within } from './area';
import { ofChosenTypes, type View } from './choose';
import type { MapSite } from './sites';
import type { ReportKind } from './storedWeather';

/** METARs that would take more batches than this come from the bulk file. */
const MAX_BATCHES = 3;

/** The drawn airports go in the first batch, so that markers take their colours even while requests are rationed. */
export function sitesToAsk(
  kind: ReportKind,
  { plan, filter, candidates }: View,
  drawn: readonly MapSite[],
): readonly WeatherSite[] {
  if (kind === 'metar' && plan.pool === 'reporting') return [WHOLE_WORLD];
  const { pool, corridor, favourites, pinned } = candidates;
  const inView = ofChosenTypes(within(plan.asked, favourites.concat(pool)), filter);
  const sites = uniqBy(pinned.concat(drawn, corridor, inView), ({ icao }) => icao);
  const codes = sumBy(sites, ({ stationCodes }) => stationCodes.length);
  return kind === 'metar' && codes > MAX_BATCHES * MAX_CODES_PER_REQUEST ? [WHOLE_WORLD] : sites;
}
