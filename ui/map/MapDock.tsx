// The bottom of the map: the callout or else a list, over the scrubber.
import type { ReactElement } from 'react';
import type { Controls } from '../../core/map/controls';
import type { Scene } from '../../state/map/useScene';
import { ForecastCallout } from './callout/ForecastCallout';
import { ObservedCallout } from './callout/ObservedCallout';
import { ListPanel } from './ListPanel';
import { RoutePanel } from './RoutePanel';
import { Scrubber } from './Scrubber';
import type { ChangeControls } from './useMapControls';

interface MapDockProps {
  scene: Scene;
  controls: Controls;
  change: ChangeControls;
  /** Without a map, the list fills the screen and stays open. */
  hasMap: boolean;
}

function Reading({
  scene,
  controls: { selected, panel, route },
  change,
  hasMap,
}: MapDockProps): ReactElement | null {
  const { forecastTime } = scene.moment;
  const closePanel = (): void => change({ panel: null });
  if (selected) {
    const props = { site: selected, onClose: () => change({ selected: null }) };
    return forecastTime === null ? (
      <ObservedCallout {...props} />
    ) : (
      <ForecastCallout {...props} time={forecastTime} />
    );
  }
  if (panel === 'route' && route)
    return (
      <RoutePanel
        route={route}
        scene={scene}
        tall={!hasMap}
        onEdit={() => change({ sheet: 'route' })}
        onClose={closePanel}
      />
    );
  return panel && <ListPanel scene={scene} tall={!hasMap} onClose={hasMap ? closePanel : undefined} />;
}

export function MapDock(props: MapDockProps): ReactElement {
  const { scene, controls, change } = props;
  return (
    <>
      <Reading {...props} />
      {controls.step !== null && (
        <Scrubber step={controls.step} now={scene.moment.now} onChange={(step) => change({ step })} />
      )}
    </>
  );
}
