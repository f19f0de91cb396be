// The hazards in some conditions. They show beside the category and never change it.
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { type Hazard, HAZARD_NAMES, hazardsOf } from '../../core/reports/hazards';
import type { Conditions } from '../../core/reports/types';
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
