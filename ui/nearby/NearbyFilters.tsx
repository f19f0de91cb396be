// The radius and the "With weather" switch, on one line where they fit, which leaves the list more of the screen.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII_KM } from '../../core/nearby/area';
import type { NearbyFilter } from '../../core/nearby/listing';
import type { ChangeFilter } from '../../state/nearby/useNearbyFilter';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { Pills } from '../Pills';
import { SwitchRow } from '../Row';

interface NearbyFiltersProps {
  filter: NearbyFilter;
  onChange: ChangeFilter;
}

export function NearbyFilters({ filter, onChange }: NearbyFiltersProps): ReactElement {
  const format = useFormat();
  return (
    <View style={styles.filters}>
      <Pills
        label="Radius"
        options={RADII_KM.map((value) => ({ value, label: format.distance(value).text }))}
        value={filter.radiusKm}
        onChange={(radiusKm) => onChange({ radiusKm })}
        style={styles.radius}
      />
      <SwitchRow
        inline
        label="With weather"
        on={filter.withWeather}
        onChange={(withWeather) => onChange({ withWeather })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.md,
    rowGap: space.xs,
  },
  radius: { flexGrow: 1, maxWidth: '100%' },
});
