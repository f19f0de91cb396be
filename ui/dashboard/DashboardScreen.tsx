import type { ReactElement } from 'react';
import { Page } from '../Page';

export function DashboardScreen(): ReactElement {
  return <Page title="Dashboard" />;
}
