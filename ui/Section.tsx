// The words that lie on the page between cards: a muted heading over them, and small print under them.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="section" role="heading" aria-level={2} style={styles.words}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" style={styles.words}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.betweenGroups - space.betweenCards },
  words: { paddingHorizontal: space.sm },
});
