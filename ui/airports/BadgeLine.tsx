// The first line of a row, with its category at the end once that is known.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../../core/category/verdict';
import { space } from '../../theme';
import { CategoryBadge } from '../weather/CategoryBadge';

export function BadgeLine({ verdict, children }: { verdict?: Verdict; children: ReactNode }): ReactElement {
  // When weather could not be loaded, the notice above the list says so once.
  const known = verdict && verdict.gap !== 'loading' && verdict.gap !== 'notLoaded';
  return (
    <View style={styles.line}>
      {children}
      {known && (
        <View style={styles.badge}>
          <CategoryBadge verdict={verdict} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginBottom: 3,
  },
  // It adds no height to the line, so that no row moves under the thumb when the weather arrives.
  badge: { marginVertical: -space.xs },
});
