// A status strip in the category's colour that names its cause, and what the report leaves open.
import { transparentize } from 'color2k';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { explainRating } from '../../core/category/explain';
import { rate } from '../../core/category/rate';
import { categoryColor, STANDARD_RULES } from '../../core/category/rules';
import { ratedVerdict, type Verdict, verdictName } from '../../core/category/verdict';
import type { Sky, Visibility } from '../../core/reports/types';
import { useRules } from '../../state/user/useRules';
import { useFormat } from '../../state/user/useSettings';
import { radius, space } from '../../theme';
import { Text } from '../Text';

const TINT_OPACITY = 0.12;

interface CategoryStripProps {
  conditions: Sky & Visibility;
  verdict: Verdict;
  /** Smaller, for the map's callout. */
  compact?: boolean;
}

export function CategoryStrip({ conditions, verdict, compact }: CategoryStripProps): ReactElement {
  const rules = useRules();
  const { cause, caveats } = explainRating(conditions, rules, useFormat());
  const color = categoryColor(verdict.category, rules);
  const standard = ratedVerdict(rate(conditions, STANDARD_RULES));
  const tooOld = verdict.gap === 'tooOld';
  const thenRated = rate(conditions, rules).category !== 'UNKNOWN';
  const notes = tooOld && thenRated ? [`At the time it was ${cause}.`, ...caveats] : caveats;
  const noteVariant = compact ? 'small' : 'secondary';
  return (
    <View
      accessible
      style={[
        styles.strip,
        compact && styles.compactStrip,
        { backgroundColor: transparentize(color, 1 - TINT_OPACITY) },
      ]}
    >
      <View
        style={[
          styles.disc,
          compact && styles.compactDisc,
          { borderColor: color },
          !verdict.stale && !verdict.partial && { backgroundColor: color },
        ]}
      />
      <View style={styles.words}>
        <Text variant={compact ? 'control' : 'strong'}>{tooOld ? 'Too old to rate' : cause}</Text>
        {notes.length > 0 && (
          <Text variant={noteVariant} tone="body">
            {notes.join(' ')}
          </Text>
        )}
        {!verdict.gap && standard.category !== verdict.category && (
          <Text variant={noteVariant} tone="body">{`By your rules. Standard: ${verdictName(standard)}`}</Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.notice,
  },
  compactStrip: { gap: space.sm, paddingVertical: space.sm, borderRadius: radius.tile },
  disc: { width: 22, height: 22, borderRadius: radius.pill, borderWidth: 4 },
  compactDisc: { width: 16, height: 16, borderWidth: 3 },
  words: { flex: 1, gap: 2 },
});
