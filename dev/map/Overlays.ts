// What Leaflet draws over the land: markers, the route and the user, each on the copy of the world in view.
import { layerGroup, type Map as LeafletMap, Marker, polyline } from 'leaflet';
import type { Position } from '../../core/geo/greatCircle';
import { longitudeNear } from '../../core/map/mercator';
import { type MapMarker, MARKER_SIZES } from '../../core/map/types';
import { type Appearance, size } from '../../theme';
import { MAP_COLORS, ROUTE_WIDTH_POINTS } from '../../theme/mapColors';
import { markerSvg, type Sign, signSvg } from '../../ui/map/markerDrawing';
import { markerLevel, SIGN_LEVEL } from '../../ui/map/markerImages';
import { blankIcon, draw } from './drawings';

/** Leaflet adds a marker's height on screen to its z-index, so levels must be further apart than that. */
const Z_PER_LEVEL = 100_000;

export class Overlays {
  private readonly pins = layerGroup();
  private readonly airports = new Map<string, { marker: MapMarker; pin: Marker }>();
  private readonly routeLine = polyline([], { weight: ROUTE_WIDTH_POINTS, interactive: false });
  private route: readonly Position[] = [];

  constructor(
    private readonly map: LeafletMap,
    private readonly onPress: (icao: string) => void,
  ) {
    map.addLayer(this.pins).addLayer(this.routeLine);
    map.on('move', () => this.keepPinsInView());
    map.on('moveend', () => this.drawRoute());
  }

  showMarkers(markers: readonly MapMarker[]): void {
    const wanted = new Set(markers.map(({ icao }) => icao));
    for (const [icao, { pin }] of this.airports) {
      if (wanted.has(icao)) continue;
      this.pins.removeLayer(pin);
      this.airports.delete(icao);
    }
    for (const marker of markers) {
      const shown = this.airports.get(marker.icao);
      if (shown?.marker === marker) continue;
      const pin = shown?.pin ?? this.addAirport(marker);
      const element = draw(pin, markerSvg(marker));
      if (marker.selected !== shown?.marker.selected) pin.setZIndexOffset(markerLevel(marker) * Z_PER_LEVEL);
      element.dataset.testid = `marker-${marker.icao}`;
      element.setAttribute('aria-label', marker.label);
      element.setAttribute('aria-pressed', String(marker.selected));
      this.airports.set(marker.icao, { marker, pin });
    }
  }

  /** Returns the function that takes the sign away again. */
  showSign(sign: Sign, position: Position, appearance: Appearance): () => void {
    const pin = new Marker(this.inView(position), {
      icon: blankIcon(size.target),
      zIndexOffset: SIGN_LEVEL * Z_PER_LEVEL,
      interactive: false,
      keyboard: false,
    });
    draw(pin.addTo(this.pins), signSvg(sign, appearance));
    return () => void this.pins.removeLayer(pin);
  }

  showRoute(route: readonly Position[], appearance: Appearance): void {
    this.route = route;
    this.routeLine.setStyle({ color: MAP_COLORS[appearance].route });
    this.drawRoute();
  }

  private addAirport(marker: MapMarker): Marker {
    return new Marker(this.inView(marker), {
      icon: blankIcon(MARKER_SIZES[marker.type]),
      autoPanOnFocus: false,
    })
      .on('click', () => this.onPress(marker.icao))
      .on('keypress', ({ originalEvent: { key } }) => {
        if (key === 'Enter' || key === ' ') this.onPress(marker.icao);
      })
      .addTo(this.pins);
  }

  private inView({ lat, lon }: Position): [number, number] {
    return [lat, longitudeNear(lon, this.map.getCenter().lng)];
  }

  private keepPinsInView(): void {
    const centreLon = this.map.getCenter().lng;
    for (const pin of this.pins.getLayers() as Marker[]) {
      const { lat, lng } = pin.getLatLng();
      const lon = longitudeNear(lng, centreLon);
      if (lon !== lng) pin.setLatLng([lat, lon]);
    }
  }

  /** Drawn on three copies of the world, as a long route can leave one side of the view and enter the other. */
  private drawRoute(): void {
    const lines = [-360, 0, 360].map((shift) => {
      let lng = this.map.getCenter().lng + shift;
      return this.route.map(({ lat, lon }) => ({ lat, lng: (lng = longitudeNear(lon, lng)) }));
    });
    this.routeLine.setLatLngs(this.route.length > 0 ? lines : []);
  }
}
