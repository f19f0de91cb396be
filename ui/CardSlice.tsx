// One row of a long list, drawn so that the rows together look like one card.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../theme';
import { Divider } from './Card';

interface CardSliceProps {
  index: number;
  count: number;
  children: ReactNode;
}

export function CardSlice({ index, count, children }: CardSliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slice, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slice: { backgroundColor: colors.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
