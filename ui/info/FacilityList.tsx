// A titled card of frequencies or runways, each with its figure on the right, or beneath when both do not fit.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FacilityLine } from '../../core/info/airportFacts';
import { space } from '../../theme';
import { RowsCard } from '../Card';
import { Figure } from '../Reading';
import { Section } from '../Section';
import { Text } from '../Text';

function FacilityRow({ title, detail, figure }: FacilityLine): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.firstLine}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <View style={styles.figure}>
          <Figure quantity={figure} />
        </View>
      </View>
      {detail !== '' && <Text variant="small">{detail}</Text>}
    </View>
  );
}

export function FacilityList({ title, lines }: { title: string; lines: FacilityLine[] }): ReactElement {
  return (
    <Section title={title}>
      <RowsCard>
        {lines.map((line, index) => (
          <FacilityRow key={index} {...line} />
        ))}
        {lines.length === 0 && (
          <Text variant="secondary" style={styles.row}>
            {`The data lists no ${title.toLowerCase()} here. Check the official charts.`}
          </Text>
        )}
      </RowsCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  title: { flexShrink: 1 },
  figure: { marginLeft: 'auto' },
});
