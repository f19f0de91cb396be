// An observation as one sentence, for someone who is not a pilot.
import { compact, upperFirst } from 'es-toolkit';
import { compassPoint } from '../units/compass';
import type { Format } from '../units/format';
import type { ClearSky, CloudCover, MetarReport, Sky, Wind } from './types';
import { describeWeather, listed } from './weatherWords';

/** Thickest first. */
const COVERS: [CloudCover, string][] = [
  ['VV', 'sky hidden'],
  ['OVC', 'overcast'],
  ['BKN', 'mostly cloudy'],
  ['SCT', 'partly cloudy'],
  ['FEW', 'a few clouds'],
];

const CLEAR_SKIES: Record<ClearSky, string> = {
  CAVOK: 'no low cloud',
  NSC: 'no low cloud',
  NCD: 'no low cloud',
  CLR: 'clear',
  SKC: 'clear',
};

/** From the knots at which Beaufort forces 8, 6, 5, 4 and 1 begin. */
const WIND_STRENGTHS: [number, string][] = [
  [34, 'a gale'],
  [22, 'a strong wind'],
  [17, 'a fresh wind'],
  [11, 'a moderate wind'],
  [1, 'a light wind'],
];

function skyWords({ layers, clearSky }: Sky): string | null {
  const thickest = COVERS.find(([cover]) => layers.some((layer) => layer.cover === cover));
  return thickest?.[1] ?? (clearSky && CLEAR_SKIES[clearSky]);
}

function windWords({ windKt, gustKt, windDirDeg }: Wind, format: Format): string | null {
  if (windKt === null) return null;
  const strength = WIND_STRENGTHS.find(([fromKt]) => windKt >= fromKt)?.[1];
  const direction = strength && windDirDeg !== null ? ` from the ${compassPoint(windDirDeg)}` : '';
  return `${strength ?? 'calm air'}${direction}${gustKt === null ? '' : `, gusting to ${format.speed(gustKt).text}`}`;
}

const COUNTABLE = /^(light |heavy )?(thunderstorm|sandstorm|dust storm|funnel cloud|tornado)/;

/** "a thunderstorm, heavy rain and mist": the sentence has a "with" of its own. */
function weatherWords(wx: string[]): string {
  const parts = wx.flatMap((group) => describeWeather(group).split(' with '));
  return listed(parts.map((part) => part.replace(COUNTABLE, 'a $&')));
}

/** "Overcast with light rain, 14 °C and a light wind from the south-west." Empty when nothing was reported. */
export function inPlainWords(report: MetarReport, format: Format): string {
  const link = report.layers.some(({ cover }) => cover === 'VV') ? ' by ' : ' with ';
  const outlook = compact([skyWords(report), weatherWords(report.wx)]).join(link);
  const temperature = report.tempC === null ? null : format.temperature(report.tempC).text;
  const sentence = listed(compact([outlook, temperature, windWords(report, format)]));
  return sentence && `${upperFirst(sentence)}.`;
}
