// Renders the app's icons and splash images into assets/brand.
import { writeFileSync } from 'node:fs';
import { FLIGHT_CATEGORIES, STANDARD_RULES } from '../../core/category/rules';
import { COLORS } from '../../theme/colors';
import { centredSvg } from '../../ui/map/markerDrawing';
import { renderPng } from '../renderPng';
import { mark, MARK_DIAMETER } from './mark';

const ICON_PIXELS = 1024;
const FAVICON_PIXELS = 96;
/** Widths of the picture, in the mark's units. */
const ICON_WIDTH = 96;
/** Android may crop an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_WIDTH = 140;

const { page: NAVY, heading: WHITE } = COLORS.dark;
const HORIZON = '#124468';
/** The standard category colours, brightened to hold their own beside a white cloud. */
const NIGHT_BANDS = ['#2FBF62', '#4C86FF', '#F0443C', '#E040CB'];

const night = mark(WHITE, NIGHT_BANDS);
const day = mark(
  COLORS.light.heading,
  FLIGHT_CATEGORIES.map((category) => STANDARD_RULES[category].color),
);
const plain = mark(
  WHITE,
  NIGHT_BANDS.map(() => WHITE),
);

function sky(width: number, cornerRadius = 0): string {
  return `
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${NAVY}"/><stop offset="1" stop-color="${HORIZON}"/></linearGradient>
    <rect x="${-width / 2}" y="${-width / 2}" width="${width}" height="${width}" rx="${cornerRadius}" fill="url(#sky)"/>`;
}

function write(
  name: string,
  width: number,
  shapes: string,
  { pixels = ICON_PIXELS, alpha = true } = {},
): void {
  const png = renderPng(centredSvg(width, shapes), { scale: pixels / width, alpha });
  writeFileSync(`assets/brand/${name}.png`, png);
}

// The App Store refuses an icon that has an alpha channel.
write('icon', ICON_WIDTH, sky(ICON_WIDTH) + night, { alpha: false });
write('adaptive-background', ADAPTIVE_WIDTH, sky(ADAPTIVE_WIDTH), { alpha: false });
write('adaptive-foreground', ADAPTIVE_WIDTH, night);
write('adaptive-monochrome', ADAPTIVE_WIDTH, plain);
write('splash-light', MARK_DIAMETER, day);
write('splash-dark', MARK_DIAMETER, night);
write('favicon', MARK_DIAMETER, sky(MARK_DIAMETER, 16) + night, { pixels: FAVICON_PIXELS });
