// The cards that Search shows in place of results, each with searches to try at a tap.
import { upperFirst } from 'es-toolkit';
import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_QUERY_LENGTH } from '../../core/airports/search/search';
import { space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { StateCard } from '../StateCard';
import { Text } from '../Text';

const EXAMPLES = ['JFK', 'Innsbruck', 'Iceland'];
const NO_MATCH = 'No airport matches';

interface Choosing {
  onChoose(text: string): void;
}

function choices(texts: string[], onChoose: Choosing['onChoose']): ReactElement[] {
  return texts.map((text) => <Button key={text} label={text} onPress={() => onChoose(text)} />);
}

export function StartCard({ onChoose }: Choosing): ReactElement {
  return (
    <StateCard
      icon={AirplaneTiltIcon}
      title="Find an airport"
      message={`Type ${MIN_QUERY_LENGTH} or more characters of an ICAO or IATA code, a name or a place. It works offline too.`}
    >
      {choices(EXAMPLES, onChoose)}
    </StateCard>
  );
}

export function NoMatchCard({ spellings, onChoose }: Choosing & { spellings: string[] }): ReactElement {
  if (!spellings.length) {
    return (
      <StateCard
        icon={MagnifyingGlassIcon}
        title={NO_MATCH}
        message="Try its code, fewer words or a town nearby."
      />
    );
  }
  // Kept low, so that the closest airports show above the keyboard.
  return (
    <Card style={styles.card}>
      <Text variant="headline" role="heading" aria-level={2}>
        {NO_MATCH}
      </Text>
      <View style={styles.choices}>
        <Text variant="secondary">Did you mean</Text>
        {choices(
          spellings.map((spelling) => spelling.split(' ').map(upperFirst).join(' ')),
          onChoose,
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
