// The one drawing of each mark on the map, as SVG. After changing it, run `npm run markers`.
import type { AirportType } from '../../core/airports/types';
import { NO_DATA_COLOR } from '../../core/category/swatches';
import { MARKER_SIZES, type MarkerLook } from '../../core/map/types';
import { type Appearance, COLORS } from '../../theme/colors';
import { inkOn } from '../../theme/ink';
import { size as sizes } from '../../theme/metrics';

const { card: WHITE, heading: NAVY } = COLORS.light;

/** Each icon fits a circle of this radius about the origin. */
const ICON_RADIUS = 10;
const EDGE_POINTS = 0.5;
const RIM_POINTS = { solid: 1.25, hollow: 0.5 };
const HOLLOW_BAND_POINTS = 2.25;
const NO_DATA_SCALE = 0.8;

export const AIRLINER =
  'M0-9.8C1-9.8 1.4-8.2 1.4-7V-3.2L9 1.8V3.4L1.4 1.2 1.1 5.8 3.5 7.8V9L0 8.1-3.5 9V7.8L-1.1 5.8-1.4 1.2-9 3.4V1.8L-1.4-3.2V-7C-1.4-8.2-1-9.8 0-9.8Z';

const filled = (d: string, turnDeg = 0): string =>
  `<path d="${d}" stroke-width="0.7" transform="rotate(${turnDeg})"/>`;
const stroked = (d: string, width: number): string => `<path d="${d}" fill="none" stroke-width="${width}"/>`;

/** An airliner, a control tower, a light aircraft, and the H and the anchor of aeronautical charts. */
const ICONS: Record<AirportType, string> = {
  large: filled(AIRLINER, 45),
  medium: filled('M-6.2-5.2H6.2L4.4-0.6H-4.4ZM-2 1.4H2L2.7 8.6H-2.7Z') + stroked('M0-5.5V-8.8', 1.7),
  small:
    filled(
      'M0-6.4C1-6.4 1.5-5.4 1.5-3.9L8.8-3.6Q9.9-2.3 8.8-1.2L1.5-0.4 0.7 5.6 3.6 6.1V7.8H-3.6V6.1L-0.7 5.6-1.5-0.4-8.8-1.2Q-9.9-2.3-8.8-3.6L-1.5-3.9C-1.5-5.4-1-6.4 0-6.4Z',
    ) + stroked('M-2.8-7.6H2.8', 1.3),
  heliport: stroked('M-4.2-5.8V5.8M4.2-5.8V5.8M-4.2 0H4.2', 3),
  seaplane: stroked(
    'M0-4.6A2 2 0 1 0 0-8.6 2 2 0 1 0 0-4.6V8.2M-3.4-1.8H3.4M-7.2 2.2C-6.6 6.2-3.6 8.2 0 8.2S6.6 6.2 7.2 2.2',
    2.1,
  ),
};

/** A square picture, `size` points wide, whose origin is its centre. */
export function centredSvg(size: number, shapes: string): string {
  const viewBox = `${-size / 2} ${-size / 2} ${size} ${size}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${shapes}</svg>`;
}

function disc(radius: number, color: string, opacity = 1): string {
  return `<circle r="${radius}" fill="${color}" fill-opacity="${opacity}"/>`;
}

function icon(type: AirportType, radius: number, ink: string): string {
  const paint = `fill="${ink}" stroke="${ink}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<g transform="scale(${radius / ICON_RADIUS})" ${paint}>${ICONS[type]}</g>`;
}

/** A white rim sets the disc off a dark map, and a faint edge sets that rim off a light one. */
export function markerSvg({ type, color, hollow }: MarkerLook): string {
  const size = MARKER_SIZES[type];
  const quiet = color === NO_DATA_COLOR;
  const outer = (size / 2) * (quiet ? NO_DATA_SCALE : 1);
  const rim = quiet ? '' : disc(outer, NAVY, 0.22) + disc(outer - EDGE_POINTS, WHITE);
  const face = outer - EDGE_POINTS - (quiet ? 0 : RIM_POINTS[hollow ? 'hollow' : 'solid']);
  const well = face - HOLLOW_BAND_POINTS * (quiet ? NO_DATA_SCALE : 1);
  const centre = hollow
    ? disc(well, WHITE) + icon(type, well * 0.86, quiet ? COLORS.light.muted : NAVY)
    : icon(type, face * 0.78, quiet ? WHITE : inkOn(color));
  return centredSvg(size, `<g opacity="${quiet ? 0.8 : 1}">${rim}${disc(face, color)}${centre}</g>`);
}

/** The ring about the selected airport, and the dot where the user is. Each is one touch target wide. */
export const SIGNS = ['halo', 'user'] as const;
export type Sign = (typeof SIGNS)[number];

export function signSvg(sign: Sign, appearance: Appearance): string {
  const { heading, accent, onAccent } = COLORS[appearance];
  const ring = `<circle r="17" fill="none" stroke="${heading}" stroke-width="2.5"/>`;
  const shapes = {
    halo: disc(sizes.target / 2, heading, 0.16) + ring,
    user: disc(17, accent, 0.2) + disc(8, onAccent) + disc(5.5, accent),
  };
  return centredSvg(sizes.target, shapes[sign]);
}
