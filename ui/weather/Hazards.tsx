// The hazards in some conditions. They show beside the category and never change it.
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import type { Verdict } from '../../core/category/verdict';
import { type Hazard, HAZARD_NAMES, hazardsOf } from '../../core/reports/hazards';
import type { Conditions, MetarReport } from '../../core/reports/types';
import { Tag, TagRow } from '../Tag';

export function HazardTags({ hazards }: { hazards: readonly Hazard[] }): ReactElement | null {
  if (hazards.length === 0) return null;
  return (
    <TagRow>
      {hazards.map((hazard) => (
        <Tag key={hazard} label={HAZARD_NAMES[hazard]} icon={WarningIcon} tone="caution" />
      ))}
    </TagRow>
  );
}

export function Hazards({ conditions }: { conditions: Pick<Conditions, 'wx' | 'gustKt'> }): ReactElement {
  return <HazardTags hazards={hazardsOf(conditions)} />;
}

export interface RatedMetar {
  report: MetarReport | null | undefined;
  verdict: Verdict;
}

/** For a row that shows no time, where the hazards of a report that is too old would pass for present ones. */
export function CurrentHazards({ report, verdict }: RatedMetar): ReactElement | null {
  return report && verdict.gap !== 'tooOld' ? <Hazards conditions={report} /> : null;
}
