// Chooses which weather and which types of airport the map shows. Each change shows at once.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AIRPORT_TYPE_NAMES, AIRPORT_TYPES } from '../../core/airports/types';
import { categoryColor } from '../../core/category/rules';
import {
  CATEGORIES,
  categoryName,
  isActive,
  isOnlyPoor,
  type MapFilter,
  NO_FILTER,
  POOR_CATEGORIES,
  toggled,
} from '../../core/map/filter';
import { useRules } from '../../state/user/useRules';
import { space } from '../../theme';
import { Button } from '../Button';
import { RowsCard } from '../Card';
import { SwitchRow } from '../Row';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { FilterChip } from './FilterChip';

interface FilterSheetProps {
  visible: boolean;
  filter: MapFilter;
  onChange(filter: MapFilter): void;
  onClose(): void;
}

export function FilterSheet({ visible, filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const rules = useRules();
  const { types, categories, onlyHazards } = filter;
  const change = (next: Partial<MapFilter>): void => onChange({ ...filter, ...next });
  return (
    <Sheet visible={visible} title="Filter" onClose={onClose}>
      <RowsCard>
        <SwitchRow
          label="Only IFR/LIFR"
          hint="At airports of every size, at any zoom"
          testID="only-ifr"
          on={isOnlyPoor(filter)}
          onChange={(on) => change({ categories: on ? POOR_CATEGORIES : CATEGORIES })}
        />
        <SwitchRow
          label="Only hazards"
          hint="Storms, hail, ice, ash and strong gusts"
          testID="only-hazards"
          on={onlyHazards}
          onChange={(on) => change({ onlyHazards: on })}
        />
      </RowsCard>
      <Section title="Categories">
        <View style={styles.chips}>
          {CATEGORIES.map((category) => (
            <FilterChip
              key={category}
              label={categoryName(category)}
              look={{ type: 'large', color: categoryColor(category, rules), hollow: false }}
              on={categories.includes(category)}
              onToggle={() => change({ categories: toggled(categories, category, CATEGORIES) })}
            />
          ))}
        </View>
      </Section>
      <Section title="Airports">
        <View style={styles.chips}>
          {AIRPORT_TYPES.map((type) => (
            <FilterChip
              key={type}
              label={AIRPORT_TYPE_NAMES[type]}
              look={{ type, color: rules.VFR.color, hollow: false }}
              on={types.includes(type)}
              onToggle={() => change({ types: toggled(types, type, AIRPORT_TYPES) })}
            />
          ))}
        </View>
      </Section>
      {/* Always there, so that the sheet's controls do not shift under a finger. */}
      <Button
        label="Show everything"
        disabled={!isActive(filter)}
        style={!isActive(filter) && styles.disabled}
        onPress={() => onChange(NO_FILTER)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  disabled: { opacity: 0.5 },
});
