// Opens one of an airport's screens.
import { router } from 'expo-router';

export function openAirport(icao: string, screen?: 'clouds' | 'history'): void {
  // Singular, so that a double tap opens it once.
  router.push(`/airport/${encodeURIComponent(icao)}${screen ? `/${screen}` : ''}`, {
    dangerouslySingular: true,
  });
}
