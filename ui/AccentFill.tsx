// The diagonal gradient behind a primary button or a chosen pill.
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';

export function AccentFill(): ReactElement {
  const { accentBright, accent } = useColors();
  return (
    <LinearGradient
      colors={[accentBright, accent]}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
