// An airport's category in the user's colour: solid when fresh, outlined when stale, grey when there is none.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { categoryColor, type CategoryRules } from '../../core/category/rules';
import { spokenVerdict, type Verdict, verdictName } from '../../core/category/verdict';
import { useRules } from '../../state/user/useRules';
import { font, inkOn, radius, space, themedStyles } from '../../theme';
import { Text } from '../Text';

interface CategoryBadgeProps {
  verdict: Verdict;
  /** Colours other than the saved ones. */
  rules?: CategoryRules;
  testID?: string;
}

export function CategoryBadge({ verdict, rules, testID }: CategoryBadgeProps): ReactElement {
  const styles = useStyles();
  const savedRules = useRules();
  const color = categoryColor(verdict.category, rules ?? savedRules);
  const solid = !verdict.gap && !verdict.stale;
  return (
    <View
      accessible
      role="img"
      aria-label={spokenVerdict(verdict)}
      testID={testID}
      style={[
        styles.badge,
        verdict.gap ? styles.gap : { borderColor: color },
        solid && { backgroundColor: color },
      ]}
    >
      <Text
        variant={verdict.gap ? 'label' : 'control'}
        maxFontSizeMultiplier={1.5}
        style={[!verdict.gap && styles.name, solid && { color: inkOn(color) }]}
      >
        {verdictName(verdict)}
      </Text>
      {verdict.stale && !verdict.gap && (
        <Text variant="label" maxFontSizeMultiplier={1.5}>
          {' stale'}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: 56,
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  gap: { borderWidth: 0, paddingHorizontal: space.sm + 2, backgroundColor: colors.pressed },
  name: { fontFamily: font.bold, letterSpacing: 0.3 },
}));
