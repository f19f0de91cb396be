import type { ReactElement } from 'react';
import { Page } from '../Page';

export function SearchScreen(): ReactElement {
  return <Page title="Search" />;
}
