// The solid, borderless card, and the line that divides it.
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, shadow, space, themedStyles } from '../theme';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, styles.padded, style]} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows that bring their own padding, with a line between each two. */
export function RowsCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadow.card },
  padded: { padding: space.lg, gap: space.md },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.divider },
}));
