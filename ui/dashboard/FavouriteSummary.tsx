// What a favourite's card says: which airport, its category, how old that is, and the four readings.
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { Verdict } from '../../core/category/verdict';
import type { LocatedFavourite } from '../../core/favourites/locateFavourites';
import { freshnessOf } from '../../core/reports/freshness';
import type { MetarReport } from '../../core/reports/types';
import { formatAge } from '../../core/time/formatTime';
import { size, space } from '../../theme';
import { Divider } from '../Card';
import { Text } from '../Text';
import { CategoryBadge } from '../weather/CategoryBadge';
import { Hazards } from '../weather/Hazards';
import { MetarReading } from '../weather/MetarReading';

export interface FavouriteSummaryProps {
  favourite: LocatedFavourite;
  report: MetarReport | null;
  verdict: Verdict;
  now: number;
}

/** On a narrower screen, or with text enlarged to the same effect, the four readings take two rows. */
const ONE_ROW_WIDTH = 370;

/** Dashes hold the place while loading, so that cards do not jump when the weather arrives. */
function Readings({ report }: { report: MetarReport | null }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const column = (percent: number): ViewStyle => ({
    minWidth: `${width / fontScale < ONE_ROW_WIDTH ? 48 : percent}%`,
  });
  return (
    <>
      <Divider />
      <View style={styles.readings}>
        <MetarReading label="Wind" report={report} style={column(32)} />
        <MetarReading label="Visibility" report={report} style={column(21)} />
        <MetarReading label="Ceiling" report={report} style={column(21)} />
        <MetarReading label="Temp" report={report} style={column(13)} />
      </View>
    </>
  );
}

export function FavouriteSummary({ favourite, report, verdict, now }: FavouriteSummaryProps): ReactElement {
  const old = report !== null && freshnessOf(report.observedAt, now) !== 'fresh';
  return (
    <>
      <View>
        <View style={styles.heading}>
          <Text variant="name">{favourite.icao}</Text>
          <CategoryBadge verdict={verdict} />
          {report && report.status !== 'nil' && (
            <Text variant={old ? 'label' : 'small'} tone={old ? 'caution' : 'muted'} style={styles.age}>
              {formatAge(report.observedAt, now)}
            </Text>
          )}
        </View>
        <Text variant="secondary" numberOfLines={2}>
          {favourite.airport ? favourite.name : `${favourite.name} (no longer in the airport list)`}
        </Text>
      </View>
      {report && <Hazards conditions={report} />}
      {report?.status === 'undecodable' && <Text variant="raw">{`Could not decode: ${report.raw}`}</Text>}
      {(report?.status === 'decoded' || verdict.gap === 'loading') && <Readings report={report} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingRight: size.target - space.lg,
    paddingBottom: 2,
  },
  age: { marginLeft: 'auto' },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.xs,
    rowGap: space.sm,
  },
});
