// Picks the weather source from ?weather=sample, ?weather=fixed or ?noaa=<origin>, for as long as the tab lives.
import { createNoaaSource } from '../core/sources/noaa/noaaSource';
import type { WeatherSource } from '../core/sources/weatherSource';
import { fixedReports } from '../test/stand-ins/fixedReports';
import { createStandInWeather } from '../test/stand-ins/standInWeather';

const CHOICE_KEY = 'dev.weather';

interface WeatherChoice {
  name: string;
  source: WeatherSource;
  /** What tells the user that this weather is not real. */
  ribbon: string | null;
}

export function chosenWeather(): WeatherChoice {
  const query = new URLSearchParams(location.search);
  const name =
    query.get('noaa') ??
    query.get('weather') ??
    sessionStorage.getItem(CHOICE_KEY) ??
    process.env.EXPO_PUBLIC_NOAA_ORIGIN ??
    'sample';
  sessionStorage.setItem(CHOICE_KEY, name);

  if (URL.canParse(name)) {
    return {
      name,
      source: createNoaaSource({ origin: new URL(name).origin, userAgent: 'Ceilo/dev' }),
      ribbon: null,
    };
  }
  return { name, source: createStandInWeather(fixedReports), ribbon: 'Fixed test weather, not for flight' };
}
