// What the markers mean: the user's own colours and limits, the marks for doubtful weather, and the icons.
import { router } from 'expo-router';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AIRPORT_TYPE_NAMES, AIRPORT_TYPES } from '../../core/airports/types';
import { describeBand, hasCustomLimits } from '../../core/category/bands';
import { FLIGHT_CATEGORIES } from '../../core/category/rules';
import { NO_DATA_COLOR } from '../../core/category/swatches';
import { MARKER_SIZES, type MarkerLook } from '../../core/map/types';
import { STALE_AFTER_MS, TOO_OLD_AFTER_MS } from '../../core/reports/freshness';
import { HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { useRules } from '../../state/user/useRules';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { Button } from '../Button';
import { Card, Divider } from '../Card';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { MarkerIcon } from './MarkerIcon';

function Entry({ look, name, meaning }: { look: MarkerLook; name: string; meaning?: string }): ReactElement {
  return (
    <View accessible style={[styles.entry, meaning === undefined && styles.half]}>
      <MarkerIcon look={look} size={MARKER_SIZES.large} />
      <View style={styles.words}>
        <Text variant="control">{name}</Text>
        {meaning !== undefined && <Text variant="small">{meaning}</Text>}
      </View>
    </View>
  );
}

function Legend({ onLeave }: { onLeave(): void }): ReactElement {
  const rules = useRules();
  const format = useFormat();
  const solid: MarkerLook = { type: 'large', color: rules.VFR.color, hollow: false };
  const edit = (): void => {
    onLeave();
    router.push('/settings/categories');
  };
  return (
    <>
      {hasCustomLimits(rules) && (
        <Notice
          tone="accent"
          icon={SlidersHorizontalIcon}
          title="Custom rules are on"
          detail="Colours follow your own limits, not the standard ones."
        />
      )}
      <Section title="Categories">
        <Card>
          {FLIGHT_CATEGORIES.map((category) => {
            const { ceiling, visibility } = describeBand(category, rules, format);
            const meaning = `Ceiling ${ceiling},\n${category === 'VFR' ? 'and' : 'or'} visibility ${visibility}`;
            return (
              <Entry
                key={category}
                look={{ ...solid, color: rules[category].color }}
                name={category}
                meaning={meaning}
              />
            );
          })}
          <Divider />
          <Entry
            look={{ ...solid, hollow: true }}
            name="Stale or partial"
            meaning={`Over ${STALE_AFTER_MS / MINUTE_MS} minutes old, or lacking ceiling or visibility`}
          />
          <Entry
            look={{ ...solid, color: NO_DATA_COLOR }}
            name="No data"
            meaning={`No report in ${TOO_OLD_AFTER_MS / HOUR_MS} hours, no forecast, or not loaded`}
          />
        </Card>
      </Section>
      <Section title="Airports">
        <Card style={styles.grid}>
          {AIRPORT_TYPES.map((type) => (
            <Entry key={type} look={{ ...solid, type }} name={AIRPORT_TYPE_NAMES[type]} />
          ))}
        </Card>
      </Section>
      <Text variant="small" style={styles.note}>
        Zoom in for more airports. Where those of one size crowd, the map shows the one with the worst
        weather.
      </Text>
      <Button label="Edit categories" icon={SlidersHorizontalIcon} onPress={edit} />
    </>
  );
}

export function LegendSheet({ visible, onClose }: { visible: boolean; onClose(): void }): ReactElement {
  return (
    <Sheet visible={visible} title="Legend" onClose={onClose}>
      <Legend onLeave={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  note: { paddingHorizontal: space.sm },
  words: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { minWidth: '46%', maxWidth: '100%' },
});
