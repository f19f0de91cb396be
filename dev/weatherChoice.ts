// Picks the weather source from ?weather=sample, ?weather=fixed or ?noaa=<origin>, for as long as the tab lives.
import { createNoaaSource } from '../core/sources/noaa/noaaSource';
import type { WeatherSource } from '../core/sources/weatherSource';
import { AIRPORTS_FILE_NAME } from '../core/storage/airportStore';
import { expoDatabases } from '../platform/expoDatabases';
import { fixedReports } from '../test/stand-ins/fixedReports';
import { createStandInWeather } from '../test/stand-ins/standInWeather';
import { sampleReports } from './sample/sampleReports';
import { readSampleStations, type SampleStation } from './sample/station';

const CHOICE_KEY = 'dev.weather';

interface WeatherChoice {
  name: string;
  source: WeatherSource;
  /** What tells the user that this weather is not real. */
  ribbon: string | null;
}

/** Weather is asked for only once an airport is on screen, so the file is in place by then. */
async function sampleStations(): Promise<SampleStation[]> {
  return readSampleStations(await expoDatabases.open(AIRPORTS_FILE_NAME));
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
  if (name === 'fixed')
    return { name, source: createStandInWeather(fixedReports), ribbon: 'Fixed test weather, not for flight' };
  const source = createStandInWeather(sampleReports(sampleStations, () => Date.now()));
  return { name, source, ribbon: 'Sample weather, not for flight' };
}
