// Reads a cloud layer or vertical visibility: BKN008, SCT030CB, VV///, //////TCU.
import type { CloudCover, CloudLayer } from '../../types';
import type { Group } from './types';

/** Slashes stand for what an automatic station cannot observe. Some stations still name other genera than CB. */
const LAYER = /^(?:(FEW|SCT|BKN|OVC|VV)|\/{3})(?:(\d{3})|\/{3})(?:(CB|TCU)|\/{3}|C[UIS]|S[CT]|A[CS]|NS)?$/;
const TYPE_ALONE = /^\/{3}(CB|TCU)$/;
const FT_PER_UNIT = 100;

function layer(
  cover: string | undefined,
  height: string | undefined,
  type: string | undefined,
): Group | null {
  if (!cover && !height && !type) return null;
  return {
    kind: 'layer',
    layer: {
      cover: (cover ?? null) as CloudCover | null,
      baseFtAgl: height ? Number(height) * FT_PER_UNIT : null,
      type: (type ?? 'none') as CloudLayer['type'],
    },
  };
}

export function readLayer(token: string): Group | null {
  const match = LAYER.exec(token);
  return match
    ? layer(match[1], match[2], match[3])
    : layer(undefined, undefined, TYPE_ALONE.exec(token)?.[1]);
}
