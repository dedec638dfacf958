import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBoundary } from './CrashScreen';
import { TabBar, TABS } from './TabBar';

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <TabInsets>
          <ScreenBoundary>{children}</ScreenBoundary>
        </TabInsets>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

/** The tab bar covers the home bar, so a tab's content has no bottom inset. */
function TabInsets({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const tabInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={tabInsets}>{children}</SafeAreaInsetsContext>;
}
