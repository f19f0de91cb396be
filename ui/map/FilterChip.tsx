// One category or type in the filter, ticked while the map shows it.
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MARKER_SIZES, type MarkerLook } from '../../core/map/types';
import { radius, size, space, themedStyles } from '../../theme';
import { selectionTick } from '../haptics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MarkerIcon } from './MarkerIcon';

interface FilterChipProps {
  label: string;
  look: MarkerLook;
  on: boolean;
  onToggle(): void;
}

export function FilterChip({ label, look, on, onToggle }: FilterChipProps): ReactElement {
  const styles = useStyles();
  const toggle = (): void => {
    selectionTick();
    onToggle();
  };
  return (
    <Touchable role="checkbox" aria-checked={on} onPress={toggle} style={[styles.chip, on && styles.on]}>
      <View style={!on && styles.faded}>
        <MarkerIcon look={look} size={MARKER_SIZES.medium} />
      </View>
      <Text variant="control" tone={on ? 'heading' : 'muted'} style={styles.label}>
        {label}
      </Text>
      <Icon glyph={on ? CheckIcon : PlusIcon} tone={on ? 'accent' : 'muted'} size={14} weight="bold" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm + 2,
    paddingRight: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  on: { borderStyle: 'solid', borderColor: colors.card, backgroundColor: colors.card },
  faded: { opacity: 0.35 },
  label: { flexShrink: 1 },
}));
