// Takes the place of a screen that threw, so that the others stay usable.
import type { ErrorBoundaryProps } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { Button } from '../Button';
import { goBack, Page, PageScroll } from '../Page';
import { StateCard } from '../StateCard';

export function ScreenFailure({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Page title="Ceilo">
      <PageScroll>
        <StateCard
          icon={WarningCircleIcon}
          title="This screen ran into a problem"
          message="Your favourites and settings are safe, and the other screens still work."
        >
          <Button kind="primary" label="Try again" onPress={retry} />
          <Button label="Go back" onPress={goBack} />
        </StateCard>
      </PageScroll>
    </Page>
  );
}
