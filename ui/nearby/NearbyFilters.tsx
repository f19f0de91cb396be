// The radius, and the switches that narrow the list.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII_KM } from '../../core/nearby/area';
import type { NearbyFilter } from '../../core/nearby/listing';
import type { ChangeFilter } from '../../state/nearby/useNearbyFilter';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { RowsCard } from '../Card';
import { Pills } from '../Pills';
import { SwitchRow } from '../Row';

interface NearbyFiltersProps {
  filter: NearbyFilter;
  onChange: ChangeFilter;
  hasHeliports: boolean;
}

export function NearbyFilters({ filter, onChange, hasHeliports }: NearbyFiltersProps): ReactElement {
  const format = useFormat();
  return (
    <RowsCard>
      <View style={styles.radius}>
        <Pills
          on="card"
          label="Radius"
          options={RADII_KM.map((value) => ({ value, label: format.distance(value).text }))}
          value={filter.radiusKm}
          onChange={(radiusKm) => onChange({ radiusKm })}
        />
      </View>
      <SwitchRow
        label="With weather"
        on={filter.withWeather}
        onChange={(withWeather) => onChange({ withWeather })}
      />
      {(hasHeliports || filter.hideHeliports) && (
        <SwitchRow
          label="Hide heliports"
          on={filter.hideHeliports}
          onChange={(hideHeliports) => onChange({ hideHeliports })}
        />
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({ radius: { padding: space.sm } });
