// A direction as one of the eight compass points.
const POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

export function compassPoint(degrees: number): string {
  return POINTS[Math.round(degrees / 45)] ?? 'north';
}
