// Says that grey markers are still to take their colours. A quick answer comes before it shows.
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useColors } from '../../theme';
import { Text } from '../Text';
import { CHROME_TEXT_SCALE, Tile } from './Tile';

const SHOW_AFTER_MS = 600;

export function LoadingTile(): ReactElement | null {
  const { accent } = useColors();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!due) return null;
  return (
    <Tile style={styles.tile}>
      <ActivityIndicator aria-hidden color={accent} />
      <Text variant="label" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
        Loading the weather
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    top: space.xs,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    pointerEvents: 'none',
  },
});
