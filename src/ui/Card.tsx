import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from './theme';
import { radius, spacing } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createStyles((palette) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
}));
