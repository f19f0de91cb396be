// A TAF as it was issued, with each change on a line of its own.
import { Fragment, type ReactElement } from 'react';
import { rawLines } from '../../core/timeline/rawLines';
import { useColors } from '../../theme';
import { Text } from '../Text';
import { RawReport } from '../weather/RawReport';

export function RawTaf({ raw }: { raw: string }): ReactElement {
  const backgroundColor = useColors().accentTint;
  const lines = rawLines(raw).map(({ opening, rest }, index) => (
    <Fragment key={index}>
      {index > 0 && '\n'}
      <Text variant="raw" tone="accent" style={{ backgroundColor }}>
        {opening.join(' ')}
      </Text>
      {opening.length > 0 && rest.length > 0 && ' '}
      {rest.join(' ')}
    </Fragment>
  ));
  return <RawReport title="Raw TAF" text={lines} />;
}
