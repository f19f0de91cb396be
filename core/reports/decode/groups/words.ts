// The groups that are fixed words.
import type { Group, Marker } from './types';

const MARKER_WORDS: Record<Marker, string[]> = {
  reportType: ['METAR', 'SPECI', 'TAF'],
  auto: ['AUTO'],
  corrected: ['COR', 'CORR', 'CCA', 'CCB', 'CCC', 'CCD', 'CCE', 'CCF'],
  amended: ['AMD', 'AAA', 'AAB', 'AAC'],
  delayed: ['RTD', 'RRA', 'RRB', 'RRC'],
  nil: ['NIL'],
  cancelled: ['CNL', 'CNCL', 'CANCELLED'],
  cavok: ['CAVOK'],
  noWeather: ['NSW'],
  becoming: ['BECMG', 'GRADU'],
  temporary: ['TEMPO', 'INTER'],
  trend: ['NOSIG', 'TREND'],
  prose: ['AFT', 'NEXT', 'NXT', 'TIL', 'LAST', 'METWATCH', 'WND', 'OMTNS', 'QFE', 'BY'],
  unused: ['WS', 'ALL', 'RWY', 'SNOCLO', 'M', 'MM', '$'],
};

export const WORDS = new Map<string, Group>();
for (const [kind, words] of Object.entries(MARKER_WORDS)) {
  for (const word of words) WORDS.set(word, { kind: kind as Marker });
}
for (const clearSky of ['NSC', 'NCD', 'CLR', 'SKC'] as const)
  WORDS.set(clearSky, { kind: 'clearSky', clearSky });
