// What the form would do if it were saved: the chart, and the favourites that would change category.
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { verdictName } from '../../core/category/verdict';
import type { FavouriteEffects } from '../../state/categories/useFavouriteEffects';
import type { RulesForm } from '../../state/categories/useRulesForm';
import { space } from '../../theme';
import { Card } from '../Card';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { ZoneChart } from './ZoneChart';

interface PreviewCardProps extends Pick<ViewProps, 'onLayout'> {
  form: RulesForm;
  favourites: FavouriteEffects;
}

function summary({ effects, favouriteCount, feed }: FavouriteEffects, changeCount: number): string {
  if (changeCount > 0) return `${changeCount} would change`;
  if (effects.length > 0) return 'No favourite would change.';
  if (favouriteCount === 0) return 'Star airports to see them on this chart.';
  return feed.refreshing ? 'Loading your favourites’ weather…' : 'No current weather for your favourites.';
}

export function PreviewCard({ form, favourites, onLayout }: PreviewCardProps): ReactElement {
  const changes = favourites.effects.filter(({ changed }) => changed);
  const words = (
    <Text variant="small" style={styles.summary}>
      {summary(favourites, changes.length)}
    </Text>
  );
  return (
    <Card testID="rules-preview" onLayout={onLayout} style={styles.card}>
      <ZoneChart rules={form.rules} units={form.units} effects={favourites.effects} />
      {changes.length === 0 ? (
        words
      ) : (
        // One line however many there are, so that the form does not jump while it is typed in.
        <ScrollView
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          style={styles.scroller}
          contentContainerStyle={styles.changes}
        >
          {words}
          {changes.map(({ icao, before, after }) => (
            <Tag
              key={icao}
              tone="accent"
              label={`${icao}: ${verdictName(before)} → ${verdictName(after)}${after.stale ? ' (stale)' : ''}`}
            />
          ))}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.md },
  // As tall as a tag.
  summary: { paddingVertical: 3 },
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  changes: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
});
