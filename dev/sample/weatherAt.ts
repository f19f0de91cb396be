// Turns the state of the air into the cloud, visibility and weather that an observer would see.
import type { CloudCover } from '../../core/reports/types';
import { type Air, airAt } from './atmosphere';
import type { SampleStation } from './station';

export interface Cloud {
  cover: CloudCover;
  baseFt: number;
  type?: 'CB' | 'TCU';
}

export interface Scene {
  windDirDeg: number;
  windKt: number;
  gustKt: number | null;
  visibilityM: number;
  wx: string[];
  clouds: Cloud[];
}

export interface Weather {
  steady: Scene;
  /** What a passing shower or storm brings, where there are any about. */
  shower: Scene | null;
  tempC: number;
  dewpointC: number;
  pressureHpa: number;
}

type View = Pick<Scene, 'visibilityM' | 'wx' | 'clouds'>;

/** The dampness at which each begins. They are set so that about a fifth of stations are worse than VFR. */
const DAMPNESS = { few: -0.15, scattered: 0, broken: 0.14, overcast: 0.36, rain: 0.42, heavyRain: 0.68 };
const INSTABILITY = { fog: -0.68, mist: -0.54, showers: 0.45, storms: 0.62, hail: 0.95 };
const CLEAR_VIEW_M = 30_000;
const GUSTY_KT = 15;
/** Cloud forms this far up for each degree between temperature and dew point. */
const BASE_FT_PER_C = 400;

function cloudsOf({ dampness }: Air): Cloud[] {
  if (dampness < DAMPNESS.few) return [];
  if (dampness < DAMPNESS.scattered) return [{ cover: 'FEW', baseFt: 4200 - 20_000 * dampness }];
  if (dampness < DAMPNESS.broken) {
    return [
      { cover: 'SCT', baseFt: 4200 - 8000 * dampness },
      { cover: 'BKN', baseFt: 25_000 - 120_000 * dampness },
    ];
  }
  const baseFt = Math.max(100, 7000 * Math.exp(-5.6 * (dampness - DAMPNESS.broken)));
  const ceiling: Cloud = { cover: dampness < DAMPNESS.heavyRain ? 'BKN' : 'OVC', baseFt };
  if (dampness < DAMPNESS.overcast) return [{ cover: 'FEW', baseFt: 0.6 * baseFt }, ceiling];
  return ceiling.cover === 'OVC' ? [ceiling] : [ceiling, { cover: 'OVC', baseFt: 1.5 * baseFt + 600 }];
}

function precipitationOf({ dampness, tempC, instability }: Air): string {
  const intensity = dampness > DAMPNESS.heavyRain ? '' : '-';
  if (tempC < -1) return `${intensity}SN`;
  if (tempC < 0) return `${intensity}FZRA`;
  if (tempC < 2) return `${intensity}RASN`;
  return intensity + (instability < -0.25 ? 'DZ' : 'RA');
}

function steadyView(air: Air): View {
  const clouds = cloudsOf(air);
  if (air.instability < INSTABILITY.mist && air.dampness > DAMPNESS.few && air.windKt < 10) {
    const depth = (INSTABILITY.mist - air.instability) / (INSTABILITY.mist - INSTABILITY.fog);
    const visibilityM = Math.max(100, 5000 * 0.2 ** depth);
    if (depth <= 1) return { visibilityM, wx: ['BR'], clouds };
    return {
      visibilityM,
      wx: [air.tempC < 0 ? 'FZFG' : 'FG'],
      clouds: [{ cover: 'VV', baseFt: 100 + visibilityM / 5 }],
    };
  }
  if (air.dampness < DAMPNESS.rain) return { visibilityM: CLEAR_VIEW_M, wx: [], clouds };
  const visibilityM = (air.tempC < -1 ? 7000 : 12_000) * Math.exp(-5 * (air.dampness - DAMPNESS.rain));
  const isMisty = visibilityM < 5000 && visibilityM >= 1000;
  return { visibilityM, wx: [precipitationOf(air), ...(isMisty ? ['BR'] : [])], clouds };
}

function showerOf({ instability, dampness, tempC }: Air, steady: Scene): Scene | null {
  if (instability < INSTABILITY.showers || dampness < DAMPNESS.few || dampness > DAMPNESS.overcast)
    return null;
  const baseFt = 3200 - 4000 * dampness;
  if (instability < INSTABILITY.storms || tempC < 8) {
    const isSnow = tempC < 1;
    const clouds: Cloud[] = [{ cover: 'BKN', baseFt, type: 'TCU' }];
    return { ...steady, visibilityM: isSnow ? 2500 : 9000, wx: [isSnow ? '-SHSN' : '-SHRA'], clouds };
  }
  const isSevere = instability > INSTABILITY.hail;
  return {
    windDirDeg: steady.windDirDeg,
    windKt: steady.windKt + 8,
    gustKt: steady.windKt + (isSevere ? 32 : 20),
    visibilityM: isSevere ? 1500 : 5000,
    wx: [isSevere ? '+TSRAGR' : 'TSRA'],
    clouds: [
      { cover: 'SCT', baseFt: baseFt / 2 },
      { cover: 'BKN', baseFt, type: 'CB' },
    ],
  };
}

export function weatherAt(station: SampleStation, time: number): Weather {
  const air = airAt(station, time);
  const { windDirDeg, windKt, tempC, pressureHpa } = air;
  const steady = {
    windDirDeg,
    windKt,
    gustKt: windKt > GUSTY_KT ? windKt * 1.15 + 6 : null,
    ...steadyView(air),
  };
  const baseFt = steady.clouds[0]?.baseFt ?? 5000 + 1500 * air.daytime;
  const spreadC = Math.min(baseFt / BASE_FT_PER_C, steady.visibilityM / 2500);
  return { steady, shower: showerOf(air, steady), tempC, dewpointC: tempC - spreadC, pressureHpa };
}
