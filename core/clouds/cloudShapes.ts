// The outlines of a layer's clouds, which fill as much of the view's width as the layer may fill of the sky.
import { maxBy, range } from 'es-toolkit';
import type { CloudCover } from '../reports/types';

export interface Extent {
  left: number;
  right: number;
}

export const CLOUD_HEIGHT_PT = 28;

/** Where clouds begin and end, in eighths. Each cover is drawn at the top of its range. */
const OKTAS: Record<CloudCover, [number, number][]> = {
  FEW: [
    [1.6, 2.8],
    [5.4, 6.2],
  ],
  SCT: [
    [0.3, 1.4],
    [2.4, 4],
    [5.9, 7.2],
  ],
  BKN: [
    [0, 1.9],
    [2.4, 4.6],
    [5.1, 8],
  ],
  OVC: [[0, 8]],
  VV: [[0, 8]],
};
const BILLOW_PT = 24;
/** How far a cloud's rounded end reaches beyond its base. */
const BULGE_PT = 3;

/** `mirrored` keeps neighbouring layers from lining up. An unknown cover may fill the sky. */
export function cloudExtents(cover: CloudCover | null, { left, right }: Extent, mirrored: boolean): Extent[] {
  const okta = (right - left) / 8;
  return OKTAS[cover ?? 'OVC'].map(([from, to]) =>
    mirrored
      ? { left: right - to * okta, right: right - from * okta }
      : { left: left + from * okta, right: left + to * okta },
  );
}

export function middleOfWidest(clouds: Extent[]): number {
  const widest = maxBy(clouds, ({ left, right }) => right - left);
  return widest ? (widest.left + widest.right) / 2 : 0;
}

/** An SVG path with a flat base on `baseY` and billows of uneven size above it. */
export function cloudPath(cloud: Extent, baseY: number): string {
  const left = cloud.left + BULGE_PT;
  const width = cloud.right - BULGE_PT - left;
  const billows = Math.max(1, Math.round(width / BILLOW_PT));
  const dips = range(billows + 1).map((index) => {
    const atEnd = index === 0 || index === billows;
    const x = left + 2 + ((width - 4) * index) / billows;
    const unevenness = Math.sin(index * 2.1 + left);
    return atEnd
      ? { x, y: baseY - 11 - unevenness }
      : { x: x + 4 * unevenness, y: baseY - 17 - 2.5 * Math.cos(index * 1.3) };
  });
  let from = { x: left, y: baseY };
  const arcs = [...dips, { x: left + width, y: baseY }].map((to) => {
    const radius = (0.54 * Math.hypot(to.x - from.x, to.y - from.y)).toFixed(1);
    from = to;
    return `A${radius} ${radius} 0 0 1 ${to.x.toFixed(1)} ${to.y.toFixed(1)}`;
  });
  return `M${left} ${baseY}${arcs.join('')}Z`;
}
