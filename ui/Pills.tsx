// A capsule of pills of which one is chosen. They share its width, and wrap when large text needs more.
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { size, space, themedStyles } from '../theme';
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
  style?: StyleProp<ViewStyle>;
}

export function Pills<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  style,
}: PillsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.capsule, style]}>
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
            style={[styles.pill, chosen && styles.chosen]}
          >
            {chosen && <AccentFill />}
            <Text variant="control" tone={chosen ? 'onAccent' : 'body'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const CORNER_PT = size.target / 2;

const useStyles = themedStyles((colors) => ({
  capsule: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: CORNER_PT, backgroundColor: colors.card },
  pill: {
    flexGrow: 1,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    // Slim enough for Airport Detail's five to share a line at 320 points.
    paddingHorizontal: space.sm - 1,
    borderRadius: CORNER_PT,
    overflow: 'hidden',
  },
  chosen: { backgroundColor: colors.accent },
}));
