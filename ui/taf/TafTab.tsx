import type { Airport } from '../../core/airports/types';
import type { TafReport } from '../../core/reports/types';
import type { LatestReports } from '../../state/weather/useLatest';

export function TafTab(_: { airport: Airport; tafs: LatestReports<TafReport> }): null {
  return null;
}
