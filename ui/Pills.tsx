// A row of pills of which one is chosen. They share the width, and scroll sideways when they need more.
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, size, space, themedStyles } from '../theme';
import { AccentFill } from './AccentFill';
import { selectionTick } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillsProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
  role?: 'tab' | 'radio';
  /** What the pills lie on. */
  on?: 'page' | 'card';
}

export function Pills<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  on = 'page',
}: PillsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.row}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.label}
              role={role}
              {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
              onPress={() => {
                selectionTick();
                onChange(option.value);
              }}
              style={[styles.pill, chosen ? styles.chosen : styles[on]]}
            >
              {chosen && <AccentFill />}
              <Text variant="control" tone={chosen ? 'onAccent' : 'body'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', gap: space.xs },
  pill: {
    flexGrow: 1,
    minHeight: size.target,
    minWidth: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  chosen: { backgroundColor: colors.accent },
  page: { backgroundColor: colors.card },
  card: { backgroundColor: colors.inset },
}));
