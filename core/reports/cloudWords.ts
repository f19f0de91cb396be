// Names for what a report says of the sky.
import { upperFirst } from 'es-toolkit';
import type { Format } from '../units/format';
import type { ClearSky, CloudCover, CloudLayer } from './types';

const COVER_NAMES: Record<CloudCover, string> = {
  FEW: 'Few',
  SCT: 'Scattered',
  BKN: 'Broken',
  OVC: 'Overcast',
  VV: 'Vertical visibility',
};

const CLOUD_TYPE_NAMES = { CB: 'cumulonimbus', TCU: 'towering cumulus' } as const;

export const CLEAR_SKY_NAMES: Record<ClearSky, string> = {
  CAVOK: 'No significant cloud',
  NSC: 'No significant cloud',
  NCD: 'No cloud detected',
  CLR: 'Sky clear',
  SKC: 'Sky clear',
};

/** "Broken 800 ft", "Scattered 4,500 ft, cumulonimbus", "Overcast, height unknown" */
export function describeLayer({ cover, baseFtAgl, type }: CloudLayer, format: Format): string {
  const height = baseFtAgl === null ? ', height unknown' : ` ${format.height(baseFtAgl).text}`;
  const kind = type === 'none' ? null : CLOUD_TYPE_NAMES[type];
  if (!cover) return `${upperFirst(kind ?? 'cloud')}${height}`;
  return `${COVER_NAMES[cover]}${height}${kind ? `, ${kind}` : ''}`;
}
