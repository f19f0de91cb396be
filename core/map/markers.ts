// Turns airports into markers, reusing every marker that has not changed.
import type { AirportType } from '../airports/types';
import { categoryColor, type CategoryRules } from '../category/rules';
import { spokenVerdict, type Verdict } from '../category/verdict';
import type { MapWeather, Moment } from './outlook';
import type { MapSite } from './sites';
import type { MapMarker, MarkerLook } from './types';

export function lookOf(
  type: AirportType,
  { category, stale, partial }: Verdict,
  rules: CategoryRules,
): MarkerLook {
  return {
    type,
    color: categoryColor(category, rules),
    hollow: category !== 'UNKNOWN' && (stale || partial),
  };
}

type MakeMarkers = (
  sites: readonly MapSite[],
  weather: MapWeather,
  moment: Moment,
  selectedIcao: string | null,
) => MapMarker[];

export function createMarkerMaker(): MakeMarkers {
  let last = new Map<string, MapMarker>();
  return (sites, weather, { rules, forecastTime }, selectedIcao) => {
    const previous = last;
    last = new Map();
    return sites.map(({ icao, name, type, lat, lon }) => {
      const { verdict } = weather.outlookOf(icao);
      const { color, hollow } = lookOf(type, verdict, rules);
      const tense = forecastTime === null || verdict.gap ? '' : 'forecast ';
      const label = `${icao}, ${name}, ${tense}${spokenVerdict(verdict)}`;
      const selected = icao === selectedIcao;
      const held = previous.get(icao);
      // The label also tells whether a marker is hollow.
      const unchanged = held?.label === label && held.color === color && held.selected === selected;
      const marker = unchanged ? held : { icao, lat, lon, type, color, hollow, selected, label };
      last.set(icao, marker);
      return marker;
    });
  };
}
