// Rectangles on the projected world, which wraps at the date line.
import type { Position } from '../geo/greatCircle';
import { mercatorX, mercatorY, worldPoints } from './mercator';
import type { Viewport } from './types';

/** In world units. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** In world units. Its sides may lie beyond the world's, and a width of 1 takes in every longitude. */
export interface Area {
  west: number;
  east: number;
  north: number;
  south: number;
}

export const project = ({ lat, lon }: Position): WorldPoint => ({ x: mercatorX(lon), y: mercatorY(lat) });

export function widened({ west, east, north, south }: Area, margin: number): Area {
  return { west: west - margin, east: east + margin, north: north - margin, south: south + margin };
}

export function areaOf(viewport: Viewport, marginPoints = 0): Area {
  const { x, y } = project(viewport);
  const points = worldPoints(viewport.zoom);
  const across = (viewport.width / 2 + marginPoints) / points;
  const down = (viewport.height / 2 + marginPoints) / points;
  return { west: x - across, east: x + across, north: y - down, south: y + down };
}

/** Moves each side outward to a multiple of `step`, so that views a small pan apart share one area. */
export function snapped({ west, east, north, south }: Area, step: number): Area {
  const down = (value: number): number => Math.floor(value / step) * step;
  const up = (value: number): number => Math.ceil(value / step) * step;
  return { west: down(west), east: up(east), north: down(north), south: up(south) };
}

export function within<Point extends WorldPoint>(area: Area, points: readonly Point[]): Point[] {
  const { north, south } = area;
  const west = area.west - Math.floor(area.west);
  const east = west + (area.east - area.west);
  return points.filter(({ x, y }) => y >= north && y <= south && (x < west ? x + 1 : x) <= east);
}
