// Pull to refresh, and a button that does the same for those who cannot pull.
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import type { Feed } from '../../state/weather/useFeed';
import { useColors } from '../../theme';
import { lightImpact } from '../haptics';
import { IconButton } from '../IconButton';

interface ManualRefresh {
  control: ReactElement<RefreshControlProps>;
  button: ReactElement;
}

export function useManualRefresh({ refreshNow, refreshing }: Feed): ManualRefresh {
  const { accent, card } = useColors();
  // The list's own spinner pushes content down, so it shows only for a pull.
  const [pulled, setPulled] = useState(false);
  const refresh = async (): Promise<void> => {
    lightImpact();
    await refreshNow();
  };
  const pull = (): void => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return {
    control: (
      <RefreshControl
        refreshing={pulled}
        onRefresh={pull}
        tintColor={accent}
        colors={[accent]}
        progressBackgroundColor={card}
      />
    ),
    button: <IconButton icon={ArrowClockwiseIcon} label="Refresh" busy={refreshing} onPress={refresh} />,
  };
}
