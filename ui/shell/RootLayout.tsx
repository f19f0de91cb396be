// The stack of screens, under the tab bar and the messages that any screen can raise.
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { usePruneHistory } from '../../state/weather/usePruneHistory';
import { useAppearance, useColors } from '../../theme';
import { LossNotice } from './LossNotice';
import { ScreenFailure } from './ScreenFailure';
import { TabBar } from './TabBar';
import { ToastHost } from './ToastHost';

export function RootLayout(): ReactElement {
  const base = useAppearance() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = useColors();
  usePruneHistory();
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
      <ToastHost>
        <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={ScreenFailure} />
        <TabBar />
        <LossNotice />
      </ToastHost>
    </ThemeProvider>
  );
}
