// What to know before trusting the colours: a forecast, a filter, a route, or weather that could not be loaded.
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeFilter, isActive, NO_FILTER } from '../../core/map/filter';
import { routeName } from '../../core/route/planRoute';
import type { Scene } from '../../state/map/useScene';
import { useTally } from '../../state/map/useTally';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { ReadFailedCard } from '../StateCard';
import { FeedNotice } from '../weather/FeedNotice';
import { StatusChip } from './StatusChip';
import type { ChangeControls } from './useMapControls';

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
  /** A panel or the callout is open, and needs the room more than the route's chip does. */
  docked: boolean;
  change: ChangeControls;
}

export function MapStatus({ scene, docked, change }: MapStatusProps): ReactElement {
  const format = useFormat();
  const { forecastTime, now } = scene.moment;
  const route = docked ? null : scene.route;
  const filtered = isActive(scene.filter);
  return (
    <>
      {(forecastTime !== null || filtered || route) && (
        <View style={styles.chips}>
          {forecastTime !== null && (
            <StatusChip
              icon={ClockIcon}
              title="Forecast"
              detail={format.time(forecastTime, now)}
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
      <FeedNotice feed={scene.feed} />
      {scene.retryAirports && <ReadFailedCard what="the airport list" onRetry={scene.retryAirports} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, pointerEvents: 'box-none' },
});
