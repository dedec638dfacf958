import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyles, useTheme } from '../theme';
import { radius } from '../tokens';

/** A card with layered hills behind its children. It is light enough for the magpie in dark mode. */
export function Landscape({ style, children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const { palette, colorScheme } = useTheme();
  return (
    <View {...props} style={[styles.frame, style]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, colorScheme === 'dark' && styles.dimmed]}>
        <Svg width="100%" height="100%" viewBox="0 0 360 220" preserveAspectRatio="none">
          <Path d="M0 0h360v220H0Z" fill={palette.sky} />
          <Path
            d="M0 92c22-12 36 8 52 32 18-26 42-24 60 0 24-84 84-84 116 2 16-30 40-26 60 2 20-34 52-34 72-14v106H0Z"
            fill={palette.farHill}
          />
          <Path d="M0 174c70-22 120 0 190 6s110-12 170-14v54H0Z" fill={palette.nearHill} />
        </Svg>
      </View>
      <View style={styles.sun} />
      {children}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: palette.primarySurface },
  dimmed: { opacity: 0.68 },
  sun: {
    position: 'absolute',
    top: '14%',
    right: '11%',
    height: '19%',
    aspectRatio: 1,
    borderRadius: radius.round,
    backgroundColor: palette.highlight,
  },
}));
