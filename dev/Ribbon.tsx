// A slim strip above the app that says its weather is made up.
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { COLORS, typeScale } from '../theme';

export function Ribbon({ text }: { text: string }): ReactElement {
  return <Text style={styles.ribbon}>{text}</Text>;
}

const styles = StyleSheet.create({
  ribbon: {
    ...typeScale.tab,
    paddingVertical: 2,
    textAlign: 'center',
    color: COLORS.dark.page,
    backgroundColor: COLORS.dark.caution,
  },
});
