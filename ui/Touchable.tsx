// Anything that can be tapped, showing that it was.
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Rows tint; controls with a ground of their own fade. */
  feedback?: 'tint' | 'fade';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = 'fade', style, ...rest }: TouchableProps): ReactElement {
  const styles = useStyles();
  return <Pressable role="button" {...rest} style={({ pressed }) => [style, pressed && styles[feedback]]} />;
}

const useStyles = themedStyles((colors) => ({
  tint: { backgroundColor: colors.pressed },
  fade: { opacity: 0.65 },
}));
