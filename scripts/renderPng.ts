// Turns an SVG drawing into a small PNG file.
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

const COLOR_TYPES = { rgb: 2, rgba: 6 } as const;

export function renderPng(svg: string, { scale = 1, alpha = true } = {}): Buffer {
  const options = { fitTo: { mode: 'zoom', value: scale }, font: { loadSystemFonts: false } } as const;
  const image = PNG.sync.read(new Resvg(svg, options).render().asPng());
  // Flat colours pack best unfiltered, and with zlib's matching rather than pngjs's run lengths.
  return PNG.sync.write(image, {
    colorType: COLOR_TYPES[alpha ? 'rgba' : 'rgb'],
    filterType: 0,
    deflateStrategy: 1,
  });
}
