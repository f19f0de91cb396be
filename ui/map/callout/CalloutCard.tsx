// The frame of the selected airport's card. Tapping it opens the airport.
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Verdict } from '../../../core/category/verdict';
import type { MapSite } from '../../../core/map/sites';
import { useAirport } from '../../../state/useAirport';
import { size, space } from '../../../theme';
import { openAirport } from '../../airports/openAirport';
import { StarButton } from '../../airports/StarButton';
import { Icon } from '../../Icon';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { CategoryBadge } from '../../weather/CategoryBadge';
import { CHROME_TEXT_SCALE, Tile } from '../Tile';

const MAX_SHARE_OF_SCREEN = 0.45;

export interface CalloutProps {
  site: MapSite;
  onClose(): void;
}

export function CalloutCard({
  site: { icao, name },
  verdict,
  onClose,
  children,
}: CalloutProps & { verdict: Verdict; children: ReactNode }): ReactElement {
  const { data: airport } = useAirport(icao);
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_SCREEN;
  return (
    <Tile card testID="map-callout" style={{ maxHeight }} onAccessibilityEscape={onClose}>
      <ScrollView alwaysBounceVertical={false}>
        <Touchable
          feedback="tint"
          testID={`airport-${icao}`}
          accessibilityHint="Opens the airport"
          onPress={() => openAirport(icao)}
          style={styles.body}
        >
          <View>
            <View style={styles.title}>
              <Text variant="name" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
                {icao}
              </Text>
              <CategoryBadge verdict={verdict} testID="callout-category" />
            </View>
            <View style={styles.name}>
              <Text variant="control" tone="accent" style={styles.shrinking}>
                {name}
              </Text>
              <Icon glyph={CaretRightIcon} tone="accent" size={12} weight="bold" />
            </View>
          </View>
          {children}
        </Touchable>
        <View style={styles.buttons}>
          {airport && <StarButton airport={airport} />}
          <IconButton icon={XIcon} label={`Close ${icao}`} onPress={onClose} style={styles.close} />
        </View>
      </ScrollView>
    </Tile>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.lg, paddingTop: space.md },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingRight: 2 * size.target - space.md,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
  shrinking: { flexShrink: 1 },
  buttons: { position: 'absolute', top: space.xs, right: space.xs, flexDirection: 'row' },
  close: { backgroundColor: 'transparent' },
});
