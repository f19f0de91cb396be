// The rows of a settings-style card: plain, leading somewhere, or with a switch.
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { motionMs, radius, size, space, themedStyles } from '../theme';
import { selectionTick } from './haptics';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowLabel {
  label: string;
  hint?: string;
  icon?: Glyph;
}

export function Row({ label, hint, icon, children }: RowLabel & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon && <Icon glyph={icon} tone="accent" />}
      <View style={styles.body}>
        <View style={hint === undefined ? styles.label : styles.words}>
          <Text tone="heading">{label}</Text>
          {hint !== undefined && <Text variant="small">{hint}</Text>}
        </View>
        {children ? <View style={styles.value}>{children}</View> : null}
      </View>
    </View>
  );
}

export function LinkRow({
  value,
  onPress,
  ...words
}: RowLabel & { value?: string; onPress(): void }): ReactElement {
  return (
    <Touchable feedback="tint" onPress={onPress}>
      <Row {...words}>
        {value !== undefined && <Text variant="secondary">{value}</Text>}
        <Icon glyph={CaretRightIcon} size={14} weight="bold" />
      </Row>
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabel {
  on: boolean;
  onChange(on: boolean): void;
  /** Only as wide as its label, to share a line outside a card. */
  inline?: boolean;
  testID?: string;
}

export function SwitchRow({ on, onChange, inline, testID, ...words }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const toggle = (): void => {
    selectionTick();
    onChange(!on);
  };
  const track = (
    <View style={[styles.track, on && styles.trackOn]}>
      <Animated.View style={[styles.thumb, SLIDE, { transform: [{ translateX: on ? 20 : 0 }] }]} />
    </View>
  );
  return (
    <Touchable
      feedback={inline ? 'fade' : 'tint'}
      role="switch"
      aria-checked={on}
      onPress={toggle}
      testID={testID}
    >
      {inline ? (
        <View style={styles.inline}>
          <Text variant="control" tone="body">
            {words.label}
          </Text>
          {track}
        </View>
      ) : (
        <Row {...words}>{track}</Row>
      )}
    </Touchable>
  );
}

const SLIDE = { transitionProperty: 'transform', transitionDuration: motionMs.transition } as const;

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  inline: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // With large text the value moves under a label rather than break it mid-word.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  label: { maxWidth: '100%' },
  words: { flex: 1 },
  value: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 50, height: 30, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.card },
}));
