// A round button with an icon, for a page's header or to float over the map.
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, shadow, size, themedStyles, useColors } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Glyph;
  /** For screen readers. */
  label: string;
  /** Filled with the accent, to show that what it controls is on. */
  active?: boolean;
  busy?: boolean;
  floating?: boolean;
}

export function IconButton({
  icon,
  label,
  active,
  busy,
  floating,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const tone = active ? 'onAccent' : 'heading';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      style={[styles.button, floating && styles.floating, active && styles.active, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon glyph={icon} tone={tone} weight={active ? 'fill' : 'bold'} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  floating: { borderRadius: radius.tile, backgroundColor: colors.floating, boxShadow: shadow.floating },
  active: { backgroundColor: colors.accent },
}));
