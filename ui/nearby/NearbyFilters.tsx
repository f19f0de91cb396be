// The radius, and the switches that narrow the list. They are pills, which leave the list more of the screen than rows.
import { ToggleLeftIcon } from 'phosphor-react-native/src/icons/ToggleLeft';
import { ToggleRightIcon } from 'phosphor-react-native/src/icons/ToggleRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII_KM } from '../../core/nearby/area';
import type { NearbyFilter } from '../../core/nearby/listing';
import type { ChangeFilter } from '../../state/nearby/useNearbyFilter';
import { useFormat } from '../../state/user/useSettings';
import { radius, size, space, themedStyles } from '../../theme';
import { selectionTick } from '../haptics';
import { Icon } from '../Icon';
import { Pills } from '../Pills';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SWITCHES = [
  { name: 'withWeather', label: 'With weather' },
  { name: 'hideHeliports', label: 'No heliports' },
] as const;

export function NearbyFilters({
  filter,
  onChange,
}: {
  filter: NearbyFilter;
  onChange: ChangeFilter;
}): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={styles.filters}>
      <Pills
        label="Radius"
        options={RADII_KM.map((value) => ({ value, label: format.distance(value).text }))}
        value={filter.radiusKm}
        onChange={(radiusKm) => onChange({ radiusKm })}
      />
      <View style={styles.switches}>
        {SWITCHES.map(({ name, label }) => {
          const on = filter[name];
          return (
            <Touchable
              key={name}
              role="switch"
              aria-checked={on}
              onPress={() => {
                selectionTick();
                onChange({ [name]: !on });
              }}
              style={[styles.pill, on && styles.on]}
            >
              <Icon
                glyph={on ? ToggleRightIcon : ToggleLeftIcon}
                tone={on ? 'accent' : 'muted'}
                weight={on ? 'fill' : 'regular'}
                size={28}
              />
              <Text variant="control" tone={on ? 'accent' : 'body'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  filters: { gap: space.sm },
  switches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, rowGap: space.sm },
  pill: {
    flexGrow: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  on: { backgroundColor: colors.accentTint },
}));
