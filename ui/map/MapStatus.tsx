// What to know before trusting the colours: a forecast, a filter, a route, or weather that could not be loaded.
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Controls } from '../../core/map/controls';
import { describeFilter, isActive, NO_FILTER } from '../../core/map/filter';
import { routeName } from '../../core/route/planRoute';
import type { Scene } from '../../state/map/useScene';
import { useTally } from '../../state/map/useTally';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { ReadFailedCard } from '../StateCard';
import { FeedNotice } from '../weather/FeedNotice';
import { StatusChip } from './StatusChip';
import { Tile } from './Tile';
import type { ChangeControls } from './useMapControls';

/** In large text the notice scrolls, or it would push the scrubber and the panels off a small screen. */
const NOTICE_SHARE_OF_SCREEN = 0.2;

function FilterStatus({ scene, onClear }: { scene: Scene; onClear(): void }): ReactElement {
  const tally = useTally(scene);
  return (
    <StatusChip
      icon={tally?.caution ? WarningIcon : FunnelIcon}
      title={describeFilter(scene.filter)}
      detail={tally?.text}
      caution={tally?.caution}
      clearLabel="Clear the filter"
      onClear={onClear}
      testID="filter-status"
    />
  );
}

interface MapStatusProps {
  scene: Scene;
  controls: Controls;
  change: ChangeControls;
}

export function MapStatus({ scene, controls: { selected, panel }, change }: MapStatusProps): ReactElement {
  const format = useFormat();
  const maxHeight = useWindowDimensions().height * NOTICE_SHARE_OF_SCREEN;
  // A list names the forecast's time itself, and whatever is open needs the room more than the route's chip does.
  const forecastTime = panel && !selected ? null : scene.moment.forecastTime;
  const route = panel || selected ? null : scene.route;
  const filtered = isActive(scene.filter);
  return (
    <>
      {(forecastTime !== null || filtered || route) && (
        <View style={styles.chips}>
          {forecastTime !== null && (
            <StatusChip
              icon={ClockIcon}
              title="Forecast"
              detail={format.time(forecastTime, scene.moment.now)}
              caution
              clearLabel="Back to the present weather"
              onClear={() => change({ step: null })}
              testID="forecast-status"
            />
          )}
          {filtered && <FilterStatus scene={scene} onClear={() => change({ filter: NO_FILTER })} />}
          {route && (
            <StatusChip
              icon={PathIcon}
              title={routeName(route)}
              clearLabel="Clear the route"
              onClear={() => change({ route: null, panel: null })}
              testID="route-status"
            />
          )}
        </View>
      )}
      {(scene.feed.offline || scene.feed.failure) && (
        <Tile style={[styles.notice, { maxHeight }]}>
          <ScrollView alwaysBounceVertical={false} persistentScrollbar>
            <FeedNotice feed={scene.feed} />
          </ScrollView>
        </Tile>
      )}
      {scene.retryAirports && <ReadFailedCard what="the airport list" onRetry={scene.retryAirports} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, pointerEvents: 'box-none' },
  notice: { overflow: 'hidden' },
});
