// Sets Leaflet up in an element, and reports its rests and taps as the app's map interface asks.
import { Map as LeafletMap, svg } from 'leaflet';
import { worldPoints, wrapLongitude } from '../../core/map/mercator';
import { tappedMarker } from '../../core/map/tappedMarker';
import type { MapProps } from '../../state/services';

const MAX_ZOOM = 14;
/** A map whose centre is dragged past this latitude comes back to it. */
const FURTHEST_LAT = 85;

export function createMap(element: HTMLElement, props: () => MapProps): LeafletMap {
  const { lat, lon, zoom } = props().initialCamera;
  const map = new LeafletMap(element, {
    center: [lat, lon],
    zoom,
    // The world is never narrower than the screen.
    minZoom: Math.max(0, Math.log2(element.clientWidth / worldPoints(0))),
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    zoomControl: false,
    attributionControl: false,
    fadeAnimation: false,
    zoomAnimation: !prefersStillness(),
    inertia: false,
    trackResize: false,
    // The route is drawn this many screens beyond the view, so that a drag does not show its cut ends.
    renderer: svg({ padding: 1 }),
  });

  map.on('moveend', () => {
    const centre = map.getCenter();
    const { x: width, y: height } = map.getSize();
    if (Math.round(Math.abs(centre.lat)) > FURTHEST_LAT)
      map.panTo([Math.sign(centre.lat) * FURTHEST_LAT, centre.lng], { animate: false });
    else if (width > 0 && height > 0)
      props().onRest({ lat: centre.lat, lon: wrapLongitude(centre.lng), zoom: map.getZoom(), width, height });
  });

  map.on('click', ({ latlng }) => {
    const { markers, onMarkerPress, onBackgroundPress } = props();
    const marker = tappedMarker(markers, { lat: latlng.lat, lon: latlng.lng }, map.getZoom());
    if (marker) onMarkerPress(marker.icao);
    else onBackgroundPress();
  });

  // A hidden tab has no size. Leaflet keeps the last one, and so the view is still there on return.
  const sizes = new ResizeObserver(() => {
    if (element.clientWidth > 0 && element.clientHeight > 0) map.invalidateSize();
  });
  sizes.observe(element);
  return map.on('unload', () => sizes.disconnect()).fire('moveend');
}

function prefersStillness(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}
