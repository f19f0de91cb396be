// A text input in its well, with room for an icon before it and a unit or a button after it.
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { radius, size, space, themedStyles, typeScale, useAppearance, useColors } from '../theme';
import { type Glyph, Icon } from './Icon';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** For screen readers. */
  label: string;
  icon?: Glyph;
  after?: ReactNode;
  invalid?: boolean;
  wellStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  icon,
  after,
  invalid,
  wellStyle,
  style,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.well, wellStyle, focused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon glyph={icon} />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        maxFontSizeMultiplier={2}
        keyboardAppearance={useAppearance()}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {after}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    padding: 0,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.heading,
    // The well shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
