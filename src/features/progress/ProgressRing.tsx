import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { DAILY_GOAL } from '@/core/progress';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

const RING_RADIUS = 44;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

interface ProgressRingProps {
  learnedCount: number;
  size: number;
}

export function ProgressRing({ learnedCount, size }: ProgressRingProps): ReactNode {
  const palette = usePalette();
  const arcLength = CIRCUMFERENCE * Math.min(1, learnedCount / DAILY_GOAL);
  const countSize = size * (learnedCount < DAILY_GOAL ? 0.34 : 0.27);
  return (
    <View style={[layout.center, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle cx={50} cy={50} r={50} fill={palette.primaryDark} />
        {learnedCount > 0 && (
          <Circle
            cx={50}
            cy={50}
            r={RING_RADIUS}
            fill="none"
            stroke={palette.highlight}
            strokeWidth={11}
            strokeLinecap="round"
            strokeDasharray={`${arcLength} ${CIRCUMFERENCE}`}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Text
        variant="heading"
        language="en"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: countSize, lineHeight: size / 2 }}
      >
        {learnedCount}
        <Text
          variant="heading"
          language="en"
          color="onPrimaryMuted"
          allowFontScaling={false}
          style={{ fontSize: size * 0.21, lineHeight: size / 2 }}
        >
          /{DAILY_GOAL}
        </Text>
      </Text>
    </View>
  );
}
