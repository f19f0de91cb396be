// The map tab: the map itself, a row of tools over its top, and one panel over its bottom.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LOCAL_ZOOM } from '../../core/map/camera';
import { linkedCamera } from '../../core/map/link';
import { useDeviceLocation } from '../../state/location/useDeviceLocation';
import { useMapCamera } from '../../state/map/useMapCamera';
import { useFollowLink, useMapLink } from '../../state/map/useMapLink';
import { useScene } from '../../state/map/useScene';
import { space, themedStyles } from '../../theme';
import { selectionTick } from '../haptics';
import { FilterSheet } from './FilterSheet';
import { LegendSheet } from './LegendSheet';
import { LegendTile } from './LegendTile';
import { LoadingTile } from './LoadingTile';
import { LocateButton } from './LocateButton';
import { MapDock } from './MapDock';
import { MapStatus } from './MapStatus';
import { NoMapNotice } from './NoMapNotice';
import { RouteSheet } from './RouteSheet';
import { Toolbar } from './Toolbar';
import { useFraming } from './useFraming';
import { useMapControls } from './useMapControls';
import { useMapLayout } from './useMapLayout';
import { useSettledStep } from './useSettledStep';

const NO_LINE: never[] = [];
const FORECAST_BORDER_POINTS = 4;

export function MapScreen(): ReactElement {
  const styles = useStyles();
  const { frame, sides, topEdge, bottomEdge, measure } = useMapLayout();
  const link = useMapLink();
  const device = useDeviceLocation({ ask: false });
  const { MapView, handle, initialCamera, viewport, onRest, moveTo, heading } = useMapCamera(
    link,
    device.position,
    frame,
  );
  const [controls, change] = useMapControls(MapView ? null : 'list');
  const { filter, route, selected, step, panel, sheet } = controls;
  const scene = useScene({ viewport, filter, route, selected, step: useSettledStep(step ?? 0) });

  useFraming({ frame, viewport, route, selected, panel, heading, moveTo });
  useFollowLink(link, (followed, airport) => {
    const camera = linkedCamera(followed, heading());
    if (camera) moveTo(camera);
    change({ selected: airport, panel: null, sheet: null });
  });

  const select = (icao: string): void => {
    selectionTick();
    change({ selected: scene.drawn.find((site) => site.icao === icao) ?? null });
  };
  const closeSheet = (): void => change({ sheet: null });

  return (
    <View style={styles.screen} onLayout={measure.screen}>
      <View style={[styles.chrome, sides, { top: topEdge, bottom: bottomEdge }]}>
        <View style={styles.stack} onLayout={measure.top}>
          <View style={styles.toolRow}>
            <LegendTile onPress={() => change({ sheet: 'legend' })} />
            <Toolbar controls={controls} change={change} />
          </View>
          <MapStatus scene={scene} controls={controls} change={change} />
          {!MapView && viewport && <NoMapNotice camera={viewport} onMove={moveTo} />}
        </View>
        <View style={styles.room}>
          {scene.coloring && <LoadingTile />}
          {device.granted && !selected && !panel && (
            <LocateButton device={device} onFound={(at) => moveTo({ ...at, zoom: LOCAL_ZOOM })} />
          )}
        </View>
        <View style={[styles.stack, styles.dock]} onLayout={measure.dock}>
          <MapDock scene={scene} controls={controls} change={change} hasMap={MapView !== null} />
        </View>
      </View>

      {/* After the controls, so that a screen reader meets them before hundreds of markers. */}
      <View style={styles.map}>
        {MapView && initialCamera && (
          <MapView
            ref={handle}
            initialCamera={initialCamera}
            markers={scene.markers}
            route={route?.line ?? NO_LINE}
            userPosition={device.position}
            bottomInset={frame.bottom}
            onRest={onRest}
            onMarkerPress={select}
            onBackgroundPress={() => change({ selected: null })}
          />
        )}
      </View>
      {scene.step > 0 && <View style={styles.forecastBorder} />}

      <LegendSheet visible={sheet === 'legend'} onClose={closeSheet} />
      <FilterSheet
        visible={sheet === 'filter'}
        filter={filter}
        onChange={(next) => change({ filter: next })}
        onClose={closeSheet}
      />
      <RouteSheet
        visible={sheet === 'route'}
        hasRoute={route !== null}
        onRoute={(next) => change({ route: next, panel: next && 'route', sheet: null, selected: null })}
        onClose={closeSheet}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  map: { flex: 1 },
  chrome: { position: 'absolute', zIndex: 1, gap: space.xs, pointerEvents: 'box-none' },
  stack: { gap: space.sm, pointerEvents: 'box-none' },
  toolRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  room: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  dock: { flexShrink: 1 },
  forecastBorder: {
    position: 'absolute',
    inset: 0,
    borderWidth: FORECAST_BORDER_POINTS,
    borderColor: colors.star,
    pointerEvents: 'none',
  },
}));
