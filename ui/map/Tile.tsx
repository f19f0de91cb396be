// The ground of whatever floats over the map: a small control, or with `card` a panel.
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, shadow, themedStyles } from '../../theme';

/** Text over the map grows only this far, or it would leave no map. Sheets and panels grow in full. */
export const CHROME_TEXT_SCALE = 1.3;

export function Tile({ card, style, ...rest }: ViewProps & { card?: boolean }): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.tile, card && styles.card, style]} />;
}

const useStyles = themedStyles((colors) => ({
  tile: {
    borderRadius: radius.notice,
    backgroundColor: colors.floating,
    boxShadow: `0 0 0 1px ${colors.divider}, ${shadow.floating}`,
  },
  card: { flexShrink: 1, borderRadius: radius.card, backgroundColor: colors.card, overflow: 'hidden' },
}));
