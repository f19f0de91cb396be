// The row of colours that a category can take. It scrolls sideways, and keeps the chosen one in sight.
import { clamp, upperFirst } from 'es-toolkit';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { FlightCategory } from '../../core/category/rules';
import { type SwatchColor, SWATCHES } from '../../core/category/swatches';
import { inkOn, radius, size, space, useColors } from '../../theme';
import { selectionTick } from '../haptics';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const DISC_PT = 30;
const RING_PT = 40;
const INSET_PT = space.lg - (size.target - RING_PT) / 2;

interface SwatchRowProps {
  category: FlightCategory;
  chosen: SwatchColor;
  onPick(category: FlightCategory, color: SwatchColor): void;
}

export const SwatchRow = memo(function SwatchRow({ category, chosen, onPick }: SwatchRowProps): ReactElement {
  const { heading } = useColors();
  const scrollRef = useRef<ScrollView>(null);
  const scrolledTo = useRef(0);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (width === 0) return;
    const centre = INSET_PT + (Object.values(SWATCHES).indexOf(chosen) + 0.5) * size.target;
    const x = clamp(scrolledTo.current, centre + size.target - width, centre - size.target);
    scrollRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }, [chosen, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrolledTo.current = nativeEvent.contentOffset.x;
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={`${category} colour`} style={styles.row}>
        {Object.entries(SWATCHES).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={upperFirst(name)}
            aria-checked={color === chosen}
            onPress={() => {
              selectionTick();
              onPick(category, color);
            }}
            style={[styles.round, styles.target]}
          >
            {color === chosen && <View style={[styles.round, styles.ring, { borderColor: heading }]} />}
            <View style={[styles.round, styles.disc, { backgroundColor: color }]}>
              {color === chosen && <Icon glyph={CheckIcon} color={inkOn(color)} size={16} weight="bold" />}
            </View>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  // To the card's edges, where a cut swatch shows that there are more.
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  row: { flexDirection: 'row', paddingHorizontal: INSET_PT },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  target: { width: size.target, height: size.target },
  ring: { position: 'absolute', width: RING_PT, height: RING_PT, borderWidth: 2 },
  disc: { width: DISC_PT, height: DISC_PT },
});
