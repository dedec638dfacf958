import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslate } from '@/i18n/translate';

import type { ColorName } from './palettes';
import { usePalette } from './theme';
import { radius, spacing } from './tokens';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing column for cards and `SkeletonBlock`s in the shape of the content that is loading. */
export function Skeleton({ children, style }: SkeletonProps): ReactNode {
  const translate = useTranslate();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[{ gap: spacing.md }, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  color?: ColorName;
}

export function SkeletonBlock({ height, width, color = 'divider' }: SkeletonBlockProps): ReactNode {
  const backgroundColor = usePalette()[color];
  return <View style={{ height, width, borderRadius: radius.button, backgroundColor }} />;
}
