// Ceilo's mark: a ceilometer's beam, rising past the four flight categories to the base of a cloud.
import { AIRLINER } from '../../ui/map/markerDrawing';

/** The mark is drawn about the origin, and fits a circle this wide. */
export const MARK_DIAMETER = 80;

const CLOUD =
  'M-21 4A11.5 11.5 0 0 1-20.5-19 16.5 16.5 0 0 1 10-23.5 11 11 0 0 1 23.5-15.8 10 10 0 0 1 22 4Z';
const BEAM_X = -18;
/** Each band is lower than the last, like its ceiling, and shorter, like its visibility. */
const BANDS = { x: -9, y: 10, length: 30, pitch: 6.8, shortening: 7.5 };

/** `bandColors` runs from VFR down to LIFR. */
export function mark(ink: string, bandColors: readonly string[]): string {
  const bands = bandColors.map((color, index) => {
    const d = `M${BANDS.x} ${BANDS.y + index * BANDS.pitch}h${BANDS.length - index * BANDS.shortening}`;
    return `<path d="${d}" stroke="${color}" stroke-width="4" stroke-linecap="round"/>`;
  });
  const groundY = BANDS.y + (bands.length - 1) * BANDS.pitch;
  return `
    <mask id="aircraft">
      <circle r="${MARK_DIAMETER / 2}" fill="white"/>
      <path d="${AIRLINER}" transform="translate(-1.5 -12) rotate(60) scale(1.15)" stroke="black" stroke-width="0.5" stroke-linejoin="round"/>
    </mask>
    <path d="${CLOUD}" fill="${ink}" mask="url(#aircraft)"/>
    <path d="M${BEAM_X} 0V${groundY}" stroke="${ink}" stroke-width="2.2"/>
    <circle cx="${BEAM_X}" cy="${groundY}" r="3.4" fill="${ink}"/>
    ${bands.join('')}`;
}
