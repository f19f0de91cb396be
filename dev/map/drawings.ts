// The drawings that the phone's image files are rendered from, as backgrounds. A browser that is offline could not
// fetch those files, and hundreds of markers change style far sooner than they load an image.
import { memoize } from 'es-toolkit';
import { type DivIcon, divIcon, type Marker } from 'leaflet';

const styleNameOf = memoize((svg: string): string => {
  const name = `look-${document.adoptedStyleSheets.length}`;
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(
    `[data-look=${name}] { background-image: url("data:image/svg+xml,${encodeURIComponent(svg)}") }`,
  );
  document.adoptedStyleSheets.push(sheet);
  return name;
});

export const blankIcon = (points: number): DivIcon => divIcon({ className: '', iconSize: [points, points] });

export function draw(pin: Marker, svg: string): HTMLElement {
  const element = pin.getElement()!;
  element.dataset.look = styleNameOf(svg);
  return element;
}
