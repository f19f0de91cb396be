import type { ReactElement } from 'react';
import { Page } from '../Page';

export function SettingsScreen(): ReactElement {
  return <Page title="Settings" />;
}
