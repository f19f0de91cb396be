import type { Airport } from '../../core/airports/types';

export function NotamTab(_: { airport: Airport }): null {
  return null;
}
