// A muted heading over a card or two.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="section" role="heading" aria-level={2} style={styles.heading}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.betweenGroups - space.betweenCards },
  heading: { paddingHorizontal: space.sm },
});
