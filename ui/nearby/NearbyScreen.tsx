import type { ReactElement } from 'react';
import { Page } from '../Page';

export function NearbyScreen(): ReactElement {
  return <Page title="Nearby" />;
}
