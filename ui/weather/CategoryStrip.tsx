// A status strip in the category's colour that names its cause, and what the report leaves open.
import { transparentize } from 'color2k';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { explainRating } from '../../core/category/explain';
import { rate } from '../../core/category/rate';
import { categoryColor, STANDARD_RULES } from '../../core/category/rules';
import type { Verdict } from '../../core/category/verdict';
import type { Sky, Visibility } from '../../core/reports/types';
import { useRules } from '../../state/user/useRules';
import { useFormat } from '../../state/user/useSettings';
import { radius, space } from '../../theme';
import { Text } from '../Text';

const TINT_OPACITY = 0.12;

export function CategoryStrip({
  conditions,
  verdict,
}: {
  conditions: Sky & Visibility;
  verdict: Verdict;
}): ReactElement {
  const rules = useRules();
  const { cause, caveats } = explainRating(conditions, rules, useFormat());
  const color = categoryColor(verdict.category, rules);
  const standard = rate(conditions, STANDARD_RULES).category;
  const tooOld = verdict.gap === 'tooOld';
  const notes = tooOld ? [`At the time it was ${cause}.`] : caveats;
  return (
    <View accessible style={[styles.strip, { backgroundColor: transparentize(color, 1 - TINT_OPACITY) }]}>
      <View
        style={[
          styles.disc,
          { borderColor: color },
          !verdict.stale && !verdict.partial && { backgroundColor: color },
        ]}
      />
      <View style={styles.words}>
        <Text variant="strong">{tooOld ? 'Too old to rate' : cause}</Text>
        {notes.length > 0 && (
          <Text variant="secondary" tone="body">
            {notes.join(' ')}
          </Text>
        )}
        {!verdict.gap && standard !== verdict.category && (
          <Text variant="secondary" tone="body">{`By your rules. Standard: ${standard}`}</Text>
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
  disc: { width: 22, height: 22, borderRadius: radius.pill, borderWidth: 4 },
  words: { flex: 1, gap: 2 },
});
