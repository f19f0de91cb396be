// An airport in Search: its codes, name and place, with what matched marked in each.
import { memo, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { shortPlace } from '../../core/airports/place';
import type { Highlighter, TextPart } from '../../core/airports/search/highlight';
import type { SearchMatch } from '../../core/airports/search/ranking';
import type { Verdict } from '../../core/category/verdict';
import { themedStyles } from '../../theme';
import { AirportRow } from '../airports/AirportRow';
import { StarButton } from '../airports/StarButton';
import { Text } from '../Text';

interface WordsProps {
  match: SearchMatch;
  highlight: Highlighter;
}

function Marked({ parts }: { parts: TextPart[] }): ReactNode {
  const styles = useStyles();
  return parts.map(({ text, matched }, index) =>
    matched ? (
      // A bare Text, which takes its face and size from the line that it is in.
      <NativeText key={index} testID="match" style={styles.match}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

const Codes = memo(function Codes({ match, highlight }: WordsProps): ReactElement {
  const { icao, iata } = match.airport;
  return (
    <Text variant="figure">
      <Marked parts={highlight.code(icao)} />
      {iata !== null && (
        <Text variant="control" tone="muted">
          {' · '}
          <Marked parts={highlight.code(iata)} />
        </Text>
      )}
    </Text>
  );
});

const Names = memo(function Names({ match, highlight }: WordsProps): ReactElement {
  const hidden = highlight.hiddenMatch(match);
  return (
    <>
      <Text variant="secondary" tone="body">
        <Marked parts={highlight.name(match.airport.name)} />
      </Text>
      <Text variant="small">
        <Marked parts={highlight.name(shortPlace(match.airport))} />
        {hidden !== undefined && <Marked parts={highlight.name(` · ${hidden}`)} />}
      </Text>
    </>
  );
});

export function ResultRow({ verdict, ...words }: WordsProps & { verdict: Verdict }): ReactElement {
  const styles = useStyles();
  const { airport } = words.match;
  // When weather could not be loaded, the notice above the list says so once.
  const known = verdict.gap !== 'loading' && verdict.gap !== 'notLoaded';
  return (
    <AirportRow icao={airport.icao} after={<StarButton airport={airport} />}>
      <View style={styles.firstLine}>
        <Codes {...words} />
        {known && (
          <View style={styles.badge}>
            <CategoryBadge verdict={verdict} />
          </View>
        )}
      </View>
      <Names {...words} />
    </AirportRow>
  );
}

const useStyles = themedStyles((colors) => ({
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginBottom: space.xs,
  },
  // It takes no height of its own, so that no row moves under the thumb when the weather arrives.
  badge: { marginVertical: -space.xs },
  match: { color: colors.accent, backgroundColor: colors.accentTint },
}));
