import { type ReactNode, useEffect, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { createRandom } from '@/core/random';

import type { ColorName } from './palettes';
import { usePalette } from './theme';

const BURST_DURATION_MS = 2400;
const PARTICLES_PER_COLOR = 12;
const COLORS: ColorName[] = ['highlight', 'accent', 'nearHill'];

/** Distances are fractions of the parent's size. */
interface Particle {
  color: ColorName;
  size: number;
  horizontalDistance: number;
  riseDistance: number;
  fallDistance: number;
  turnCount: number;
}

const random = createRandom(1);
const PARTICLES = COLORS.flatMap((color) =>
  Array.from({ length: PARTICLES_PER_COLOR }, (): Particle => ({
    color,
    size: 9 + 6 * random(),
    horizontalDistance: random() - 0.5,
    riseDistance: 0.5 * random() - 0.08,
    fallDistance: 0.5 + 0.4 * random(),
    turnCount: 6 * (random() - 0.5),
  })),
);

/** A one-shot burst that fills its parent. Mount it again to repeat the burst. */
export function Confetti(): ReactNode {
  const [frame, setFrame] = useState<LayoutRectangle>();
  if (useReducedMotion()) return null;
  return (
    <View
      aria-hidden
      testID="confetti"
      style={[StyleSheet.absoluteFill, styles.container]}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {frame && <Burst frame={frame} />}
    </View>
  );
}

function Burst({ frame }: { frame: LayoutRectangle }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.linear }));
  }, [progress]);
  return PARTICLES.map((particle, index) => (
    <ParticleView key={index} particle={particle} frame={frame} progress={progress} />
  ));
}

interface ParticleViewProps {
  particle: Particle;
  frame: LayoutRectangle;
  progress: SharedValue<number>;
}

function ParticleView({ particle, frame, progress }: ParticleViewProps): ReactNode {
  const { color, size, horizontalDistance, riseDistance, fallDistance, turnCount } = particle;
  const { width, height } = frame;
  const backgroundColor = usePalette()[color];
  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const expansion = 1 - (1 - time) ** 6;
    return {
      opacity: Math.min(1, 4 * (1 - time)),
      transform: [
        { translateX: width * horizontalDistance * expansion },
        { translateY: height * (fallDistance * time ** 2 - riseDistance * expansion) },
        { rotate: `${360 * turnCount * time}deg` },
      ],
    };
  });
  const shape = { width: size, height: size * 0.6, backgroundColor };
  return <Animated.View style={[styles.particle, shape, motionStyle]} />;
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', top: '40%', left: '50%', borderRadius: 2 },
});
