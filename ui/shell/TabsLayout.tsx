// The navigator of the five tabs. Their bar is drawn by the root layout.
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { ScreenFailure } from './ScreenFailure';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
      unstable_screenErrorBoundary={ScreenFailure}
    />
  );
}
