// The map's ground: calm and greyish, so that the category colours are the loudest thing on it.
import { type Appearance, COLORS } from './colors';

const light = {
  land: COLORS.light.page,
  sea: '#C6D7DD',
  border: '#BFB29A',
  road: '#E7DECD',
  airfield: '#E2D9C7',
  label: COLORS.light.muted,
  route: COLORS.light.accent,
};

export type MapColors = typeof light;

const dark: MapColors = {
  land: '#1A2539',
  sea: '#040A18',
  border: '#4A5B7C',
  road: '#25324A',
  airfield: '#303F5B',
  label: COLORS.dark.muted,
  route: COLORS.dark.accent,
};

export const MAP_COLORS: Record<Appearance, MapColors> = { light, dark };

export const ROUTE_WIDTH_POINTS = 3;
