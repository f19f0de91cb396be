// Reads surface wind: 24015G25KT, VRB02MPS, 210V300.
import { KM_PER_NM, MPS_PER_KT } from '../../../units/convert';
import type { Group } from './types';

/** A leading E marks an estimate, and P a speed beyond the instrument's range. */
const WIND = /^E?(\d{3}|VRB|\/{3})P?(\d{2,3}|\/\/)(?:GP?(\d{2,3}))?(KT|MPS|KMH)$/;
const SECTOR = /^(\d{3})V(\d{3})$/;
const FULL_CIRCLE_DEG = 360;

function knots(speed: string | undefined, unit: string | undefined): number | null {
  if (speed === undefined || speed === '//') return null;
  return unit === 'KT'
    ? Number(speed)
    : Math.round(Number(speed) / (unit === 'MPS' ? MPS_PER_KT : KM_PER_NM));
}

export function readWind(token: string): Group | null {
  const match = WIND.exec(token);
  if (!match) return null;
  const degrees = Number(match[1]);
  return {
    kind: 'wind',
    windDirDeg: degrees <= FULL_CIRCLE_DEG ? degrees : null,
    windVariable: match[1] === 'VRB',
    windKt: knots(match[2], match[4]),
    gustKt: knots(match[3], match[4]),
  };
}

export function readWindSector(token: string): Group | null {
  const match = SECTOR.exec(token);
  if (!match) return null;
  const fromDeg = Number(match[1]);
  const toDeg = Number(match[2]);
  return Math.max(fromDeg, toDeg) <= FULL_CIRCLE_DEG ? { kind: 'windSector', fromDeg, toDeg } : null;
}
