// Where a link ends up that names no screen, or no airport.
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import type { ReactElement } from 'react';
import { Button } from '../Button';
import { Page, PageScroll } from '../Page';
import { StateCard } from '../StateCard';
import { returnToTab } from './tabs';

export function NotFound({ title = 'This link leads nowhere' }: { title?: string }): ReactElement {
  return (
    <Page title="Not found" back>
      <PageScroll>
        <StateCard
          icon={SignpostIcon}
          title={title}
          message="Search finds any airport by its code, name or city."
        >
          <Button kind="primary" label="Search airports" onPress={() => returnToTab('/search')} />
        </StateCard>
      </PageScroll>
    </Page>
  );
}
