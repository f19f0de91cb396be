// The airports in view, worst weather first.
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { isActive } from '../../core/map/filter';
import { listView } from '../../core/map/inView';
import { describeLimits } from '../../core/map/outlook';
import { counted } from '../../core/map/tally';
import type { Scene } from '../../state/map/useScene';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { Text } from '../Text';
import { Panel, type PanelFrame } from './Panel';
import { SiteRow } from './SiteRow';

function extent({ coverage, view, filter, lacksSmallForecasts }: Scene, count: number): string {
  if (coverage === 'failed') return 'The weather is not loaded in full';
  if (coverage === 'loading' && count === 0) return 'Checking the weather…';
  return `${counted(count, isActive(filter) ? 'matching airport' : 'airport')} ${view?.plan.moreOnZoom || lacksSmallForecasts ? 'at this zoom' : 'in view'}`;
}

/** What the list leaves out, and how to see it. */
function footnote({ coverage, view, filter, lacksSmallForecasts }: Scene, empty: boolean): string {
  if (coverage === 'failed')
    return empty ? 'An empty list does not mean good weather.' : 'There may be worse weather than is listed.';
  if (coverage === 'loading' && empty) return '';
  if (view?.plan.moreOnZoom)
    return 'More airports join as you zoom in. “Only IFR/LIFR” in the filter looks at all of them.';
  if (lacksSmallForecasts) return 'Zoom in for the forecasts of small airports.';
  if (!empty) return '';
  return isActive(filter)
    ? 'Nothing in view matches. Zoom out, or clear the filter.'
    : 'No airports here. Zoom out, or move the map.';
}

export function ListPanel({ scene, ...frame }: PanelFrame & { scene: Scene }): ReactElement {
  const { view, weather, moment } = scene;
  const format = useFormat();
  const sites = useMemo(() => (view ? listView(view) : []), [view]);
  const note = footnote(scene, sites.length === 0);
  return (
    <Panel
      {...frame}
      testID="map-list-panel"
      title={
        moment.forecastTime === null
          ? 'Worst weather first'
          : `Forecast for ${format.clock(moment.forecastTime)}`
      }
      subtitle={extent(scene, sites.length)}
      items={sites}
      renderItem={({ item }) => {
        const outlook = weather.outlookOf(item.icao);
        return <SiteRow site={item} outlook={outlook} note={describeLimits(outlook, format)} />;
      }}
      below={
        note ? (
          <Text variant="secondary" style={styles.note}>
            {note}
          </Text>
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ note: { padding: space.lg } });
