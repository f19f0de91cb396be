// Says that the map is not its plain self, and undoes that in one tap.
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { size, space, themedStyles } from '../../theme';
import { type Glyph, Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CHROME_TEXT_SCALE, Tile } from './Tile';

interface StatusChipProps {
  icon: Glyph;
  title: string;
  detail?: string;
  caution?: boolean;
  /** For screen readers. */
  clearLabel: string;
  onClear(): void;
  testID: string;
}

export function StatusChip({
  icon,
  title,
  detail,
  caution,
  clearLabel,
  onClear,
  testID,
}: StatusChipProps): ReactElement {
  const styles = useStyles();
  const tone = caution ? 'caution' : 'onAccent';
  return (
    <Tile testID={testID} style={[styles.chip, caution && styles.caution]}>
      <Icon glyph={icon} tone={tone} size={16} weight="fill" />
      <View accessible aria-live="polite" style={styles.words}>
        <Text variant="control" tone={tone} maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="label" tone={tone} maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
            {detail}
          </Text>
        )}
      </View>
      <Touchable aria-label={clearLabel} onPress={onClear} style={styles.clear}>
        <Icon glyph={XIcon} tone={tone} size={16} weight="bold" />
      </Touchable>
    </Tile>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    backgroundColor: colors.accent,
  },
  caution: { backgroundColor: colors.cautionTint },
  words: { flexShrink: 1, paddingLeft: space.sm, paddingVertical: space.xs },
  clear: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
}));
