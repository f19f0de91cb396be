// The selected airport's forecast for one time, and which part of its TAF gives the marker its colour.
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { type ReactElement, useMemo } from 'react';
import { gapVerdict } from '../../../core/category/verdict';
import { describeBasis } from '../../../core/map/forecastTime';
import { forecastVerdict } from '../../../core/map/outlook';
import { forecastAt } from '../../../core/reports/forecast';
import { formatAge } from '../../../core/time/formatTime';
import { useNow } from '../../../state/useNow';
import { useRules } from '../../../state/user/useRules';
import { useFormat } from '../../../state/user/useSettings';
import { useTafs } from '../../../state/weather/useLatest';
import { Tag, TagRow } from '../../Tag';
import { Text } from '../../Text';
import { CategoryStrip } from '../../weather/CategoryStrip';
import { HazardTags } from '../../weather/Hazards';
import { CalloutCard, type CalloutProps } from './CalloutCard';

export function ForecastCallout({ time, ...props }: CalloutProps & { time: number }): ReactElement {
  const { site } = props;
  const now = useNow();
  const rules = useRules();
  const format = useFormat();
  const { latest, feed } = useTafs(useMemo(() => [site], [site]));
  const known = latest.get(site.icao);
  const taf = known?.report;
  const forecast = taf ? forecastAt(taf, time, rules) : null;
  const verdict = known ? forecastVerdict(forecast) : gapVerdict(feed.failure ? 'notLoaded' : 'loading');
  return (
    <CalloutCard {...props} verdict={verdict}>
      <TagRow>
        <Tag icon={ClockIcon} tone="caution" label={`Forecast for ${format.time(time, now)}`} />
        {forecast && <Text variant="control">{describeBasis(forecast)}</Text>}
      </TagRow>
      {forecast && <CategoryStrip conditions={forecast.worst.period} verdict={verdict} compact />}
      {forecast && <HazardTags hazards={forecast.hazards} />}
      {known && !forecast && (
        <Text variant="secondary">{taf ? 'Its TAF forecasts nothing for this time.' : 'It has no TAF.'}</Text>
      )}
      {taf && (
        <>
          <Text
            variant="control"
            tone="muted"
          >{`Issued ${format.time(taf.issuedAt, now)} · ${formatAge(taf.issuedAt, now)}`}</Text>
          <Text variant="raw">{taf.raw}</Text>
        </>
      )}
    </CalloutCard>
  );
}
