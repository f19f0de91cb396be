// Written by `npm run markers`.
import { NO_DATA_COLOR, SWATCHES } from '../../core/category/swatches';

/** Solid, then hollow. */
export const AIRPORT_IMAGES = {
  [SWATCHES.green]: {
    large: [require('./large_green.png'), require('./large_green_hollow.png')],
    medium: [require('./medium_green.png'), require('./medium_green_hollow.png')],
    small: [require('./small_green.png'), require('./small_green_hollow.png')],
    heliport: [require('./heliport_green.png'), require('./heliport_green_hollow.png')],
    seaplane: [require('./seaplane_green.png'), require('./seaplane_green_hollow.png')],
  },
  [SWATCHES.lime]: {
    large: [require('./large_lime.png'), require('./large_lime_hollow.png')],
    medium: [require('./medium_lime.png'), require('./medium_lime_hollow.png')],
    small: [require('./small_lime.png'), require('./small_lime_hollow.png')],
    heliport: [require('./heliport_lime.png'), require('./heliport_lime_hollow.png')],
    seaplane: [require('./seaplane_lime.png'), require('./seaplane_lime_hollow.png')],
  },
  [SWATCHES.teal]: {
    large: [require('./large_teal.png'), require('./large_teal_hollow.png')],
    medium: [require('./medium_teal.png'), require('./medium_teal_hollow.png')],
    small: [require('./small_teal.png'), require('./small_teal_hollow.png')],
    heliport: [require('./heliport_teal.png'), require('./heliport_teal_hollow.png')],
    seaplane: [require('./seaplane_teal.png'), require('./seaplane_teal_hollow.png')],
  },
  [SWATCHES.sky]: {
    large: [require('./large_sky.png'), require('./large_sky_hollow.png')],
    medium: [require('./medium_sky.png'), require('./medium_sky_hollow.png')],
    small: [require('./small_sky.png'), require('./small_sky_hollow.png')],
    heliport: [require('./heliport_sky.png'), require('./heliport_sky_hollow.png')],
    seaplane: [require('./seaplane_sky.png'), require('./seaplane_sky_hollow.png')],
  },
  [SWATCHES.blue]: {
    large: [require('./large_blue.png'), require('./large_blue_hollow.png')],
    medium: [require('./medium_blue.png'), require('./medium_blue_hollow.png')],
    small: [require('./small_blue.png'), require('./small_blue_hollow.png')],
    heliport: [require('./heliport_blue.png'), require('./heliport_blue_hollow.png')],
    seaplane: [require('./seaplane_blue.png'), require('./seaplane_blue_hollow.png')],
  },
  [SWATCHES.violet]: {
    large: [require('./large_violet.png'), require('./large_violet_hollow.png')],
    medium: [require('./medium_violet.png'), require('./medium_violet_hollow.png')],
    small: [require('./small_violet.png'), require('./small_violet_hollow.png')],
    heliport: [require('./heliport_violet.png'), require('./heliport_violet_hollow.png')],
    seaplane: [require('./seaplane_violet.png'), require('./seaplane_violet_hollow.png')],
  },
  [SWATCHES.magenta]: {
    large: [require('./large_magenta.png'), require('./large_magenta_hollow.png')],
    medium: [require('./medium_magenta.png'), require('./medium_magenta_hollow.png')],
    small: [require('./small_magenta.png'), require('./small_magenta_hollow.png')],
    heliport: [require('./heliport_magenta.png'), require('./heliport_magenta_hollow.png')],
    seaplane: [require('./seaplane_magenta.png'), require('./seaplane_magenta_hollow.png')],
  },
  [SWATCHES.pink]: {
    large: [require('./large_pink.png'), require('./large_pink_hollow.png')],
    medium: [require('./medium_pink.png'), require('./medium_pink_hollow.png')],
    small: [require('./small_pink.png'), require('./small_pink_hollow.png')],
    heliport: [require('./heliport_pink.png'), require('./heliport_pink_hollow.png')],
    seaplane: [require('./seaplane_pink.png'), require('./seaplane_pink_hollow.png')],
  },
  [SWATCHES.red]: {
    large: [require('./large_red.png'), require('./large_red_hollow.png')],
    medium: [require('./medium_red.png'), require('./medium_red_hollow.png')],
    small: [require('./small_red.png'), require('./small_red_hollow.png')],
    heliport: [require('./heliport_red.png'), require('./heliport_red_hollow.png')],
    seaplane: [require('./seaplane_red.png'), require('./seaplane_red_hollow.png')],
  },
  [SWATCHES.orange]: {
    large: [require('./large_orange.png'), require('./large_orange_hollow.png')],
    medium: [require('./medium_orange.png'), require('./medium_orange_hollow.png')],
    small: [require('./small_orange.png'), require('./small_orange_hollow.png')],
    heliport: [require('./heliport_orange.png'), require('./heliport_orange_hollow.png')],
    seaplane: [require('./seaplane_orange.png'), require('./seaplane_orange_hollow.png')],
  },
  [SWATCHES.yellow]: {
    large: [require('./large_yellow.png'), require('./large_yellow_hollow.png')],
    medium: [require('./medium_yellow.png'), require('./medium_yellow_hollow.png')],
    small: [require('./small_yellow.png'), require('./small_yellow_hollow.png')],
    heliport: [require('./heliport_yellow.png'), require('./heliport_yellow_hollow.png')],
    seaplane: [require('./seaplane_yellow.png'), require('./seaplane_yellow_hollow.png')],
  },
  [SWATCHES.brown]: {
    large: [require('./large_brown.png'), require('./large_brown_hollow.png')],
    medium: [require('./medium_brown.png'), require('./medium_brown_hollow.png')],
    small: [require('./small_brown.png'), require('./small_brown_hollow.png')],
    heliport: [require('./heliport_brown.png'), require('./heliport_brown_hollow.png')],
    seaplane: [require('./seaplane_brown.png'), require('./seaplane_brown_hollow.png')],
  },
  [NO_DATA_COLOR]: {
    large: [require('./large_grey.png'), require('./large_grey_hollow.png')],
    medium: [require('./medium_grey.png'), require('./medium_grey_hollow.png')],
    small: [require('./small_grey.png'), require('./small_grey_hollow.png')],
    heliport: [require('./heliport_grey.png'), require('./heliport_grey_hollow.png')],
    seaplane: [require('./seaplane_grey.png'), require('./seaplane_grey_hollow.png')],
  },
} as const;

export const SIGN_IMAGES = {
  halo: { light: require('./halo_light.png'), dark: require('./halo_dark.png') },
  user: { light: require('./user_light.png'), dark: require('./user_dark.png') },
};
