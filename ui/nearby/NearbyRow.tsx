// An airport in Nearby: which way and how far, what there is to land on, its category and its hazards.
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NearbyAirport } from '../../core/airports/types';
import { landingWords } from '../../core/nearby/words';
import type { Format } from '../../core/units/format';
import { formatDirection } from '../../core/units/quantities';
import { space } from '../../theme';
import { AirportRow } from '../airports/AirportRow';
import { BadgeLine } from '../airports/BadgeLine';
import { Text } from '../Text';
import { CurrentHazards, type RatedMetar } from '../weather/Hazards';
import { BearingArrow } from './BearingArrow';

interface NearbyRowProps extends RatedMetar {
  nearby: NearbyAirport;
  withRunway: boolean;
  format: Format;
}

// Compared by value: each step of a refresh makes new verdicts, and few of them differ.
export const NearbyRow = memo(function NearbyRow({
  nearby,
  report,
  verdict,
  withRunway,
  format,
}: NearbyRowProps): ReactElement {
  const { airport, distanceKm, bearingDeg } = nearby;
  const landing = landingWords(airport, withRunway, format);
  return (
    <AirportRow
      icao={airport.icao}
      before={
        <View style={styles.bearing}>
          <BearingArrow bearingDeg={bearingDeg} />
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {formatDirection(bearingDeg)}
          </Text>
        </View>
      }
    >
      <BadgeLine verdict={verdict}>
        <View style={styles.firstLine}>
          <Text variant="figure">{airport.icao}</Text>
          <Text variant="control" tone="muted">
            {format.distance(distanceKm).text}
          </Text>
        </View>
      </BadgeLine>
      <Text variant="secondary" tone="body">
        {airport.name}
      </Text>
      {landing !== null && <Text variant="small">{landing}</Text>}
      <CurrentHazards report={report} verdict={verdict} />
    </AirportRow>
  );
}, isEqual);

const styles = StyleSheet.create({
  bearing: { alignItems: 'center' },
  firstLine: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
