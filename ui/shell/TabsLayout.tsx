// The navigator of the five tabs. Their bar is drawn by the root layout.
import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { ScreenFailure } from './ScreenFailure';

/** A phone detaches a tab that is not showing. A browser only covers it, which leaves it within the keyboard's reach. */
const COVERED = { visibility: 'hidden' } as ViewStyle;

function TabScene({ children }: { children: ReactNode }): ReactElement {
  return <View style={[{ flex: 1 }, !useIsFocused() && COVERED]}>{children}</View>;
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      unstable_screenErrorBoundary={ScreenFailure}
    />
  );
}
