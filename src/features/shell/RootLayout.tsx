import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { queryClient } from '@/api/queryClient';
import { GoalCelebration } from '@/features/progress/GoalCelebration';
import { usePalette } from '@/ui/theme';
import { ThemeProvider } from '@/ui/ThemeProvider';
import { ToastHost } from '@/ui/ToastHost';
import { durationMs } from '@/ui/tokens';

import { BackgroundTasks } from './BackgroundTasks';
import { CrashScreen, ScreenBoundary } from './CrashScreen';
import { useStartup } from './useStartup';

const SHEET_OPTIONS = {
  // A contained modal stays inside the root view on iOS, so toasts are drawn above it.
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: durationMs.normal,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootLayout(): ReactNode {
  const { status, retryStartup } = useStartup();
  if (status === 'loading') return null;
  if (status === 'failed') {
    return (
      <ThemeProvider>
        <CrashScreen onRetry={retryStartup} />
      </ThemeProvider>
    );
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <StatusBar style="light" />
            <RootStack />
            <GoalCelebration />
            <ToastHost />
            <BackgroundTasks />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactNode {
  const { background } = usePalette();
  // The navigator shows its theme's background behind the screens during a transition.
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  return (
    <NavigationThemeProvider value={theme}>
      <Stack
        screenLayout={({ children }) => <ScreenBoundary hasBackButton>{children}</ScreenBoundary>}
        screenOptions={({ route }) => ({
          headerShown: false,
          ...(route.name.startsWith('sheets/') && SHEET_OPTIONS),
        })}
      />
    </NavigationThemeProvider>
  );
}
