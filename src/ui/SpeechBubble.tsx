import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from './palettes';
import { usePalette } from './theme';
import { radius, spacing } from './tokens';

/** Its sharp corner, at the bottom left, points at the speaker. */
export function SpeechBubble({
  background = 'surface',
  style,
  ...props
}: ViewProps & { background?: ColorName }): ReactNode {
  const backgroundColor = usePalette()[background];
  return <View {...props} style={[styles.bubble, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
  bubble: {
    padding: spacing.md,
    borderRadius: radius.option,
    borderBottomLeftRadius: radius.bubbleCorner,
  },
});
