// Land and sea, painted tile by tile. Leaflet repeats tiles across the date line and drops those out of view.
import { type Coords, GridLayer } from 'leaflet';
import { worldPoints } from '../../core/map/mercator';
import type { MapColors } from '../../theme/mapColors';
import type { Outline, Outlines } from './outlines';

const TILE_POINTS = 256;
/** Each tile laps over its neighbours, or hairlines would show between them at a fractional zoom. */
const PAINTED_POINTS = TILE_POINTS + 2;
const FINEST_DETAIL_POINTS = 1;

/** A bit for each side of the tile that a point lies beyond. */
function sidesBeyond(x: number, y: number): number {
  return (x < 0 ? 1 : x > PAINTED_POINTS ? 2 : 0) | (y < 0 ? 4 : y > PAINTED_POINTS ? 8 : 0);
}

/** A continent has 10,000 points. This leaves out those too close to tell apart, and runs that are off the tile. */
function addOutline(path: Path2D, points: Float64Array, left: number, top: number, scale: number): void {
  let x = (points[0]! - left) * scale;
  let y = (points[1]! - top) * scale;
  let [penX, penY] = [x, y];
  path.moveTo(x, y);
  for (let index = 2; index < points.length; index += 2) {
    const nextX = (points[index]! - left) * scale;
    const nextY = (points[index + 1]! - top) * scale;
    const offTile = sidesBeyond(penX, penY) & sidesBeyond(x, y) & sidesBeyond(nextX, nextY);
    if (!offTile && Math.abs(x - penX) + Math.abs(y - penY) >= FINEST_DETAIL_POINTS) {
      path.lineTo(x, y);
      penX = x;
      penY = y;
    }
    x = nextX;
    y = nextY;
  }
  path.lineTo(x, y);
}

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
      addOutline(path, outline.points, left, top, scale);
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
    // In a world view, Antarctica runs on to the foot of the screen.
    if (tile.y === 2 ** tile.z - 1)
      Object.assign(canvas.style, { paddingBottom: '100vh', background: colors.land });

    const pen = canvas.getContext('2d', { alpha: false })!;
    pen.scale(canvas.width / PAINTED_POINTS, canvas.height / PAINTED_POINTS);
    pen.fillStyle = colors.sea;
    pen.fillRect(0, 0, PAINTED_POINTS, PAINTED_POINTS);
    pen.fillStyle = colors.land;
    pen.fill(trace(outlines.coasts, tile));
    // A line of one pixel takes the canvas's quick path.
    pen.lineWidth = PAINTED_POINTS / canvas.width;
    pen.strokeStyle = colors.border;
    pen.stroke(trace(outlines.borders, tile));

    // Leaflet sets the size of what it is given, so the larger canvas needs a holder.
    const holder = document.createElement('div');
    holder.append(canvas);
    return holder;
  }
}
