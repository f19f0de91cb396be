// An arrow that points along a true bearing, with north at the top.
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Icon } from '../Icon';

export function BearingArrow({ bearingDeg }: { bearingDeg: number }): ReactElement {
  return (
    <View testID="bearing-arrow" style={[useStyles().disc, { transform: [{ rotate: `${bearingDeg}deg` }] }]}>
      <Icon glyph={ArrowUpIcon} tone="accent" size={16} weight="bold" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: { padding: space.sm, borderRadius: radius.pill, backgroundColor: colors.accentTint },
}));
