// A METAR's key figures, one by one or as a grid, named and written the same on every screen.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MetarReport } from '../../core/reports/types';
import type { Format } from '../../core/units/format';
import { MISSING, type Quantity } from '../../core/units/quantities';
import { useFormat } from '../../state/user/useSettings';
import { space } from '../../theme';
import { Reading, type ReadingProps } from '../Reading';

const READINGS = {
  Ceiling: (report, format) => format.ceiling(report),
  Visibility: (report, format) => format.visibility(report.visibilitySm, report.visibilityBound),
  Wind: (report, format) => format.wind(report),
  Temp: (report, format) => format.temperature(report.tempC),
  Altimeter: (report, format) => format.pressure(report.altimeterHpa),
} satisfies Record<string, (report: MetarReport, format: Format) => Quantity>;

interface MetarReadingProps extends Omit<ReadingProps, 'quantity'> {
  label: keyof typeof READINGS;
  /** A dash stands in while there is none. */
  report: MetarReport | null;
}

export function MetarReading({ report, ...rest }: MetarReadingProps): ReactElement {
  const format = useFormat();
  return <Reading {...rest} quantity={report ? READINGS[rest.label](report, format) : MISSING} />;
}

/** `large` enlarges the two that decide the category. */
export function ReadingGrid({ report, large }: Pick<MetarReadingProps, 'report' | 'large'>): ReactElement {
  return (
    <View style={styles.grid}>
      <MetarReading label="Ceiling" report={report} large={large} style={styles.cell} />
      <MetarReading label="Visibility" report={report} large={large} style={styles.cell} />
      <View style={[styles.grid, styles.ownLine]}>
        <MetarReading label="Wind" report={report} style={styles.cell} />
        <MetarReading label="Altimeter" report={report} style={styles.cell} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  ownLine: { width: '100%' },
  cell: { minWidth: '50%', paddingRight: space.sm },
});
