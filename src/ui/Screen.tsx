import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import type { ColorName } from './palettes';
import { usePalette } from './theme';
import { spacing } from './tokens';

interface ScreenProps {
  background?: ColorName;
  children: ReactNode;
}

export function Screen({ background = 'background', children }: ScreenProps): ReactNode {
  const backgroundColor = usePalette()[background];
  // A screen stays visible under a sheet, where a screen reader must not reach it.
  const isFocused = useIsFocused();
  return (
    <View aria-hidden={!isFocused} style={[layout.fill, { backgroundColor }]}>
      {children}
    </View>
  );
}

/** The gutter plus the home bar's inset. Inside a tab, the tab bar has taken that inset. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + spacing.lg;
}

/** The scrolling body of a screen: a column of cards inside the gutter. */
export function ScreenBody({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
