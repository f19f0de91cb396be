import type { ReactElement } from 'react';
import { Page } from '../Page';

export function MapScreen(): ReactElement {
  return <Page title="Map" />;
}
