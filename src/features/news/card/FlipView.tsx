import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';

import { durationMs } from '@/ui/tokens';

// Reduced motion gets a cross-fade, which Reanimated would otherwise skip.
const FLIP_TIMING = { duration: durationMs.slow, reduceMotion: ReduceMotion.Never };

interface FlipViewProps {
  isFlipped: boolean;
  front: ReactNode;
  back: ReactNode;
}

/** Lays both faces over each other in one row, so that the taller face sets the height. */
export function FlipView({ isFlipped, front, back }: FlipViewProps): ReactNode {
  return (
    <View style={styles.faces}>
      <Face isVisible={!isFlipped} hiddenAngle={180}>
        {front}
      </Face>
      <Face isVisible={isFlipped} hiddenAngle={-180}>
        {back}
      </Face>
    </View>
  );
}

interface FaceProps {
  isVisible: boolean;
  hiddenAngle: number;
  children: ReactNode;
}

function Face({ isVisible, hiddenAngle, children }: FaceProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const visibility = useDerivedValue(() => withTiming(isVisible ? 1 : 0, FLIP_TIMING));
  const motionStyle = useAnimatedStyle(() => {
    if (isMotionReduced) return { opacity: visibility.get() };
    const angle = (1 - visibility.get()) * hiddenAngle;
    return {
      opacity: Math.round(visibility.get()),
      transform: [{ perspective: 1400 }, { rotateY: `${angle}deg` }],
    };
  });
  return (
    <View
      testID={isVisible ? 'visible-face' : undefined}
      aria-hidden={!isVisible}
      style={[styles.face, isVisible ? styles.visible : styles.hidden]}
    >
      <Animated.View style={[styles.content, motionStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row' },
  face: { width: '100%', marginRight: '-100%' },
  visible: { zIndex: 1 },
  hidden: { pointerEvents: 'none' },
  content: { flexGrow: 1 },
});
