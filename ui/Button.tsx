// A pill button with a label, and a row of them.
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../theme';
import { AccentFill } from './AccentFill';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { primary: 'onAccent', secondary: 'accent', link: 'accent', danger: 'danger' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  kind?: keyof typeof TONES;
}

export function Button({ label, icon, kind = 'secondary', style, ...rest }: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...rest} style={[styles.button, styles[kind], style]}>
      {kind === 'primary' && <AccentFill />}
      {icon && <Icon glyph={icon} tone={TONES[kind]} size={18} weight="bold" />}
      <Text variant="control" tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Its buttons share the width, and wrap when they need more. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.share}>{button}</View>)}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1, maxWidth: '100%' },
  button: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.betweenGroups,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.dangerTint },
  link: { paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
}));
