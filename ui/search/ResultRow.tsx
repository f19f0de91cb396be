// An airport in Search: its codes, name and place, with what matched marked in each.
import { memo, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { shortPlace } from '../../core/airports/place';
import type { Highlighter, TextPart } from '../../core/airports/search/highlight';
import type { SearchMatch } from '../../core/airports/search/ranking';
import type { Verdict } from '../../core/category/verdict';
import { themedStyles } from '../../theme';
import { AirportRow } from '../airports/AirportRow';
import { BadgeLine } from '../airports/BadgeLine';
import { StarButton } from '../airports/StarButton';
import { Text } from '../Text';
import { CurrentHazards, type RatedMetar } from '../weather/Hazards';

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

export function ResultWords({ verdict, ...words }: WordsProps & { verdict?: Verdict }): ReactElement {
  return (
    <>
      <BadgeLine verdict={verdict}>
        <Codes {...words} />
      </BadgeLine>
      <Names {...words} />
    </>
  );
}

export function ResultRow({ report, ...props }: WordsProps & RatedMetar): ReactElement {
  const { airport } = props.match;
  return (
    <AirportRow icao={airport.icao} after={<StarButton airport={airport} />}>
      <ResultWords {...props} />
      <CurrentHazards report={report} verdict={props.verdict} />
    </AirportRow>
  );
}

const useStyles = themedStyles((colors) => ({
  match: { color: colors.accent, backgroundColor: colors.accentTint },
}));
