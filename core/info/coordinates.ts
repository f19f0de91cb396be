// A position as maps write it, and as pilots do.
import type { Position } from '../geo/greatCircle';

const HUNDREDTHS_PER_DEGREE = 6000;

const northOrSouth = (lat: number): string => (lat < 0 ? 'S' : 'N');
const eastOrWest = (lon: number): string => (lon < 0 ? 'W' : 'E');

/** "51.4706° N, 0.4619° W" */
export function inDecimalDegrees({ lat, lon }: Position): string {
  return `${Math.abs(lat).toFixed(4)}° ${northOrSouth(lat)}, ${Math.abs(lon).toFixed(4)}° ${eastOrWest(lon)}`;
}

function degreesAndMinutes(angle: number, degreeDigits: number): string {
  // Rounded as a whole, so that the minutes never read 60.
  const hundredths = Math.round(Math.abs(angle) * HUNDREDTHS_PER_DEGREE);
  const degrees = String(Math.floor(hundredths / HUNDREDTHS_PER_DEGREE));
  const minutes = ((hundredths % HUNDREDTHS_PER_DEGREE) / 100).toFixed(2);
  return `${degrees.padStart(degreeDigits, '0')}°${minutes.padStart(5, '0')}′`;
}

/** "N51°28.24′ W000°27.71′" */
export function inDegreesAndMinutes({ lat, lon }: Position): string {
  return `${northOrSouth(lat)}${degreesAndMinutes(lat, 2)} ${eastOrWest(lon)}${degreesAndMinutes(lon, 3)}`;
}
