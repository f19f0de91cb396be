// Divides a TAF's groups at its change groups.
import type { TafPeriod } from '../types';
import type { DayTime, Group } from './groups/types';

/** A period as it is written. The first section's window is the TAF's validity. */
export interface Section extends Pick<TafPeriod, 'change' | 'probability'> {
  from: DayTime | null;
  to: DayTime | null;
  groups: Group[];
}

const emptySection = (change: Section['change']): Section => ({
  change,
  probability: null,
  from: null,
  to: null,
  groups: [],
});

const isSky = ({ kind }: Group): boolean => kind === 'layer' || kind === 'clearSky' || kind === 'cavok';

export function tafSections(body: Group[]): [Section, ...Section[]] {
  const first = emptySection('FM');
  const changes: Section[] = [];
  let section = first;
  let inProse = false;
  let pastSky = false;
  const open = (change: Section['change']): Section => {
    section = emptySection(change);
    changes.push(section);
    inProse = pastSky = false;
    return section;
  };

  for (const group of body) {
    const isEmpty = section.groups.length === 0;
    switch (group.kind) {
      case 'from':
        if (group.time || !inProse) open('FM').from = group.time;
        break;
      case 'becoming':
      case 'temporary': {
        const change = group.kind === 'becoming' ? 'BECMG' : 'TEMPO';
        if (isEmpty && section.change === 'PROB') section.change = change;
        else open(change);
        break;
      }
      case 'probability':
        // TEMPO PROB30 is one change, like PROB30 TEMPO.
        if (!isEmpty || section.change !== 'TEMPO' || section.from) open('PROB');
        section.probability = group.percent;
        break;
      case 'window':
        if (inProse) break;
        // A change that has lost its keyword is read as TEMPO, which hides nothing that prevailed.
        if (!isEmpty) open('TEMPO');
        section.from ??= group.from;
        section.to = group.to;
        break;
      case 'wind':
        if (inProse) break;
        // Wind comes first in a period, so after the sky it too shows a lost change group.
        if (pastSky) open('TEMPO');
        section.groups.push(group);
        break;
      case 'visibility':
        if (!inProse) section.groups.push(group);
        break;
      case 'prose':
      case 'amended':
      case 'corrected':
      case 'delayed':
      case 'pressure':
        inProse = !isEmpty;
        break;
      case 'unknown':
      case 'unused':
        break;
      default:
        section.groups.push(group);
        pastSky ||= isSky(group) && section.groups[0]?.kind === 'wind';
    }
  }
  return [first, ...changes.filter(({ from, groups }) => from !== null || groups.length > 0)];
}
