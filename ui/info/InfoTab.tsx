import type { Airport } from '../../core/airports/types';

export function InfoTab(_: { airport: Airport }): null {
  return null;
}
