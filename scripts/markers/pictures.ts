// Every picture that a phone's map shows, and the module that lists them for the bundler.
import { AIRPORT_TYPES, type AirportType } from '../../core/airports/types';
import { type CategoryColor, NO_DATA_COLOR, SWATCHES } from '../../core/category/swatches';
import { markerSvg, SIGNS, signSvg } from '../../ui/map/markerDrawing';

const APPEARANCES = ['light', 'dark'] as const;
const NAMED_COLORS = Object.entries<CategoryColor>({ ...SWATCHES, grey: NO_DATA_COLOR });

// Android strips hyphens from resource names.
const airportName = (type: AirportType, swatch: string, hollow: boolean): string =>
  `${type}_${swatch}${hollow ? '_hollow' : ''}`;

/** SVG text by file name, without scale or extension. */
export function markerPictures(): Map<string, string> {
  const pictures = new Map<string, string>();
  for (const [swatch, color] of NAMED_COLORS)
    for (const type of AIRPORT_TYPES)
      for (const hollow of [false, true])
        pictures.set(airportName(type, swatch, hollow), markerSvg({ type, color, hollow }));
  for (const sign of SIGNS)
    for (const appearance of APPEARANCES) pictures.set(`${sign}_${appearance}`, signSvg(sign, appearance));
  return pictures;
}

export function indexSource(): string {
  const asset = (name: string): string => `require('./${name}.png')`;
  const airports = NAMED_COLORS.map(([swatch]) => {
    const key = swatch in SWATCHES ? `SWATCHES.${swatch}` : 'NO_DATA_COLOR';
    const pairs = AIRPORT_TYPES.map(
      (type) => `${type}: [${[false, true].map((hollow) => asset(airportName(type, swatch, hollow)))}]`,
    );
    return `[${key}]: {${pairs}}`;
  });
  const signs = SIGNS.map(
    (sign) =>
      `${sign}: {${APPEARANCES.map((appearance) => `${appearance}: ${asset(`${sign}_${appearance}`)}`)}}`,
  );
  return `// Written by \`npm run markers\`.
    import { NO_DATA_COLOR, SWATCHES } from '../../core/category/swatches';

    /** Solid, then hollow. */
    export const AIRPORT_IMAGES = {${airports}} as const;

    export const SIGN_IMAGES = {${signs}};`;
}
