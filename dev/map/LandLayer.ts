// Land and sea, painted tile by tile. Leaflet repeats tiles across the date line and drops those out of view.
import { type Coords, GridLayer } from 'leaflet';
import { worldPoints } from '../../core/map/mercator';
import type { MapColors } from '../../theme/mapColors';
import type { Outline, Outlines } from './outlines';

const TILE_POINTS = 256;
/** Each tile laps over its neighbours, or hairlines would show between them at a fractional zoom. */
const PAINTED_POINTS = TILE_POINTS + 2;
const FINEST_DETAIL_POINTS = 1;

function trace(outlines: readonly Outline[], tile: Coords): Path2D {
  const path = new Path2D();
  const scale = worldPoints(tile.z);
  const span = PAINTED_POINTS / scale;
  const top = (tile.y * TILE_POINTS) / scale;
  for (const worldCopy of [-1, 0, 1]) {
    const left = (tile.x * TILE_POINTS) / scale + worldCopy;
    for (const outline of outlines) {
      if (outline.right < left || outline.left > left + span) continue;
      if (outline.bottom < top || outline.top > top + span) continue;
      const { points } = outline;
      let lastX = Infinity;
      let lastY = Infinity;
      for (let index = 0; index < points.length; index += 2) {
        const x = (points[index]! - left) * scale;
        const y = (points[index + 1]! - top) * scale;
        const tooFine = Math.abs(x - lastX) + Math.abs(y - lastY) < FINEST_DETAIL_POINTS;
        if (tooFine && index < points.length - 2) continue;
        if (index === 0) path.moveTo(x, y);
        else path.lineTo(x, y);
        lastX = x;
        lastY = y;
      }
    }
  }
  return path;
}

export class LandLayer extends GridLayer {
  constructor(
    private readonly outlines: Outlines,
    private readonly colors: MapColors,
  ) {
    super({ tileSize: TILE_POINTS, updateWhenIdle: false, updateInterval: 50, keepBuffer: 1 });
  }

  protected override createTile(tile: Coords): HTMLElement {
    const { outlines, colors } = this;
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = Math.round(PAINTED_POINTS * devicePixelRatio);
    canvas.style.width = `${PAINTED_POINTS}px`;

    const pen = canvas.getContext('2d', { alpha: false })!;
    pen.scale(canvas.width / PAINTED_POINTS, canvas.height / PAINTED_POINTS);
    pen.fillStyle = colors.sea;
    pen.fillRect(0, 0, PAINTED_POINTS, PAINTED_POINTS);
    const coasts = trace(outlines.coasts, tile);
    pen.fillStyle = colors.land;
    pen.fill(coasts);
    // A line of one pixel takes the canvas's quick path.
    pen.lineWidth = PAINTED_POINTS / canvas.width;
    pen.strokeStyle = colors.coast;
    pen.stroke(coasts);
    pen.strokeStyle = colors.border;
    pen.stroke(trace(outlines.borders, tile));

    // Leaflet sets the size of what it is given, so the larger canvas needs a holder.
    const holder = document.createElement('div');
    holder.append(canvas);
    return holder;
  }
}
