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

export function tafSections(body: Group[]): [Section, ...Section[]] {
  let section = emptySection('FM');
  const sections: [Section, ...Section[]] = [section];
  let inProse = false;
  const open = (change: Section['change']): Section => {
    section = emptySection(change);
    sections.push(section);
    inProse = false;
    return section;
  };

  for (const group of body) {
    const justOpened = section.from === null && section.groups.length === 0;
    switch (group.kind) {
      case 'from':
        open('FM').from = group.time;
        break;
      case 'becoming':
        open('BECMG');
        break;
      case 'temporary':
        if (section.change === 'PROB' && section.groups.length === 0) section.change = 'TEMPO';
        else open('TEMPO');
        break;
      case 'probability':
        (justOpened && section.change === 'TEMPO' ? section : open('PROB')).probability = group.percent;
        break;
      case 'window':
        if (inProse) break;
        // A window that has lost its keyword is read as TEMPO, which hides nothing that prevailed.
        if (section.groups.length > 0) open('TEMPO');
        section.from = group.from;
        section.to = group.to;
        break;
      case 'prose':
      case 'amended':
      case 'corrected':
      case 'delayed':
        inProse = true;
        break;
      case 'unknown':
      case 'unused':
        break;
      default:
        if (!inProse) section.groups.push(group);
    }
  }
  return sections;
}
