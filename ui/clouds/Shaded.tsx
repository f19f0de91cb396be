// A shape whose colour runs from its top to its bottom.
import { type ReactElement, useId } from 'react';
import { Defs, G, LinearGradient, Path, type PathProps, Stop } from 'react-native-svg';

interface ShadedProps extends PathProps {
  top: string;
  bottom: string;
  topOpacity?: number;
}

export function Shaded({ top, bottom, topOpacity = 1, ...shape }: ShadedProps): ReactElement {
  const id = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={top} stopOpacity={topOpacity} />
          <Stop offset="1" stopColor={bottom} />
        </LinearGradient>
      </Defs>
      <Path {...shape} fill={`url(#${id})`} />
    </G>
  );
}
