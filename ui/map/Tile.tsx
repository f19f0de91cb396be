// The ground of a small control that floats over the map.
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, shadow, themedStyles } from '../../theme';

/** Text over the map grows only this far, or it would leave no map. Sheets and panels grow in full. */
export const CHROME_TEXT_SCALE = 1.3;

export function Tile({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[useStyles().tile, style]} />;
}

const useStyles = themedStyles((colors) => ({
  tile: { borderRadius: radius.notice, backgroundColor: colors.floating, boxShadow: shadow.floating },
}));
