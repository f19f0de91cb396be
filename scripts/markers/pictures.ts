// Every picture that a map shows, and the module that lists them for the bundler.
import { AIRPORT_TYPES, type AirportType } from '../../core/airports/types';
import { type CategoryColor, NO_DATA_COLOR, SWATCHES } from '../../core/category/swatches';
import { type Appearance, COLORS } from '../../theme/colors';
import { size } from '../../theme/metrics';
import { centredSvg, disc, markerSvg } from '../../ui/map/markerDrawing';

const APPEARANCES = ['light', 'dark'] as const;
const NAMED_COLORS = Object.entries<CategoryColor>({ ...SWATCHES, grey: NO_DATA_COLOR });

/** The ring about the selected airport, and the dot where the user is. Each is one touch target wide. */
const SIGNS: Record<string, (appearance: Appearance) => string> = {
  halo(appearance) {
    const { heading } = COLORS[appearance];
    const ring = `<circle r="17" fill="none" stroke="${heading}" stroke-width="2.5"/>`;
    return disc(size.target / 2, heading, 0.16) + ring;
  },
  user(appearance) {
    const { accent, onAccent } = COLORS[appearance];
    return disc(17, accent, 0.2) + disc(8, onAccent) + disc(5.5, accent);
  },
};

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
  for (const [sign, draw] of Object.entries(SIGNS))
    for (const appearance of APPEARANCES)
      pictures.set(`${sign}_${appearance}`, centredSvg(size.target, draw(appearance)));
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
  const signs = Object.keys(SIGNS).map(
    (sign) =>
      `${sign}: {${APPEARANCES.map((appearance) => `${appearance}: ${asset(`${sign}_${appearance}`)}`)}}`,
  );
  return `// Written by \`npm run markers\`.
    import { NO_DATA_COLOR, SWATCHES } from '../../core/category/swatches';

    /** Solid, then hollow. */
    export const AIRPORT_IMAGES = {${airports}} as const;

    export const SIGN_IMAGES = {${signs}};`;
}
